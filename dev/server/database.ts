import { randomBytes } from 'node:crypto';
import { DatabaseError, escapeIdentifier } from 'pg';

import { openDatabase, type Database } from '../../backend/postgres/database';
import { describeFailure } from '../../backend/postgres/failure';

const NO_SUCH_DATABASE = '3D000';

export const databaseUrl = process.env.DATABASE_URL || 'postgres://localhost:5432/sealbook_dev';

const sibling = (url: string, name: string) => Object.assign(new URL(url), { pathname: `/${name}` }).href;

async function runOnce(url: string, statement: string): Promise<void> {
  const database = openDatabase(url);
  await database.query(statement).finally(database.close);
}

const administer = (url: string, statement: string) => runOnce(sibling(url, 'postgres'), statement);
const create = (url: string, name: string) => administer(url, `CREATE DATABASE ${escapeIdentifier(name)}`);

const explainFailure = (url: string) => (error: unknown) => {
  throw new Error(
    `${describeFailure(url, error)} Start PostgreSQL, or set DATABASE_URL to postgres://USER:PASSWORD@HOST:PORT/NAME.`,
  );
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
      await administer(url, `DROP DATABASE ${name} WITH (FORCE)`);
    },
  };
}
