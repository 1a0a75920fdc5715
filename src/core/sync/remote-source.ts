import { ExplainedError } from '../errors';
import { isRefusal, timeoutFor } from './api/api';
import { fetchFeed, fetchServerKeys } from './api/journal-requests';
import type { JournalAccess } from './context';
import { downloadImages } from './download-images';
import { openRecord, unreadableMessage, decryptRecord } from './open-record';
import { fetchSettings, openSetting } from './settings/encrypted-setting';
import { plainByKey } from '../formats/encryption/images';
import { EMPTY_LEDGER } from '../formats/ledger/chain';
import { tokenizer } from '../formats/search/tokens';
import { entryPage, encryptedEntry, type EncryptedEntry } from '../formats/wire/journal';
import { LIMITS } from '../limits';
import { distinct } from '../lists';
import { entryFrom, keptFrom } from '../model/listed-entry';
import { matches, readingsOf, wordsOf } from '../model/search';
import type { EntryFilter, JournalEntry, JournalSource, Page, PageRequest } from '../model/source';
import { summarize } from '../model/summary';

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

async function openEntry(access: JournalAccess, item: EncryptedEntry): Promise<JournalEntry> {
  const record = (await openRecord(access, item))?.record;
  if (record?.kind !== 'entry') throw new ExplainedError(unreadableMessage(item));

  const corrections = await Promise.all(
    (await allCorrections(access, item)).map(async (sealed) => {
      const correction = (await openRecord(access, sealed))?.record;
      if (
        correction?.kind !== 'correction' ||
        correction.entryId !== item.id ||
        correction.entryHash !== item.hash
      ) {
        throw new ExplainedError(unreadableMessage(sealed));
      }
      return keptFrom(sealed, correction);
    }),
  );
  return entryFrom(item, record, corrections);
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

  async function entries(filter: EntryFilter, page: PageRequest): Promise<Page<JournalEntry>> {
    const readings = readingsOf(filter.text);
    const tokenSets =
      readings.length > 0
        ? readings.flatMap((reading) => tokenizers.map((tokens) => tokens.ofReading(reading).join()))
        : [''];
    const isWanted = ({ record }: JournalEntry) =>
      record.localDate >= (filter.from || record.localDate) &&
      record.localDate <= (filter.to || record.localDate) &&
      (readings.length === 0 || matches(readings, wordsOf(record)));

    const found: JournalEntry[] = [];
    let { after, limit } = page;
    do {
      const candidates = await fetchCandidates(access, distinct(tokenSets), filter, {
        ...page,
        after,
        limit,
      });
      const opened = await Promise.all(candidates.items.map((item) => openEntry(access, item)));
      found.push(...opened.filter(isWanted));
      [after, limit] = [candidates.next, LARGEST_PAGE];
    } while (after && found.length < page.limit);

    const items = found.slice(0, page.limit);
    return { items, next: found.length > page.limit ? String(items.at(-1)?.seq) : after };
  }

  return {
    notaryId,
    entries,

    async summaries(filter, page) {
      const { items, next } = await entries(filter, page);
      return { items: items.map(summarize), next };
    },

    async entry(id) {
      try {
        const item = await fetchEntry(access, id);
        return await openEntry(access, { ...item, id });
      } catch (error) {
        if (isRefusal(error, 'not_found') || isRefusal(error, 'invalid')) return undefined;
        throw error;
      }
    },

    async commission() {
      const { profile } = await fetchSettings(api);
      return (await openSetting(access.keys, 'profile', profile))?.value.commission;
    },

    async ledger(after, limit) {
      const { items } = await fetchFeed(api, after, limit);
      return Promise.all(
        items.map(async ({ sealed, ...item }) => ({
          ...item,
          bytes: (await decryptRecord(access, { ...item, sealed })) ?? new Uint8Array(),
        })),
      );
    },

    images: async (refs) => plainByKey(await downloadImages(access, refs)),
    receipt: async () => (await fetchFeed(api, EMPTY_LEDGER, 0)).receipt ?? undefined,
    serverKeys: () => fetchServerKeys(api),
    unsynced: async () => [],
  };
}
