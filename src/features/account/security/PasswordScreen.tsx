import { useRef, useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { Screen, Text, useToast, type TextFieldHandle } from '@/design';
import { goBack } from '@/navigation/go-back';
import { useWhileHere } from '@/navigation/useWhileHere';
import { useSession } from '@/providers/account';

import { EmailField } from '../auth/EmailField';
import { ForgotPassword } from '../auth/ForgotPassword';
import { PasswordField } from '../auth/PasswordField';
import { SessionEndedBanner } from '../auth/SessionEndedBanner';

export function PasswordScreen() {
  const session = useSession();
  const toast = useToast();
  const [password, setPassword] = useState('');
  const [newPassword, setNewPassword] = useState('');
  const newPasswordField = useRef<TextFieldHandle>(null);
  const leave = useWhileHere(goBack);
  function finish() {
    toast('Password changed');
    leave();
  }
  const change = useSubmission(
    () => session.changePassword(password, newPassword).then(finish),
    [password, newPassword],
  );

  return (
    <Screen narrow title="Change password" onBack={goBack}>
      <SessionEndedBanner />
      <Text ink="secondary">
        Your other devices will ask for the new password. Your recovery key keeps working.
      </Text>
      <ForgotPassword onReset={leave}>
        <Form submitLabel="Save new password" submission={change}>
          {/* Tells a password manager which login to update. */}
          <EmailField readOnly value={session.email} />
          <PasswordField
            label="Current password"
            enterKeyHint="next"
            value={password}
            error={change.errorAt('password')}
            onChangeText={setPassword}
            onSubmitEditing={() => (newPassword ? change.submit() : newPasswordField.current?.focus())}
          />
          <PasswordField
            ref={newPasswordField}
            isNew
            label="New password"
            value={newPassword}
            error={change.errorAt('newPassword')}
            onChangeText={setNewPassword}
            onSubmitEditing={change.submit}
          />
        </Form>
      </ForgotPassword>
    </Screen>
  );
}
