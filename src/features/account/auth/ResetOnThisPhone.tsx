import { Form } from '@/components/fields/Form';
import { tidy } from '@/core/rules/typing/parsed';
import { Button, Column, Text } from '@/design';
import { useSessionStatus } from '@/providers/account';
import { usePhone } from '@/providers/services';

import { ResetCodeForm } from './ResetCodeForm';
import { useResetRequest } from './useResetRequest';

/** A reset with the journal open, whose key the phone wraps under the new password. */
export function ResetOnThisPhone({ email: typed = '', onDone }: { email?: string; onDone?(): void }) {
  const { unlocker } = usePhone();
  const { locked, email: known } = useSessionStatus();
  const email = tidy(typed).toLowerCase() || known;
  const { sentTo, request, haveCode } = useResetRequest(email);

  // The mailbox is usually on this same phone, so the code alone says little of who is holding it.
  const mayReset = async () => (await unlocker.unlock('Reset your password')) !== 'refused';
  if (sentTo === email)
    return <ResetCodeForm email={sentTo} needsRecoveryKey={locked} mayReset={mayReset} onDone={onDone} />;

  const failure = request.failure ?? request.errorAt('email') ?? haveCode.errorAt('email');
  return (
    <Column gap="sm">
      <Form submitLabel="Email me a code" submission={{ ...request, failure }}>
        <Text ink="secondary">
          We’ll send a code to {email}, so that you can choose a new password.{' '}
          {locked
            ? 'You’ll also need the recovery key that was made after the report.'
            : 'Your journal stays as it is, and you won’t need your recovery key.'}
        </Text>
      </Form>
      <Button label="I already have a code" variant="text" onPress={haveCode.submit} />
    </Column>
  );
}
