import { desc, eq, gt, sql } from 'drizzle-orm';

import { EMPTY_LEDGER, type LedgerHead } from '../../formats/ledger/chain';
import { UNOPENED_START } from '../../formats/records/decode';
import type { JournalSource, LedgerRecord } from '../../model/source';
import type { Tables } from '../database/database';
import { corrections, entries, ledger, outbox, records } from '../database/schema';

/** The newest item, or the one at `position`. */
export async function ledgerHead(tables: Tables, position?: number): Promise<LedgerHead> {
  const [head] = await tables
    .select({ position: ledger.position, link: ledger.link })
    .from(ledger)
    .where(position === undefined ? undefined : eq(ledger.position, position))
    .orderBy(desc(ledger.position))
    .limit(1);
  return head ?? EMPTY_LEDGER;
}

export async function lastSettledSeq(tables: Tables): Promise<number> {
  const [last] = await tables
    .select({ seq: ledger.seq })
    .from(ledger)
    .where(eq(ledger.kind, 'entry'))
    .orderBy(desc(ledger.position))
    .limit(1);
  return last?.seq ?? 0;
}

/** An item that could not be opened has no bytes, so a check of its hash fails. */
export async function readLedger(tables: Tables, after: LedgerHead, limit: number): Promise<LedgerRecord[]> {
  const { position, kind, id, seq, hash, receivedAt, link } = ledger;
  const rows = await tables
    .select({ position, kind, id, seq, hash, receivedAt, link, bytes: records.bytes })
    .from(ledger)
    .leftJoin(records, eq(records.ref, ledger.ref))
    .where(gt(position, after.position))
    .orderBy(position)
    .limit(limit);
  return rows.map((row) => ({ ...row, bytes: row.bytes ?? new Uint8Array() }));
}

export const readUnsynced = (tables: Tables): ReturnType<JournalSource['unsynced']> =>
  tables
    .select({
      kind: outbox.kind,
      id: records.id,
      seq: sql<number>`coalesce(${entries.seq}, 0)`,
      hash: records.hash,
      bytes: records.bytes,
    })
    .from(outbox)
    .innerJoin(records, eq(records.ref, outbox.ref))
    .leftJoin(corrections, eq(corrections.ref, outbox.ref))
    .leftJoin(entries, eq(entries.ref, sql`coalesce(${corrections.entryRef}, ${outbox.ref})`))
    .orderBy(outbox.turn);

/** The positions of the items whose records are damaged, absent or still encrypted. */
export async function unopenedPositions(tables: Tables): Promise<number[]> {
  const rows = await tables.selectRows<[number]>(
    `select position from ledger where ref is null
     union select position from unread cross join ledger using (ref) cross join records using (ref)
       where reason = 'damaged' or instr(bytes, ?) = 1
     order by 1`,
    [UNOPENED_START],
  );
  return rows.flat();
}

/** In the order that this phone stored them. */
export const recordsAfter = async (tables: Tables, ref: number, limit: number) =>
  tables
    .select({ ref: records.ref, bytes: records.bytes })
    .from(records)
    .where(gt(records.ref, ref))
    .orderBy(records.ref)
    .limit(limit);
