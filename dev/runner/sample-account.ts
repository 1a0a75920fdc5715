import { openDatabase } from '../../backend/postgres/database';
import type { Journal } from '../../src/core/model/journal';
import type { JournalEntry } from '../../src/core/model/source';
import { STARTERS } from '../../src/core/rules/packages';
import { SAMPLE_PASSWORD, signUpNotary } from '../node/notary';
import { bookkeeper } from '../samples/business';
import { databaseUrl } from '../server/database';

export const TEST_LOGIN = { email: 'dana@example.com', password: SAMPLE_PASSWORD };

async function hasEntries(email: string) {
  const { query, close } = openDatabase(databaseUrl);
  const found = await query('SELECT FROM entries JOIN notaries ON id = notary_id WHERE email = $1 LIMIT 1', [
    email,
  ]).finally(close);
  return found.length > 0;
}

/** The loan signings go to two clients, who have paid for all but the last four. */
async function billSignings(journal: Journal, entries: JournalEntry[]) {
  const books = bookkeeper(journal);
  const clients = [await books.client('Harbor Title'), await books.client('Bluebird Signing Services')];
  const signings = entries.filter(({ record }) => record.documents.length > 3);
  for (const [at, entry] of signings.entries()) {
    const id = await books.bill(entry, {
      clientId: clients[at % 2],
      orderNumber: String(44_700 + entry.seq),
    });
    const later = signings[at + 4];
    if (later) await books.pay([id], later.record.localDate);
  }
}

/** Records five months of work on a phone in Node and syncs it, unless an earlier run did. */
export async function ensureSampleAccount(apiUrl: string): Promise<void> {
  if (await hasEntries(TEST_LOGIN.email)) return;
  const notary = await signUpNotary(apiUrl, { ...TEST_LOGIN, deviceName: 'iPhone 16' });
  try {
    await notary.journal.saveSetting('packages', STARTERS.slice(0, 2));
    await billSignings(notary.journal, await notary.recordSamples(96, { days: 150 }));
    await notary.sync();
  } finally {
    await notary.close();
  }
}
