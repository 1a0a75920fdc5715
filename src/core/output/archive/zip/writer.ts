import { buf as crc32 } from 'crc-32';
import { Zip, type ZipInputFile } from 'fflate';

import { concatBytes, toUtf8 } from '../../../bytes';
import type { OutgoingFile, WriteChunk } from '../../../ports/output';

/** Each write crosses to native code, so small files go out together. */
const WRITE_BYTES = 256 * 1024;
/** A phone takes a few milliseconds over this much checksum. */
const SLICE_BYTES = 64 * 1024;
const STORED = 0;

type Content = string | Uint8Array;

/** Streams a ZIP, one file after another. Nothing is compressed: that takes minutes in a phone's JavaScript. */
export function zipWriter(write: WriteChunk, breathe: () => Promise<void>) {
  let waiting: Uint8Array[] = [];
  let waitingBytes = 0;
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    waiting.push(chunk);
    waitingBytes += chunk.length;
  });

  async function flush() {
    const chunk = concatBytes(...waiting);
    [waiting, waitingBytes] = [[], 0];
    await write(chunk);
  }

  /** Returns the function that appends to the file. No other may be opened before its last piece. */
  function open(path: string) {
    // With fflate's own checksum, Hermes takes three times as long.
    const file: ZipInputFile = { filename: path, compression: STORED, size: 0, crc: 0 };
    zip.add(file);
    return async (piece: Content, last = false) => {
      const bytes = typeof piece === 'string' ? toUtf8(piece) : piece;
      for (let at = 0; at < bytes.length; at += SLICE_BYTES) {
        await breathe();
        file.crc = crc32(bytes.subarray(at, at + SLICE_BYTES), file.crc);
      }
      file.size += bytes.length;
      file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, last);
      if (waitingBytes >= WRITE_BYTES) await flush();
    };
  }

  return {
    add: (path: string, content: Content) => open(path)(content, true),
    async stream(path: string, pieces: Iterable<Content> | AsyncIterable<Content>) {
      const append = open(path);
      for await (const piece of pieces) await append(piece);
      await append('', true);
    },
    async addFile({ name, produce }: OutgoingFile) {
      const append = open(name);
      await produce(append);
      await append('', true);
    },
    async end() {
      zip.end();
      await flush();
    },
  };
}
