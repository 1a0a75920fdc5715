import { isRefusal } from './api/api';
import { fetchFeed } from './api/journal-requests';
import type { SyncedStore } from './context';
import { BadProofError } from '../store/ledger/append';
import { ledgerHead } from '../store/ledger/read-ledger';
import { rewindLedger } from '../store/ledger/rewind';

async function serverHas({ api, database }: SyncedStore, position: number): Promise<boolean> {
  try {
    await fetchFeed(api, await database.read((tables) => ledgerHead(tables, position)), 0);
    return true;
  } catch (error) {
    if (isRefusal(error, 'forked')) return false;
    throw error;
  }
}

/** A link vouches for all before it, so a binary search finds where the two histories part. */
async function lastSharedPosition(store: SyncedStore, unknown: number): Promise<number> {
  let shared = 0;
  while (unknown - shared > 1) {
    const middle = Math.floor((shared + unknown) / 2);
    if (await serverHas(store, middle)) shared = middle;
    else unknown = middle;
  }
  return shared;
}

/** The server no longer knows this phone's newest link. What it lacks becomes unsynced again. */
export async function rewindToSharedHistory(store: SyncedStore): Promise<void> {
  const head = await store.database.read(ledgerHead);
  if (head.position === 0) throw new BadProofError();
  const shared = await lastSharedPosition(store, head.position);

  await store.database.write((tables) => rewindLedger(tables, shared, store.clock.now().toISOString()));
  await store.changed('entries');
}
