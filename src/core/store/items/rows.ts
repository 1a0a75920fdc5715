import { and, desc, eq, isNotNull, sql } from 'drizzle-orm';

import { replaceAttachments } from './attachments';
import type { Versioned } from '../../formats/item';
import { pathOf, type ItemName } from '../../formats/wire/items';
import { NEVER_SAVED } from '../../model/items/versioned';
import { among, type Tables } from '../database/database';
import { items } from '../database/schema';

export type Row = Omit<typeof items.$inferSelect, 'turn'> & { turn?: number };

export const copyOf = ({ value, seen, edits }: Row): Versioned => ({ value, seen, edits });

const blankRow = ({ kind, id }: ItemName): Row => ({
  ...{ kind, id, ...NEVER_SAVED },
  ...{ sortKey: null, revision: 0, unsynced: false, followsRef: null, unopened: null },
});

/** Gives each with its row, which is blank for an item that this phone has never held. */
export async function withRows<Named extends ItemName>(
  tables: Tables,
  named: Named[],
): Promise<[Named, Row][]> {
  const names = JSON.stringify(named.map(({ kind, id }) => [kind, id]));
  const found = await tables
    .select()
    .from(items)
    .where(
      sql`turn in (select held.turn from json_each(${names}) as name cross join ${items} as held
        on held.kind = json_extract(name.value, '$[0]') and held.id = json_extract(name.value, '$[1]'))`,
    );
  const byPath = new Map(found.map((row) => [pathOf(row), row]));
  return named.map((name) => [name, byPath.get(pathOf(name)) ?? blankRow(name)]);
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

export async function replaceCopies(tables: Tables, changes: [Row, Versioned][]): Promise<void> {
  const turns = changes.flatMap(([{ turn }]) => turn ?? []);
  if (turns.length > 0) await tables.delete(items).where(among(items.turn, turns));
  await tables.insertRows(
    items,
    changes.map(([row, copy]) => ({
      ...row,
      ...copy,
      turn: undefined,
      sortKey: null,
      followsRef: copy.value === null ? row.followsRef : null,
    })),
  );
  await replaceAttachments(tables, changes);
}
