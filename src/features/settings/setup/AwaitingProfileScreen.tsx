import { Banner, Button, MessageScreen } from '@/design';
import { SessionEndedBanner } from '@/features/account/auth/SessionEndedBanner';
import { useSignOut } from '@/features/account/auth/useSignOut';
import { useSessionStatus } from '@/providers/account';
import { useJournal, useSyncStatus } from '@/providers/journal';

export function AwaitingProfileScreen() {
  const { sync } = useJournal();
  const { running, online, error, notices } = useSyncStatus((status) => status);
  const { ended } = useSessionStatus();
  const signOut = useSignOut();
  const trouble = online ? error : 'This phone is offline. Connect to the internet to go on.';
  return (
    <MessageScreen
      icon="cloud-download-outline"
      title="Welcome back"
      message="Sealbook is getting your commission and template. Then you can record while your entries download."
    >
      {notices.map(({ id, title, message }) => (
        <Banner key={id} tone="warning" title={title} message={message} />
      ))}
      <SessionEndedBanner />
      {!!trouble && !ended && <Banner tone="warning" message={trouble} />}
      <Button
        label={running ? 'Getting your details' : 'Try again'}
        busy={running}
        onPress={() => void sync.now()}
      />
      <Button label="Sign out" variant="text" onPress={signOut} />
    </MessageScreen>
  );
}
