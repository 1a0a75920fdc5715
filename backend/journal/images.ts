import { subDays } from 'date-fns/subDays';

import { EMPTY_ENVELOPE_BYTES } from '../../src/core/formats/wire/common';
import { LIMITS } from '../../src/core/limits';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import type { EncryptedImage } from './store';
import { areDistinct } from './uploads';

/** What fills a reply once it is in base64. */
const BATCH_BYTES = (LIMITS.requestBytes * 3) / 4;

/** A phone sends an entry right after its images, and sends them again if they are gone. */
const UNNAMED_DAYS = 7;

export const expireImages = ({ store, now }: Services) =>
  store.media.removeUnnamed(subDays(now(), UNNAMED_DAYS));

interface EncodedImage {
  key: string;
  sealed: string;
}

export function imageIn(body: unknown): Buffer {
  if (Buffer.isBuffer(body) && body.length >= EMPTY_ENVELOPE_BYTES) return body;
  throw new Refusal('invalid', 'Send the encrypted image as application/octet-stream.');
}

export function createImages({ store: { media }, now }: Services) {
  async function add(notaryId: string, images: EncryptedImage[]): Promise<void> {
    const [key] = await media.add(notaryId, images, now());
    if (key) throw new Refusal('immutable', 'A stored image can’t be changed.', { key });
  }

  return {
    put: (notaryId: string, key: string, body: unknown) => add(notaryId, [{ key, sealed: imageIn(body) }]),

    async putBatch(notaryId: string, batch: EncodedImage[]): Promise<void> {
      if (!areDistinct(batch.map(({ key }) => key))) {
        throw new Refusal('invalid', 'The request holds the same image twice.');
      }
      const images = batch.map(({ key, sealed }) => ({ key, sealed: Buffer.from(sealed, 'base64') }));
      await add(notaryId, images);
    },

    async get(notaryId: string, key: string): Promise<Buffer> {
      const [image] = await media.read(notaryId, [key], BATCH_BYTES);
      if (!image) throw new Refusal('not_found', 'There is no such image in your journal.');
      return image.sealed;
    },

    async getBatch(notaryId: string, { keys, as }: { keys: string[]; as?: 'cbor' }) {
      const images = await media.read(notaryId, keys, BATCH_BYTES);
      if (!as)
        return { images: images.map(({ key, sealed }) => ({ key, sealed: sealed.toString('base64') })) };
      const { encode } = await import('cborg');
      return Buffer.from(encode({ images }));
    },
  };
}
