import { and, asc, desc, eq, gte, isNotNull, isNull, lte, sql } from 'drizzle-orm';

import { isLive } from './rows';
import { breather } from '../../breather';
import { chunksOf } from '../../lists';
import {
  listOf,
  readItem,
  sortKeyOf,
  type Item,
  type ItemKind,
  type ItemList,
  type ItemRange,
} from '../../model/items';
import { among, type Tables } from '../database/database';
import { items } from '../database/schema';
import type { Store } from '../store';

const ROWS_PER_STEP = 500;
/** A commit rewrites most of the index, so their number must not grow with it. */
const MOST_COMMITS = 10;

const isUnkeyed = (kind: string) => and(isLive(kind), isNull(items.sortKey));

/** As they lie in the file, so that each step rewrites few pages. */
async function unkeyedTurns(tables: Tables, kind: string): Promise<number[]> {
  const rows = await tables
    .select({ turn: items.turn })
    .from(items)
    .where(isUnkeyed(kind))
    .orderBy(sql`+turn`);
  return rows.map(({ turn }) => turn);
}

/** Sync knows no kind, so a changed item gets its key when it is next listed. */
async function addSortKeys(tables: Tables, kind: ItemKind<Item>, turns: number[]): Promise<void> {
  if (turns.length === 0) return;
  const rows = await tables
    .select({ turn: items.turn, value: items.value })
    .from(items)
    .where(and(among(items.turn, turns), eq(items.kind, kind.name)));
  const keys = rows.flatMap(({ turn, value }) => {
    const item = readItem(kind, value);
    return item ? [[turn, sortKeyOf(kind, item)]] : [];
  });
  await tables.run(sql`
    update ${items} set sortKey = json_extract(given.value, '$[1]')
    from json_each(${JSON.stringify(keys)}) as given where turn = json_extract(given.value, '$[0]')`);
}

/** Those that could be given no key, and those that did not open. */
const countUnread = async (tables: Tables, kind: string) =>
  (await tables.$count(items, isUnkeyed(kind))) +
  (await tables.$count(items, and(eq(items.kind, kind), isNull(items.value), isNotNull(items.unopened))));

async function readPage<Value extends Item>(
  tables: Tables,
  kind: ItemKind<Value>,
  { from, to, descending, limit }: ItemRange,
): Promise<ItemList<Value>> {
  const direction = descending ? desc : asc;
  const inRange = and(gte(items.sortKey, from ?? ''), to === undefined ? undefined : lte(items.sortKey, to));
  const rows = await tables
    .select({ value: items.value })
    .from(items)
    .where(and(isLive(kind.name), inRange))
    .orderBy(direction(items.sortKey), direction(items.id))
    .limit(limit === undefined ? -1 : limit + 1);
  const found = rows.flatMap(({ value }) => readItem(kind, value) ?? []);
  return listOf(found, await countUnread(tables, kind.name), limit);
}

export async function listItems<Value extends Item>(
  { clock, database }: Store,
  kind: ItemKind<Value>,
  range: ItemRange = {},
): Promise<ItemList<Value>> {
  const breathe = breather(clock);
  const steps = chunksOf(await database.read((tables) => unkeyedTurns(tables, kind.name)), ROWS_PER_STEP);
  // Other work gets in between commits. The last step goes with the read, and takes in whatever changed meanwhile.
  for (const commit of chunksOf(steps.slice(0, -1), Math.ceil(steps.length / MOST_COMMITS) || 1)) {
    await database.write(async (tables) => {
      for (const turns of commit) await addSortKeys(tables, kind, turns).then(breathe);
    });
  }
  return database.write(async (tables) => {
    await addSortKeys(tables, kind, await unkeyedTurns(tables, kind.name));
    return readPage(tables, kind, range);
  });
}
