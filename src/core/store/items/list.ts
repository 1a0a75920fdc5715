import { and, asc, desc, eq, gt, gte, isNotNull, isNull, lte, sql } from 'drizzle-orm';

import { isLive } from './rows';
import { breather } from '../../breather';
import {
  listOf,
  placeOf,
  readItem,
  type Item,
  type ItemKind,
  type ItemList,
  type ItemRange,
} from '../../model/items';
import type { Tables } from '../database/database';
import { items } from '../database/schema';
import type { Store } from '../store';

const ROWS_PER_STEP = 500;

/** Sync knows no kind, so a changed item gets its key when it is next listed. Resolves to where to go on, if at all. */
async function addSortKeys(
  tables: Tables,
  kind: ItemKind<Item>,
  afterId: string,
): Promise<string | undefined> {
  const rows = await tables
    .select({ id: items.id, turn: items.turn, value: items.value })
    .from(items)
    .where(and(isLive(kind.name), isNull(items.sortKey), gt(items.id, afterId)))
    .orderBy(items.id)
    .limit(ROWS_PER_STEP);
  const keys = rows.flatMap(({ turn, value }) => {
    const item = readItem(kind, value);
    return item ? [[turn, placeOf(kind, item)[0]]] : [];
  });
  await tables.run(sql`
    update ${items} set sortKey = json_extract(given.value, '$[1]')
    from json_each(${JSON.stringify(keys)}) as given where turn = json_extract(given.value, '$[0]')`);
  return rows[ROWS_PER_STEP - 1]?.id;
}

/** Those that could be given no key, and those that did not open. */
const countUnread = async (tables: Tables, kind: string) =>
  (await tables.$count(items, and(isLive(kind), isNull(items.sortKey)))) +
  (await tables.$count(items, and(eq(items.kind, kind), isNull(items.value), isNotNull(items.unopened))));

async function readPage<Value extends Item>(
  tables: Tables,
  kind: ItemKind<Value>,
  { from, to, descending, limit, after }: ItemRange,
): Promise<ItemList<Value>> {
  const direction = descending ? desc : asc;
  // One bound on each side, or SQLite may seek by the looser of two.
  const lower = after && !descending ? sql`(sortKey, id) > ${after}` : gte(items.sortKey, from ?? '');
  const upper =
    after && descending ? sql`(sortKey, id) < ${after}` : to !== undefined && lte(items.sortKey, to);
  const rows = await tables
    .select({ value: items.value })
    .from(items)
    .where(and(isLive(kind.name), lower, upper || undefined))
    .orderBy(direction(items.sortKey), direction(items.id))
    .limit(limit === undefined ? -1 : limit + 1);
  const found = rows.flatMap(({ value }) => readItem(kind, value) ?? []);
  return listOf(kind, found, await countUnread(tables, kind.name), limit);
}

export async function listItems<Value extends Item>(
  { clock, database }: Store,
  kind: ItemKind<Value>,
  range: ItemRange = {},
): Promise<ItemList<Value>> {
  const breathe = breather(clock);
  const step = (afterId: string) =>
    database.write(
      async (tables) => (await addSortKeys(tables, kind, afterId)) ?? readPage(tables, kind, range),
    );

  // Other work gets its turn between steps.
  let outcome = await step('');
  while (typeof outcome === 'string') {
    await breathe();
    outcome = await step(outcome);
  }
  return outcome;
}
