import { useRef, useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { CODE_DIGITS } from '@/core/formats/wire/accounts';
import { Banner, Button, Column, TextField, type TextFieldHandle } from '@/design';
import { useAccount } from '@/providers/account';

import { PasswordField } from './PasswordField';

export function ResetCodeForm({ email, onDone }: { email: string; onDone?(): void }) {
  const account = useAccount();
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextFieldHandle>(null);
  const reset = useSubmission(
    () => account.resetPassword(email, code, password).then(onDone),
    [code, password],
  );
  const resend = useSubmission(() => account.requestReset(email));
  return (
    <Column gap="sm">
      <Form submitLabel="Set new password" submission={reset}>
        <TextField
          label="Code"
          hint={`The ${CODE_DIGITS} digits in our email. Check your spam folder too.`}
          inputMode="numeric"
          autoComplete="one-time-code"
          enterKeyHint="next"
          value={code}
          error={reset.errorAt('code')}
          onChangeText={setCode}
          onSubmitEditing={() => (password ? reset.submit() : passwordField.current?.focus())}
        />
        <PasswordField
          ref={passwordField}
          isNew
          label="New password"
          value={password}
          error={reset.errorAt('newPassword')}
          onChangeText={setPassword}
          onSubmitEditing={reset.submit}
        />
      </Form>
      <Button label="Send a new code" variant="text" busy={resend.busy} onPress={resend.submit} />
      {resend.done && <Banner tone="success" message="Sent. Use the code in the newest email." />}
      {!!resend.failure && <Banner tone="danger" message={resend.failure} />}
    </Column>
  );
}
