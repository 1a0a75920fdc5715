import { eq } from 'drizzle-orm';

import { NUMBERED, renumber } from './numbering';
import { lastSettledSeq } from './read-ledger';
import { ExplainedError } from '../../errors';
import type { LedgerItem } from '../../formats/ledger/chain';
import { distinct } from '../../lists';
import { among, type Tables } from '../database/database';
import { corrections, entries, ledger, outbox, records } from '../database/schema';
import { addCorrections, addEntries, applyCorrections, type RecordRows } from '../entries/add-records';
import { findEntries } from '../entries/read-entries';

export class BadProofError extends ExplainedError {
  constructor() {
    super(
      'The server’s receipt doesn’t match your journal. Your entries are safe on this phone. Contact support if this continues.',
    );
  }
}

/** A checked item of the ledger, with its record if the server sent one that opens. */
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

/**
 * Puts items in this phone's ledger. Records it holds leave the outbox under the ledger's number, and are
 * never replaced; others are added. Resolves to the items left without a record.
 */
export async function keepArrivals(tables: Tables, arrivals: Arrival[]): Promise<LedgerItem[]> {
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
    await tables.delete(outbox).where(among(outbox.ref, [...refs.values()]));
    await renumber(tables, ownEntries);
  }

  const unknown = arrivals.filter(({ item }) => !held.has(item.id));
  const newEntries = unknown.flatMap(({ item, rows }) =>
    rows?.kind === 'entry' ? [{ seq: item.seq, ...rows }] : [],
  );
  if (newEntries.length > 0) {
    const first = await addEntries(tables, newEntries);
    newEntries.forEach(({ row }, at) => refs.set(row.id, first + at));
  }

  const notes = unknown.flatMap(({ rows }) => (rows?.kind === 'correction' ? [rows] : []));
  const corrected = own.flatMap(({ entryRef }) => entryRef ?? []);
  if (notes.length > 0) {
    const named = await findEntries(
      tables,
      notes.map(({ entryId }) => entryId),
    );
    const byId = new Map(named.map((entry) => [entry.id, entry]));
    const newCorrections = notes.flatMap((note) => {
      const entry = byId.get(note.entryId);
      return entry?.hash === note.entryHash ? [{ ...note, entryRef: entry.ref }] : [];
    });
    const first = await addCorrections(tables, newCorrections);
    newCorrections.forEach(({ row }, at) => refs.set(row.id, first + at));
    corrected.push(...newCorrections.map(({ entryRef }) => entryRef));
  }

  const rows = arrivals.map(({ item }) => ({ ref: refs.get(item.id), ...item }));
  await tables.insertRows(ledger, rows, '(position) do update set ref = excluded.ref');
  await applyCorrections(tables, corrected);
  return rows.filter(({ ref }) => ref === undefined);
}

/** Keeps the items that continue this phone's ledger, unless their entries skip or repeat a number. */
export async function appendToLedger(tables: Tables, arrivals: Arrival[]): Promise<LedgerItem[]> {
  const first = (await lastSettledSeq(tables)) + 1;
  const numbered = arrivals.filter(({ item }) => item.kind === 'entry');
  if (numbered.some(({ item }, at) => item.seq !== first + at)) throw new BadProofError();
  return keepArrivals(tables, arrivals);
}
