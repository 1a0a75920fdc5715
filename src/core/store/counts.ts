import { sql } from 'drizzle-orm';

import type { Tables } from './database/database';
import { imagesOwed, ledger, outbox, server, unread } from './database/schema';
import { UNSYNCED_ITEMS } from './items/unsynced';
import { readNotices } from './notices';

/** What is waiting to be sent, fetched or read. `expectsJournal`: the account was in use before this phone. */
export async function readCounts(tables: Tables, expectsJournal: boolean) {
  const [
    unsyncedEntries,
    unsyncedCorrections,
    unsyncedChanges,
    newer,
    damaged,
    heard,
    moreItems,
    done,
    total,
  ] = await tables.get<
    [number, number, number, number, number, number | null, number | null, number, number]
  >(sql`
    select
      (select count(*) from ${outbox} where kind = 'entry'),
      (select count(*) from ${outbox} where kind = 'correction'),
      (select count(*) from ${outbox} where kind <> 'entry')
        + ${UNSYNCED_ITEMS}
        + (select count(*) from ${imagesOwed}),
      (select count(*) from ${unread} where reason = 'newer'),
      (select count(*) from ${unread} where reason = 'damaged'),
      (select heard from ${server}),
      (select moreItems from ${server}),
      coalesce((select max(position) from ${ledger}), 0),
      coalesce((select position from ${server}), 0)`);
  const isUnheard = !heard && done === 0;
  return {
    unsyncedEntries,
    unsyncedCorrections,
    unsyncedChanges,
    unread: { newer, damaged },
    restoring:
      done < total || moreItems || (expectsJournal && isUnheard)
        ? { done, total: isUnheard ? 0 : total }
        : undefined,
    notices: await readNotices(tables),
  };
}
