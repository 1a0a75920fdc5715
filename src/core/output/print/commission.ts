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
