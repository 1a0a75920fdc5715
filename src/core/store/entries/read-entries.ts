import { eq, sql } from 'drizzle-orm';

import { decodeOwnRecord } from '../../formats/records/decode';
import { groupBy } from '../../lists';
import { entryFrom, type Listing } from '../../model/listed-entry';
import type { SyncState } from '../../model/source';
import type { AnyEntry } from '../../model/unread';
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

export const findEntry = (tables: Tables, id: string) =>
  tables
    .select({ ref: records.ref, hash: records.hash, seq: entries.seq })
    .from(records)
    .innerJoin(entries, eq(entries.ref, records.ref))
    .where(eq(records.id, id))
    .get();

/** The entries made from these drafts, as this phone came to hold them. Two phones can finish one draft. */
export async function findEntriesOfDrafts(tables: Tables, draftIds: string[]) {
  const rows = await tables.selectRows<[number, string, string, number]>(
    `select ref, id, draftId, seq from entries join records using (ref)
       where draftId in (select value from json_each(?))
     union all
     select ref, id, id, seq from records cross join entries using (ref)
       where id in (select value from json_each(?)) and +draftId is null
     order by 1`,
    Array(2).fill(JSON.stringify(draftIds)),
  );
  return rows.map(([ref, id, draftId, seq]) => ({ ref, id, draftId, seq }));
}

/** In the order of `refs`. */
export async function readEntries(
  tables: Tables,
  refs: number[],
  waiting: SyncProgress = { syncState: 'local' },
): Promise<AnyEntry[]> {
  const listingOf = (
    row: OutboxState & { hash: string; bytes: Uint8Array; receivedAt: string | null },
  ): Listing => ({
    decoded: decodeOwnRecord(row.bytes),
    hash: row.hash,
    receivedAt: row.receivedAt ?? undefined,
    ...progressOf(row, waiting),
  });

  const entryRows = await tables
    .select({
      ref: entries.ref,
      id: records.id,
      seq: entries.seq,
      localDate: entries.localDate,
      formerSeqs: entries.formerSeqs,
      ...KEPT,
    })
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
    .map(({ ref, id, seq, localDate, formerSeqs, ...row }) =>
      entryFrom(
        { ...listingOf(row), id, seq, localDate, formerSeqs: formerSeqs ?? [] },
        byEntry.get(ref)?.map(listingOf),
      ),
    );
}
