import { distinct, sum } from '../lists';
import type { Amounts, EntryRecord, Person } from './entry';
import { dayOf, occasionOf } from './occasion';
import { performedActsOf, type Standing } from './parts';
import type { DateRange } from './source';

export const isWithin = (date: string, { from, to }: DateRange): boolean =>
  (!from || date >= from) && (!to || date <= to);

/** The day of that signer's lines. */
export function dayOfSigner(record: EntryRecord, signer: Person): string {
  const own = occasionOf(record, signer);
  return own.at === occasionOf(record).at ? record.localDate : dayOf(own);
}

/** The days on which someone signed, besides the entry's own. */
export const otherDatesOf = (record: EntryRecord): string[] =>
  distinct(record.signers.map((signer) => dayOfSigner(record, signer)))
    .filter((day) => day !== record.localDate)
    .sort();

export interface DayAmounts {
  localDate: string;
  amounts: Amounts;
}

/** Each line's fee falls on its signer's day. All else falls on the entry's own, which comes first. */
export function amountsByDay(record: EntryRecord): [DayAmounts, ...DayAmounts[]] {
  const { localDate, amounts } = record;
  let left = amounts.feeCents ?? 0;
  const others = otherDatesOf(record).map((day) => {
    const acts = performedActsOf(record).filter(({ signer }) => dayOfSigner(record, signer) === day);
    const feeCents = Math.min(left, sum(acts.map((act) => act.feeCents ?? 0)));
    left -= feeCents;
    return { localDate: day, amounts: { feeCents } };
  });
  return [{ localDate, amounts: others.length > 0 ? { ...amounts, feeCents: left } : amounts }, ...others];
}

/** What the totals count for an entry: `amounts` on its own day, and the rest on others. */
export interface Counted extends Standing {
  otherDays?: DayAmounts[];
}

export function countedFor(record: EntryRecord, voided = false): Counted {
  const [{ amounts }, ...otherDays] = amountsByDay(record);
  return otherDays.length > 0 ? { amounts, voided, otherDays } : { amounts, voided };
}
