import { Mutex } from 'async-mutex';
import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

import type { SqliteConnection, SqlValue } from '../../core/ports/sqlite';

const KEPT_STATEMENTS = 100;

/** Keeps the latest statements prepared, which saves two trips to the native side on each query. */
export function connectionTo(
  database: Pick<SQLiteDatabase, 'prepareAsync' | 'closeAsync'>,
): SqliteConnection {
  const oldestFirst = new Map<string, SQLiteStatement>();
  // A statement has one cursor, so its rows must be read before it runs again.
  const turns = new Mutex();

  async function keepOnly(count: number) {
    for (const [sql, statement] of oldestFirst) {
      if (oldestFirst.size <= count) return;
      oldestFirst.delete(sql);
      await statement.finalizeAsync();
    }
  }

  async function run(sql: string, parameters: SqlValue[]) {
    await keepOnly(KEPT_STATEMENTS);
    const statement = oldestFirst.get(sql) ?? (await database.prepareAsync(sql));
    oldestFirst.delete(sql);
    try {
      const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
      const rows = await result.getAllAsync();
      oldestFirst.set(sql, statement);
      return rows;
    } catch (error) {
      // Finalizing frees a failed statement, and then reports the same failure again.
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    query: (sql, parameters = []) => turns.runExclusive(() => run(sql, parameters)),
    close: () =>
      turns.runExclusive(async () => {
        await keepOnly(0);
        await database.closeAsync();
      }),
  };
}
