import { isRefusal, timeoutFor, UnreachableError, type Api } from './api';
import type { EncryptedImage } from '../../formats/encryption/images';
import { serverKeys, type LedgerHead, type ServerKeys } from '../../formats/ledger/chain';
import {
  FEED_PAGE_ITEMS,
  feedPage,
  MEDIA_BATCH_ITEMS,
  MEDIA_QUERY_KEYS,
  mediaBytes,
  type FeedPage,
} from '../../formats/wire/journal';
import { LIMITS } from '../../limits';
import { distinct } from '../../lists';
import type { JournalAccess } from '../context';

type Sender = Pick<JournalAccess, 'api' | 'cryptography'>;

/** Leaves room for the brackets around a list. */
export const BATCH_BYTES = LIMITS.requestBytes - 100;
const LARGE_RECORD_BYTES = 10_000;
const LARGE_IMAGE_BYTES = 500_000;

const replyOf = (bytes: number) => ({ timeoutMs: timeoutFor(Math.min(bytes, LIMITS.requestBytes)) });

export const fetchFeed = (api: Api, { position, link }: LedgerHead, limit: number): Promise<FeedPage> =>
  api.json(feedPage, 'GET', '/ledger', {
    query: { position, link, limit: Math.min(limit, FEED_PAGE_ITEMS) },
    ...replyOf(limit * LARGE_RECORD_BYTES),
  });

export const fetchServerKeys = (api: Api): Promise<ServerKeys> => api.json(serverKeys, 'GET', '/keys');

async function imagesIn(reply: Uint8Array): Promise<EncryptedImage[]> {
  try {
    const { decode } = await import('cborg');
    return mediaBytes.parse(decode(reply)).images;
  } catch {
    throw new UnreachableError();
  }
}

/** Those that the server has. */
export async function fetchImages(api: Api, keys: string[]): Promise<EncryptedImage[]> {
  const found: EncryptedImage[] = [];
  const wanted = distinct(keys);
  while (wanted.length > 0) {
    const asked = wanted.slice(0, MEDIA_QUERY_KEYS);
    const reply = await api.send('GET', '/media', {
      query: { keys: asked.join(), as: 'cbor' },
      ...replyOf(asked.length * LARGE_IMAGE_BYTES),
    });
    const images = await imagesIn(reply);
    found.push(...images);
    // A reply may have stopped for size, so whatever follows its last image is asked for again.
    wanted.splice(0, asked.indexOf(images.at(-1)?.key ?? '') + 1 || asked.length);
  }
  return found;
}

/** What an image adds to a batch: base64, its key and punctuation. */
export const batchedSize = ({ sealed }: EncryptedImage): number => Math.ceil(sealed.length / 3) * 4 + 64;

async function sendBatch({ api, cryptography }: Sender, images: EncryptedImage[]): Promise<void> {
  const [only, ...others] = images;
  if (!only) return;
  // As bytes, since the largest image would pass the request limit in base64.
  if (others.length === 0) return void (await api.send('PUT', `/media/${only.key}`, { body: only.sealed }));
  const body = { images: images.map(({ key, sealed }) => ({ key, sealed: cryptography.toBase64(sealed) })) };
  await api.send('POST', '/media', { body });
}

function* batchesOf(images: EncryptedImage[]): Generator<EncryptedImage[]> {
  let batch: EncryptedImage[] = [];
  let bytes = 0;
  for (const image of images) {
    if (bytes + batchedSize(image) > BATCH_BYTES || batch.length === MEDIA_BATCH_ITEMS) {
      yield batch;
      [batch, bytes] = [[], 0];
    }
    batch.push(image);
    bytes += batchedSize(image);
  }
  yield batch;
}

/** `isStoredAlready` is asked about a batch for which the server holds other bytes. */
export async function sendImages(
  sender: Sender,
  images: EncryptedImage[],
  isStoredAlready?: (batch: EncryptedImage[]) => Promise<boolean>,
): Promise<void> {
  for (const batch of batchesOf(images)) {
    await sendBatch(sender, batch).catch(async (error: unknown) => {
      if (!isRefusal(error, 'immutable') || !(await isStoredAlready?.(batch))) throw error;
    });
  }
}
