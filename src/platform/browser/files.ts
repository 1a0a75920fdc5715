import type { Files, OutgoingFile } from '../../core/ports/output';

/** A download must have begun before its address is revoked, and a browser may first ask where to save it. */
const DOWNLOAD_START_MS = 60_000;

export async function download({ name, mimeType, produce }: OutgoingFile): Promise<undefined> {
  // A browser keeps blobs outside the page's memory.
  const pieces: Blob[] = [];
  await produce(async (chunk) => void pieces.push(new Blob([chunk as Uint8Array<ArrayBuffer>])));
  const href = URL.createObjectURL(new Blob(pieces, { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}

export const browserFiles: Files = { chooseFolder: async () => ({ save: download }) };
