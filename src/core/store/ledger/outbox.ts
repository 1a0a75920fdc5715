import { and, eq, isNotNull, isNull, not, sql, type SQL } from 'drizzle-orm';

import type { LedgerItem } from '../../formats/ledger/chain';
import { among, type Tables } from '../database/database';
import { corrections, entries, ledger, outbox, records } from '../database/schema';

export interface Waiting extends Pick<LedgerItem, 'kind' | 'id' | 'hash'> {
  ref: number;
  bytes: Uint8Array;
  refusal: string | null;
}

export const IS_PENDING_ENTRY = and(eq(outbox.kind, 'entry'), isNull(outbox.refusal));

const CORRECTS_SYNCED_ENTRY = sql`exists (
  select 1 from ${corrections} join ${ledger} on ${ledger.ref} = ${corrections.entryRef}
  where ${corrections.ref} = ${outbox.ref})`;

export const enqueue = (
  tables: Tables,
  kind: Waiting['kind'],
  ref: number,
  spare: Uint8Array,
): Promise<void> => tables.insertRows(outbox, [{ kind, ref, spare }]);

/**
 * A batch of entries while there are any. Then, one at a time and in the order they were made, the entries
 * that were refused before and the corrections.
 */
export async function nextToSend(
  tables: Tables,
  batchSize: number,
  passedOver: number[],
): Promise<Waiting[]> {
  const { ref, kind, refusal } = outbox;
  const select = (which: SQL | undefined, limit: number) =>
    tables
      .select({ ref, kind, refusal, id: records.id, hash: records.hash, bytes: records.bytes })
      .from(outbox)
      .innerJoin(records, eq(records.ref, ref))
      .where(which)
      .orderBy(outbox.turn)
      .limit(limit);

  const batch = await select(IS_PENDING_ENTRY, batchSize);
  if (batch.length > 0) return batch;
  return select(
    and(not(among(ref, passedOver)), sql`(${kind} <> 'correction' or ${CORRECTS_SYNCED_ENTRY})`),
    1,
  );
}

/** The entry that a waiting record is, or corrects. The tables know it even if this app cannot read the record. */
export async function entryOfWaiting(tables: Tables, { ref }: Waiting) {
  const [id, localDate] = await tables.get<[string, string]>(sql`
    select id, localDate from ${entries} join ${records} using (ref)
    where ref = coalesce((select entryRef from ${corrections} where ref = ${ref}), ${ref})`);
  return { id, localDate };
}

export async function markRefused(tables: Tables, ref: number, reason: string): Promise<void> {
  await tables.update(outbox).set({ refusal: reason }).where(eq(outbox.ref, ref));
}

export async function firstRefusal(tables: Tables): Promise<string | undefined> {
  const [first] = await tables
    .select({ reason: sql<string>`${outbox.refusal}` })
    .from(outbox)
    .where(isNotNull(outbox.refusal))
    .limit(1);
  return first?.reason;
}
