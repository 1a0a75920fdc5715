import { openDatabase } from './database';
import { describeFailure } from './failure';
import { migrate } from './migrate';
import { postgresStore } from './store';

/** Brings the database up to date, and connects. */
export async function openStore(url: string) {
  await migrate(url).catch((error) => {
    throw new Error(`${describeFailure(url, error)} Check DATABASE_URL.`);
  });
  const database = openDatabase(url);
  return { database, store: postgresStore(database) };
}
