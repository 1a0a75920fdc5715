import type { SqliteConnection, SqlValue } from '../../ports/sqlite';
import { isDamage, type Tables } from '../database/database';

const ROWS_PER_STEP = 50;
/** Beyond any rowid, either way: the outbox's can be negative. */
const ROWID_BOUND = 2 ** 40;
/** Made again from the records. */
const DERIVED = ['days', 'terms', 'blocks', 'unread', 'unsettled_jobs'];

/** Resolves to undefined where damage is in the way. */
export type Attempt = (sql: string, parameters?: SqlValue[]) => Promise<SqlValue[][] | undefined>;

/** SQLCipher refuses everything after one bad page, so each failure costs a new connection. */
export async function withDamagedFile<Result>(
  open: () => Promise<SqliteConnection>,
  work: (attempt: Attempt) => Promise<Result>,
): Promise<Result> {
  let connection: SqliteConnection | undefined;
  async function close() {
    await connection?.close();
    connection = undefined;
  }
  const attempt: Attempt = async (sql, parameters) => {
    try {
      return await (connection ??= await open()).query(sql, parameters);
    } catch (error) {
      if (!isDamage(error)) throw error;
      return void (await close());
    }
  };
  return work(attempt).finally(close);
}

/** The least number above `failing` that passes, where those that fail are one run. */
async function firstPassing(failing: number, passes: (number: number) => Promise<unknown>) {
  let stride = 1;
  for (; !(await passes(failing + stride)); stride *= 2) {
    if ((failing += stride) > ROWID_BOUND) return undefined;
  }
  while ((stride /= 2) >= 1) if (!(await passes(failing + stride))) failing += stride;
  return failing + 1;
}

/** A table's rows, a few at a time, with undefined for each stretch that cannot be read. */
async function* readableRows(attempt: Attempt, table: string) {
  const read = (first: number, limit: number) =>
    attempt(`select rowid, * from "${table}" where rowid >= ? order by rowid limit ?`, [first, limit]);

  let limit = ROWS_PER_STEP;
  for (let next: number | undefined = -ROWID_BOUND; next !== undefined;) {
    const rows: SqlValue[][] | undefined = await read(next, limit);
    if (rows) {
      yield rows.map((row) => row.slice(1));
      next = rows.length < limit ? undefined : Number(rows.at(-1)?.[0]) + 1;
    } else if (limit > 1) {
      limit = 1;
    } else {
      yield undefined;
      [next, limit] = [await firstPassing(next, (first) => read(first, 1)), ROWS_PER_STEP];
    }
  }
}

/** Copies every row that can be read into a file of the same schema. Resolves to the tables that may lack some. */
export async function copyReadable(attempt: Attempt, tables: Tables): Promise<string[]> {
  const damaged = new Set<string>();
  const listed = await tables.selectRows<[string, number]>(
    `select name, sql like '%without rowid' from sqlite_schema where type = 'table' and name not like 'sqlite%'`,
  );
  for (const [table, lacksRowid] of listed.filter(([name]) => !DERIVED.includes(name))) {
    const steps = lacksRowid ? [await attempt(`select * from "${table}"`)] : readableRows(attempt, table);
    for await (const rows of steps) {
      if (!rows) damaged.add(table);
      for (const row of rows ?? [])
        await tables.selectRows(
          `insert or ignore into "${table}" values (${row.map(() => '?').join()})`,
          row,
        );
    }
  }
  return [...damaged];
}
