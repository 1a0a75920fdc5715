import { eq, sql } from 'drizzle-orm';

import { groupBy } from '../../lists';
import type { CorrectionRecord, EntryRecord } from '../../model/entry';
import { decodeRecord } from '../../model/record-bytes';
import type { JournalEntry, Kept, SyncState } from '../../model/source';
import { among, type Tables } from '../database/database';
import { corrections, entries, ledger, outbox, records } from '../database/schema';

const OUTBOX_STATE = { turn: outbox.turn, refusal: outbox.refusal };
const KEPT = { hash: records.hash, bytes: records.bytes, receivedAt: ledger.receivedAt, ...OUTBOX_STATE };

interface OutboxState {
  turn: number | null;
  refusal: string | null;
}

export interface SyncProgress {
  syncState: SyncState;
  syncError?: string;
}

/** `waiting` is how sync is going for the outbox as a whole. */
export function progressOf({ turn, refusal }: OutboxState, waiting: SyncProgress): SyncProgress {
  if (turn === null) return { syncState: 'synced' };
  return refusal === null ? waiting : { syncState: 'error', syncError: refusal };
}

export const findEntries = (tables: Tables, ids: string[]) =>
  tables
    .select({ id: records.id, ref: records.ref, hash: records.hash })
    .from(records)
    .innerJoin(entries, eq(entries.ref, records.ref))
    .where(among(records.id, ids));

export const findEntry = async (tables: Tables, id: string) => (await findEntries(tables, [id]))[0];

/** In the order of `refs`. */
export async function readEntries(
  tables: Tables,
  refs: number[],
  waiting: SyncProgress = { syncState: 'local' },
): Promise<JournalEntry[]> {
  const kept = <Record>(
    row: OutboxState & { hash: string; bytes: Uint8Array; receivedAt: string | null },
  ): Kept<Record> => ({
    record: decodeRecord(row.bytes) as Record,
    hash: row.hash,
    receivedAt: row.receivedAt ?? undefined,
    ...progressOf(row, waiting),
  });

  const entryRows = await tables
    .select({ ref: entries.ref, seq: entries.seq, formerSeqs: entries.formerSeqs, ...KEPT })
    .from(entries)
    .innerJoin(records, eq(records.ref, entries.ref))
    .leftJoin(ledger, eq(ledger.ref, records.ref))
    .leftJoin(outbox, eq(outbox.ref, records.ref))
    .where(among(entries.ref, refs));
  const correctionRows = await tables
    .select({ entryRef: corrections.entryRef, ...KEPT })
    .from(corrections)
    .innerJoin(records, eq(records.ref, corrections.ref))
    .leftJoin(ledger, eq(ledger.ref, records.ref))
    .leftJoin(outbox, eq(outbox.ref, records.ref))
    .where(among(corrections.entryRef, refs))
    .orderBy(sql`${ledger.position} nulls last`, outbox.turn);

  const byRef = groupBy(entryRows, ({ ref }) => ref);
  const byEntry = groupBy(correctionRows, ({ entryRef }) => entryRef);
  return refs
    .flatMap((ref) => byRef.get(ref) ?? [])
    .map((row) => ({
      ...kept<EntryRecord>(row),
      seq: row.seq,
      formerSeqs: row.formerSeqs ?? [],
      corrections: (byEntry.get(row.ref) ?? []).map(kept<CorrectionRecord>),
    }));
}
