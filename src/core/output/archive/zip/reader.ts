import { inflateSync } from 'fflate';

import {
  DEFLATED,
  DESCRIPTOR,
  ENCRYPTED,
  END,
  END_64,
  END_64_LOCATOR,
  HAS_DESCRIPTOR,
  HEADER,
  LISTING,
  MAX_16,
  MAX_32,
  STORED,
  UNICODE_PATH_FIELD,
  ZIP64_FIELD,
} from './format';
import { fromUtf8 } from '../../../bytes';
import { LIMITS } from '../../../limits';
import { Fault } from '../../verify/verify-ledger';

// A ZIP says most things twice, and programs differ in which they believe. A library takes one side. This
// refuses a file unless all sides agree, so that what is verified is what anyone unzips.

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

const DESCRIPTOR_BYTES = [12, 16, 20, 24];
/** Those two, and times, owners and padding. Others can rename a file or make it a link. */
const KNOWN_FIELDS = [
  ZIP64_FIELD,
  UNICODE_PATH_FIELD,
  0x000a,
  0x5455,
  0x5855,
  0x7855,
  0x7875,
  0xa220,
  0xcafe,
];

export const shortened = (name: string) => name.slice(0, LIMITS.fieldCharacters);
export const damaged = (what: string) => new Fault(`The archive is damaged: ${what}.`);
const notAZip = () => new Fault('This is not a ZIP file, or it is cut off.');
const ambiguous = (where: string) =>
  new Fault(`This ZIP file can unzip to other files than it lists. The trouble is at ${shortened(where)}.`);

/** Little-endian. */
function numberAt(bytes: Uint8Array, offset: number, length: number): number {
  let value = 0;
  while (length-- > 0) value = value * 256 + (bytes[offset + length] ?? 0);
  return value;
}

/** A folder's name may be given in two encodings. The archive's own names are all ASCII. */
const outlineOf = (name: string) => name.replace(/[^\0-~]+/g, '\uFFFD');

/** What an entry's header and its listing both say. `shared` starts at the flags, and `rest` at the name. */
function describe(shared: Uint8Array, rest: Uint8Array, shortOffset = 0) {
  const nameLength = numberAt(shared, 20, 2);
  const length = nameLength + numberAt(shared, 22, 2);
  const name = fromUtf8(rest.subarray(0, nameLength));

  const fields = new Map<number, Uint8Array>();
  for (let at = nameLength; at < length;) {
    const [id, end] = [numberAt(rest, at, 2), at + 4 + numberAt(rest, at + 2, 2)];
    if (!KNOWN_FIELDS.includes(id) || fields.has(id) || end > length) throw ambiguous(name);
    fields.set(id, rest.subarray(at + 4, end));
    at = end;
  }
  const otherName = fields.get(UNICODE_PATH_FIELD)?.subarray(5);
  if (otherName?.length && outlineOf(fromUtf8(otherName)) !== outlineOf(name)) throw ambiguous(name);

  const wide = fields.get(ZIP64_FIELD);
  let taken = 0;
  const widened = (value: number) => (wide && value === MAX_32 ? numberAt(wide, 8 * taken++, 8) : value);
  return {
    name,
    length,
    flags: numberAt(shared, 0, 2),
    method: numberAt(shared, 2, 2),
    size: widened(numberAt(shared, 16, 4)),
    packedSize: widened(numberAt(shared, 12, 4)),
    offset: widened(shortOffset),
  };
}

type Listed = ReturnType<typeof describe>;

/** The list of entries must end exactly where the records that point to it begin. */
async function findList({ size, read }: RandomAccess) {
  const tailStart = Math.max(0, size - MAX_16 - 98);
  const tail = await read(tailStart, size - tailStart);
  let end = tail.length - 22;
  while (end >= 0 && numberAt(tail, end, 4) !== END) end--;
  const field = (offset: number, length: number) => numberAt(tail, end + offset, length);
  if (end < 0 || end + 22 + field(20, 2) !== tail.length) throw notAZip();

  const short = [field(8, 2), field(10, 2), field(12, 4), field(16, 4)];
  const isZip64 = field(-20, 4) === END_64_LOCATOR;
  const listEnd = tailStart + end - (isZip64 ? 76 : 0);
  if (isZip64 && (field(-76, 4) !== END_64 || field(-12, 8) !== listEnd)) throw ambiguous('its end');

  const values = isZip64 ? [-52, -44, -36, -28].map((offset) => field(offset, 8)) : short;
  const [countOnDisk, count = 0, length = 0, offset = 0] = values;
  const agree = short.every((value, at) => value === values[at] || value === (at < 2 ? MAX_16 : MAX_32));
  if (!agree || count !== countOnDisk || offset + length !== listEnd) throw ambiguous('its end');
  return { count, offset, list: await read(offset, length) };
}

