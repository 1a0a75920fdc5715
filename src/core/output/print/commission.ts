import { commissionIn, type ListedCommission } from '../../model/commissions';
import { formatDate } from '../../model/display';
import type { Commission } from '../../model/entry';
import { stateName } from '../../rules/commission';

/** What follows the notary's name. */
export const commissionDetails = (commission: Commission): string =>
  [
    `Notary Public, ${stateName(commission)}`,
    commission.commissionNo && `Commission no. ${commission.commissionNo}`,
    commission.commissionExpiry && `Expires ${formatDate(commission.commissionExpiry)}`,
  ]
    .filter(Boolean)
    .join(' · ');

export const commissionLine = (commission: Commission): string =>
  `${commission.fullName} · ${commissionDetails(commission)}`;

/** Who signs today for what was recorded under this commission: the holder of that state's present one, or its last. */
export function certifierFor(recorded: Commission, held: ListedCommission[], today: string) {
  const present = commissionIn(held, recorded.state, today);
  const details = commissionDetails(
    present?.closed ? { ...present, commissionExpiry: undefined } : (present ?? recorded),
  );
  return {
    fullName: (present ?? recorded).fullName,
    details: present?.closed ? `Former ${details} · Ended ${formatDate(present.closed.on)}` : details,
  };
}
