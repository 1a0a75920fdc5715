import { router } from 'expo-router';

import { describeAccess } from '@/core/account/subscription/describe-access';
import { Banner } from '@/design';

import { useAccess } from './useSubscription';

export function AccessBanner() {
  const access = useAccess();
  if (!access || (!access.endingSoon && access.status !== 'expired')) return null;
  return (
    <Banner
      tone="warning"
      icon="time"
      title={describeAccess(access)}
      message={
        access.endingSoon
          ? 'Subscribe now, so that nothing stops you at a signing.'
          : 'You can still search, print and export. New entries need a subscription.'
      }
      action={{ label: 'See plans', onPress: () => router.navigate('/paywall') }}
    />
  );
}
