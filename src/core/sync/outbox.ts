import { and, eq, gt, isNotNull, isNull, sql } from 'drizzle-orm';

import type { Tables } from '../database/database';
import { outbox, records } from '../database/schema';
import type { LedgerItem } from '../ledger/chain';

/** A part of the outbox. Refused records wait apart, so that they hold up no others. */
export interface Lane {
  kind: LedgerItem['kind'];
  refused: boolean;
}

export interface Waiting {
  turn: number;
  hash: string;
  bytes: Uint8Array;
}

export const inLane = ({ kind, refused }: Lane) =>
  and(eq(outbox.kind, kind), (refused ? isNotNull : isNull)(outbox.refusal));

export const enqueue = (tables: Tables, kind: Lane['kind'], ref: number): Promise<void> =>
  tables.insertRows(outbox, [{ kind, ref }]);

export const waitingIn = (
  tables: Tables,
  lane: Lane,
  limit: number,
  afterTurn?: number,
): Promise<Waiting[]> =>
  tables
    .select({ turn: outbox.turn, hash: records.hash, bytes: records.bytes })
    .from(outbox)
    .innerJoin(records, eq(records.ref, outbox.ref))
    .where(and(inLane(lane), afterTurn === undefined ? undefined : gt(outbox.turn, afterTurn)))
    .orderBy(outbox.turn)
    .limit(limit);

export async function markRefused(tables: Tables, turn: number, reason: string): Promise<void> {
  await tables.update(outbox).set({ refusal: reason }).where(eq(outbox.turn, turn));
}

export async function firstRefusal(tables: Tables): Promise<string | undefined> {
  const [first] = await tables
    .select({ reason: sql<string>`${outbox.refusal}` })
    .from(outbox)
    .where(isNotNull(outbox.refusal))
    .limit(1);
  return first?.reason;
}
