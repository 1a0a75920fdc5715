import {
  ARCHIVE_FORMAT,
  imageName,
  MANIFEST,
  NEWLINE,
  supersededPath,
  UNSYNCED_IMAGES,
  unsyncedListPath,
  unsyncedPath,
  volumePaths,
} from './layout';
import { unsyncedItem, type Manifest } from './manifest';
import { PAGE_LAYOUT } from './page-layout';
import { readableCopy, type StoredPart } from './readable';
import { zipWriter } from './zip/writer';
import { breather } from '../../breather';
import { concatBytes } from '../../bytes';
import { canonicalBytes } from '../../formats/ledger/canonical';
import { EMPTY_LEDGER, ledgerItem, type LedgerItem } from '../../formats/ledger/chain';
import { decodeRecord } from '../../formats/records/decode';
import type { ImageRef } from '../../model/entry';
import { imagesNamedBy } from '../../model/record-bytes';
import type { JournalSource } from '../../model/source';
import type { Clock } from '../../ports/clock';
import type { WriteChunk } from '../../ports/output';
import type { ReportProgress } from '../../progress';
import { readImages, readLedger, readUncovered, type StoredRecord } from '../verify/read-stored';
import { verifyAddress } from '../verify/wording';

export interface ArchiveContents {
  entries: number;
  /** Entries and corrections that the receipt does not cover. */
  uncovered: number;
  /** Records and images that are lost or unreadable. They never keep the rest from being exported. */
  damaged: number;
  /** Records that it holds, but that its pages and spreadsheet cannot show. */
  newer: number;
}

const asLines = (lines: Uint8Array[]) =>
  concatBytes(...lines.flatMap((line) => [line, Uint8Array.of(NEWLINE)]));

const ledgerLines = (items: LedgerItem[]) =>
  asLines(items.map((item) => canonicalBytes(ledgerItem.parse(item))));

const READABLE_STEPS = {
  pages: 'Step 2 of 3: writing the pages',
  spreadsheet: 'Step 3 of 3: writing the spreadsheet',
};

interface Exporting {
  viewerUrl: string;
  clock: Clock;
  report: ReportProgress;
}

/** Streams the whole journal, as it stands when this is called, as one ZIP. */
export async function writeArchive(
  source: JournalSource,
  write: WriteChunk,
  { viewerUrl, clock, report }: Exporting,
): Promise<ArchiveContents> {
  const superseded = await source.superseded();
  const receipt = await source.receipt();
  const covered = receipt ?? EMPTY_LEDGER;
  const uncovered: StoredRecord[][] = [];
  for await (const page of readUncovered(source, covered)) {
    // Without a receipt, a time of arrival would be only a claim.
    if (page.length > 0) uncovered.push(page.map((stored) => ({ ...stored, receivedAt: undefined })));
  }

  const breathe = breather(clock);
  const zip = zipWriter(write, breathe);
  const copy = readableCopy();
  const contents = { entries: 0, uncovered: uncovered.flat().length, damaged: 0, newer: 0 };
  const lostImages = new Set<string>();

  async function* volumes(step: string) {
    let [volume, done] = [0, 0];
    for await (const page of readLedger(source, EMPTY_LEDGER, covered.position)) {
      report({ step, done, total: covered.position });
      yield { page, paths: volumePaths(++volume) };
      done += page.length;
    }
  }

  /** Returns the images that the records name. */
  async function takeStock(page: StoredRecord[]): Promise<ImageRef[]> {
    const images: ImageRef[] = [];
    for (const stored of page) {
      await breathe();
      const decoded = decodeRecord(stored.bytes);
      if (decoded.status !== 'read') contents[decoded.status]++;
      if (stored.kind === 'entry' && decoded.status !== 'damaged') contents.entries++;
      copy.note(stored, decoded);
      images.push(...imagesNamedBy(decoded));
    }
    return images;
  }

  async function addImages(folder: string, images: ImageRef[]) {
    const byName = new Map(images.map((image) => [imageName(image), image]));
    for await (const [image, bytes] of readImages(source, [...byName.values()])) {
      const path = folder + imageName(image);
      if (bytes) await zip.add(path, bytes);
      else lostImages.add(path);
    }
  }

  async function* readParts(purpose: keyof typeof READABLE_STEPS): AsyncGenerator<StoredPart> {
    for await (const { page, paths } of volumes(READABLE_STEPS[purpose]))
      yield { records: page, images: paths.images };
    for (const records of uncovered) yield { records, images: UNSYNCED_IMAGES };
  }

  const verifyAt = verifyAddress(viewerUrl);
  const manifest: Manifest = {
    format: ARCHIVE_FORMAT,
    layout: PAGE_LAYOUT,
    verifyAt,
    receipt: receipt ?? null,
    supersededReceipts: superseded.map((earlier) => earlier.receipt),
  };
  await zip.add(MANIFEST, JSON.stringify(manifest, null, 2));
  for await (const { page, paths } of volumes('Step 1 of 3: copying entries and images')) {
    await zip.add(paths.ledger, ledgerLines(page));
    await zip.add(paths.records, asLines(page.map(({ bytes }) => bytes)));
    await addImages(paths.images, await takeStock(page));
  }
  for (const [at, { items }] of superseded.entries())
    await zip.add(supersededPath(at + 1), ledgerLines(items));
  for (const [done, page] of uncovered.entries()) {
    report({ step: 'Step 1 of 3: copying what has not synced', done, total: uncovered.length });
    await zip.add(
      unsyncedListPath(done + 1),
      asLines(page.map((item) => canonicalBytes(unsyncedItem.parse(item)))),
    );
    for (const stored of page) await zip.add(unsyncedPath(stored), stored.bytes);
    await addImages(UNSYNCED_IMAGES, await takeStock(page));
  }
  const has = (path: string) => !lostImages.has(path);
  for await (const { path, pieces } of copy.files({ verifyAt, readParts, has }))
    await zip.stream(path, pieces);
  await zip.end();
  report({ step: 'Handing over the file', done: 1, total: 1 });
  return { ...contents, damaged: contents.damaged + lostImages.size };
}
