// zip.js's one-file build. Its modules load each other on demand, which puts them in the sign-in page's download.
import {
  ERR_AMBIGUOUS_ARCHIVE,
  Reader,
  WARNING_MISMATCHED_LOCAL_FILE_HEADER_BIT_FLAG,
  ZipReader,
  type Entry,
  type FileEntry,
} from '@zip.js/zip.js/index-native.cjs';
import { inflateSync } from 'fflate';

import { LIMITS } from '../../../limits';
import { Fault } from '../../verify/verify-ledger';

// A ZIP says most things twice, and programs differ in which they believe. What is verified must be what
// anyone unzips, so this reads in zip.js's strict mode, and also refuses bytes where a file could hide.

export interface RandomAccess {
  size: number;
  read(offset: number, length: number): Promise<Uint8Array>;
}

export interface ZipEntry {
  /** A folder's ends in a slash. */
  name: string;
  /** Checks the entry's own header too, so a ZIP is known to be plain only once every entry has been read. */
  read(maxBytes: number): Promise<Uint8Array>;
}

const [STORED, DEFLATED] = [0, 8];
const DESCRIPTOR_BYTES = [12, 16, 20, 24];
/** ZIP64, Unicode Path, times, owners and padding. Others can rename a file or make it a link. */
const KNOWN_FIELDS = [0x0001, 0x7075, 0x000a, 0x5455, 0x5855, 0x7855, 0x7875, 0xa220, 0xcafe];

export const shortened = (name: string) => name.slice(0, LIMITS.fieldCharacters);
export const damaged = (what: string) => new Fault(`The archive is damaged: ${what}.`);
const ambiguous = (trouble: string) =>
  new Fault(`This ZIP file can unzip to other files than it lists (${shortened(trouble)}).`);

/** Nothing unless the stream is whole. It has room for a byte too many, so that a longer one shows. */
function inflated(packed: Uint8Array, size: number): Uint8Array | undefined {
  try {
    return inflateSync(packed, { out: new Uint8Array(size + 1) });
  } catch {
    return undefined;
  }
}

/** A program that reads a ZIP from the front would stop there, and take what follows for another file. */
function endsEarly(packed: Uint8Array, { compressionMethod, uncompressedSize }: Entry): boolean {
  if (compressionMethod === DEFLATED) return !!inflated(packed.subarray(0, -1), uncompressedSize);
  const markAt = (at: number) => String.fromCharCode(...packed.subarray(at, at + 4));
  for (let at = packed.indexOf(0x50); at >= 0; at = packed.indexOf(0x50, at + 1)) {
    if (packed[at + 1] !== 0x4b || markAt(at) !== 'PK\x07\x08') continue;
    if (DESCRIPTOR_BYTES.some((length) => markAt(at + length) === 'PK\x03\x04')) return true;
  }
  return false;
}

/** Where the entry's content starts, if its header agrees with the list and it reaches to `end`. */
async function plainContentOffset(entry: Entry, end: number): Promise<number | undefined> {
  // Tolerant, to be told of each difference: fflate, which writes archives, sets one flag in the header alone.
  const options = {
    strictness: 'tolerant',
    checkLocalFilename: true,
    checkOverlappingEntryOnly: true,
  } as const;
  await (entry as FileEntry).getData(new WritableStream(), options);
  const { localDirectory: header, warnings = [] } = entry;
  if (!header) return undefined;

  const left = end - header.dataOffset - entry.compressedSize;
  const isPlain =
    warnings.every(({ reason }) => reason === WARNING_MISMATCHED_LOCAL_FILE_HEADER_BIT_FLAG) &&
    [entry, header].every(({ encrypted, extraField = new Map(), rawExtraField }) => {
      const known = KNOWN_FIELDS.flatMap((type) => extraField.get(type) ?? []);
      return !encrypted && known.reduce((sum, { data }) => sum + 4 + data.length, 0) === rawExtraField.length;
    }) &&
    !entry.symlink &&
    (entry.directory || entry.msdosAttributes.directory) === entry.filename.endsWith('/') &&
    (header.bitFlag.dataDescriptor ? DESCRIPTOR_BYTES.includes(left) : left === 0);
  return isPlain ? header.dataOffset : undefined;
}

/** zip.js's own streams take many times as long over small files. */
async function contentOf(file: RandomAccess, entry: Entry, end: number): Promise<Uint8Array> {
  const { filename, compressionMethod: method, uncompressedSize: size } = entry;
  const offset = await plainContentOffset(entry, end).catch(() => undefined);
  const packed = offset && (await file.read(offset, entry.compressedSize));
  if (!packed || endsEarly(packed, entry)) throw ambiguous(filename);

  const content = method === DEFLATED ? inflated(packed, size) : method === STORED ? packed : undefined;
  if (content?.length !== size) throw damaged(`${shortened(filename)} can’t be read`);
  return content;
}

export async function readZip(file: RandomAccess): Promise<ZipEntry[]> {
  const reader = Object.assign(new Reader(file), {
    size: file.size,
    readUint8Array: (offset: number, length: number) =>
      file.read(offset, Math.min(length, file.size - offset)),
  });
  const zip = new ZipReader(reader, { strictness: 'strict', filenameValidation: 'tolerant' });
  const entries = await zip.getEntries().catch(({ message, reason }: Error & { reason?: string }) => {
    if (message === ERR_AMBIGUOUS_ARCHIVE && reason) throw ambiguous(reason);
    throw new Fault('This is not a ZIP file, or it is cut off.');
  });
  entries.sort((one, other) => one.offset - other.offset);

  return entries.map((entry, at) => ({
    name: entry.filename,
    async read(maxBytes) {
      if (entry.uncompressedSize > maxBytes) throw damaged(`${shortened(entry.filename)} is too large`);
      return contentOf(file, entry, entries[at + 1]?.offset ?? zip.directoryOffset ?? 0);
    },
  }));
}
