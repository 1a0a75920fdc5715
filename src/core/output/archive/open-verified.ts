import { openArchive } from './open-archive';
import { verifyArchive, type ArchiveCheck, type Trusted } from './verify-archive';
import type { RandomAccess } from './zip/reader';
import { ExplainedError } from '../../errors';
import { hashOf } from '../../formats/encryption/hash';
import type { LedgerItem } from '../../formats/ledger/chain';
import { decodeRecord } from '../../formats/records/decode';
import { distinct, groupBy } from '../../lists';
import { commissionIdOf, listCommissions, type KeptCommission } from '../../model/commissions';
import type { Commission } from '../../model/entry';
import { entryFrom, type Listing } from '../../model/listed-entry';
import { imagesNamedBy } from '../../model/record-bytes';
import { findableOf, type Findable } from '../../model/search';
import type { EntryFilter, JournalSource, Page, PageRequest } from '../../model/source';
import { summarize } from '../../model/summary';
import { entryPageOf, isUnread, mustRead, type AnyEntry } from '../../model/unread';
import { matches, queryOf } from '../../rules/search';
import type { Checking } from '../verify/verify-ledger';

export interface VerifiedArchive extends ArchiveCheck {
  /** Leaves out what the receipt does not cover. */
  source: JournalSource;
}

/** What is remembered of a verified entry, to find it and to read it again. */
interface Listed extends Pick<LedgerItem, 'id' | 'seq' | 'hash' | 'receivedAt' | 'position'> {
  findable: Findable;
  corrections: Listing[];
}

function pageOf(listed: Listed[], filter: EntryFilter, { order, limit, after }: PageRequest): Page<Listed> {
  const query = queryOf(filter);
  const found = listed.filter(({ findable }) => matches(query, findable));
  if (order === 'newest') found.reverse();
  const end = Number(after ?? 0) + limit;
  return { items: found.slice(end - limit, end), next: end < found.length ? String(end) : undefined };
}

/** Verifies an archive, and opens what was verified for searching, reading and printing. */
export async function openVerified(
  file: RandomAccess,
  trusted: Trusted,
  checking: Checking,
): Promise<VerifiedArchive> {
  const archive = await openArchive(file);
  const listed: Listed[] = [];
  const volumeAt: number[] = [];
  const volumeOfImage = new Map<string, number>();
  let commission: Commission | undefined;
  const named = new Map<string, KeptCommission>();
  const check = await verifyArchive(archive, trusted, checking, (item, decoded, volume) => {
    const { kind, id, seq, hash, receivedAt, position } = item;
    volumeAt[position] = volume;
    for (const { key } of imagesNamedBy(decoded)) volumeOfImage.set(key, volume);
    if (kind === 'correction') listed[seq - 1]?.corrections.push({ hash, receivedAt, decoded });
    if (kind !== 'entry') return;

    const entry = entryFrom({ ...item, decoded });
    if (!isUnread(entry)) {
      const id = commissionIdOf(entry.record);
      commission = entry.record.commission;
      named.set(id, { ...commission, id });
    }
    listed.push({ id, seq, hash, receivedAt, position, findable: findableOf(entry), corrections: [] });
  });

  // The file could change on disk, so whatever is read again must match the hash that was verified.
  async function reread(wanted: Listed[]): Promise<AnyEntry[]> {
    const entries: AnyEntry[] = [];
    for (const volume of distinct(wanted.map(({ position }) => volumeAt[position] ?? 0))) {
      const items = await archive.volume(volume);
      for (const entry of wanted.filter(({ position }) => volumeAt[position] === volume)) {
        const bytes = items.find(({ position }) => position === entry.position)?.bytes;
        if (!bytes || (await hashOf(checking, bytes)) !== entry.hash) {
          throw new ExplainedError('The file has changed since it was verified. Verify it again.');
        }
        entries.push(entryFrom({ ...entry, decoded: decodeRecord(bytes) }, entry.corrections));
      }
    }
    return entries;
  }

  // An entry's corrections come after it, so those that have any are read again, a volume at a time.
  const corrected = listed.filter(({ corrections }) => corrections.length > 0);
  for (const ofVolume of groupBy(corrected, ({ position }) => volumeAt[position]).values()) {
    const entries = await reread(ofVolume);
    ofVolume.forEach((each, at) => (each.findable = findableOf(entries[at] as AnyEntry)));
  }

  const source: JournalSource = {
    notaryId: check.findings.receipt.notaryId,
    async entries(filter, page) {
      const { items, next } = pageOf(listed, filter, page);
      return entryPageOf(await reread(items), next);
    },
    async summaries(filter, page) {
      const { items, next } = pageOf(listed, filter, page);
      return { items: (await reread(items)).map(summarize), next };
    },
    entry: async (id) => mustRead((await reread(listed.filter((entry) => entry.id === id)))[0]),
    commission: async () => commission,
    commissions: async () =>
      listCommissions({ profile: commission && { commission }, commissions: [...named.values()] }),
    async images(refs) {
      const found = new Map<string, Uint8Array>();
      for (const image of refs) {
        const bytes = (await archive.images(volumeOfImage.get(image.key) ?? 0, [image])).get(image.key);
        if (bytes && (await hashOf(checking, bytes)) === image.sha256) found.set(image.key, bytes);
      }
      return found;
    },
    async ledger(after, limit) {
      const items = await archive.volume(volumeAt[after.position + 1] ?? 0);
      return items.filter(({ position }) => position > after.position).slice(0, limit);
    },
    receipt: async () => check.findings.receipt,
    serverKeys: async () => trusted.keys,
    superseded: async () => [],
    unsynced: async () => [],
  };
  return { ...check, source };
}
