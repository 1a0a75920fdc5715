import { identified } from '../../src/core/formats/wire/common';
import { entryUpload, type EntryUpload } from '../../src/core/formats/wire/journal';
import { LIMITS } from '../../src/core/limits';
import { parse, Refusal } from '../refusal';

const batch = identified.loose().array().min(1).max(LIMITS.entriesPerRequest);

const idsOf = (parts: { id: string }[]) => parts.map(({ id }) => id);
export const areDistinct = (values: string[]) => new Set(values).size === values.length;

function holdsTogether({ signers, documents }: EntryUpload): boolean {
  const people = idsOf(signers);
  return (
    areDistinct(people) &&
    areDistinct(idsOf(documents)) &&
    documents.every(({ signerIds }) => areDistinct(signerIds) && signerIds.every((id) => people.includes(id)))
  );
}

/** A refusal names the entry at fault, so that the phone can set it aside and send the rest. */
export function parseUploads(body: unknown): EntryUpload[] {
  const sent = parse(batch, body && [body].flat());
  if (!areDistinct(idsOf(sent))) throw new Refusal('invalid', 'The request holds the same entry twice.');

  return sent.map((each) => {
    const named = { id: each.id };
    const upload = parse(entryUpload, each, named);
    if (holdsTogether(upload)) return upload;
    throw new Refusal('invalid', 'This entry’s signers and documents don’t match up.', named);
  });
}

export const imageKeysOf = ({ signers }: EntryUpload): string[] =>
  signers
    .flatMap(({ signatureKey, thumbprintKey, idPhotoKey }) => [signatureKey, thumbprintKey, idPhotoKey])
    .filter((key) => key !== null);
