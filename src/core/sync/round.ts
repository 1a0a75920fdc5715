import { ExplainedError } from '../errors';
import type { SyncedStore } from './context';
import { breather } from '../breather';
import { sendOwedImages } from './owed-images';
import { pull, refetchUnopened } from './pull';
import { pusher } from './push';
import { refreshServerKeys } from './receipts';
import type { SyncStatus } from '../model/journal';
import type { SettingsStore } from './settings/settings';
import { firstRefusal } from '../store/ledger/outbox';
import { lastSettledSeq } from '../store/ledger/read-ledger';
import { readServerState } from '../store/ledger/server-state';
import { indexThrough } from '../store/search/word-index';

/** Returns one round of sync, which rejects unless all is synced. Rounds must not overlap. */
export function roundOf(store: SyncedStore, settings: SettingsStore): (status: SyncStatus) => Promise<void> {
  const { database } = store;
  const { packAhead, push } = pusher(store);
  // Once for each launch, and again when this phone learns another key.
  let refetchedWith: unknown;

  return async ({ online, error }) => {
    // Side by side, to cost one round trip. Trouble with a setting must not hold up the entries.
    const { keys } = await database.read(readServerState);
    const [exchanged, pulled] = await Promise.allSettled([
      settings.exchange(),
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
      await indexThrough(database, await database.read(lastSettledSeq), breather(store.clock));
    }

    if (exchanged.status === 'rejected') throw exchanged.reason;
    const refusal = await database.read(firstRefusal);
    if (refusal) throw new ExplainedError(refusal);
  };
}
