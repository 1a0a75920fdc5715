import { toBase64 } from '../bytes';
import { seal } from '../encryption/envelope';
import { imagesOf, peopleOf } from '../entry/parts';
import type { EntryRecord, ImageRef } from '../entry/record';
import type { Store } from '../journal/context';
import type { HashedRecord } from '../journal/open-record';
import { wordsOf } from '../search/words';
import type { CorrectionUpload, EntryUpload } from '../wire/journal';

export const uploadOf = async (
  { keys }: Pick<Store, 'keys'>,
  { record, bytes, hash }: HashedRecord,
): Promise<CorrectionUpload> => ({
  id: record.id,
  hash,
  sealed: toBase64(await seal(keys.content, record, bytes)),
});

/** A phone may have to send back an entry whose images it never fetched. The server asks the others for them. */
export async function entryUploadOf(
  store: Pick<Store, 'keys' | 'tokens'>,
  entry: HashedRecord<EntryRecord>,
  seq: number,
  imageKeys: string[],
): Promise<EntryUpload> {
  const { record } = entry;
  const keyOf = (image?: ImageRef) => (image && imageKeys.includes(image.key) ? image.key : null);
  return {
    ...(await uploadOf(store, entry)),
    seq,
    localDate: record.localDate,
    signers: peopleOf(record).map((person) => ({
      id: person.id,
      signatureKey: keyOf(person.signature),
      thumbprintKey: keyOf(person.thumbprint?.image),
      idPhotoKey: keyOf(person.idPhoto),
    })),
    documents: record.documents.map(({ id, signerIds }) => ({ id, signerIds })),
    awaitedImages: imagesOf(record).flatMap((image) => (keyOf(image) ? [] : image.key)),
    searchTokens: store.tokens.ofEntry(wordsOf(record)),
  };
}
