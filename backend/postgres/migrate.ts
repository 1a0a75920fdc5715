import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { Client } from 'pg';

import { withDefaultUser } from './database';

export async function migrate(url: string): Promise<void> {
  const client = new Client({ connectionString: withDefaultUser(url), connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    // The library's own lock fails a second instance. This one makes it wait, and ends with the connection.
    await client.query(`SELECT pg_advisory_lock(hashtext('sealbook migrations'))`);
    await runner({
      dbClient: client,
      dir: path.join(__dirname, 'migrations'),
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      noLock: true,
      log: () => {},
    });
  } finally {
    await client.end();
  }
}
