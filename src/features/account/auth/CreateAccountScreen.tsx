import { router } from 'expo-router';

import { TRIAL_DAYS } from '@/core/formats/wire/subscription';
import { ListGroup, ListRow, Screen } from '@/design';
import { useAccount } from '@/providers/account';

import { CredentialsForm } from './CredentialsForm';

export function CreateAccountScreen() {
  const account = useAccount();
  return (
    <Screen narrow title="Create your account" onBack={() => router.dismissTo('/sign-in')}>
      <CredentialsForm newPassword submitLabel="Start free trial" onSubmit={account.signUp} />
      <ListGroup>
        <ListRow
          icon="calendar-outline"
          label={`Free for ${TRIAL_DAYS} days`}
          detail="No card needed. You can always read, print and export your journal, subscribed or not."
        />
        <ListRow
          icon="lock-closed-outline"
          label="Only you can read it"
          detail="Entries are encrypted on this phone before they are backed up. Not even Sealbook can open them."
        />
        <ListRow
          icon="eye-off-outline"
          label="Privacy"
          detail="What Sealbook can and can’t see"
          onPress={() => router.navigate('/privacy')}
        />
      </ListGroup>
    </Screen>
  );
}
