import * as z from 'zod';

import { commission, type Commission } from './entry';
import type { Template } from './template';
import { fieldText, isoDate } from '../formats/values';
import { distinct, keysOf } from '../lists';

export const CLOSING_REASONS = {
  resigned: 'Resigned or retired',
  expired: 'Expired and not renewed',
  moved: 'Moved out of the state',
  revoked: 'Revoked',
};

const closing = z.object({ on: isoDate, reason: z.enum(keysOf(CLOSING_REASONS)) });

/** One term of office. Not strict, as a record's is: what a newer app adds survives a save. */
export const keptCommission = z.object({
  ...commission.shape,
  /** Made from its details as first entered, and kept when they are corrected. */
  id: fieldText,
  /** The first day of a renewal. */
  startsOn: isoDate.optional(),
  closed: closing.optional(),
});

export type Closing = z.infer<typeof closing>;
export type KeptCommission = z.infer<typeof keptCommission>;

export interface ListedCommission extends KeptCommission {
  /** The latest in its state, and not closed. */
  open: boolean;
  /** The one in the profile, which a phone on release 1.0 records under. */
  leads: boolean;
  /** Known only from the entries that name it. */
  fromEntries: boolean;
}

/** A state's commissions share one template, so a renewal keeps it. */
export type HeldCommission = ListedCommission & { template: Template };

/** What an entry records of it. */
export const detailsOf = ({ fullName, state, commissionNo, commissionExpiry }: Commission): Commission => ({
  fullName,
  state,
  ...(commissionNo && { commissionNo }),
  ...(commissionExpiry && { commissionExpiry }),
});

/** The same on every phone, and for an entry in format 1, which names its commission by these alone. */
export const idFromDetails = ({ state, commissionNo = '', commissionExpiry = '' }: Commission): string =>
  [state, commissionNo, commissionExpiry]
    .map((part) => part.replace(/[^a-z0-9]/gi, '').slice(0, 40))
    .join('-')
    .toUpperCase();

export const commissionIdOf = (entry: { commission: Commission; commissionId?: string }): string =>
  entry.commissionId ?? idFromDetails(entry.commission);

export const statesOf = (commissions: Commission[]): string[] =>
  distinct(commissions.map(({ state }) => state));

interface StoredCommissions {
  profile?: { commission: Commission };
  commissions?: KeptCommission[];
  earlierCommissions?: KeptCommission[];
}

/**
 * Oldest first. The profile's commission is always among them, so an upgrade has nothing to write, and other
 * details saved there by release 1.0 are a new commission, as they are to its entries.
 */
export function listCommissions(stored: StoredCommissions): ListedCommission[] {
  const { profile, commissions = [], earlierCommissions = [] } = stored;
  if (!profile) return [];
  const id = idFromDetails(profile.commission);
  const same =
    commissions.findLast((one) => idFromDetails(one) === id) ?? commissions.find((one) => one.id === id);
  const leading = {
    id,
    ...same,
    commissionNo: undefined,
    commissionExpiry: undefined,
    ...profile.commission,
  };
  const kept = same ? commissions.map((one) => (one === same ? leading : one)) : [...commissions, leading];
  const earlier = earlierCommissions.filter((one) => !kept.some((other) => other.id === one.id));
  return [...earlier, ...kept].map((one) => ({
    ...one,
    open: !one.closed && one === kept.findLast(({ state }) => state === one.state),
    leads: one === leading,
    fromEntries: earlier.includes(one),
  }));
}

/** The one that applies in a state: its latest, or the one in force on a day. With no state, the leading one. */
export function commissionIn<One extends ListedCommission>(
  commissions: One[],
  state?: string,
  day = '9999',
): One | undefined {
  const terms = commissions.filter((one) => (state ? one.state === state : one.leads));
  // Closing a renewal that has not begun ends the running term too.
  return (
    terms.findLast(({ startsOn = '', closed }) => startsOn <= day || (closed && closed.on <= day)) ?? terms[0]
  );
}
