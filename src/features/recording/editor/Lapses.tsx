import { today } from '@/core/model/display';
import { commissionWarning } from '@/core/rules/commission';
import { warningsAboutClosing } from '@/core/rules/draft/warnings';
import { Banner } from '@/design';
import { CommissionBanner } from '@/features/account/CommissionBanner';
import { AccessBanner } from '@/features/account/subscription/AccessBanner';
import { useAccess } from '@/features/account/subscription/useSubscription';

import { useEditing } from './editing';

/** What has run out, said before a client signs. Mere reminders stay on the Journal. */
export function Lapses() {
  const { commission, clock } = useEditing();
  const access = useAccess();
  const [closed] = warningsAboutClosing(commission);
  return (
    <>
      {closed && <Banner tone="danger" title={closed.title} message={closed.message} />}
      {commissionWarning(commission, today(clock))?.expired && <CommissionBanner state={commission.state} />}
      {access?.status === 'expired' && <AccessBanner />}
    </>
  );
}
