import { readImages, type StoredRecord } from './read-stored';
import { ExplainedError } from '../../errors';
import { hashOf } from '../../formats/encryption/hash';
import {
  EMPTY_LEDGER,
  linkInput,
  type LedgerHead,
  type Receipt,
  type ServerKeys,
} from '../../formats/ledger/chain';
import { isSignedBy } from '../../formats/ledger/check-receipt';
import { decodeRecord, type Decoded } from '../../formats/records/decode';
import type { ImageRef } from '../../model/entry';
import { imagesNamedBy } from '../../model/record-bytes';
import type { JournalSource, LedgerRecord } from '../../model/source';
import type { Cryptography } from '../../ports/cryptography';
import type { ReportProgress } from '../../progress';

/** The journal is not what its receipt says. Any other error only means that the check could not finish. */
export class Fault extends ExplainedError {}

export interface Checking {
  cryptography: Pick<Cryptography, 'sha256' | 'verifyEd25519'>;
  report: ReportProgress;
}

interface Evidence extends Pick<JournalSource, 'images'> {
  receipt: Receipt;
  /** The whole ledger, in order. */
  pages: AsyncIterable<LedgerRecord[]>;
}

export const nameOfRecord = ({ kind, seq }: Pick<StoredRecord, 'kind' | 'seq'>): string =>
  kind === 'entry'
    ? `Entry ${seq}`
    : `A ${kind === 'correction' ? 'correction to' : 'record after'} entry ${seq}`;

async function verifyRecord(checking: Checking, notaryId: string, stored: StoredRecord): Promise<Decoded> {
  const name = nameOfRecord(stored);
  const decoded = decodeRecord(stored.bytes);
  if (decoded.sealed) return decoded;
  if ((await hashOf(checking, stored.bytes)) !== stored.hash) {
    throw new Fault(`${name} is missing, or was changed after it was recorded.`);
  }
  const record = decoded.record ?? decoded.outline;
  if (!record) throw new Fault(`${name} can’t be read.`);
  if (record.kind !== stored.kind || record.id !== stored.id || record.notaryId !== notaryId) {
    throw new Fault(`${name} does not belong to this journal.`);
  }
  return decoded;
}

/** No `Fault`, but no pass either: anyone could put such a stand-in in a record's place. */
export const stillEncrypted = (stored: StoredRecord) =>
  new ExplainedError(
    `${nameOfRecord(stored)} can’t be checked, since only a newer version of Sealbook can decrypt it. Update Sealbook, then check or export the journal again.`,
  );

/**
 * Checks each record, then its images. `checkPlace` and `accept` add a caller's checks before and after.
 * Resolves to the first record that is still encrypted, and so unchecked.
 */
export async function verifyRecords<Item extends StoredRecord>(
  checking: Checking,
  journal: Pick<JournalSource, 'notaryId' | 'images'>,
  items: Item[],
  checkPlace?: (item: Item) => Promise<void>,
  accept?: (item: Item, decoded: Decoded) => void,
): Promise<Item | undefined> {
  let unchecked: Item | undefined;
  const images: (ImageRef & { seq: number })[] = [];
  try {
    for (const item of items) {
      await checkPlace?.(item);
      const decoded = await verifyRecord(checking, journal.notaryId, item);
      if (decoded.sealed) unchecked ??= item;
      accept?.(item, decoded);
      images.push(...imagesNamedBy(decoded).map((image) => ({ ...image, seq: item.seq })));
    }
  } finally {
    // These belong to earlier entries, so a fault among them comes before one that was just thrown.
    for await (const [image, bytes] of readImages(journal, images)) {
      if (!bytes || (await hashOf(checking, bytes)) !== image.sha256) {
        throw new Fault(
          `Entry ${image.seq} has a signature, thumbprint or ID photo that is missing or changed.`,
        );
      }
    }
  }
  return unchecked;
}

/** Throws the first `Fault`. What `onRecord` is given can be trusted only once this has resolved. */
export async function verifyLedger(
  checking: Checking,
  { receipt, pages, images }: Evidence,
  keys: ServerKeys,
  onRecord: (item: LedgerRecord, decoded: Decoded) => void,
): Promise<void> {
  let head: LedgerHead = EMPTY_LEDGER;
  const entryHashes: string[] = [];
  const here = () => (entryHashes.length > 0 ? `after entry ${entryHashes.length}` : 'before entry 1');

  async function checkPlace(item: LedgerRecord) {
    const misnumbered = item.kind === 'entry' && item.seq !== entryHashes.length + 1;
    if (item.position !== head.position + 1 || misnumbered) {
      throw new Fault(`Something was removed, added or moved ${here()}.`);
    }
    if (item.position > receipt.position)
      throw new Fault(`${nameOfRecord(item)} was added after the receipt.`);
    if ((await hashOf(checking, linkInput(head.link, item))) !== item.link) {
      throw new Fault(
        `${nameOfRecord(item)} is not the record that Sealbook received at this place and time.`,
      );
    }
    head = item;
  }

  function accept(item: LedgerRecord, decoded: Decoded) {
    const { record, outline, sealed } = decoded;
    const entryHash = record?.kind === 'correction' ? record.entryHash : outline?.entryHash;
    if (item.kind === 'entry') entryHashes.push(item.hash);
    if (item.kind === 'correction' && !sealed && entryHash !== entryHashes[item.seq - 1]) {
      throw new Fault(`${nameOfRecord(item)} was written for a different entry.`);
    }
    onRecord(item, decoded);
  }

  let unchecked: StoredRecord | undefined;
  for await (const page of pages) {
    checking.report({ step: 'Checking the entries', done: head.position, total: receipt.position });
    const first = await verifyRecords(
      checking,
      { notaryId: receipt.notaryId, images },
      page,
      checkPlace,
      accept,
    );
    unchecked ??= first;
  }

  if (head.position < receipt.position) {
    throw new Fault(`The journal stops ${here()}, but its receipt covers more.`);
  }
  if (head.link !== receipt.link) {
    throw new Fault('These entries are not the ones that the receipt covers. The journal was rewritten.');
  }
  if (!isSignedBy(checking.cryptography, keys, receipt)) {
    throw new Fault(
      'The receipt was not signed by any of the server’s keys, so nothing vouches for these entries.',
    );
  }
  if (unchecked) throw stillEncrypted(unchecked);
}
