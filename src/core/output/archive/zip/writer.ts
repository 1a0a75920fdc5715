import { ZipPassThrough } from 'fflate';

import {
  DESCRIPTOR,
  END,
  END_64,
  END_64_LOCATOR,
  HAS_DESCRIPTOR,
  HEADER,
  LISTING,
  MAX_16,
  MAX_32,
  STORED,
  ZIP64_FIELD,
} from './format';
import { concatBytes, toUtf8 } from '../../../bytes';
import type { WriteChunk } from '../../../ports/output';

/** Each write crosses to native code, so small files go out together. */
const CHUNK_BYTES = 256 * 1024;
const [PLAIN_VERSION, ZIP64_VERSION] = [20, 45];

type Content = string | Uint8Array;

const littleEndian =
  (width: number) =>
  (...values: number[]) => {
    const bytes = [];
    for (let rest of values) {
      for (let at = 0; at < width; at++, rest = Math.floor(rest / 256)) bytes.push(rest % 256);
    }
    return bytes;
  };
const [two, four, eight] = [littleEndian(2), littleEndian(4), littleEndian(8)];
const bytesOf = (...fields: number[][]) => new Uint8Array(Array<number>().concat(...fields));

const dosTime = (at: Date) =>
  two(
    (at.getHours() << 11) | (at.getMinutes() << 5) | (at.getSeconds() >> 1),
    (Math.max(at.getFullYear() - 1980, 0) << 9) | ((at.getMonth() + 1) << 5) | at.getDate(),
  );

function chunked(write: (chunk: Uint8Array) => unknown) {
  let waiting: Uint8Array[] = [];
  let [size, written] = [0, 0];

  async function flush() {
    const chunk = concatBytes(...waiting);
    [waiting, written] = [[], size];
    await write(chunk);
  }

  async function add(...pieces: Uint8Array[]) {
    waiting.push(...pieces);
    for (const { length } of pieces) size += length;
    if (size - written >= CHUNK_BYTES) await flush();
  }

  return { add, flush, size: () => size };
}

function ending(count: number, listBytes: number, listOffset: number): Uint8Array {
  const [shortCount, shortOffset] = [Math.min(count, MAX_16), Math.min(listOffset, MAX_32)];
  const plain = [four(END, 0), two(shortCount, shortCount), four(listBytes, shortOffset), two(0)];
  if (count < MAX_16 && listOffset < MAX_32) return bytesOf(...plain);

  const wide = [two(ZIP64_VERSION, ZIP64_VERSION), eight(0, count, count, listBytes, listOffset)].flat();
  const locator = [four(END_64_LOCATOR, 0), eight(listOffset + listBytes), four(1)];
  return bytesOf(four(END_64), eight(wide.length), wide, ...locator, ...plain);
}

/**
 * Streams a ZIP of files with ASCII names, one after another. Nothing is compressed: that takes minutes in a
 * phone's JavaScript. It keeps about 100 bytes for each file until the end, where libraries keep 600 to 2,800.
 */
export function zipWriter(write: WriteChunk) {
  const listChunks: Uint8Array[] = [];
  const [body, list] = [chunked(write), chunked((chunk) => listChunks.push(chunk))];
  const manner = [...two(HAS_DESCRIPTOR, STORED), ...dosTime(new Date())];
  let count = 0;

  async function stream(path: string, pieces: Iterable<Content> | AsyncIterable<Content>) {
    const [name, offset] = [toUtf8(path), body.size()];
    const extra = offset < MAX_32 ? [] : [...two(ZIP64_FIELD, 8), ...eight(offset)];
    const version = two(offset < MAX_32 ? PLAIN_VERSION : ZIP64_VERSION);
    await body.add(bytesOf(four(HEADER), version, manner, four(0, 0, 0), two(name.length, 0)), name);

    const tally = Object.assign(new ZipPassThrough(path), { ondata() {} });
    for await (const piece of pieces) {
      const bytes = typeof piece === 'string' ? toUtf8(piece) : piece;
      tally.push(bytes);
      await body.add(bytes);
    }
    tally.push(new Uint8Array(), true);

    const sums = four(tally.crc >>> 0, tally.size, tally.size);
    const place = [two(name.length, extra.length, 0, 0, 0), four(0, Math.min(offset, MAX_32))];
    await body.add(bytesOf(four(DESCRIPTOR), sums));
    await list.add(bytesOf(four(LISTING), version, version, manner, sums, ...place, [...name], extra));
    count++;
  }

  return {
    stream,
    add: (path: string, content: Content) => stream(path, [content]),
    async end() {
      const listOffset = body.size();
      await list.flush();
      for (const chunk of listChunks) await body.add(chunk);
      await body.add(ending(count, list.size(), listOffset));
      await body.flush();
    },
  };
}
