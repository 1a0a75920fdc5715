import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { Text } from '@/design';

import { PasswordField } from './PasswordField';

export interface PasswordCheckProps {
  message: string;
  /** Rejects when the password is wrong. */
  check(password: string): Promise<void>;
}

export function PasswordCheckForm({ message, check }: PasswordCheckProps) {
  const [password, setPassword] = useState('');
  const submission = useSubmission(() => check(password), [password]);
  return (
    <Form submitLabel="Continue" submission={submission}>
      <Text ink="secondary">{message}</Text>
      <PasswordField
        autoFocus
        label="Password"
        value={password}
        error={submission.errorAt('password')}
        onChangeText={setPassword}
        onSubmitEditing={submission.submit}
      />
    </Form>
  );
}
