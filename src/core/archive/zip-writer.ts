import { ZipPassThrough } from 'fflate';

import { concatBytes, toUtf8 } from '../bytes';
import type { WriteChunk } from '../ports/output';
import { dataDescriptor, directoryEnd, directoryEntry, fileHeader, type ZippedFile } from './zip-records';

/** Each write crosses to native code, so small files go out together. */
const CHUNK_BYTES = 256 * 1024;

export type ZipWriter = ReturnType<typeof zipWriter>;
type Content = string | Uint8Array;

const bytesOf = (content: Content) => (typeof content === 'string' ? toUtf8(content) : content);

function chunked(write: WriteChunk) {
  let waiting: Uint8Array[] = [];
  let flushed = 0;
  return {
    length: 0,
    async push(...pieces: Uint8Array[]) {
      waiting.push(...pieces);
      for (const piece of pieces) this.length += piece.length;
      if (this.length - flushed >= CHUNK_BYTES) await this.flush();
    },
    async flush() {
      const chunk = concatBytes(...waiting);
      [waiting, flushed] = [[], this.length];
      await write(chunk);
    },
  };
}

function measure(path: string, streamed: boolean) {
  const [name, savedAt, sums] = [toUtf8(path), new Date(), new ZipPassThrough(path)];
  sums.ondata = () => {};
  return (bytes: Uint8Array, last: boolean): ZippedFile => {
    sums.push(bytes, last);
    return { name, savedAt, streamed, size: sums.size, crc: sums.crc >>> 0 };
  };
}

/**
 * Streams a ZIP, one file after another. Nothing is compressed: that takes minutes in a phone's JavaScript.
 * fflate's own `Zip` holds 1.4 KB for each file until the end, which is 300 MB for a large journal's images.
 */
export function zipWriter(write: WriteChunk) {
  const output = chunked(write);
  const directoryChunks: Uint8Array[] = [];
  const directory = chunked(async (chunk) => void directoryChunks.push(chunk));
  let files = 0;

  function list(file: ZippedFile, offset: number) {
    files++;
    return directory.push(directoryEntry(file, offset));
  }

  return {
    async add(path: string, content: Content) {
      const bytes = bytesOf(content);
      const file = measure(path, false)(bytes, true);
      await list(file, output.length);
      await output.push(fileHeader(file), bytes);
    },

    async stream(path: string, pieces: AsyncIterable<Content>) {
      const [offset, withPiece, nothing] = [output.length, measure(path, true), new Uint8Array()];
      await output.push(fileHeader(withPiece(nothing, false)));
      for await (const piece of pieces) {
        const bytes = bytesOf(piece);
        withPiece(bytes, false);
        await output.push(bytes);
      }
      const file = withPiece(nothing, true);
      await output.push(dataDescriptor(file));
      await list(file, offset);
    },

    async end() {
      const end = directoryEnd(files, output.length, directory.length);
      await directory.flush();
      for (const chunk of [...directoryChunks, end]) await output.push(chunk);
      await output.flush();
    },
  };
}
