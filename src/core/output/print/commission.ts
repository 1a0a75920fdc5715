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

/**
 * Who signs today for what was recorded under this commission: the holder of that state's present one, or its last.
 * Only one who is `inOffice` there may sign as a notary, or use a seal.
 */
export function certifierFor(recorded: Commission, held: ListedCommission[], today: string) {
  const present = commissionIn(held, recorded.state, today);
  const { fullName, commissionExpiry = today } = present ?? recorded;
  const endedOn = present?.closed?.on ?? (commissionExpiry < today ? commissionExpiry : undefined);
  if (endedOn) {
    const details = commissionDetails({ ...(present ?? recorded), commissionExpiry: undefined });
    return { fullName, inOffice: false, details: `Former ${details} · Ended ${formatDate(endedOn)}` };
  }
  return present && !present.fromEntries
    ? { fullName, inOffice: true, details: commissionDetails(present) }
    : { fullName, inOffice: false, details: `Recorded as ${commissionDetails(recorded)}` };
}
