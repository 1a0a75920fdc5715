import { toBase64 } from '../bytes';
import { otherDatesOf } from './days';
import type { EntryRecord, ImageRef } from './entry';
import { imagesOf, peopleOf, signerIdsOf } from './parts';
import type { HashedRecord } from './record-bytes';
import { termsOf } from './search';
import type { LedgerRecord } from './source';
import { encrypt, type EncryptedAs } from '../formats/encryption/envelope';
import type { JournalKeys } from '../formats/encryption/keys';
import type { Tokenizer } from '../formats/search/tokens';
import { ENTRY_TOKENS, type CorrectionUpload, type EntryUpload } from '../formats/wire/journal';

export const uploadOf = async (
  { keys }: { keys: JournalKeys },
  { kind, id, bytes, hash }: Pick<LedgerRecord, 'kind' | 'id' | 'bytes' | 'hash'>,
): Promise<CorrectionUpload> => ({
  id,
  hash,
  sealed: toBase64(await encrypt(keys.content, { kind, id } as EncryptedAs, bytes)),
});

export function searchTokensOf({ tokens }: { tokens: Tokenizer }, entry: Parameters<typeof termsOf>[0]) {
  const all = tokens.ofEntry(termsOf(entry));
  return { searchTokens: all.slice(0, ENTRY_TOKENS), allTokens: all.length <= ENTRY_TOKENS };
}

/** A phone may have to send back an entry whose images it never fetched. The server asks the others for them. */
export async function entryUploadOf(
  { keys, tokens }: { keys: JournalKeys; tokens?: Tokenizer },
  entry: HashedRecord<EntryRecord>,
  seq: number,
  imageKeys: string[],
): Promise<EntryUpload> {
  const { record } = entry;
  const keyOf = (image?: ImageRef) => (image && imageKeys.includes(image.key) ? image.key : null);
  return {
    ...(await uploadOf({ keys }, { ...entry, kind: record.kind, id: record.id })),
    seq,
    localDate: record.localDate,
    otherDates: otherDatesOf(record),
    signers: peopleOf(record).map((person) => ({
      id: person.id,
      signatureKey: keyOf(person.signature),
      thumbprintKey: keyOf(person.thumbprint?.image),
      idPhotoKey: keyOf(person.idPhoto),
    })),
    documents: record.documents.map((document) => ({ id: document.id, signerIds: signerIdsOf(document) })),
    awaitedImages: imagesOf(record).flatMap((image) => (keyOf(image) ? [] : image.key)),
    ...(tokens ? searchTokensOf({ tokens }, { record, corrections: [] }) : { searchTokens: [] }),
  };
}
