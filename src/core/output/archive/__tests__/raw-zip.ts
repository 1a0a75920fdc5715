import { crc32 } from 'node:zlib';

/** Little-endian numbers, each given with its width in bytes. */
const numbers = (...fields) =>
  Buffer.concat(
    fields.map(([value, width]) => Buffer.from(BigUint64Array.of(BigInt(value)).buffer, 0, width)),
  );
const joined = (...parts) => Buffer.concat(parts.map((part = '') => Buffer.from(part)));

export const extraField = (id, data) => joined(numbers([id, 2], [data.length, 2]), data);

/** Tells `unzip` that the entry called `name` is really `otherName`. */
export const unicodePath = (name, otherName) =>
  extraField(0x7075, joined(numbers([1, 1], [crc32(name), 4]), otherName));

function describe({ name, content = '', packed = content, size = Buffer.byteLength(content), ...rest }) {
  const { flags = 0, method = 0, extra = '' } = rest;
  const lengths = [
    [Buffer.byteLength(packed), 4],
    [size, 4],
    [Buffer.byteLength(name), 2],
    [extra.length, 2],
  ];
  return numbers([20, 2], [flags, 2], [method, 2], [0x210000, 4], [crc32(content), 4], ...lengths);
}

export function headerAndBody(entry) {
  const own = { ...entry, ...entry.header };
  return joined('PK\x03\x04', describe(own), own.name, own.extra, entry.packed ?? entry.content, entry.after);
}

function listing(entry, offset) {
  const own = { offset, ...entry, ...entry.listing };
  const rest = numbers([0, 6], [own.attributes ?? 0, 4], [own.offset, 4]);
  return joined('PK\x01\x02\x14\x03', describe(own), rest, own.name, own.extra);
}

/** A ZIP that may contradict itself: an entry's `header` and `listing` each override what it says there. */
export function rawZip(entries, { before = '', beforeEnd = '', after = '', count = entries.length } = {}) {
  const bodies = entries.map(headerAndBody);
  let offset = before.length;
  const list = joined(
    ...entries.map((entry, at) => listing(entry, (offset += bodies[at].length) - bodies[at].length)),
  );
  const end = numbers([0, 4], [count, 2], [count, 2], [list.length, 4], [offset, 4], [0, 2]);
  return joined(before, ...bodies, list, beforeEnd, 'PK\x05\x06', end, after);
}
