import * as z from 'zod';

import { archiveFiles } from './archive-files';
import {
  ARCHIVE_FORMAT,
  imageName,
  MANIFEST,
  NEWLINE,
  supersededPath,
  unsyncedListPath,
  unsyncedPath,
  volumePaths,
} from './layout';
import { manifest, unsyncedItem } from './manifest';
import { damaged, type RandomAccess } from './zip/reader';
import { fromUtf8 } from '../../bytes';
import { ledgerItem } from '../../formats/ledger/chain';
import { LIMITS } from '../../limits';
import type { ImageRef } from '../../model/entry';
import type { LedgerRecord } from '../../model/source';
import type { StoredRecord } from '../verify/read-stored';
import { Fault } from '../verify/verify-ledger';

export type OpenArchive = Awaited<ReturnType<typeof openArchive>>;

const VOLUME_BYTES = 256 * LIMITS.recordBytes;

const versioned = z.object({ format: z.int() });
const ledgerLine = ledgerItem.strict();
const unsyncedLine = unsyncedItem.strict();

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

/** Reads an archive's parts, a few at a time, and checks only their form. */
export async function openArchive(zip: RandomAccess) {
  const files = await archiveFiles(zip);
  const { read } = files;

  const readList = async <Item>(schema: z.ZodType<Item>, path: string) =>
    linesOf(await read(path, VOLUME_BYTES)).map((line, at) =>
      parse(schema, line, `line ${at + 1} of ${path}`),
    );

  const manifestBytes = await read(MANIFEST, LIMITS.recordBytes);
  if (parse(versioned, manifestBytes, MANIFEST).format > ARCHIVE_FORMAT) {
    throw new Fault('This archive comes from a newer version of Sealbook.');
  }

  return {
    files,
    manifest: parse(manifest, manifestBytes, MANIFEST),
    superseded: (number: number) => readList(ledgerLine, supersededPath(number)),

    /** Empty past the last volume. */
    async volume(volume: number): Promise<LedgerRecord[]> {
      const paths = volumePaths(volume);
      const items = await readList(ledgerLine, paths.ledger);
      const records = linesOf(await read(paths.records, VOLUME_BYTES));
      if (records.length > items.length) {
        throw new Fault(`${paths.records} holds a record that the ledger does not list.`);
      }
      return items.map((item, at) => ({ ...item, bytes: records[at] ?? new Uint8Array() }));
    },

    /** Empty past the last list. */
    async unsynced(list: number): Promise<StoredRecord[]> {
      const records = [];
      for (const item of await readList(unsyncedLine, unsyncedListPath(list))) {
        records.push({ ...item, bytes: await read(unsyncedPath(item), 2 * LIMITS.recordBytes) });
      }
      return records;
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
