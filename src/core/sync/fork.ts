import { gt, min, sql } from 'drizzle-orm';

import { isRefusal } from '../api/api';
import { fetchFeed } from '../api/journal-requests';
import type { Tables } from '../database/database';
import { forks, ledger, outbox, supersededLedger } from '../database/schema';
import type { Store } from '../journal/context';
import { lastSettledSeq, ledgerHead } from '../journal/read-ledger';
import { dropIndexAfter } from '../search/word-index';
import { BadProofError } from './receipts';
import { readServerState, saveServerState } from './server-state';
import { addNotice } from './status';

async function serverHas({ api, database }: Store, position: number): Promise<boolean> {
  try {
    await fetchFeed(api, await database.read((tables) => ledgerHead(tables, position)), 0);
    return true;
  } catch (error) {
    if (isRefusal(error, 'forked')) return false;
    throw error;
  }
}

/** A link vouches for all before it, so a binary search finds where the two histories part. */
async function lastSharedPosition(store: Store, unknown: number): Promise<number> {
  let shared = 0;
  while (unknown - shared > 1) {
    const middle = Math.floor((shared + unknown) / 2);
    if (await serverHas(store, middle)) shared = middle;
    else unknown = middle;
  }
  return shared;
}

async function keepEvidence(tables: Tables, shared: number, noticedAt: string): Promise<void> {
  const { receipt, keys } = await readServerState(tables);
  await tables.insert(forks).values({ noticedAt, receipt, keys });
  await tables.run(sql`
    insert into ${supersededLedger} (fork, position, kind, id, seq, hash, receivedAt, link)
    select (select max(fork) from ${forks}), position, kind, id, seq, hash, receivedAt, link
    from ${ledger} where position > ${shared}`);
}

/** In their old order, and ahead of whatever was waiting already. */
async function returnToOutbox(tables: Tables, shared: number, last: number): Promise<void> {
  const [first] = await tables.select({ turn: min(outbox.turn) }).from(outbox);
  await tables.run(sql`
    insert into ${outbox} (turn, ref, kind)
    select position + ${(first?.turn ?? 0) - last - 1}, ref, kind
    from ${ledger} where position > ${shared} and ref is not null`);
  await tables.delete(ledger).where(gt(ledger.position, shared));
}

/** The server no longer knows this phone's newest link. What it lacks becomes unsynced again. */
export async function rewindToSharedHistory(store: Store): Promise<void> {
  const head = await store.database.read(ledgerHead);
  if (head.position === 0) throw new BadProofError();
  const shared = await lastSharedPosition(store, head.position);

  await store.database.write(async (tables) => {
    await keepEvidence(tables, shared, store.clock.now().toISOString());
    await returnToOutbox(tables, shared, head.position);
    const lastSeq = await lastSettledSeq(tables);
    await dropIndexAfter(tables, lastSeq);
    await saveServerState(tables, { position: shared, lastSeq, receipt: null });
    await addNotice(tables, {
      title: 'The server lost part of your journal',
      message: `Its copy no longer matches this phone’s${lastSeq ? ` after entry ${lastSeq}` : ''}, perhaps because it was restored from a backup. Nothing on this phone was lost, and Sealbook sends back what is missing. Open Sealbook on your other devices too.`,
    });
  });
  await store.changed('entries');
}
