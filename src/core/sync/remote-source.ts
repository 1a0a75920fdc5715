import { isRefusal, timeoutFor } from './api/api';
import { fetchFeed, fetchServerKeys } from './api/journal-requests';
import type { JournalAccess } from './context';
import { downloadImages } from './download-images';
import { fetchProfile, remoteItems } from './items/remote-items';
import { plainByKey } from '../formats/encryption/images';
import { EMPTY_LEDGER } from '../formats/ledger/chain';
import { decryptRecord, openRecord } from '../formats/records/open';
import { tokenizer } from '../formats/search/tokens';
import {
  entryPage,
  encryptedEntry,
  type EncryptedEntry,
  type EncryptedRecord,
} from '../formats/wire/journal';
import { LIMITS } from '../limits';
import { distinct } from '../lists';
import type { EntryRecord } from '../model/entry';
import { entryFrom } from '../model/listed-entry';
import { matches, readingsOf, wordsOf } from '../model/search';
import type { EntryFilter, JournalSource, Page, PageRequest } from '../model/source';
import { summarize } from '../model/summary';
import { entryPageOf, isUnread, mustRead, type AnyEntry } from '../model/unread';

const LARGEST_PAGE = 200;

const fetchEntry = ({ api }: JournalAccess, id: string, after?: number) =>
  api.json(encryptedEntry, 'GET', `/entries/${encodeURIComponent(id)}`, { query: { after } });

async function allCorrections(access: JournalAccess, item: EncryptedEntry) {
  const corrections = [...item.corrections];
  for (let part = item; part.moreCorrections; corrections.push(...part.corrections)) {
    part = await fetchEntry(access, item.id, corrections.at(-1)?.position);
  }
  return corrections;
}

async function openEntry(access: JournalAccess, item: EncryptedEntry): Promise<AnyEntry> {
  const open = async (record: EncryptedRecord) => ({ ...record, ...(await openRecord(access, record)) });
  return entryFrom(await open(item), await Promise.all((await allCorrections(access, item)).map(open)));
}

/** Asks for each set of tokens, and merges the replies as far as all of them are complete. */
async function fetchCandidates(
  { api }: JournalAccess,
  tokenSets: string[],
  { from, to }: EntryFilter,
  page: PageRequest,
): Promise<Page<EncryptedEntry>> {
  const query = {
    ...page,
    limit: Math.min(page.limit, LARGEST_PAGE),
    from: from || undefined,
    to: to || undefined,
  };
  const replies = await Promise.all(
    tokenSets.map((q) =>
      api.json(entryPage, 'GET', '/entries', {
        query: { ...query, q },
        timeoutMs: timeoutFor(LIMITS.recordBytes),
      }),
    ),
  );
  const inOrder = (one: EncryptedEntry, other: EncryptedEntry) =>
    (one.seq - other.seq) * (page.order === 'oldest' ? 1 : -1);
  const [horizon] = replies.flatMap(({ entries, more }) => (more ? entries.slice(-1) : [])).sort(inOrder);
  const bySeq = new Map(replies.flatMap(({ entries }) => entries).map((entry) => [entry.seq, entry]));
  return {
    items: [...bySeq.values()].filter((entry) => !horizon || inOrder(entry, horizon) <= 0).sort(inOrder),
    next: horizon && String(horizon.seq),
  };
}

/** The journal as the viewer reads it: straight from the server, keeping nothing. */
export function remoteSource(access: JournalAccess): JournalSource {
  const { api, notaryId } = access;
  const tokenizers = [access.keys.search, ...access.keys.earlierSearch].map(tokenizer);

  async function find(filter: EntryFilter, page: PageRequest): Promise<Page<AnyEntry>> {
    const readings = readingsOf(filter.text);
    const tokenSets =
      readings.length > 0
        ? readings.flatMap((reading) => tokenizers.map((tokens) => tokens.ofReading(reading).join()))
        : [''];
    const fits = (record: EntryRecord) =>
      record.localDate >= (filter.from || record.localDate) &&
      record.localDate <= (filter.to || record.localDate) &&
      (readings.length === 0 || matches(readings, wordsOf(record)));

    const found: AnyEntry[] = [];
    let { after, limit } = page;
    do {
      const candidates = await fetchCandidates(access, distinct(tokenSets), filter, {
        ...page,
        after,
        limit,
      });
      const opened = await Promise.all(candidates.items.map((item) => openEntry(access, item)));
      // Of one that cannot be read, the server's word that it may match is all there is.
      found.push(...opened.filter((entry) => isUnread(entry) || fits(entry.record)));
      [after, limit] = [candidates.next, LARGEST_PAGE];
    } while (after && found.length < page.limit);

    const items = found.slice(0, page.limit);
    return { items, next: found.length > page.limit ? String(items.at(-1)?.seq) : after };
  }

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
