import { sql } from 'drizzle-orm';

import type { Tables } from './database/database';
import { imagesOwed, ledger, outbox, server, settings } from './database/schema';
import { readNotices } from './notices';

/** What is waiting to be sent, fetched or read. */
export async function readCounts(tables: Tables) {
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
  return {
    unsyncedEntries,
    unsyncedChanges,
    restoring: done < total ? { done, total } : undefined,
    notices: await readNotices(tables),
  };
}
