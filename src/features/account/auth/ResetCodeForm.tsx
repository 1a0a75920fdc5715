import { useRef, useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { readRecoveryKey } from '@/core/formats/encryption/recovery-key';
import { Column, type TextFieldHandle } from '@/design';
import { useAccount } from '@/providers/account';

import { CodeField } from './CodeField';
import { PasswordField } from './PasswordField';
import { RecoveryKeyField } from './RecoveryKeyForm';
import { SendAgain } from './SendAgain';

interface ResetCodeFormProps {
  email: string;
  needsRecoveryKey?: boolean;
  mayReset?(): Promise<boolean>;
  onDone?(): void;
}

export function ResetCodeForm({ email, needsRecoveryKey, mayReset, onDone }: ResetCodeFormProps) {
  const account = useAccount();
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const [typedKey, setTypedKey] = useState('');
  const passwordField = useRef<TextFieldHandle>(null);
  const reset = useSubmission(async () => {
    const recoveryKey = needsRecoveryKey ? readRecoveryKey(typedKey) : undefined;
    if (mayReset && !(await mayReset())) return;
    await account.resetPassword(email, code, password, recoveryKey);
    onDone?.();
  }, [code, password, typedKey]);
  return (
    <Column gap="sm">
      <Form
        submitLabel="Set new password"
        submission={{ ...reset, failure: reset.failure ?? reset.errorAt('email') }}
      >
        <CodeField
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
          error={reset.errorAt('newPassword') ?? reset.errorAt('password')}
          onChangeText={setPassword}
          onSubmitEditing={reset.submit}
        />
        {needsRecoveryKey && (
          <RecoveryKeyField
            value={typedKey}
            error={reset.errorAt('recoveryKey')}
            onChangeText={setTypedKey}
            onSubmitEditing={reset.submit}
          />
        )}
      </Form>
      <SendAgain send={() => account.requestReset(email)} />
    </Column>
  );
}
