import { supersededPath } from './layout';
import type { OpenArchive } from './open-archive';
import { hashOf } from '../../formats/encryption/hash';
import { EMPTY_LEDGER, linkInput, type LedgerItem, type ServerKeys } from '../../formats/ledger/chain';
import { isSignedBy } from '../../formats/ledger/check-receipt';
import { Fault, type Checking } from '../verify/verify-ledger';

interface SupersededItem extends LedgerItem {
  /** The number of the very same record in today's ledger, if it is there. */
  seqNow?: number;
}

export const isLost = ({ seqNow }: SupersededItem) => seqNow === undefined;

/** The end of a ledger that the server signed for, and then lost. */
export interface Superseded {
  items: SupersededItem[];
  /** False when its receipt names a key that the reader does not trust, as after that key was withdrawn. */
  signed: boolean;
}

/** Checks that each branches off the verified `ledger` and ends at its receipt. */
export async function verifySuperseded(
  archive: OpenArchive,
  ledger: LedgerItem[],
  keys: ServerKeys,
  checking: Checking,
): Promise<Superseded[]> {
  const { manifest } = archive;
  const seqOfHash = new Map(ledger.map(({ hash, seq }) => [hash, seq]));
  const receipts = manifest.format === 1 ? [] : manifest.supersededReceipts;
  const found: Superseded[] = [];

  for (const [at, receipt] of receipts.entries()) {
    const changed = new Fault(
      `${supersededPath(at + 1)} is not a ledger that the server signed for this journal.`,
    );
    const items = await archive.superseded(at + 1);
    let { link } = ledger[receipt.position - items.length - 1] ?? EMPTY_LEDGER;
    for (const item of items) {
      link = await hashOf(checking, linkInput(link, item));
      if (link !== item.link) throw changed;
    }
    const signed = keys.keys.some(({ keyId }) => keyId === receipt.keyId);
    const isOwn =
      items.length > 0 && link === receipt.link && receipt.notaryId === manifest.receipt?.notaryId;
    if (!isOwn || (signed && !isSignedBy(checking.cryptography, keys, receipt))) throw changed;

    const lost = items.filter((item) => ledger[item.position - 1]?.link !== item.link);
    if (lost.length > 0)
      found.push({ signed, items: lost.map((item) => ({ ...item, seqNow: seqOfHash.get(item.hash) })) });
  }
  return found;
}
