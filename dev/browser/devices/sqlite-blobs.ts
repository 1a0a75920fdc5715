import type { SQLiteDatabase } from 'expo-sqlite';

import { fromHex } from '@/core/bytes';
import type { SqliteConnection, SqlValue } from '@/core/ports/sqlite';
import { connectionTo } from '@/platform/phone/sqlite-connection';

const BLOB_MARK = '\u0001blob:';

async function prepareWithHexBlobs(database: SQLiteDatabase, sql: string) {
  const statement = await database.prepareAsync(sql);
  const names = /^\s*(select|with)\b/i.test(sql) ? await statement.getColumnNamesAsync() : [];
  if (names.length === 0) return statement;

  await statement.finalizeAsync();
  const columns = names.map((_, index) => `c${index}`);
  const asText = columns.map(
    (name) => `iif(typeof(${name}) = 'blob', '${BLOB_MARK}' || hex(${name}), ${name})`,
  );
  return database.prepareAsync(`WITH found(${columns}) AS (${sql}) SELECT ${asText} FROM found`);
}

const restored = (value: SqlValue) =>
  typeof value === 'string' && value.startsWith(BLOB_MARK) ? fromHex(value.slice(BLOB_MARK.length)) : value;

/**
 * The phone's connection, with blobs read as hex. expo-sqlite's web build returns a blob as a view of
 * SQLite's memory, which the next row overwrites.
 */
export function blobSafeConnection(database: SQLiteDatabase): SqliteConnection {
  const { query, close } = connectionTo({
    prepareAsync: (sql) => prepareWithHexBlobs(database, sql),
    closeAsync: () => database.closeAsync(),
  });
  return { close, query: async (...request) => (await query(...request)).map((row) => row.map(restored)) };
}
