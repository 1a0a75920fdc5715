import { unzipRaw, type Reader, type ZipEntry } from 'unzipit';
import * as z from 'zod';

import {
  ARCHIVE_FORMAT,
  imageName,
  MANIFEST,
  NEWLINE,
  READABLE_FOLDER,
  README,
  UNSYNCED_FOLDER,
  volumePaths,
} from './layout';
import { fromUtf8 } from '../../bytes';
import { ledgerItem, receipt } from '../../formats/ledger/chain';
import { LIMITS } from '../../limits';
import type { ImageRef } from '../../model/entry';
import type { LedgerRecord } from '../../model/source';
import { Fault } from '../verify/verify-ledger';

export type ArchiveFile = Blob | Reader;
export type OpenArchive = Awaited<ReturnType<typeof openArchive>>;

const VOLUME_BYTES = 256 * LIMITS.recordBytes;
/** What macOS and Windows add when someone unzips an archive and zips it again. */
const CLUTTER = /^__MACOSX\/|(^|\/)(\.DS_Store|Thumbs\.db)$/;
/** Unzipped, such a file could land on top of a verified one. */
const ESCAPING = /\\|^\/|(^|\/)\.\.(\/|$)/;

const versioned = z.object({ format: z.int() });
const manifest = z.strictObject({ format: z.literal(ARCHIVE_FORMAT), receipt: receipt.strict().nullable() });
const ledgerLine = ledgerItem.strict();

const damaged = (what: string) => new Fault(`The archive is damaged: ${what}.`);

function parse<Value>(schema: z.ZodType<Value>, bytes: Uint8Array, where: string): Value {
  try {
    return schema.parse(JSON.parse(fromUtf8(bytes)));
  } catch {
    throw damaged(`${where} can’t be read`);
  }
}

function linesOf(bytes: Uint8Array): Uint8Array[] {
  const lines = [];
  for (let start = 0, end; start < bytes.length; start = end + 1) {
    end = bytes.indexOf(NEWLINE, start);
    if (end < 0) end = bytes.length;
    lines.push(bytes.subarray(start, end));
  }
  return lines;
}

/** By path from the archive's root, which is one folder down if it was zipped again. */
async function filesOf(file: ArchiveFile): Promise<Map<string, ZipEntry>> {
  const zip = await unzipRaw(file).catch(() => {
    throw new Fault('This is not a ZIP file, or it is cut off.');
  });
  const entries = zip.entries.filter(({ isDirectory, name }) => !isDirectory && !CLUTTER.test(name));
  const root = entries
    .find(({ name }) => `/${name}`.endsWith(`/${MANIFEST}`))
    ?.name.slice(0, -MANIFEST.length);
  if (root === undefined) throw new Fault('This ZIP file is not a Sealbook archive.');

  const files = new Map<string, ZipEntry>();
  for (const entry of entries) {
    const path = entry.name.slice(root.length);
    if (!entry.name.startsWith(root) || ESCAPING.test(entry.name)) throw strayFile(entry.name);
    if (files.has(path)) throw new Fault(`The archive holds two files named ${path}.`);
    files.set(path, entry);
  }
  return files;
}

export const strayFile = (path: string) =>
  new Fault(
    `The archive holds a file that is no part of the journal: ${path.slice(0, LIMITS.fieldCharacters)}`,
  );

/** Reads an archive's parts, a few at a time, and checks only their form. */
export async function openArchive(file: ArchiveFile) {
  const files = await filesOf(file);
  const unverifiable = (path: string) =>
    path === README || path.startsWith(READABLE_FOLDER) || path.startsWith(UNSYNCED_FOLDER);
  const unread = new Set([...files.keys()].filter((path) => !unverifiable(path)));

  /** A missing file reads as empty. */
  async function read(path: string, limit: number): Promise<Uint8Array> {
    const entry = files.get(path);
    if (!entry) return new Uint8Array();
    if (entry.size > limit) throw damaged(`${path} is too large`);
    unread.delete(path);
    const content = await entry.arrayBuffer().catch(() => {
      throw damaged(`${path} can’t be read`);
    });
    return new Uint8Array(content);
  }

  const manifestBytes = await read(MANIFEST, LIMITS.recordBytes);
  if (parse(versioned, manifestBytes, MANIFEST).format > ARCHIVE_FORMAT) {
    throw new Fault('This archive comes from a newer version of Sealbook.');
  }

  return {
    receipt: parse(manifest, manifestBytes, MANIFEST).receipt,
    uncovered: [...files.keys()].filter((path) => path.startsWith(UNSYNCED_FOLDER) && path.endsWith('.json'))
      .length,
    /** Files that claim to be part of the journal, and that nothing has asked for yet. */
    unread: unread as ReadonlySet<string>,

    /** Empty past the last volume. */
    async volume(volume: number): Promise<LedgerRecord[]> {
      const paths = volumePaths(volume);
      const items = linesOf(await read(paths.ledger, VOLUME_BYTES));
      const records = linesOf(await read(paths.records, VOLUME_BYTES));
      if (records.length > items.length) {
        throw new Fault(`${paths.records} holds a record that the ledger does not list.`);
      }
      return items.map((line, index) => ({
        ...parse(ledgerLine, line, `line ${index + 1} of ${paths.ledger}`),
        bytes: records[index] ?? new Uint8Array(),
      }));
    },

    async images(volume: number, images: ImageRef[]): Promise<Map<string, Uint8Array>> {
      const folder = volumePaths(volume).images;
      const found = images.map(
        async (image) => [image.key, await read(folder + imageName(image), LIMITS.imageBytes)] as const,
      );
      return new Map(await Promise.all(found));
    },
  };
}
