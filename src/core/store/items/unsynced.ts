import { and, eq, gt, isNotNull, sql } from 'drizzle-orm';

import { UNSENT_ATTACHMENTS } from './attachments';
import type { Row } from './rows';
import { DRAFT } from '../../model/draft';
import { NEVER_SAVED } from '../../model/items/versioned';
import type { Tables } from '../database/database';
import { entries, items, outbox } from '../database/schema';
import { saveServerState } from '../ledger/server-state';

/** A submitted draft stays on the server until its entry is there, so that a lost phone cannot take both. */
const IS_DUE = sql`unsynced and not (value is null and kind = ${DRAFT} and exists (
  select 1 from ${entries} cross join ${outbox} using (ref) where draftId = ${items}.id))`;

/** An attachment counts only once no item is waiting, so that a signed draft is one change. */
export const UNSYNCED_ITEMS = sql`coalesce(nullif((select count(*) from ${items} where ${IS_DUE}), 0), (${UNSENT_ATTACHMENTS}))`;

/** In the order they were changed. None would overwrite a copy that only a newer app can read. */
export const itemsToSend = async (tables: Tables, limit: number): Promise<Row[]> =>
  tables
    .select()
    .from(items)
    .where(sql`${IS_DUE} and unopened is null`)
    .orderBy(items.turn)
    .limit(limit);

export const countHeldForUpdate = (tables: Tables): Promise<number> =>
  tables.$count(items, sql`unsynced and unopened is not null`);

export const unopenedAfter = async (tables: Tables, turn: number, limit: number) =>
  tables
    .select({
      turn: items.turn,
      kind: items.kind,
      id: items.id,
      revision: items.revision,
      sealed: sql<string>`unopened`,
    })
    .from(items)
    .where(and(isNotNull(items.unopened), gt(items.turn, turn)))
    .orderBy(items.turn)
    .limit(limit);

/** Every item counts as unsent until the server's copy has been read again. */
export async function forgetServerItems(tables: Tables): Promise<void> {
  await tables.delete(items).where(eq(items.seen, NEVER_SAVED.seen));
  await tables.update(items).set({ revision: 0, unsynced: true, unopened: null });
  await saveServerState(tables, { itemsThrough: 0, itemsMark: null });
}
