import { userInfo } from 'node:os';

import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';

import { Refusal } from '../refusal';

const CONNECT_TIMEOUT_MS = 10_000;
const QUERY_TIMEOUT_MS = 30_000;

/** SQLSTATE classes: connection, resources, operator intervention. */
const OUTAGE = /^(08|53|57)/;

/** A statement with values is prepared once on each connection. */
export type Query = <Row extends QueryResultRow>(text: string, values?: unknown[]) => Promise<Row[]>;

export interface Database {
  pool: Pool;
  query: Query;
  transaction<Result>(work: (query: Query) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

/** With no user named, psql takes the system's. The driver takes $USER, which services often lack. */
export function withDefaultUser(address: string): string {
  const url = new URL(address);
  if (url.username || url.searchParams.has('user') || process.env.PGUSER) return address;
  url.searchParams.set('user', userInfo().username);
  return url.href;
}

/** Tells an outage, which a client should wait out, from a statement that was refused. */
export function rethrow(cause: unknown): never {
  if (cause instanceof DatabaseError && !OUTAGE.test(cause.code ?? '')) throw cause;
  throw new Refusal('unavailable', 'Sealbook is briefly unavailable. Please try again.', {}, { cause });
}

/** A broken connection also fails its query, and the pool replaces it. Unheard, the event would end the process. */
const ignoreBrokenConnection = () => {};

export function openDatabase(url: string): Database {
  const pool = new Pool({
    connectionString: withDefaultUser(url),
    connectionTimeoutMillis: CONNECT_TIMEOUT_MS,
    query_timeout: QUERY_TIMEOUT_MS,
    keepAlive: true,
  });
  pool.on('error', ignoreBrokenConnection);
  pool.on('connect', (client) => client.on('error', ignoreBrokenConnection));

  const names = new Map<string, string>();
  const queryOn =
    (connection: Pool | PoolClient): Query =>
    async (text, values) => {
      if (values && !names.has(text)) names.set(text, `statement_${names.size}`);
      const result = await connection.query({ name: names.get(text), text, values }).catch(rethrow);
      return result.rows;
    };

  return {
    pool,
    query: queryOn(pool),
    close: () => pool.end(),

    async transaction(work) {
      const client = await pool.connect().catch(rethrow);
      const query = queryOn(client);
      try {
        await query('BEGIN');
        const result = await work(query);
        await query('COMMIT');
        client.release();
        return result;
      } catch (error) {
        // Closing the connection rolls back, whatever state it is in.
        client.release(true);
        throw error;
      }
    },
  };
}

/** For a statement that always gives a row. */
export function onlyRow<Row>([row]: Row[]): Row {
  if (!row) throw new Error('The statement gave no row.');
  return row;
}

export const brokenConstraint = (error: unknown): string | undefined =>
  error instanceof DatabaseError ? error.constraint : undefined;
