import { useState } from 'react';

import { Button, Column, SheetPanel } from '@/design';

import { PasswordCheckForm, type PasswordCheckProps } from './PasswordCheckForm';
import { ResetOnThisPhone } from './ResetOnThisPhone';

interface PasswordPromptProps extends PasswordCheckProps {
  onClose(accepted: boolean): void;
}

/** Asks for the account password, and lets a notary who has forgotten it set a new one by mail. */
export function PasswordPrompt({ message, check, onClose }: PasswordPromptProps) {
  const [forgotten, setForgotten] = useState(false);
  const accept = () => onClose(true);
  return (
    <SheetPanel
      title={forgotten ? 'Reset your password' : 'Enter your password'}
      onClose={() => onClose(false)}
    >
      {forgotten ? (
        <ResetOnThisPhone onDone={accept} />
      ) : (
        <Column gap="sm">
          <PasswordCheckForm message={message} check={(password) => check(password).then(accept)} />
          <Button label="Forgot your password?" variant="text" onPress={() => setForgotten(true)} />
        </Column>
      )}
    </SheetPanel>
  );
}
