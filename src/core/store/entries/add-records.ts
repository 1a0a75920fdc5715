import { max } from 'drizzle-orm';

import { addToDays, type Counted } from './day-totals';
import { readEntries } from './read-entries';
import { standingOf } from '../../model/parts';
import type { HashedRecord } from '../../model/record-bytes';
import { wordsOf } from '../../model/search';
import type { JournalEntry } from '../../model/source';
import { summaryOf } from '../../model/summary';
import { among, type Tables } from '../database/database';
import { corrections, entries, records } from '../database/schema';
import { wordsColumn } from '../search/word-index';

/** All that the tables keep of a record. It is worked out apart from storing, which holds up other work. */
export function rowsFor({ record, bytes, hash }: HashedRecord) {
  const row = { id: record.id, hash, bytes };
  if (record.kind === 'correction') {
    return { kind: record.kind, row, entryId: record.entryId, entryHash: record.entryHash };
  }
  const { kind, deviceSeq, localDate, amounts } = record;
  const words = wordsColumn(wordsOf(record));
  const draftId = record.draftId === record.id ? null : record.draftId;
  return { kind, row, draftId, deviceSeq, localDate, amounts, words, summary: summaryOf(record, []) };
}

export type RecordRows = ReturnType<typeof rowsFor>;
export type NewEntry = Extract<RecordRows, { kind: 'entry' }> & { seq: number };
export type NewCorrection = Extract<RecordRows, { kind: 'correction' }> & { entryRef: number };

/** Resolves to the `ref` of the first; the others follow it. */
async function addRecords(tables: Tables, added: RecordRows[]): Promise<number> {
  const [last] = await tables.select({ ref: max(records.ref) }).from(records);
  const first = (last?.ref ?? 0) + 1;
  await tables.insertRows(
    records,
    added.map(({ row }, at) => ({ ref: first + at, ...row })),
  );
  return first;
}

export async function addEntries(tables: Tables, added: NewEntry[]): Promise<number> {
  const first = await addRecords(tables, added);
  const rows = added.map(({ seq, draftId, deviceSeq, localDate, words, summary }, at) => {
    return {
      ref: first + at,
      seq,
      draftId,
      localDate,
      words,
      summary,
      formerSeqs: deviceSeq === seq ? null : [deviceSeq],
    };
  });
  await tables.insertRows(entries, rows);
  await addToDays(
    tables,
    added.map(({ localDate, amounts }) => ({ localDate, amounts, voided: false, times: 1 })),
  );
  return first;
}

/** They count once they have a place in the ledger or the outbox, and `applyCorrections` has run. */
export async function addCorrections(tables: Tables, added: NewCorrection[]): Promise<number> {
  const first = await addRecords(tables, added);
  await tables.insertRows(
    corrections,
    added.map(({ entryRef }, at) => ({ ref: first + at, entryRef })),
  );
  return first;
}

/** Brings these entries' rows and days in line with their corrections, in their present order. */
export async function applyCorrections(tables: Tables, entryRefs: number[]): Promise<void> {
  if (entryRefs.length === 0) return;
  const rows = await tables.select().from(entries).where(among(entries.ref, entryRefs));
  const whole = await readEntries(
    tables,
    rows.map(({ ref }) => ref),
  );
  const counted: Counted[] = [];
  const changed = rows.map((row, at) => {
    const { record, corrections: kept } = whole[at] as JournalEntry;
    const notes = kept.map((correction) => correction.record);
    const standing = standingOf(record, notes);
    counted.push(
      { localDate: row.localDate, ...(row.standing ?? standingOf(record, [])), times: -1 },
      { localDate: row.localDate, ...standing, times: 1 },
    );
    return { ...row, standing, summary: summaryOf(record, notes) };
  });
  await tables.insertRows(
    entries,
    changed,
    'do update set standing = excluded.standing, summary = excluded.summary',
  );
  await addToDays(tables, counted);
}
