import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { replaceAttachments } from './attachments';
import type { Versioned } from '../../formats/item';
import type { ItemName } from '../../formats/wire/items';
import { NEVER_SAVED } from '../../model/items/versioned';
import type { Tables } from '../database/database';
import { items } from '../database/schema';
import { noteJobsOfItems } from '../jobs/unsettled';

export type Row = Omit<typeof items.$inferSelect, 'turn'> & { turn?: number };

export const copyOf = ({ value, seen, edits }: Row): Versioned => ({ value, seen, edits });

const blankRow = ({ kind, id }: ItemName): Row => ({
  ...{ kind, id, ...NEVER_SAVED },
  ...{ sortKey: null, revision: 0, unsynced: false, unopened: null },
});

/** In one piece of JSON, since this runs at each keystroke and Drizzle would take longer than SQLite. */
const ROWS_BY_NAME = `
  select name.key, json_object('turn', turn, 'value', json(held.value), 'seen', json(seen), 'edits', json(edits),
    'sortKey', sortKey, 'revision', revision, 'unsynced', json(iif(unsynced, 'true', 'false')),
    'unopened', unopened)
  from json_each(?) as name cross join items as held
  on held.kind = json_extract(name.value, '$[0]') and held.id = json_extract(name.value, '$[1]')`;

/** Gives each with its row, which is blank for an item that this phone has never held. */
export async function withRows<Named extends ItemName>(
  tables: Tables,
  named: Named[],
): Promise<[Named, Row][]> {
  const names = JSON.stringify(named.map(({ kind, id }) => [kind, id]));
  const found = new Map(await tables.selectRows<[number, string]>(ROWS_BY_NAME, [names]));
  return named.map((name, at) => [name, { ...blankRow(name), ...JSON.parse(found.get(at) ?? '{}') }]);
}

export const isLive = (kind: string) => and(eq(items.kind, kind), isNotNull(items.value));

/** Undefined for one that is deleted. */
export async function readValue(tables: Tables, { kind, id }: ItemName): Promise<unknown> {
  const [row] = await tables.selectRows<[string | null]>(
    'select value from items where kind = ? and id = ?',
    [kind, id],
  );
  return row?.[0] ? JSON.parse(row[0]) : undefined;
}

/** For a kind that has few. The last changed comes first. */
export const readValues = async (tables: Tables, kind: string) =>
  tables
    .select({ id: items.id, value: items.value })
    .from(items)
    .where(isLive(kind))
    .orderBy(desc(sql`+turn`));

/** For rows whose copies stay as they are. */
export const markRows = (tables: Tables, rows: Row[]): Promise<void> =>
  tables.insertRows(
    items,
    rows,
    'do update set revision = excluded.revision, unsynced = excluded.unsynced, unopened = excluded.unopened',
  );

/** Resolves to the keys of the images that they no longer name. */
export async function replaceCopies(tables: Tables, changes: [Row, Versioned][]): Promise<string[]> {
  // Inserted anew, each takes the next turn.
  const turns = JSON.stringify(changes.flatMap(([{ turn }]) => turn ?? []));
  await tables.selectRows('delete from items where turn in (select value from json_each(?))', [turns]);
  await tables.insertRows(
    items,
    changes.map(([row, copy]) => ({ ...row, ...copy, turn: undefined, sortKey: null })),
  );
  await noteJobsOfItems(
    tables,
    changes.map(([row]) => row),
  );
  return replaceAttachments(tables, changes);
}
