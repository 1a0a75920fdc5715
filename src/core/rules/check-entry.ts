import { keysOfImages } from '../formats/encryption/images';
import { LIMITS } from '../limits';
import { distinct } from '../lists';
import { entryContent, type EntryContent } from '../model/entry';
import { imagesOf, peopleOf } from '../model/parts';

const hasRepeats = (values: string[]) => distinct(values).length < values.length;
const idsOf = (parts: { id: string }[]) => parts.map(({ id }) => id);

/** Why this must not be locked, if there is a reason. The editor should have said so sooner. */
export function faultIn(content: EntryContent): string | undefined {
  const { signers, documents } = content;
  if (signers.length === 0) return 'Add a signer before you submit.';
  for (const part of ['signers', 'witnesses', 'documents'] as const) {
    if (content[part].length > LIMITS[part]) return `An entry can have up to ${LIMITS[part]} ${part}.`;
  }

  const people = peopleOf(content);
  if (content.declinedReason === undefined) {
    if (documents.length === 0) return 'Add a document before you submit.';
    if (people.some(({ signature, signedAt }) => !signature || !signedAt)) {
      return 'Every signer and witness must sign before you submit.';
    }
  }

  const isSigner = (id: string) => idsOf(signers).includes(id);
  if (documents.some(({ signerIds }) => signerIds.length === 0 || !signerIds.every(isSigner))) {
    return 'Every document needs a signer from this entry.';
  }
  const lists = [
    idsOf([...people, ...documents]),
    keysOfImages(imagesOf(content)),
    ...documents.map(({ signerIds }) => signerIds),
  ];
  if (lists.some(hasRepeats)) return 'A signer, document or signature is in this entry twice. Remove one.';

  if (!entryContent.safeParse(content).success) {
    return 'A field of this entry is empty, too long or out of range. Check it and submit again.';
  }
  return undefined;
}
