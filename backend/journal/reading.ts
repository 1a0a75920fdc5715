import type { LedgerStore } from './store';
import { EMPTY_LEDGER, type LedgerHead, type LedgerItem } from '../../src/core/formats/ledger/chain';
import {
  FEED_PAGE_ITEMS,
  MEDIA_BATCH_ITEMS,
  type EntryPage,
  type EntryQuery,
  type FeedPage,
  type FeedQuery,
  type EncryptedEntry,
  type UnindexedPage,
  type UnindexedQuery,
} from '../../src/core/formats/wire/journal';
import { LIMITS } from '../../src/core/limits';
import { Refusal } from '../refusal';
import type { Services } from '../services';

export async function findEntry(ledger: LedgerStore, notaryId: string, id: string): Promise<LedgerItem> {
  const [item] = (await ledger.lookUp(notaryId, [id])).known;
  if (item?.kind !== 'entry') throw new Refusal('not_found', 'There is no such entry in your journal.');
  return item;
}

export async function refuseFork(
  ledger: LedgerStore,
  notaryId: string,
  head: LedgerHead,
  { position, link }: LedgerHead,
): Promise<void> {
  const end = [head, EMPTY_LEDGER].find((each) => each.position === position);
  if (link !== (end?.link ?? (await ledger.linkAt(notaryId, position)))) {
    throw new Refusal('forked', 'The cloud copy of your journal differs from this device’s.');
  }
}

export function createReading({ store: { ledger, media }, signer }: Services) {
  /** As many as fit in a reply with their corrections. The last may have only its first corrections. */
  async function entriesAt(notaryId: string, positions: number[], after = 0): Promise<EncryptedEntry[]> {
    const wanted = await ledger.withCorrections(notaryId, positions, after, FEED_PAGE_ITEMS + 1);
    const records = await ledger.read(notaryId, wanted.slice(0, FEED_PAGE_ITEMS), LIMITS.requestBytes);
    const entries: EncryptedEntry[] = [];
    for (const record of records) {
      if (record.kind === 'entry') entries.push({ ...record, corrections: [] });
      else entries.at(-1)?.corrections.push(record);
    }
    const [last, leftOut] = [entries.at(-1), wanted[records.length]];
    if (last && leftOut && !positions.includes(leftOut)) last.moreCorrections = true;
    return entries;
  }

  return {
    async feed(notaryId: string, { position, link, limit }: FeedQuery): Promise<FeedPage> {
      const { head } = await ledger.lookUp(notaryId, []);
      await refuseFork(ledger, notaryId, head, { position, link });

      const length = Math.min(limit, head.position - position);
      const positions = Array.from({ length }, (_, index) => position + 1 + index);
      return {
        items: length > 0 ? await ledger.read(notaryId, positions, LIMITS.requestBytes) : [],
        receipt: head.position > 0 ? signer.sign(notaryId, head) : null,
        lastSeq: head.nextSeq - 1,
        // Read after the head, so that no entry shows as synced before its awaited images do.
        awaitedImages: await media.awaited(notaryId, MEDIA_BATCH_ITEMS),
      };
    },

    async search(notaryId: string, query: EntryQuery): Promise<EntryPage> {
      const positions = await ledger.search(notaryId, { ...query, limit: query.limit + 1 });
      const fitting = await entriesAt(notaryId, positions.slice(0, query.limit));
      // An entry is cut short only when it fills a page by itself.
      const entries = fitting.filter(({ moreCorrections }, at) => at === 0 || !moreCorrections);
      return { entries, more: positions.length > entries.length };
    },

    async unindexed(notaryId: string, { after, limit }: UnindexedQuery): Promise<UnindexedPage> {
      const entries = await ledger.unindexed(notaryId, { after, limit: limit + 1 });
      return { entries: entries.slice(0, limit), more: entries.length > limit };
    },

    async entry(notaryId: string, id: string, after: number): Promise<EncryptedEntry | undefined> {
      const { position } = await findEntry(ledger, notaryId, id);
      const [entry] = await entriesAt(notaryId, [position], after);
      return entry;
    },
  };
}
