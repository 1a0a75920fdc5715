import { ExplainedError } from '../errors';
import type { SyncedStore } from './context';
import { sendOwedImages } from './owed-images';
import { indexSettled, pull, refetchUnopened } from './pull';
import { pusher } from './push';
import { refreshServerKeys } from './receipts';
import type { SyncStatus } from '../model/journal';
import type { ItemSync } from './items/exchange';
import { deleteUnclaimedImages } from '../store/items/attachments';
import { firstRefusal } from '../store/ledger/outbox';
import { readServerState } from '../store/ledger/server-state';

type Round = (status: SyncStatus) => Promise<void>;

function ledgerRound(store: SyncedStore): Round {
  const { database } = store;
  const { packAhead, push } = pusher(store);
  // Once for each launch, and again when this phone learns another key.
  let refetchedWith: unknown;

  return async ({ online, error }) => {
    // Side by side, to cost one round trip.
    const { keys } = await database.read(readServerState);
    const [pulled] = await Promise.allSettled([
      pull(store),
      keys ?? refreshServerKeys(store),
      // After a failure the server may have the images already, or the signal may be too weak to share.
      packAhead(online && !error),
    ]);
    if (pulled.status === 'rejected') throw pulled.reason;

    try {
      await push();
      const sent = new Set<string>();
      while (await sendOwedImages(store, sent)) {
        await pull(store);
        await push();
      }
      const { content } = store.keys;
      if (refetchedWith !== content) await refetchUnopened(store);
      refetchedWith = content;
    } finally {
      await indexSettled(store);
    }

    const refusal = await database.read(firstRefusal);
    if (refusal) throw new ExplainedError(refusal);
  };
}

/** Returns one round of sync, which rejects unless all is synced. Rounds must not overlap. */
export function roundOf(store: SyncedStore, items: ItemSync): Round {
  const syncLedger = ledgerRound(store);
  return async (status) => {
    // Neither's trouble holds up the other. Entries go first, as a submitted draft waits for its entry.
    const [ledger, pulling] = [syncLedger(status), items.pull()];
    await Promise.allSettled([ledger, pulling]);
    await pulling.then(items.push).finally(() => ledger);
    await store.database.write(deleteUnclaimedImages);
  };
}
