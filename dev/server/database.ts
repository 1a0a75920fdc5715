import { randomBytes } from 'node:crypto';

import { DatabaseError, escapeIdentifier } from 'pg';

import { openDatabase, type Database } from '../../backend/postgres/database';
import { describeFailure } from '../../backend/postgres/failure';

const NO_SUCH_DATABASE = '3D000';

export const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/sealbook_dev';

const sibling = (url: string, name: string) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

async function runOnce(url: string, ...statements: string[]): Promise<void> {
  const database = openDatabase(url);
  try {
    for (const statement of statements) await database.query(statement);
  } finally {
    await database.close();
  }
}

const administer = (url: string, ...statements: string[]) => runOnce(sibling(url, 'postgres'), ...statements);
const create = (url: string, name: string) => administer(url, `CREATE DATABASE ${escapeIdentifier(name)}`);

const explainFailure = (url: string) => (error: unknown) => {
  const advice =
    'set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/NAME, with a user who may create databases';
  throw new Error(`${describeFailure(url, error)} Start PostgreSQL, or ${advice}.`);
};

/** Creates the database if it is missing. Rejects with one line that says what to set. */
export async function ensureDatabase(url = databaseUrl): Promise<void> {
  await runOnce(url, 'SELECT 1')
    .catch((error) => {
      if (!(error instanceof DatabaseError && error.code === NO_SUCH_DATABASE)) throw error;
      return create(url, decodeURI(new URL(url).pathname.slice(1)));
    })
    .catch(explainFailure(url));
}

export interface ScratchDatabase extends Pick<Database, 'query' | 'transaction'> {
  url: string;
  drop(): Promise<void>;
}

/** An empty database of the caller's own, on the same server as `databaseUrl`. */
export async function scratchDatabase(): Promise<ScratchDatabase> {
  const name = `sealbook_scratch_${randomBytes(6).toString('hex')}`;
  await create(databaseUrl, name).catch(explainFailure(databaseUrl));

  const url = sibling(databaseUrl, name);
  const { query, transaction, close } = openDatabase(url);
  return {
    url,
    query,
    transaction,
    async drop() {
      await close();
      // WITH (FORCE) would also signal autovacuum, which only a superuser may do.
      const ours = `pg_stat_activity WHERE datname = '${name}' AND usename = session_user`;
      await administer(url, `SELECT pg_terminate_backend(pid) FROM ${ours}`, `DROP DATABASE ${name}`);
    },
  };
}
