import { perNotary } from './per-notary';
import { isEntry, type JournalHead, type NewEntry, type NewItem } from '../../../backend/journal/store';
import { imageKeysOf } from '../../../backend/journal/uploads';
import type { Store } from '../../../backend/store';
import { EMPTY_LEDGER, ledgerItem } from '../../../src/core/formats/ledger/chain';
import { encryptedRecord, type EntryQuery } from '../../../src/core/formats/wire/journal';
import { isWithin } from '../../../src/core/model/days';

const asEncrypted = (item?: NewItem) => encryptedRecord.parse(item);

export function upTo<Item extends { sealed: { length: number } }>(maxBytes: number, items: Item[]): Item[] {
  let bytes = 0;
  return items.filter(({ sealed }) => {
    const fits = bytes < maxBytes;
    bytes += sealed.length;
    return fits;
  });
}

export const bytesOf = (rows: { sealed: string }[], images: Map<string, Buffer>): number =>
  [...rows.map(({ sealed }) => sealed), ...images.values()].reduce((sum, { length }) => sum + length, 0);

function matches({ seq, localDate, otherDates = [], searchTokens }: NewEntry, query: EntryQuery): boolean {
  const { q, seqs, order, after } = query;
  const isAhead = after === undefined || (order === 'oldest' ? seq > after : seq < after);
  const isAsked = seqs.length > 0 ? seqs.includes(seq) : q.every((token) => searchTokens.includes(token));
  return isAhead && isAsked && [localDate, ...otherDates].some((date) => isWithin(date, query));
}

export function memoryJournal(
  attachmentsOf: (notaryId: string) => Map<string, Buffer>,
): Pick<Store, 'ledger' | 'media' | 'storedBytes'> {
  const imagesOf = perNotary(() => new Map<string, Buffer>());
  const ledgerOf = perNotary<{ head: JournalHead; items: NewItem[] }>(() => ({
    head: { ...EMPTY_LEDGER, nextSeq: 1 },
    items: [],
  }));
  const unindexedOf = perNotary(() => new Map<number, number>());
  let loose: { notaryId: string; key: string; at: Date }[] = [];
  const entriesOf = (notaryId: string) => ledgerOf(notaryId).items.filter(isEntry);
  const awaitedBy = (notaryId: string) =>
    entriesOf(notaryId).flatMap(({ awaitedImages = [] }) => awaitedImages);
  const missing = (notaryId: string, keys: string[]) => keys.filter((key) => !imagesOf(notaryId).has(key));

  return {
    ledger: {
      async lookUp(notaryId, ids) {
        const { head, items } = ledgerOf(notaryId);
        return {
          head,
          known: items.filter(({ id }) => ids.includes(id)).map((item) => ledgerItem.parse(item)),
        };
      },
      async append(notaryId, { from, to, items }) {
        const ledger = ledgerOf(notaryId);
        const { position, link, nextSeq } = ledger.head;
        if (from.position !== position || from.link !== link || from.nextSeq !== nextSeq) return 'head_moved';
        if (ledger.items.some(({ id }) => items.some((item) => item.id === id))) return 'id_taken';
        if (missing(notaryId, items.filter(isEntry).flatMap(imageKeysOf)).length > 0) return 'media_missing';
        ledger.items.push(...items);
        ledger.head = to;
        for (const item of items) {
          if (isEntry(item) ? !item.allTokens : item.kind === 'correction')
            unindexedOf(notaryId).set(item.seq, item.position);
        }
        return 'appended';
      },
      linkAt: async (notaryId, position) => ledgerOf(notaryId).items[position - 1]?.link,
      async read(notaryId, positions, maxBytes) {
        const items = positions.map((position) => ledgerOf(notaryId).items[position - 1]);
        return upTo(maxBytes, items.map(asEncrypted));
      },
      async search(notaryId, query) {
        const found = ledgerOf(notaryId).items.filter((item) => isEntry(item) && matches(item, query));
        if (query.order === 'newest') found.reverse();
        return found.slice(0, query.limit).map(({ position }) => position);
      },
      async unindexed(notaryId, { after, limit }) {
        return Array.from(unindexedOf(notaryId), ([seq, position]) => ({ seq, position }))
          .filter(({ position }) => position > after)
          .sort((one, other) => one.position - other.position)
          .slice(0, limit);
      },
      async addTokens(notaryId, through, uploads) {
        const entries = entriesOf(notaryId);
        for (const { seq, searchTokens } of uploads) {
          if ((unindexedOf(notaryId).get(seq) ?? Infinity) > through) continue;
          unindexedOf(notaryId).delete(seq);
          entries[seq - 1]?.searchTokens.push(...searchTokens);
        }
      },
      async withCorrections(notaryId, positions, after, limit) {
        const { items } = ledgerOf(notaryId);
        const corrections = items.slice(after).filter(({ kind }) => kind === 'correction');
        const correctionsOf = (entry: number) =>
          corrections.filter(({ seq }) => seq === items[entry - 1]?.seq).map(({ position }) => position);
        return positions.flatMap((entry) => [entry, ...correctionsOf(entry)]).slice(0, limit);
      },
    },

    media: {
      async add(notaryId, images, at) {
        const stored = imagesOf(notaryId);
        for (const { key, sealed } of images.filter((image) => !stored.has(image.key))) {
          stored.set(key, sealed);
          loose.push({ notaryId, key, at });
        }
        return images.filter(({ key, sealed }) => !stored.get(key)?.equals(sealed)).map(({ key }) => key);
      },
      async read(notaryId, keys, maxBytes) {
        const images = keys.flatMap((key) => {
          const sealed = imagesOf(notaryId).get(key) ?? attachmentsOf(notaryId).get(key);
          return sealed ? [{ key, sealed }] : [];
        });
        return upTo(maxBytes, images);
      },
      missing: async (notaryId, keys) => missing(notaryId, keys),
      async awaited(notaryId, limit) {
        return missing(notaryId, [...new Set(awaitedBy(notaryId))])
          .sort(() => Math.random() - 0.5)
          .slice(0, limit);
      },
      async removeUnnamed(addedBefore) {
        for (const { notaryId, key } of loose.filter(({ at }) => at < addedBefore)) {
          const named = [...entriesOf(notaryId).flatMap(imageKeysOf), ...awaitedBy(notaryId)];
          if (!named.includes(key)) imagesOf(notaryId).delete(key);
        }
        loose = loose.filter(({ at }) => at >= addedBefore);
      },
    },

    storedBytes: async (notaryId) => bytesOf(ledgerOf(notaryId).items, imagesOf(notaryId)),
  };
}
