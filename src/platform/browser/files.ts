import type { FileSharer } from '../../core/ports/output';

/** A download must have begun before its address is revoked, and a browser may first ask where to save it. */
const DOWNLOAD_START_MS = 60_000;

export const browserFiles: FileSharer = {
  async share({ name, mimeType, produce }) {
    // A browser keeps blobs outside the page's memory.
    const pieces: Blob[] = [];
    await produce(async (chunk) => void pieces.push(new Blob([chunk as Uint8Array<ArrayBuffer>])));
    const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
    Object.assign(document.createElement('a'), { href, download: name }).click();
    setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
  },
};
