import { READABLE_FOLDER, README, UNSYNCED_FOLDER } from './layout';
import type { OpenArchive } from './open-archive';
import { PAGE_LAYOUT } from './page-layout';
import { readableCopy } from './readable';
import { isLost, verifySuperseded, type Superseded } from './superseded';
import { verifyReadable } from './verify-readable';
import type { LedgerItem, ServerKeys } from '../../formats/ledger/chain';
import type { Decoded } from '../../formats/records/decode';
import type { ImageRef } from '../../model/entry';
import type { LedgerRecord } from '../../model/source';
import { addToFindings, noFindings, type Findings } from '../verify/findings';
import { Fault, nameOfRecord, verifyLedger, type Checking } from '../verify/verify-ledger';

/** What the reader trusts, none of it from the archive. */
export interface Trusted {
  keys: ServerKeys;
  /** From a printout or the notary's phone. The archive must reach it. */
  receiptCode?: string;
}

export interface ArchiveCheck {
  findings: Findings;
  /** False for an archive whose pages this version cannot make again. */
  pagesChecked: boolean;
  /** Records under `unsynced/`. */
  uncovered: number;
  superseded: Superseded[];
  /** Where the reader's receipt code was found. */
  codeIn?: 'ledger' | 'superseded';
  /** Where the archive sends its readers. */
  verifyAt?: string;
}

function findCode(code: string, ledger: LedgerItem[], superseded: Superseded[], { entries }: Findings) {
  const isIt = ({ link }: LedgerItem) => link === code;
  if (ledger.some(isIt)) return 'ledger';

  const earlier = superseded.find(({ items }) => items.some(isIt))?.items;
  if (!earlier) {
    throw new Fault(
      `The archive ends at entry ${entries} without reaching that receipt code. It is older than that receipt, or from another journal, or the code has a typo. Or the server has since been restored from a backup: then ask for an archive from the phone that the notary used at the time, which keeps the earlier receipts.`,
    );
  }
  const lost = earlier.slice(0, earlier.findIndex(isIt) + 1).find(isLost);
  if (lost)
    throw new Fault(
      `${nameOfRecord(lost)}, as that receipt code covered it, is not among this archive’s verified records.`,
    );
  return 'superseded';
}

const isOutsideTheLedger = (path: string) =>
  path === README || path.startsWith(READABLE_FOLDER) || path.startsWith(UNSYNCED_FOLDER);

/** Rejects with the first `Fault`. */
export async function verifyArchive(
  archive: OpenArchive,
  { keys, receiptCode }: Trusted,
  checking: Checking,
  onRecord?: (item: LedgerRecord, decoded: Decoded, volume: number) => void,
): Promise<ArchiveCheck> {
  const { manifest, files } = archive;
  const { receipt } = manifest;
  if (!receipt) throw new Fault('This archive has no receipt, so nothing in it can be verified.');

  let volume = 0;
  const images = (refs: ImageRef[]) => archive.images(volume, refs);
  async function* volumes() {
    for (let page; (page = await archive.volume(++volume)).length > 0;) yield page;
  }

  const findings = noFindings(receipt);
  const copy = readableCopy();
  const ledger: LedgerItem[] = [];
  await verifyLedger(checking, { receipt, pages: volumes(), images }, keys, (stored, decoded) => {
    const { bytes, ...item } = stored;
    ledger.push(item);
    copy.note(stored, decoded);
    addToFindings(findings, item, decoded);
    onRecord?.(stored, decoded, volume);
  });
  const superseded = await verifySuperseded(archive, ledger, keys, checking);

  const pagesChecked = manifest.format !== 1 && manifest.layout === PAGE_LAYOUT;
  const uncovered = pagesChecked
    ? await verifyReadable(archive, copy, manifest.verifyAt, checking)
    : files.paths.filter((path) => path.startsWith(UNSYNCED_FOLDER) && path.endsWith('.json')).length;
  await files.refuseLeftovers((path) => !pagesChecked && isOutsideTheLedger(path));

  return {
    findings,
    pagesChecked,
    uncovered,
    superseded,
    codeIn: receiptCode ? findCode(receiptCode, ledger, superseded, findings) : undefined,
    verifyAt: pagesChecked ? manifest.verifyAt : undefined,
  };
}
