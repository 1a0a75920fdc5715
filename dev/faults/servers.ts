import type { Transport } from '../../src/core/ports/network';
import { fetchTransport } from '../../src/platform/transport';
import { scratchDatabase, type ScratchDatabase } from '../server/database';
import { startServer } from '../server/start';

/** Two instances of the API on one PostgreSQL database. */
export interface Servers {
  database: ScratchDatabase;
  instances: [Transport, Transport];
  /** Takes the mail that has come since the last call, and returns a reset code from it. */
  mailedCode(): string;
  stop(): Promise<void>;
}

export async function startServers(): Promise<Servers> {
  const database = await scratchDatabase();
  // No history cuts PostgreSQL's power, so waiting for its disk would show nothing.
  await database.query(
    `ALTER DATABASE ${new URL(database.url).pathname.slice(1)} SET synchronous_commit = off`,
  );
  const one = await startServer({ databaseUrl: database.url });
  const other = await startServer({ databaseUrl: database.url });
  return {
    database,
    instances: [fetchTransport(one.url), fetchTransport(other.url)],
    mailedCode: () =>
      [...one.mails.splice(0), ...other.mails.splice(0)]
        .flatMap(({ text }) => text.match(/\d{8}/) ?? [])
        .pop() ?? '',
    stop: () => Promise.all([one.stop(), other.stop()]).then(database.drop),
  };
}
