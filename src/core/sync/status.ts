import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SyncStatus } from '../model/journal';
import { readCounts } from '../store/counts';
import type { Database } from '../store/database/database';
import type { SyncProgress } from '../store/entries/read-entries';

export interface Status extends StoreApi<SyncStatus> {
  /** Reads the counts and notices again. If the database can't be read, they stay as they were. */
  recount(): Promise<void>;
}

export async function openStatus(database: Database, expectsJournal: boolean): Promise<Status> {
  const count = () => database.read((tables) => readCounts(tables, expectsJournal));
  let counts = await count();
  const status = createStore<SyncStatus>(() => ({ online: true, running: false, ...counts }));
  return {
    ...status,
    async recount() {
      const fresh = await count().catch(() => counts);
      if (JSON.stringify(fresh) === JSON.stringify(counts)) return;
      counts = fresh;
      status.setState(fresh);
    },
  };
}

/** How a record in the outbox is shown. Being offline is no error. */
export function waitingProgress({ online, running, error }: SyncStatus): SyncProgress {
  if (online && running) return { syncState: 'syncing' };
  return online && error ? { syncState: 'error', syncError: error } : { syncState: 'local' };
}
