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

interface PasswordCheckFormProps extends Omit<PasswordCheckProps, 'message'> {
  message?: string;
  submitLabel?: string;
  destructive?: boolean;
}

export function PasswordCheckForm(props: PasswordCheckFormProps) {
  const { message, check, submitLabel = 'Continue', destructive } = props;
  const [password, setPassword] = useState('');
  const submission = useSubmission(() => check(password), [password]);
  return (
    <Form destructive={destructive} submitLabel={submitLabel} submission={submission}>
      {!!message && <Text ink="secondary">{message}</Text>}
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