function entriesIn(list: Uint8Array): Listed[] {
  const entries = [];
  for (let rest = list; rest.length > 0;) {
    if (numberAt(rest, 0, 4) !== LISTING) throw notAZip();
    const entry = describe(rest.subarray(8), rest.subarray(46), numberAt(rest, 42, 4));
    const [dosType, unixType] = [numberAt(rest, 38, 1) & 0x18, numberAt(rest, 41, 1) >> 4];
    const [dosPlain, unixPlain] = entry.name.endsWith('/') ? [0x10, 4] : [0, 8];
    if (![0, dosPlain].includes(dosType) || ![0, unixPlain].includes(unixType)) throw ambiguous(entry.name);
    entries.push(entry);
    rest = rest.subarray(46 + entry.length + numberAt(rest, 32, 2));
  }
  return entries;
}

/** Nothing unless the stream is whole. It has room for a byte too many, so that a longer one shows. */
function inflated(packed: Uint8Array, size: number): Uint8Array | undefined {
  try {
    return inflateSync(packed, { out: new Uint8Array(size + 1) });
  } catch {
    return undefined;
  }
}

/** A program that reads a ZIP from the front would stop there, and take what follows for another file. */
function endsEarly(packed: Uint8Array, { method, size }: Listed): boolean {
  if (method === DEFLATED) return !!inflated(packed.subarray(0, -1), size);
  for (let at = packed.indexOf(0x50); at >= 0; at = packed.indexOf(0x50, at + 1)) {
    if (numberAt(packed, at, 4) !== DESCRIPTOR) continue;
    if (DESCRIPTOR_BYTES.some((length) => numberAt(packed, at + length, 4) === HEADER)) return true;
  }
  return false;
}

/** `span` is all that lies between the entry's start and the next one's. */
function contentOf(span: Uint8Array, listed: Listed): Uint8Array {
  const { name, method, size, packedSize } = listed;
  const own = describe(span.subarray(6), span.subarray(30));
  const packed = span.subarray(30 + own.length).subarray(0, packedSize);
  const left = span.length - 30 - own.length - packedSize;
  const isSizedLater = own.flags & HAS_DESCRIPTOR;
  const agrees = (said: number, listedAs: number) => said === listedAs || (isSizedLater && said === 0);
  const isPlain =
    numberAt(span, 0, 4) === HEADER &&
    own.name === name &&
    own.method === method &&
    agrees(own.size, size) &&
    agrees(own.packedSize, packedSize) &&
    (isSizedLater ? DESCRIPTOR_BYTES.includes(left) : left === 0);
  if (!isPlain || endsEarly(packed, listed)) throw ambiguous(name);

  const content = method === DEFLATED ? inflated(packed, size) : method === STORED ? packed : undefined;
  if (content?.length !== size || (own.flags | listed.flags) & ENCRYPTED) {
    throw damaged(`${shortened(name)} can’t be read`);
  }
  return content;
}

export async function readZip(file: RandomAccess): Promise<ZipEntry[]> {
  const { count, offset, list } = await findList(file);
  const entries = entriesIn(list).sort((one, other) => one.offset - other.offset);
  if (entries.length !== count || (entries.at(-1)?.offset ?? 0) > offset) throw ambiguous('its end');
  if ((entries[0]?.offset ?? offset) !== 0) throw ambiguous('its start');

  return entries.map((entry, at) => ({
    name: entry.name,
    async read(maxBytes) {
      const length = (entries[at + 1]?.offset ?? offset) - entry.offset;
      if (Math.max(entry.size, length - MAX_16) > maxBytes)
        throw damaged(`${shortened(entry.name)} is too large`);
      return contentOf(await file.read(entry.offset, length), entry);
    },
  }));
}
