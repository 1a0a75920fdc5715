import { getTableColumns, getTableName } from 'drizzle-orm';
import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { chunksOf } from '../../lists';
import type { SqliteConnection, SqlValue } from '../../ports/sqlite';

/** SQLite takes 32,766 parameters, which leaves room for 65 columns. */
const ROWS_PER_STATEMENT = 500;

export type InsertRows = <Table extends SQLiteTable>(
  table: Table,
  rows: Table['$inferInsert'][],
  onConflict?: string,
) => Promise<void>;

/** For many rows, Drizzle's `insert` takes longer to build than SQLite takes to run. Omitted values are null. */
export const rowInserter =
  (query: SqliteConnection['query']): InsertRows =>
  async (table, rows, onConflict) => {
    const columns = Object.entries(getTableColumns(table));
    const target = `${getTableName(table)} (${columns.map(([, { name }]) => `"${name}"`).join()})`;
    const placeholders = `(${columns.map(() => '?').join()})`;
    const upsert = onConflict ? ` on conflict ${onConflict}` : '';

    for (const chunk of chunksOf(rows, ROWS_PER_STATEMENT)) {
      const parameters: SqlValue[] = [];
      for (const row of chunk as Record<string, unknown>[]) {
        for (const [key, column] of columns) {
          const value = row[key] ?? null;
          parameters.push(value === null ? null : (column.mapToDriverValue(value) as SqlValue));
        }
      }
      await query(
        `insert into ${target} values ${chunk.map(() => placeholders).join()}${upsert}`,
        parameters,
      );
    }
  };
