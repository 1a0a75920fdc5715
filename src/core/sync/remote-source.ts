import { isRefusal } from './api/api';
import { fetchFeed, fetchServerKeys } from './api/journal-requests';
import type { JournalAccess } from './context';
import { downloadImages } from './image-transfers';
import { fetchCommissions, fetchProfile, remoteItems } from './items/remote-items';
import { fetchEntry, openEntry } from './search/remote-entries';
import { remoteSearch } from './search/remote-search';
import { plainByKey } from '../formats/encryption/images';
import { EMPTY_LEDGER } from '../formats/ledger/chain';
import { decryptRecord } from '../formats/records/open';
import type { JournalSource } from '../model/source';
import { summarize } from '../model/summary';
import { entryPageOf, mustRead } from '../model/unread';

/** The journal as the viewer reads it: straight from the server, storing nothing. */
export function remoteSource(access: JournalAccess): JournalSource {
  const { api, notaryId } = access;
  const find = remoteSearch(access);

  return {
    notaryId,
    items: remoteItems(access),

    async entries(filter, page) {
      const { items, next } = await find(filter, page);
      return entryPageOf(items, next);
    },

    async summaries(filter, page) {
      const { items, next } = await find(filter, page);
      return { items: items.map(summarize), next };
    },

    async entry(id) {
      try {
        const item = await fetchEntry(access, id);
        return mustRead(await openEntry(access, { ...item, id }));
      } catch (error) {
        if (isRefusal(error, 'not_found') || isRefusal(error, 'invalid')) return undefined;
        throw error;
      }
    },

    commission: async () => (await fetchProfile(access))?.commission,
    commissions: () => fetchCommissions(access),

    async ledger(after, limit) {
      const { items } = await fetchFeed(api, after, limit);
      return Promise.all(
        items.map(async ({ sealed, ...item }) => ({
          ...item,
          bytes: await decryptRecord(access, { ...item, sealed }),
        })),
      );
    },

    images: async (refs) => plainByKey(await downloadImages(access, refs)),
    receipt: async () => (await fetchFeed(api, EMPTY_LEDGER, 0)).receipt ?? undefined,
    serverKeys: () => fetchServerKeys(api),
    superseded: async () => [],
    unsynced: async () => [],
  };
}
