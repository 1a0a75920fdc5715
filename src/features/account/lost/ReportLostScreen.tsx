import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { Banner, Button, ListGroup, ListRow, Screen, Section, SwitchRow, Text } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSession } from '@/providers/account';

import { ForgotPassword } from '../auth/ForgotPassword';
import { PasswordField } from '../auth/PasswordField';
import { SessionEndedBanner } from '../auth/SessionEndedBanner';
import { StateDutyRow } from '../StateDutyRow';

export function ReportLostScreen() {
  const { reportLost } = useSession();
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState<string>();
  const report = useSubmission(() => reportLost(password, newPassword), [password, String(newPassword)]);

  if (report.done) {
    return (
      <Screen
        key="done"
        narrow
        title="Report lost"
        onBack={goBack}
        footer={<Button label="Done" onPress={goBack} />}
      >
        <Banner
          tone="success"
          title="Your journal has new keys"
          message="The lost phone can’t get anything new, and locks when it next connects. Your other devices will ask for your password."
        />
        <NextSteps />
      </Screen>
    );
  }
  return (
    <Screen narrow title="Report lost" onBack={goBack}>
      <SessionEndedBanner />
      <Text ink="secondary">
        If a phone with your journal is lost or stolen, this gives the journal new keys. Every other phone
        locks until it gets your password, and you’ll save a new recovery key.
      </Text>
      <ForgotPassword>
        <Form submitLabel="Lock my other phones" submission={report}>
          <PasswordField
            label="Current password"
            value={password}
            error={report.errorAt('password')}
            onChangeText={setPassword}
            onSubmitEditing={report.submit}
          />
          <ListGroup>
            <SwitchRow
              label="Change my password too"
              detail="Do this if it was saved on that phone"
              value={newPassword !== undefined}
              onChange={(on) => setNewPassword(on ? '' : undefined)}
            />
          </ListGroup>
          {newPassword !== undefined && (
            <PasswordField
              isNew
              label="New password"
              value={newPassword}
              error={report.errorAt('newPassword')}
              onChangeText={setNewPassword}
              onSubmitEditing={report.submit}
            />
          )}
        </Form>
      </ForgotPassword>
      <NextSteps />
    </Screen>
  );
}

const NextSteps = () => (
  <Section title="What else to do">
    <ListGroup>
      <StateDutyRow
        duty="loss"
        label="A lost journal"
        otherwise="We found no rule on whom to tell. Check with your commissioning office."
      />
      <ListRow
        icon="trash-outline"
        label="Erase the phone"
        detail="Use Apple’s or Google’s website for a lost phone. Until then, it keeps the entries it had."
      />
      <ListRow
        icon="mail-outline"
        label="Change your email’s password"
        detail="Whoever has the phone may be able to read your mail."
      />
    </ListGroup>
  </Section>
);
