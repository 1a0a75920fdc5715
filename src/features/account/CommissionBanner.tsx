import { router } from 'expo-router';

import { statesOf } from '@/core/model/commissions';
import { commissionWarning, stateName } from '@/core/rules/commission';
import { Banner } from '@/design';
import { useCommissions } from '@/providers/commissions';
import { useToday } from '@/providers/useNow';

/** One for each open commission that is running out, or only for that of a state. */
export function CommissionBanner({ state }: { state?: string }) {
  const held = useCommissions();
  const today = useToday();
  return held.map((one) => {
    const called = statesOf(held).length > 1 ? `Your ${stateName(one)} commission` : undefined;
    const warning = one.open && one.state === (state ?? one.state) && commissionWarning(one, today, called);
    return (
      warning && (
        <Banner
          key={one.id}
          tone={warning.expired ? 'danger' : 'warning'}
          title={warning.text}
          message="Enter your renewal once you have it. If you are stopping, close the commission."
          action={{
            label: 'Renew or close',
            onPress: () => router.navigate(`/settings/commissions/${one.id}`),
          }}
        />
      )
    );
  });
}
