import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import type { Recovery } from '@/core/account/recovery';
import { Banner, ListGroup, ListRow, Screen, Section, Sheet, Text } from '@/design';
import { useAccountState } from '@/providers/account';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';
import { RecoveryKeyForm } from './RecoveryKeyForm';
import { SupportRows } from '../support/SupportRows';

const OTHER_WAYS = [
  { label: 'Use your previous password', icon: 'time-outline', Content: PreviousPassword },
  { label: 'Use another phone', icon: 'phone-portrait-outline', Content: OtherPhone },
  { label: 'If you have none of these', icon: 'help-buoy-outline', Content: NoWayBack },
] as const;

export function UnlockJournalScreen() {
  const state = useAccountState();
  const [way, setWay] = useState<(typeof OTHER_WAYS)[number]>();
  if (state.status !== 'needs-key') return null;
  const { startAgain, withRecoveryKey } = state.recovery;
  return (
    <Screen narrow title={startAgain ? 'Start again' : 'Unlock your journal'} onBack={state.cancel}>
      {startAgain ? (
        <StartAgain onSubmit={startAgain} />
      ) : (
        <>
          <Text ink="secondary">
            Nobody can get into your journal with your email alone. Enter the recovery key you printed or
            saved, and your new password will take effect.
          </Text>
          <RecoveryKeyForm submitLabel="Unlock journal" onSubmit={withRecoveryKey} />
        </>
      )}
      <Section title={startAgain ? 'Or open the account you had' : 'Can’t find your key?'}>
        <ListGroup>
          {OTHER_WAYS.map((other) => (
            <ListRow key={other.label} label={other.label} icon={other.icon} onPress={() => setWay(other)} />
          ))}
        </ListGroup>
      </Section>
      {way && (
        <Sheet title={way.label} onClose={() => setWay(undefined)}>
          <way.Content recovery={state.recovery} />
        </Sheet>
      )}
    </Screen>
  );
}

function StartAgain({ onSubmit }: { onSubmit(): Promise<void> }) {
  return (
    <Form submitLabel="Set up my journal" submission={useSubmission(onSubmit)}>
      <Text ink="secondary">
        This account’s setup never got as far as a recovery key. You can start it again, with the same email
        and your new password.
      </Text>
    </Form>
  );
}

function PreviousPassword({ recovery }: { recovery: Recovery }) {
  const [password, setPassword] = useState('');
  const [email, setEmail] = useState(recovery.email);
  const submission = useSubmission(() => recovery.withPreviousPassword(email, password), [email, password]);
  return (
    <Form submitLabel="Continue" submission={submission}>
      <EmailField
        hint="If support changed your address, enter the earlier one."
        value={email}
        error={submission.errorAt('email')}
        onChangeText={setEmail}
      />
      <PasswordField
        autoFocus
        label="Previous password"
        hint="The last one that opened your journal. You’ll sign in with the new one from now on."
        value={password}
        error={submission.errorAt('password')}
        onChangeText={setPassword}
        onSubmitEditing={submission.submit}
      />
    </Form>
  );
}

function OtherPhone({ recovery }: { recovery: Recovery }) {
  return (
    <Form submitLabel="I’ve done that" submission={useSubmission(recovery.fromOtherPhone)}>
      <Text ink="secondary">
        On a phone or tablet that still has your journal, open Settings, then Change password, and choose
        “Forgot your password?” Set the same new password there, then come back here.
      </Text>
    </Form>
  );
}

function NoWayBack() {
  return (
    <>
      <Text ink="secondary">
        Without one of the three, nobody can open your journal, not even Sealbook. Support can set it aside,
        so that you can start a new one with the same email address. Your state may require you to report a
        journal that you can no longer open.
      </Text>
      <Banner
        title="Nothing is erased"
        message="If your key or old password turns up, it will still open the journal."
      />
      <SupportRows />
    </>
  );
}
