import { router } from 'expo-router';

import { Banner } from '@/design';
import { useSession, useSessionStatus } from '@/providers/account';

import { SessionEndedBanner } from './auth/SessionEndedBanner';
import { DeletionBanner } from './deletion/DeletionBanner';
import { OvertakenKeyBanner } from './security/OvertakenKeyBanner';

/** Whatever the account needs of the notary. */
export function AccountBanners() {
  // Only the phone where Setup was done asks. On the others, Settings says so.
  const wasSetUpHere = !useSession().expectsProfile;
  const { emailConfirmed, ended } = useSessionStatus();
  return (
    <>
      <SessionEndedBanner />
      <DeletionBanner />
      <OvertakenKeyBanner />
      {wasSetUpHere && emailConfirmed === false && !ended && (
        <Banner
          icon="mail-outline"
          message="Confirm your email address"
          action={{ label: 'Confirm', onPress: () => router.navigate('/settings/email') }}
        />
      )}
    </>
  );
}
