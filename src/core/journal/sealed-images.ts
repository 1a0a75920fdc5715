import { fetchImages } from '../api/journal-requests';
import { unseal } from '../encryption/envelope';
import { hashOf } from '../encryption/hash';
import type { ImageRef } from '../entry/record';
import type { JournalAccess } from './context';

export interface SealedImage {
  key: string;
  sealed: Uint8Array;
}

type OpenedImage = SealedImage & { plain: Uint8Array };

/** Leaves out any that does not decrypt to the image its record names. */
export async function openImages(
  access: JournalAccess,
  refs: ImageRef[],
  found: SealedImage[],
): Promise<OpenedImage[]> {
  const hashes = new Map(refs.map(({ key, sha256 }) => [key, sha256]));
  const opened = await Promise.all(
    found.map(async ({ key, sealed }) => {
      const plain = await unseal(access.keys.content, { kind: 'image', id: key }, sealed).catch(() => {});
      return plain && (await hashOf(access, plain)) === hashes.get(key) ? [{ key, sealed, plain }] : [];
    }),
  );
  return opened.flat();
}

export const keysOfImages = (images: { key: string }[]): string[] => images.map(({ key }) => key);

export function apartFrom(refs: ImageRef[], found: { key: string }[]): ImageRef[] {
  const keys = new Set(keysOfImages(found));
  return refs.filter(({ key }) => !keys.has(key));
}

export const downloadImages = async (access: JournalAccess, refs: ImageRef[]): Promise<OpenedImage[]> =>
  openImages(access, refs, await fetchImages(access.api, keysOfImages(refs)));

export const plainByKey = (images: OpenedImage[]): Map<string, Uint8Array> =>
  new Map(images.map(({ key, plain }) => [key, plain]));
