import { useState, type ComponentType } from 'react';

import { Button, Column, SheetPanel } from '@/design';

import { PasswordCheckForm, type PasswordCheckProps } from './PasswordCheckForm';

interface PasswordPromptProps extends PasswordCheckProps {
  /** What serves instead, for a notary who has forgotten it. */
  Alternative: ComponentType<{ onDone(): void }>;
  onClose(accepted: boolean): void;
}

export function PasswordPrompt({ message, check, Alternative, onClose }: PasswordPromptProps) {
  const [forgotten, setForgotten] = useState(false);
  const accept = () => onClose(true);
  return (
    <SheetPanel
      title={forgotten ? 'Forgot your password?' : 'Enter your password'}
      onClose={() => onClose(false)}
    >
      {forgotten ? (
        <Alternative onDone={accept} />
      ) : (
        <Column gap="sm">
          <PasswordCheckForm message={message} check={(password) => check(password).then(accept)} />
          <Button label="Forgot your password?" variant="text" onPress={() => setForgotten(true)} />
        </Column>
      )}
    </SheetPanel>
  );
}
