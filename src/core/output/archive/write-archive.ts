import {
  ARCHIVE_FORMAT,
  imageName,
  MANIFEST,
  NEWLINE,
  README,
  UNSYNCED_FOLDER,
  UNSYNCED_IMAGES,
  volumePaths,
} from './layout';
import { writeReadable, type ReadablePart } from './readable';
import { README_TEXT } from './readme';
import { zipWriter } from './zip-writer';
import { concatBytes } from '../../bytes';
import { canonicalBytes } from '../../formats/ledger/canonical';
import { EMPTY_LEDGER, ledgerItem } from '../../formats/ledger/chain';
import { decodeRecord } from '../../formats/records/decode';
import type { ImageRef } from '../../model/entry';
import { entryFrom, type Listing } from '../../model/listed-entry';
import { imagesNamedBy } from '../../model/record-bytes';
import type { JournalSource } from '../../model/source';
import type { WriteChunk } from '../../ports/output';
import type { ReportProgress } from '../../progress';
import { readImages, readLedger, readUncovered, type StoredRecord } from '../verify/read-stored';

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

/** Streams the whole journal, as it stands when this is called, as one ZIP. */
export async function writeArchive(
  source: JournalSource,
  write: WriteChunk,
  report: ReportProgress,
): Promise<ArchiveContents> {
  const receipt = await source.receipt();
  const covered = receipt ?? EMPTY_LEDGER;
  const uncovered: StoredRecord[][] = [];
  for await (const page of readUncovered(source, covered)) uncovered.push(page);

  const zip = zipWriter(write);
  const contents = { entries: 0, uncovered: uncovered.flat().length, damaged: 0, newer: 0 };
  const correctionsOf = new Map<string, Listing[]>();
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
  function takeStock(page: StoredRecord[]): ImageRef[] {
    return page.flatMap((stored) => {
      const { kind, seq, hash, receivedAt } = stored;
      const decoded = decodeRecord(stored.bytes);
      if (decoded.status !== 'read') contents[decoded.status]++;
      if (kind === 'entry' && decoded.status !== 'damaged') contents.entries++;
      if (kind === 'correction') {
        // Two entries can share a pending number, so it is used only where the correction cannot be read.
        const key = decoded.record?.kind === 'correction' ? decoded.record.entryId : String(seq);
        correctionsOf.set(key, [...(correctionsOf.get(key) ?? []), { hash, receivedAt, decoded }]);
      }
      return imagesNamedBy(decoded);
    });
  }

  async function addImages(folder: string, images: ImageRef[]) {
    const byName = new Map(images.map((image) => [imageName(image), image]));
    for await (const [image, bytes] of readImages(source, [...byName.values()])) {
      if (bytes) await zip.add(folder + imageName(image), bytes);
      else lostImages.add(image.key);
    }
  }

  const readablePart = (page: StoredRecord[], imageFolder: string): ReadablePart => ({
    entries: page.flatMap((stored) => {
      if (stored.kind !== 'entry') return [];
      const corrections = [stored.id, String(stored.seq)].flatMap((key) => correctionsOf.get(key) ?? []);
      return entryFrom({ ...stored, decoded: decodeRecord(stored.bytes) }, corrections);
    }),
    pathOf: (image) => (lostImages.has(image.key) ? undefined : imageFolder + imageName(image)),
  });

  // A correction comes later than its entry, so the readable copy needs passes of its own.
  async function* readableParts(step: string) {
    for await (const { page, paths } of volumes(step)) yield readablePart(page, paths.images);
    for (const page of uncovered) yield readablePart(page, UNSYNCED_IMAGES);
  }

  await zip.add(README, README_TEXT);
  await zip.add(MANIFEST, JSON.stringify({ format: ARCHIVE_FORMAT, receipt: receipt ?? null }, null, 2));
  for await (const { page, paths } of volumes('Step 1 of 3: copying entries and images')) {
    await zip.add(paths.ledger, asLines(page.map((item) => canonicalBytes(ledgerItem.parse(item)))));
    await zip.add(paths.records, asLines(page.map(({ bytes }) => bytes)));
    await addImages(paths.images, takeStock(page));
  }
  for (const [done, page] of uncovered.entries()) {
    report({ step: 'Step 1 of 3: copying what has not synced', done, total: uncovered.length });
    for (const { kind, seq, id, bytes } of page)
      await zip.add(`${UNSYNCED_FOLDER}${kind}-${seq}-${id}.json`, bytes);
    await addImages(UNSYNCED_IMAGES, takeStock(page));
  }
  await writeReadable(zip, await source.commission(), readableParts);
  await zip.end();
  report({ step: 'Handing over the file', done: 1, total: 1 });
  return { ...contents, damaged: contents.damaged + lostImages.size };
}
