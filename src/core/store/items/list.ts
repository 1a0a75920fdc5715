import { and, asc, desc, gt, gte, isNotNull, isNull, lte, sql } from 'drizzle-orm';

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

const ROWS_PER_STEP = 200;

/** Sync knows no kind, so a changed item gets its key when it is next listed. Resolves to how many are unreadable. */
async function addSortKeys({ clock }: Store, tables: Tables, kind: ItemKind<Item>): Promise<number> {
  const breathe = breather(clock);
  let [unread, after] = [0, ''];
  for (;;) {
    const rows = await tables
      .select({ id: items.id, turn: items.turn, value: items.value })
      .from(items)
      .where(and(isLive(kind.name), isNull(items.sortKey), gt(items.id, after)))
      .orderBy(items.id)
      .limit(ROWS_PER_STEP);
    const last = rows.at(-1);
    if (!last) return unread;

    const keys = rows.flatMap(({ turn, value }) => {
      const item = readItem(kind, value);
      return item ? [[turn, placeOf(kind, item)[0]]] : [];
    });
    await tables.run(sql`
      update ${items} set sortKey = json_extract(given.value, '$[1]')
      from json_each(${JSON.stringify(keys)}) as given where turn = json_extract(given.value, '$[0]')`);
    [unread, after] = [unread + rows.length - keys.length, last.id];
    await breathe();
  }
}

export function listItems<Value extends Item>(
  store: Store,
  kind: ItemKind<Value>,
  { from = '', to, descending, limit, after }: ItemRange = {},
): Promise<ItemList<Value>> {
  const direction = descending ? desc : asc;
  return store.database.write(async (tables) => {
    const unread = await addSortKeys(store, tables, kind);
    const unopened = await tables.$count(
      items,
      and(sql`kind = ${kind.name} and value is null`, isNotNull(items.unopened)),
    );
    const rows = await tables
      .select({ value: items.value })
      .from(items)
      .where(
        and(
          isLive(kind.name),
          after && sql`(sortKey, id) ${sql.raw(descending ? '<' : '>')} (${after[0]}, ${after[1]})`,
          gte(items.sortKey, from),
          to === undefined ? undefined : lte(items.sortKey, to),
        ),
      )
      .orderBy(direction(items.sortKey), direction(items.id))
      .limit(limit === undefined ? -1 : limit + 1);
    return listOf(
      kind,
      rows.flatMap(({ value }) => readItem(kind, value) ?? []),
      unread + unopened,
      limit,
    );
  });
}
