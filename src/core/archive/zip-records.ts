import { concatBytes } from '../bytes';

// The records of an uncompressed ZIP, from sections 4.3 and 4.5.3 of PKWARE's APPNOTE.

const MOST_16 = 0xffff;
const MOST_32 = 0xffff_ffff;
const PLAIN_VERSION = 20;
const ZIP64_VERSION = 45;
const SIZES_FOLLOW = 0x08;

type Field = [bytes: 2 | 4 | 8, value: number];

function littleEndian(...fields: Field[]): Uint8Array {
  const bytes = [];
  for (let [width, value] of fields) {
    for (; width > 0; width--, value = Math.floor(value / 256)) bytes.push(value & 0xff);
  }
  return new Uint8Array(bytes);
}

export interface ZippedFile {
  /** ASCII. */
  name: Uint8Array;
  savedAt: Date;
  crc: number;
  /** Under 4 GiB. */
  size: number;
  /** Its size and CRC were not known when its header was written. */
  streamed: boolean;
}

const description = ({ name, savedAt: at, crc, size, streamed }: ZippedFile): Field[] => [
  [2, streamed ? SIZES_FOLLOW : 0],
  [2, 0],
  [2, (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1)],
  [2, ((at.getFullYear() - 1980) << 9) | ((at.getMonth() + 1) << 5) | at.getDate()],
  [4, crc],
  [4, size],
  [4, size],
  [2, name.length],
];

export const fileHeader = (file: ZippedFile): Uint8Array =>
  concatBytes(littleEndian([4, 0x04034b50], [2, PLAIN_VERSION], ...description(file), [2, 0]), file.name);

export const dataDescriptor = ({ crc, size }: ZippedFile): Uint8Array =>
  littleEndian([4, 0x08074b50], [4, crc], [4, size], [4, size]);

export function directoryEntry(file: ZippedFile, offset: number): Uint8Array {
  const far = offset >= MOST_32;
  const version = far ? ZIP64_VERSION : PLAIN_VERSION;
  const extra = far ? littleEndian([2, 1], [2, 8], [8, offset]) : littleEndian();
  return concatBytes(
    littleEndian([4, 0x02014b50], [2, version], [2, version], ...description(file), [2, extra.length]),
    littleEndian([2, 0], [2, 0], [2, 0], [4, 0], [4, Math.min(offset, MOST_32)]),
    file.name,
    extra,
  );
}

export function directoryEnd(files: number, offset: number, size: number): Uint8Array {
  const count: Field = [2, Math.min(files, MOST_16)];
  const end = littleEndian(
    [4, 0x06054b50],
    [4, 0],
    count,
    count,
    [4, size],
    [4, Math.min(offset, MOST_32)],
    [2, 0],
  );
  if (files < MOST_16 && offset < MOST_32) return end;
  return concatBytes(
    littleEndian([4, 0x06064b50], [8, 44], [2, ZIP64_VERSION], [2, ZIP64_VERSION], [8, 0]),
    littleEndian([8, files], [8, files], [8, size], [8, offset]),
    littleEndian([4, 0x07064b50], [4, 0], [8, offset + size], [4, 1]),
    end,
  );
}
