import type { DateRange, PageRequest } from '../../model/source';
import type { StoredSummary } from '../../model/summary';
import type { SqlValue } from '../../ports/sqlite';
import type { Query } from '../../rules/search';
import type { Tables } from '../database/database';

/** Whatever was typed goes among the parameters, never in the SQL. */
export type Condition = [sql: string, ...parameters: SqlValue[]];

export const seqFrom = (first: number): Condition => ['seq >= ?', first];
export const seqBetween = (first: number, last: number): Condition => ['seq between ? and ?', first, last];
export const seqAmong = (seqs: number[]): Condition => [
  'seq in (select value from json_each(?))',
  JSON.stringify(seqs),
];
export const dateWithin = ({ from, to }: Required<DateRange>): Condition => [
  `(localDate between ? and ? or otherDates is not null
    and exists (select 1 from json_each(otherDates) where value between ? and ?))`,
  ...[from, to, from, to],
];

/** The entry waits to be sent, or one of its corrections does. */
export const IS_UNSENT: Condition = [
  'ref in (select coalesce(entryRef, ref) from outbox left join corrections using (ref))',
];

export const following = (order: PageRequest['order'], seq: number, ref: number): Condition => [
  `(seq, ref) ${order === 'newest' ? '<' : '>'} (?, ?)`,
  seq,
  ref,
];

const hasAll = (starts: string[]) => starts.map(() => 'instr(words, ?)').join(' and ') || 'true';

/** `matches` but for its dates, as SQL. The plus sign keeps SQLite from planning around that one number. */
export const termsMatch = ({ tags, readings, seq = 0 }: Query): Condition => [
  `${hasAll(tags)} and (${[...readings.map(hasAll), '+seq = ?'].join(' or ')})`,
  ...[...tags, ...readings.flat()].map((start) => ` ${start}`),
  seq,
];

export interface ListedEntry {
  ref: number;
  seq: number;
  summary: StoredSummary;
  numberPending: boolean;
  /** Of the entry or, once that is synced, of a correction that waits. */
  turn: number | null;
  refusal: string | null;
}

const CORRECTION_TURN = `iif(standing is null, null, (
  select min(turn) from corrections cross join outbox using (ref) where entryRef = entries.ref))`;

export async function selectEntries(
  tables: Tables,
  conditions: Condition[],
  { order, limit }: PageRequest,
): Promise<ListedEntry[]> {
  const direction = order === 'newest' ? 'desc' : 'asc';
  // Without the plus sign, SQLite plans the statement again each time its limit is bound.
  const rows = await tables.selectRows<[number, number, string, number | null, string | null, number | null]>(
    `select ref, seq, summary, turn, refusal, ${CORRECTION_TURN} from entries left join outbox using (ref)
     where ${conditions.map(([sql]) => sql).join(' and ') || 'true'}
     order by seq ${direction}, ref ${direction} limit +?`,
    [...conditions.flatMap((condition) => condition.slice(1)), limit],
  );
  return rows.map(([ref, seq, summary, turn, refusal, correctionTurn]) => ({
    ref,
    seq,
    summary: JSON.parse(summary) as StoredSummary,
    numberPending: turn !== null,
    turn: turn ?? correctionTurn,
    refusal,
  }));
}
