import { useRef, useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { Column, useToast, type TextFieldHandle } from '@/design';
import { useSession } from '@/providers/account';

import { CodeField } from '../auth/CodeField';
import { PasswordField } from '../auth/PasswordField';
import { SendAgain } from '../auth/SendAgain';

interface AddressCodeFormProps {
  email: string;
  sendAgain(): Promise<void>;
  onDone(): void;
}

/** Confirms the account's address or, with the password, moves the account to another. */
export function AddressCodeForm({ email, sendAgain, onDone }: AddressCodeFormProps) {
  const session = useSession();
  const toast = useToast();
  const [isNew] = useState(email !== session.email);
  const [code, setCode] = useState('');
  const [password, setPassword] = useState('');
  const passwordField = useRef<TextFieldHandle>(null);
  const submission = useSubmission(async () => {
    await (isNew ? session.changeEmail(email, code, password) : session.confirmEmail(code));
    toast(isNew ? 'Email changed' : 'Email confirmed');
    onDone();
  }, [code, password]);
  return (
    <Column gap="sm">
      <Form submitLabel={isNew ? 'Change email' : 'Confirm email'} submission={submission}>
        <CodeField
          value={code}
          error={submission.errorAt('code')}
          onChangeText={setCode}
          onSubmitEditing={() => (isNew && !password ? passwordField.current?.focus() : submission.submit())}
        />
        {isNew && (
          <PasswordField
            ref={passwordField}
            label="Password"
            value={password}
            error={submission.errorAt('password')}
            onChangeText={setPassword}
            onSubmitEditing={submission.submit}
          />
        )}
      </Form>
      <SendAgain send={sendAgain} />
    </Column>
  );
}
