import { useRef, useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import type { TextFieldHandle } from '@/design';

import { EmailField } from './EmailField';
import { PasswordField } from './PasswordField';

interface CredentialsFormProps {
  submitLabel: string;
  /** The password is being chosen, not recalled. */
  newPassword?: boolean;
  knownEmail?: string;
  /** A rejection is shown on the form. */
  onSubmit(email: string, password: string): Promise<unknown>;
  onChangeEmail?(email: string): void;
}

export function CredentialsForm({
  submitLabel,
  newPassword,
  knownEmail = '',
  onSubmit,
  onChangeEmail,
}: CredentialsFormProps) {
  const [email, setEmail] = useState(knownEmail);
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextFieldHandle>(null);
  const submission = useSubmission(() => onSubmit(email, password), [email, password]);
  return (
    <Form submitLabel={submitLabel} submission={submission}>
      <EmailField
        value={email}
        error={submission.errorAt('email')}
        enterKeyHint="next"
        submitBehavior="submit"
        onChangeText={(text) => {
          setEmail(text);
          onChangeEmail?.(text);
        }}
        onSubmitEditing={() => (password ? submission.submit() : passwordField.current?.focus())}
      />
      <PasswordField
        ref={passwordField}
        label="Password"
        isNew={newPassword}
        value={password}
        error={submission.errorAt(newPassword ? 'newPassword' : 'password')}
        onChangeText={setPassword}
        onSubmitEditing={submission.submit}
      />
    </Form>
  );
}
