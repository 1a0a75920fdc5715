import { today } from '@/core/model/display';
import { commissionWarning } from '@/core/rules/commission';
import { CommissionBanner } from '@/features/account/CommissionBanner';
import { AccessBanner } from '@/features/account/subscription/AccessBanner';
import { useAccess } from '@/features/account/subscription/useSubscription';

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
