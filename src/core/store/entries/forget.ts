import { or } from 'drizzle-orm';

import { refreshEntries } from './refresh';
import { among, type Tables } from '../database/database';
import { corrections, entries, ledger, outbox, records, spareImages, unread } from '../database/schema';
import { fetchImagesAgainFrom } from '../ledger/server-state';

/** For records whose bytes neither this phone nor the server holds. An entry's corrections go with it. */
export async function forgetRecords(tables: Tables, lost: number[]): Promise<void> {
  if (lost.length === 0) return;
  const notes = await tables
    .select()
    .from(corrections)
    .where(or(among(corrections.ref, lost), among(corrections.entryRef, lost)));
  const refs = [...lost, ...notes.map(({ ref }) => ref)];

  for (const table of [records, unread, entries, corrections, outbox, spareImages])
    await tables.delete(table).where(among(table.ref, refs));
  await tables.update(ledger).set({ ref: null }).where(among(ledger.ref, refs));
  await refreshEntries(
    tables,
    notes.map(({ entryRef }) => entryRef),
  );
  // Their refs may be given out again.
  await fetchImagesAgainFrom(tables, 1);
}
