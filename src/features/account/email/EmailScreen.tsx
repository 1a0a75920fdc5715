import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { ListGroup, ListRow, Screen, Section, Text } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useSessionStatus } from '@/providers/account';

import { AddressCodeForm } from './AddressCodeForm';
import { useAddressCode } from './useAddressCode';
import { EmailField } from '../auth/EmailField';
import { SessionEndedBanner } from '../auth/SessionEndedBanner';

export function EmailScreen() {
  const { email, emailConfirmed } = useSessionStatus();
  const { sentTo, send, forget } = useAddressCode();
  const [newEmail, setNewEmail] = useState<string>();
  const request = useSubmission(() => send(newEmail ?? email), [String(newEmail)]);

  if (sentTo) {
    return (
      <Screen narrow title="Check your email" onBack={forget}>
        <SessionEndedBanner />
        <Text ink="secondary">A code is on its way to {sentTo}.</Text>
        <AddressCodeForm
          email={sentTo}
          sendAgain={() => send(sentTo)}
          onDone={() => {
            forget();
            setNewEmail(undefined);
          }}
        />
      </Screen>
    );
  }
  return (
    <Screen narrow title="Email address" onBack={goBack}>
      <SessionEndedBanner />
      <ListGroup>
        <ListRow
          icon={emailConfirmed ? 'checkmark-circle-outline' : 'mail-outline'}
          tone={emailConfirmed ? 'success' : 'warning'}
          label={email}
          detail={emailConfirmed ? 'Confirmed' : 'Not confirmed yet'}
        />
        {newEmail === undefined && (
          <ListRow icon="create-outline" label="Change email" onPress={() => setNewEmail('')} />
        )}
      </ListGroup>
      {newEmail !== undefined && (
        <Section title="Change email">
          <Form submitLabel="Email me a code" submission={request}>
            <EmailField
              autoFocus
              label="New email"
              hint="Your password and recovery key stay the same. Other devices will ask you to sign in again."
              enterKeyHint="send"
              value={newEmail}
              error={request.errorAt('email')}
              onChangeText={setNewEmail}
              onSubmitEditing={request.submit}
            />
          </Form>
        </Section>
      )}
      {newEmail === undefined && !emailConfirmed && (
        <Form submitLabel="Email me a code" submission={request}>
          <Text ink="secondary">
            Password resets go to this address, so make sure that our mail reaches you.
          </Text>
        </Form>
      )}
    </Screen>
  );
}
