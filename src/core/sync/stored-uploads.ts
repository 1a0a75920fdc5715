import type { SyncedStore } from './context';
import { keysOfImages } from '../formats/encryption/images';
import type { Decoded } from '../formats/records/decode';
import { wordsIn } from '../formats/search/words';
import type { CorrectionUpload, EntryUpload } from '../formats/wire/journal';
import { chunksOf } from '../lists';
import { uploadOf } from '../model/uploads';
import { entryOfWaiting, type Waiting } from '../store/ledger/outbox';

/** One in a newer envelope goes back just as it came. */
export const storedUploadOf = async (
  store: SyncedStore,
  waiting: Waiting,
  { sealed }: Decoded,
): Promise<CorrectionUpload> =>
  sealed ? { id: waiting.id, hash: waiting.hash, sealed } : uploadOf(store, waiting);

/** For an entry that this app cannot read. The server keeps the images that signers name, so it lists some. */
export async function outlinedUploadOf(
  store: SyncedStore,
  waiting: Waiting,
  decoded: Decoded,
  heldKeys: string[],
): Promise<EntryUpload> {
  const { images = [], searched = [] } = decoded.outline ?? {};
  const { localDate } = await store.database.read((tables) => entryOfWaiting(tables, waiting));
  const people = heldKeys.length > 0 ? chunksOf(heldKeys, 3) : [[]];
  return {
    ...(await storedUploadOf(store, waiting, decoded)),
    seq: 1,
    localDate,
    signers: people.map(([signatureKey = null, thumbprintKey = null, idPhotoKey = null]) => ({
      id: store.cryptography.randomId(),
      signatureKey,
      thumbprintKey,
      idPhotoKey,
    })),
    documents: [],
    awaitedImages: keysOfImages(images).filter((key) => !heldKeys.includes(key)),
    searchTokens: store.tokens.ofEntry(wordsIn(searched)),
  };
}
