import { useState } from 'react';

import { useSession } from '@/providers/account';

import { CredentialsForm } from './CredentialsForm';
import { ForgotPassword } from './ForgotPassword';

/** Signs the open journal in again. The address can be edited, since it may have changed elsewhere. */
export function ResumeForm({ onDone }: { onDone?(): void }) {
  const session = useSession();
  const [email, setEmail] = useState(session.email);
  return (
    <ForgotPassword email={email} onReset={onDone}>
      <CredentialsForm
        submitLabel="Continue"
        knownEmail={session.email}
        onChangeEmail={setEmail}
        onSubmit={(typed, password) => session.resume(password, typed).then(onDone)}
      />
    </ForgotPassword>
  );
}
