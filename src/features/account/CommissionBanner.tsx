import { router } from 'expo-router';

import { commissionWarning } from '@/core/rules/commission';
import { Banner } from '@/design';
import { useSetting } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

export function CommissionBanner() {
  const profile = useSetting('profile');
  const today = useToday();
  const warning = profile && commissionWarning(profile.commission, today);
  if (!warning) return null;
  return (
    <Banner
      tone={warning.expired ? 'danger' : 'warning'}
      title={warning.text}
      message="Once you have renewed it, enter the new date. Earlier entries keep the old one."
      action={{ label: 'Update', onPress: () => router.navigate('/settings/profile') }}
    />
  );
}
