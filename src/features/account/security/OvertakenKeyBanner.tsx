import { Banner } from '@/design';
import { useSession, useSessionStatus } from '@/providers/account';
import { useShowFailure } from '@/providers/useShowFailure';

export function OvertakenKeyBanner() {
  const { acceptOtherRecoveryKey } = useSession();
  const showFailure = useShowFailure();
  if (useSessionStatus().recoveryKey !== 'overtaken') return null;
  return (
    <Banner
      tone="warning"
      icon="key"
      title="The recovery key from this phone doesn’t work"
      message="One made on another of your devices reached Sealbook first. Keep that one, or make a new key in Settings."
      action={{
        label: 'I have the other key',
        onPress: () => void acceptOtherRecoveryKey().catch(showFailure),
      }}
    />
  );
}
