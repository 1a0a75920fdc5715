import { useState, type ReactNode } from 'react';

import { Button, Column, Sheet, useToast } from '@/design';

import { ResetOnThisPhone } from './ResetOnThisPhone';

interface ForgotPasswordProps {
  email?: string;
  onReset?(): void;
  /** A form that asks for the password, with the journal open. */
  children: ReactNode;
}

export function ForgotPassword({ email, onReset, children }: ForgotPasswordProps) {
  const toast = useToast();
  const [forgotten, setForgotten] = useState(false);
  function finish() {
    setForgotten(false);
    toast('Password changed');
    onReset?.();
  }
  return (
    <Column gap="sm">
      {children}
      <Button label="Forgot your password?" variant="text" onPress={() => setForgotten(true)} />
      {forgotten && (
        <Sheet title="Reset your password" onClose={() => setForgotten(false)}>
          <ResetOnThisPhone email={email} onDone={finish} />
        </Sheet>
      )}
    </Column>
  );
}
