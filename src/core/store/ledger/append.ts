import { eq } from 'drizzle-orm';

import { NUMBERED, renumber } from './numbering';
import { lastSettledSeq } from './read-ledger';
import { ExplainedError } from '../../errors';
import type { LedgerItem } from '../../formats/ledger/chain';
import { distinct } from '../../lists';
import { among, type Tables } from '../database/database';
import { corrections, entries, ledger, outbox, records, spareImages } from '../database/schema';
import { addRecords, type RecordRows } from '../entries/add-records';
import { noteClashes } from '../entries/clashes';
import { refreshEntries } from '../entries/refresh';
import { replaceUnread } from '../entries/reread';
import { dropIndexAfter } from '../search/word-index';

export class BadProofError extends ExplainedError {
  constructor() {
    super(
      'The server’s receipt doesn’t match your journal. Your entries are safe on this phone. Contact support if this continues.',
    );
  }
}

/** A checked item of the ledger, with its record unless this phone has just sent it. */
export interface Arrival {
  item: LedgerItem;
  rows?: RecordRows;
}

const findHeld = (tables: Tables, ids: string[]) =>
  tables
    .select({
      ref: records.ref,
      id: records.id,
      hash: records.hash,
      entry: NUMBERED,
      entryRef: corrections.entryRef,
      position: ledger.position,
    })
    .from(records)
    .leftJoin(entries, eq(entries.ref, records.ref))
    .leftJoin(corrections, eq(corrections.ref, records.ref))
    .leftJoin(ledger, eq(ledger.ref, records.ref))
    .where(among(records.id, ids));

export const findSettled = (tables: Tables, seqs: number[]) =>
  tables
    .select({ seq: entries.seq, ref: entries.ref, hash: ledger.hash })
    .from(entries)
    .innerJoin(ledger, eq(ledger.ref, entries.ref))
    .where(among(entries.seq, seqs));

/**
 * Puts items in this phone's ledger. Records it holds leave the outbox under the ledger's number, and are
 * never replaced; others are added. Resolves to the items whose records are damaged.
 */
async function keepArrivals(tables: Tables, arrivals: Arrival[]): Promise<LedgerItem[]> {
  const ids = arrivals.map(({ item }) => item.id);
  const found = await findHeld(tables, ids);
  const isAnyTwice = distinct(ids).length < ids.length || found.some(({ position }) => position !== null);
  if (isAnyTwice) throw new BadProofError();
  const held = new Map(found.map((record) => [record.id, record]));
  const refs = new Map<string, number>();

  const own = arrivals.flatMap(({ item }) => {
    const record = held.get(item.id);
    return record?.hash === item.hash ? [{ ...record, to: item.seq }] : [];
  });
  if (own.length > 0) {
    const ownEntries = own.flatMap(({ entry, to }) => (entry ? [{ ...entry, to }] : []));
    for (const { id, ref } of own) refs.set(id, ref);
    for (const table of [outbox, spareImages])
      await tables.delete(table).where(among(table.ref, [...refs.values()]));
    await renumber(tables, ownEntries);
  }

  async function add(added: Parameters<typeof addRecords>[1], listed: Arrival[]) {
    const first = added.length > 0 ? await addRecords(tables, added) : 0;
    added.forEach(({ id }, at) => refs.set(id, first + at));
    const rows = listed.map(({ item }) => ({ ref: refs.get(item.id), ...item }));
    await tables.insertRows(ledger, rows, '(position) do update set ref = excluded.ref');
  }

  // A correction is listed under its entry's number, so the entries take their places first.
  const notes = arrivals.filter(({ item }) => item.kind === 'correction');
  const others = arrivals.filter(({ item }) => item.kind !== 'correction');
  await add(
    others.flatMap(({ rows }) => (rows && !held.has(rows.id) ? rows : [])),
    others,
  );

  if (notes.length > 0) {
    const settled = await findSettled(
      tables,
      notes.map(({ item }) => item.seq),
    );
    const bySeq = new Map(settled.map((entry) => [entry.seq, entry]));
    const added = notes.flatMap(({ item, rows }) => {
      const entry = bySeq.get(item.seq);
      const isNew = rows && entry && !held.has(rows.id) && (rows.entryHash ?? entry.hash) === entry.hash;
      return isNew ? [{ ...rows, entryRef: entry.ref }] : [];
    });
    await add(added, notes);
    const corrected = await refreshEntries(
      tables,
      [...own, ...added].flatMap(({ entryRef }) => entryRef ?? []),
    );
    await noteClashes(tables, corrected, {
      theirs: added.map(({ id }) => id),
      ours: own.map(({ id }) => id),
    });
  }

  const isDamaged = ({ item, rows }: Arrival) =>
    !refs.has(item.id) || (rows?.status === 'damaged' && !held.has(item.id));
  return arrivals.filter(isDamaged).map(({ item }) => item);
}

/** Keeps the items that continue this phone's ledger, unless their entries skip or repeat a number. */
export async function appendToLedger(tables: Tables, arrivals: Arrival[]): Promise<LedgerItem[]> {
  const first = (await lastSettledSeq(tables)) + 1;
  const numbered = arrivals.filter(({ item }) => item.kind === 'entry');
  if (numbered.some(({ item }, at) => item.seq !== first + at)) throw new BadProofError();
  return keepArrivals(tables, arrivals);
}

/** Takes the records of items that are in the ledger already, and that would not open before. */
export async function keepReopened(tables: Tables, arrivals: Required<Arrival>[]): Promise<void> {
  const found = await findHeld(
    tables,
    arrivals.map(({ item }) => item.id),
  );
  const refs = new Map(found.map(({ position, ref }) => [position, ref]));
  await replaceUnread(
    tables,
    arrivals.flatMap(({ item, rows }) => {
      const ref = refs.get(item.position);
      return ref && rows.status !== 'damaged' ? [{ ...rows, ref }] : [];
    }),
  );

  // Release 1.0 kept no stand-in for such a record, and indexed the numbers around it.
  const absent = arrivals.filter(({ item }) => !refs.has(item.position));
  await keepArrivals(tables, absent);
  const entry = absent.find(({ item }) => item.kind === 'entry');
  if (entry) await dropIndexAfter(tables, entry.item.seq - 1);
}
