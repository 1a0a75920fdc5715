import { imageName, UNSYNCED_IMAGES, volumePaths } from './layout';
import type { OpenArchive } from './open-archive';
import type { ReadableCopy, ReadableFile, StoredPart } from './readable';
import { toUtf8 } from '../../bytes';
import { decodeRecord } from '../../formats/records/decode';
import { LIMITS } from '../../limits';
import { imagesNamedBy } from '../../model/record-bytes';
import type { StoredRecord } from '../verify/read-stored';
import { Fault, type Checking } from '../verify/verify-ledger';

async function consistsOf(held: Uint8Array, pieces: ReadableFile['pieces']): Promise<boolean> {
  let at = 0;
  for await (const piece of pieces) {
    const bytes = toUtf8(piece);
    for (let index = 0; index < bytes.length; index++) if (bytes[index] !== held[at++]) return false;
  }
  return at === held.length;
}

/**
 * Makes the pages, spreadsheet and README again, and compares. `copy` has noted the verified records. Resolves
 * to how many records they show besides those.
 */
export async function verifyReadable(
  archive: OpenArchive,
  copy: ReadableCopy,
  verifyAt: string,
  { report }: Checking,
): Promise<number> {
  const { files, manifest } = archive;
  const unsynced: StoredRecord[][] = [];
  for (let list; (list = await archive.unsynced(unsynced.length + 1)).length > 0;) unsynced.push(list);
  for (const stored of unsynced.flat()) {
    const decoded = decodeRecord(stored.bytes);
    copy.note(stored, decoded);
    for (const image of imagesNamedBy(decoded))
      await files.read(UNSYNCED_IMAGES + imageName(image), LIMITS.imageBytes);
  }

  async function* readParts(purpose: string): AsyncGenerator<StoredPart> {
    for (let volume = 1, done = 0, records; (records = await archive.volume(volume)).length > 0; volume++) {
      report({ step: `Checking the ${purpose}`, done, total: manifest.receipt?.position ?? 0 });
      yield { records, images: volumePaths(volume).images };
      done += records.length;
    }
    for (const records of unsynced) yield { records, images: UNSYNCED_IMAGES };
  }

  for await (const { path, pieces } of copy.files({ verifyAt, readParts, has: files.has })) {
    if (!(await consistsOf(await files.read(path), pieces))) {
      const fault = files.has(path) ? 'was changed after the archive was made' : 'is missing';
      throw new Fault(`${path} ${fault}. Ask the notary for the archive as Sealbook exported it.`);
    }
  }
  return unsynced.flat().length;
}
