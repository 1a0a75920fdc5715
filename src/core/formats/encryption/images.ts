import { decrypt } from './envelope';
import { hashOf } from './hash';
import type { ImageRef } from '../values';
import type { Keyholder } from './keys';

export interface EncryptedImage {
  key: string;
  sealed: Uint8Array;
}

export type OpenedImage = EncryptedImage & { plain: Uint8Array };

/** Leaves out any that does not decrypt to the image its record names. */
export async function openImages(
  access: Keyholder,
  refs: ImageRef[],
  found: EncryptedImage[],
): Promise<OpenedImage[]> {
  const hashes = new Map(refs.map(({ key, sha256 }) => [key, sha256]));
  const opened = await Promise.all(
    found.map(async ({ key, sealed }) => {
      const plain = await decrypt(access.keys.content, { kind: 'image', id: key }, sealed).catch(() => {});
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

export const plainByKey = (images: OpenedImage[]): Map<string, Uint8Array> =>
  new Map(images.map(({ key, plain }) => [key, plain]));
