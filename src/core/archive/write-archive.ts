import { concatBytes } from '../bytes';
import { imagesOf } from '../entry/parts';
import type { ImageRef } from '../entry/record';
import { decodeRecord } from '../entry/record-bytes';
import type { JournalSource } from '../journal/source';
import { canonicalBytes } from '../ledger/canonical';
import { EMPTY_LEDGER, ledgerItem } from '../ledger/chain';
import type { WriteChunk } from '../ports/output';
import type { ReportProgress } from '../progress';
import { readImages, readLedger, readUncovered, type StoredRecord } from '../verify/read-stored';
import { ARCHIVE_FORMAT, imagePath, MANIFEST, NEWLINE, README, UNSYNCED_FOLDER, volumePaths } from './layout';
import { writeReadable } from './readable';
import { README_TEXT } from './readme';
import { zipWriter } from './zip-writer';

export interface ArchiveContents {
  entries: number;
  /** Entries and corrections that the receipt does not cover. */
  uncovered: number;
  missingImages: number;
}

const asLines = (lines: Uint8Array[]) =>
  concatBytes(...lines.flatMap((line) => [line, Uint8Array.of(NEWLINE)]));

function imagesIn({ bytes }: StoredRecord): ImageRef[] {
  const record = decodeRecord(bytes);
  return record.kind === 'entry' ? imagesOf(record) : [];
}

/** Streams the whole journal as one ZIP. */
export async function writeArchive(
  source: JournalSource,
  write: WriteChunk,
  report: ReportProgress,
): Promise<ArchiveContents> {
  const zip = zipWriter(write);
  const receipt = await source.receipt();
  const covered = receipt ?? EMPTY_LEDGER;
  const contents = { entries: 0, uncovered: 0, missingImages: 0 };
  /** The folder that holds each image, by key. */
  const folders = new Map<string, string>();

  async function addImages(folder: string, records: StoredRecord[]) {
    contents.entries += records.filter(({ kind }) => kind === 'entry').length;
    for await (const [image, bytes] of readImages(source, records.flatMap(imagesIn))) {
      if (!bytes) contents.missingImages++;
      else if (!folders.has(image.key)) {
        folders.set(image.key, folder);
        await zip.add(folder + imagePath(image), bytes);
      }
    }
  }

  await zip.add(README, README_TEXT);
  await zip.add(MANIFEST, JSON.stringify({ format: ARCHIVE_FORMAT, receipt: receipt ?? null }, null, 2));

  const progress = { step: 'Copying the entries and images', done: 0, total: covered.position };
  let volume = 0;
  for await (const page of readLedger(source, EMPTY_LEDGER, covered.position)) {
    report({ ...progress });
    const paths = volumePaths(++volume);
    await zip.add(paths.ledger, asLines(page.map((item) => canonicalBytes(ledgerItem.parse(item)))));
    await zip.add(paths.records, asLines(page.map(({ bytes }) => bytes)));
    await addImages('', page);
    progress.done += page.length;
  }

  for await (const page of readUncovered(source, covered)) {
    report({ ...progress });
    for (const { kind, seq, id, bytes } of page)
      await zip.add(`${UNSYNCED_FOLDER}${kind}-${seq}-${id}.json`, bytes);
    await addImages(UNSYNCED_FOLDER, page);
    contents.uncovered += page.length;
  }

  const pathOf = (image: ImageRef) => folders.get(image.key)?.concat(imagePath(image));
  await writeReadable({ zip, source, report, pathOf });
  await zip.end();
  return contents;
}
