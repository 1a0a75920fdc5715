import { strayFile, type OpenArchive } from './open-archive';
import type { ServerKeys } from '../../formats/ledger/chain';
import type { Decoded } from '../../formats/records/decode';
import type { ImageRef } from '../../model/entry';
import type { LedgerRecord } from '../../model/source';
import { addToFindings, noFindings, type Findings } from '../verify/findings';
import { Fault, verifyLedger, type Checking } from '../verify/verify-ledger';

/** What the reader trusts, none of it from the archive. */
export interface Trusted {
  keys: ServerKeys;
  /** From a printout or the notary's phone. The archive must reach it. */
  receiptCode?: string;
}

/** Rejects with the first `Fault`. */
export async function verifyArchive(
  archive: OpenArchive,
  { keys, receiptCode }: Trusted,
  checking: Checking,
  onRecord?: (item: LedgerRecord, decoded: Decoded, volume: number) => void,
): Promise<Findings> {
  const { receipt } = archive;
  if (!receipt) throw new Fault('This archive has no receipt, so nothing in it can be verified.');

  let volume = 0;
  const images = (refs: ImageRef[]) => archive.images(volume, refs);
  async function* volumes() {
    for (let page; (page = await archive.volume(++volume)).length > 0;) yield page;
  }

  const findings = noFindings(receipt);
  let reachesCode = !receiptCode;
  await verifyLedger(checking, { receipt, pages: volumes(), images }, keys, (item, decoded) => {
    reachesCode ||= item.link === receiptCode;
    addToFindings(findings, item, decoded);
    onRecord?.(item, decoded, volume);
  });

  const [stray] = archive.unread;
  if (stray !== undefined) throw strayFile(stray);
  if (!reachesCode) {
    throw new Fault(
      `The archive ends at entry ${findings.entries} without reaching that receipt code. It is older than that receipt, or from another journal, or the code has a typo.`,
    );
  }
  return findings;
}
