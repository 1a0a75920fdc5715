import { openDatabase } from '../../backend/postgres/database';
import { STARTERS } from '../../src/core/rules/packages';
import { SAMPLE_PASSWORD, signUpNotary } from '../node/notary';
import { databaseUrl } from '../server/database';

export const TEST_LOGIN = { email: 'dana@example.com', password: SAMPLE_PASSWORD };

async function hasEntries(email: string) {
  const { query, close } = openDatabase(databaseUrl);
  const found = await query('SELECT FROM entries JOIN notaries ON id = notary_id WHERE email = $1 LIMIT 1', [
    email,
  ]).finally(close);
  return found.length > 0;
}

/** Records five months of work on a phone in Node and syncs it, unless an earlier run did. */
export async function ensureSampleAccount(apiUrl: string): Promise<void> {
  if (await hasEntries(TEST_LOGIN.email)) return;
  const notary = await signUpNotary(apiUrl, { ...TEST_LOGIN, deviceName: 'iPhone 16' });
  try {
    await notary.journal.saveSetting('packages', STARTERS.slice(0, 2));
    await notary.recordSamples(96, { days: 150 });
    await notary.sync();
  } finally {
    await notary.close();
  }
}
