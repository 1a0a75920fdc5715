import { eq, sql } from 'drizzle-orm';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { Database, Tables } from '../database/database';
import { imagesOwed, ledger, notices, outbox, server, settings } from '../database/schema';
import type { Notice, SyncStatus } from '../journal/journal';
import type { SyncProgress } from '../journal/read-entries';

export interface Status extends StoreApi<SyncStatus> {
  /** Reads the counts and notices again. If the database can't be read, they stay as they were. */
  recount(): Promise<void>;
}

async function readCounts(tables: Tables) {
  const [unsyncedEntries, unsyncedChanges, done, total] = await tables.get<
    [number, number, number, number]
  >(sql`
    select
      (select count(*) from ${outbox} where kind = 'entry'),
      (select count(*) from ${outbox} where kind = 'correction')
        + (select count(*) from ${settings} where unsynced)
        + (select count(*) from ${imagesOwed}),
      coalesce((select max(position) from ${ledger}), 0),
      coalesce((select position from ${server}), 0)`);
  const unread = await tables.select().from(notices).orderBy(notices.id);
  return {
    unsyncedEntries,
    unsyncedChanges,
    restoring: done < total ? { done, total } : undefined,
    notices: unread.map((notice) => ({ ...notice, id: String(notice.id) })),
  };
}

export async function openStatus(database: Database): Promise<Status> {
  let counts = await database.read(readCounts);
  const status = createStore<SyncStatus>(() => ({ online: true, running: false, ...counts }));
  return {
    ...status,
    async recount() {
      const fresh = await database.read(readCounts).catch(() => counts);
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

/** Called in the transaction that does what it tells of, so that neither happens without the other. */
export async function addNotice(tables: Tables, notice: Omit<Notice, 'id'>): Promise<void> {
  await tables.insert(notices).values(notice);
}

export async function removeNotice(tables: Tables, id: string): Promise<void> {
  await tables.delete(notices).where(eq(notices.id, Number(id)));
}
