import { commissionWarning } from '@/core/entry/commission';
import { today } from '@/core/entry/format';
import { CommissionBanner } from '@/features/settings/CommissionBanner';
import { AccessBanner } from '@/features/subscription/AccessBanner';
import { useAccess } from '@/features/subscription/useSubscription';

import { useEditing } from './editing';

/** What has run out, said before a client signs. Mere reminders stay on the Journal. */
export function Lapses() {
  const { commission, clock } = useEditing();
  const access = useAccess();
  return (
    <>
      {commissionWarning(commission, today(clock))?.expired && <CommissionBanner />}
      {access?.status === 'expired' && <AccessBanner />}
    </>
  );
}
