import { fetchImages, sendImages } from './api/journal-requests';
import type { JournalAccess } from './context';
import { hashOf } from '../formats/encryption/hash';
import {
  decryptImage,
  keysOfImages,
  openImages,
  underNewestKey,
  type EncryptedImage,
  type NamedImage,
  type OpenedImage,
} from '../formats/encryption/images';

export const downloadImages = async (access: JournalAccess, refs: NamedImage[]): Promise<OpenedImage[]> =>
  openImages(access, refs, await fetchImages(access.api, keysOfImages(refs)));

/** The server keeps the first ciphertext that it was sent, which will do if it opens to the same image. */
async function serverHasSame(access: JournalAccess, images: EncryptedImage[]): Promise<boolean> {
  const refs: NamedImage[] = [];
  for (const image of images) {
    const plain = await decryptImage(access, image);
    if (plain) refs.push({ key: image.key, sha256: await hashOf(access, plain) });
  }
  return (await downloadImages(access, refs)).length === images.length;
}

export async function uploadImages(access: JournalAccess, held: EncryptedImage[]): Promise<void> {
  // Two entries made from one draft share their images.
  const distinct = new Map(held.map((image) => [image.key, image])).values();
  const images = await Promise.all(Array.from(distinct, (image) => underNewestKey(access, image)));
  await sendImages(access, images, (refused) => serverHasSame(access, refused));
}
