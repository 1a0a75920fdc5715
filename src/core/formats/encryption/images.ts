import { decrypt, encrypt, isUnder } from './envelope';
import { hashOf } from './hash';
import type { ImageRef } from '../values';
import type { Keyholder } from './keys';

export interface EncryptedImage {
  key: string;
  sealed: Uint8Array;
}

export type NamedImage = Pick<ImageRef, 'key' | 'sha256'>;
export type OpenedImage = EncryptedImage & { plain: Uint8Array };

/** Undefined for one that does not open. */
export const decryptImage = ({ keys }: Keyholder, { key, sealed }: EncryptedImage) =>
  decrypt(keys.content, { kind: 'image', id: key }, sealed).catch(() => undefined);

/** An image is encrypted when it is taken, and a phone reported lost since then has that key. */
export async function underNewestKey(access: Keyholder, image: EncryptedImage): Promise<EncryptedImage> {
  const { content } = access.keys;
  const { key } = image;
  const plain = !isUnder(content[0], image.sealed) && (await decryptImage(access, image));
  return plain ? { key, sealed: await encrypt(content, { kind: 'image', id: key }, plain) } : image;
}

/** Leaves out any that does not decrypt to the image its record names. */
export async function openImages(
  access: Keyholder,
  refs: NamedImage[],
  found: EncryptedImage[],
): Promise<OpenedImage[]> {
  const hashes = new Map(refs.map(({ key, sha256 }) => [key, sha256]));
  const opened = await Promise.all(
    found.map(async ({ key, sealed }) => {
      const plain = await decryptImage(access, { key, sealed });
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
