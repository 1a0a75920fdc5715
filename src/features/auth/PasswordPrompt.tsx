import { useState } from 'react';

import { Button, Column, SheetPanel, Text } from '@/design';

import { Form } from './Form';
import { PasswordField } from './PasswordField';
import { ResetOnThisPhone } from './ResetOnThisPhone';
import { useSubmission } from './useSubmission';

interface PasswordPromptProps {
  message: string;
  /** Rejects when the password is wrong. */
  check(password: string): Promise<void>;
  onClose(accepted: boolean): void;
}

/** Asks for the account password, and lets a notary who has forgotten it set a new one by mail. */
export function PasswordPrompt({ message, check, onClose }: PasswordPromptProps) {
  const [password, setPassword] = useState('');
  const [forgotten, setForgotten] = useState(false);
  const accept = () => onClose(true);
  const submission = useSubmission(() => check(password).then(accept));
  return (
    <SheetPanel
      title={forgotten ? 'Reset your password' : 'Enter your password'}
      onClose={() => onClose(false)}
    >
      {forgotten ? (
        <ResetOnThisPhone onDone={accept} />
      ) : (
        <Column gap="sm">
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
          <Button label="Forgot your password?" variant="text" onPress={() => setForgotten(true)} />
        </Column>
      )}
    </SheetPanel>
  );
}
