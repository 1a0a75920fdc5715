import { Mutex } from 'async-mutex';
import { DrizzleQueryError, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';

import { rowInserter, type InsertRows } from './insert-rows';
import { isUpToDate, migrate } from './migrate';
import { ExplainedError } from '../../errors';
import { WrongDatabaseKeyError, type SqliteConnection, type SqlValue } from '../../ports/sqlite';

const PRAGMAS = [
  // A write-ahead log would keep copies of deleted drafts, and encrypt every restored page twice.
  'journal_mode = truncate',
  'synchronous = full',
  // Without it, iOS reports a write as done while it is still in the drive's cache.
  'fullfsync = on',
  'secure_delete = on',
  // Temporary files are not encrypted.
  'temp_store = memory',
  'cache_size = -16000',
];

/** SQLCipher gives any of these for a page that fails its check, and for every statement after it. */
const DAMAGE =
  /disk image is malformed|malformed database schema|not a database|SQL logic error|out of memory/;

export const isDamage = (error: unknown): boolean =>
  error instanceof StorageError
    ? isDamage(error.cause)
    : error instanceof WrongDatabaseKeyError || DAMAGE.test(String(error));

export class StorageError extends ExplainedError {
  constructor(cause: unknown) {
    super(
      isDamage(cause)
        ? 'The journal’s file on this phone is damaged. Sealbook is repairing it, so try again in a moment.'
        : 'Sealbook couldn’t use this phone’s storage. Make sure it has free space, then try again.',
      { cause },
    );
  }
}

export type Tables = SqliteRemoteDatabase & {
  insertRows: InsertRows;
  /** For a query that runs at each keystroke, which Drizzle takes longer to build than SQLite to answer. */
  selectRows<Row extends SqlValue[]>(statement: string, parameters?: SqlValue[]): Promise<Row[]>;
};

/** One piece of work at a time, in the order asked. Work must not wait for other work. */
export interface Database {
  read<Result>(work: (tables: Tables) => PromiseLike<Result>): Promise<Result>;
  /** All or nothing, and on disk when it resolves. */
  write<Result>(work: (tables: Tables) => PromiseLike<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** Like `inArray`, but one parameter however long the list. */
export const among = (column: SQLWrapper, values: (string | number)[]): SQL =>
  sql`${column} in (select value from json_each(${JSON.stringify(values)}))`;

/** Brings the file up to the newest schema, or to an earlier `version`. */
export async function openDatabase(connection: SqliteConnection, version?: number): Promise<Database> {
  const query: SqliteConnection['query'] = (statement, parameters) =>
    connection.query(statement, parameters).catch((cause: unknown) => {
      throw new StorageError(cause);
    });
  const proxy = drizzle(async (statement, parameters, method) => {
    const rows = await query(statement, parameters);
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const tables: Tables = Object.assign(proxy, {
    insertRows: rowInserter(query),
    selectRows: query as Tables['selectRows'],
  });

  // There is one connection, so a statement let in during a transaction would become part of it.
  const turns = new Mutex();
  let closed = false;

  const read: Database['read'] = (work) =>
    turns.runExclusive(async () => {
      if (closed) throw new ExplainedError('The journal is closed.');
      try {
        return await work(tables);
      } catch (error) {
        // Drizzle's wrapper quotes the parameters.
        throw error instanceof DrizzleQueryError ? error.cause : error;
      }
    });

  const write: Database['write'] = (work) =>
    read(async () => {
      try {
        await query('begin immediate');
        const result = await work(tables);
        await query('commit');
        return result;
      } catch (error) {
        // After some faults, such as a full disk, SQLite has rolled back already.
        await query('rollback').catch(() => {});
        throw error;
      }
    });

  for (const pragma of PRAGMAS) await query(`pragma ${pragma}`);
  // A full phone can still read.
  if (!(await read(isUpToDate))) await write(() => migrate(tables, version));

  const close = () =>
    turns.runExclusive(async () => {
      if (closed) return;
      closed = true;
      await connection.close();
    });
  return { read, write, close };
}
