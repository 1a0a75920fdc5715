import { formatDate } from '../../model/display';
import type { Commission } from '../../model/entry';
import { rulesOf } from '../../rules/states/table';

export const stateName = ({ state }: Commission): string => rulesOf(state)?.name ?? state;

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
