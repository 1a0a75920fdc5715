import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { Text } from '@/design';
import { useAccount, useSession } from '@/providers/account';

import { ResetCodeForm } from './ResetCodeForm';

/** A reset with the journal open, whose key the phone wraps under the new password. */
export function ResetOnThisPhone({ onDone }: { onDone(): void }) {
  const account = useAccount();
  const { email } = useSession();
  const request = useSubmission(() => account.requestReset(email));
  if (request.done) return <ResetCodeForm email={email} onDone={onDone} />;
  return (
    <Form submitLabel="Email me a code" submission={request}>
      <Text ink="secondary">
        We’ll send a code to your account’s email address, so that you can choose a new password. Your journal
        stays as it is, and you won’t need your recovery key.
      </Text>
    </Form>
  );
}
