import { signaturesOutdated } from './coverage';
import { findPerson } from './parts';
import type { Versioned } from '../../formats/item';
import type { Draft, DraftPerson } from '../../model/draft';
import { BY_FIELDS } from '../../model/items/field-parts';
import { isSame } from '../../model/items/values';
import { edited, merged } from '../../model/items/versioned';
import type { Merge, Merger } from '../merge-item';

const signatureOf = (person?: DraftPerson) => [person?.signing, person?.seen];

/** Each is just as one of the phones took it, and still stands for nothing but what its signer saw. */
const signaturesHold = (draft: Draft, sources: Draft[]) =>
  signaturesOutdated(draft).length === 0 &&
  draft.people.every(
    (person) =>
      !person.signing ||
      sources.some((source) => isSame(signatureOf(person), signatureOf(findPerson(source, person.id)))),
  );

/**
 * Where one draft cannot hold both phones' work, each version stays whole. This phone's keeps the id, as the
 * last to sync is the likelier to be in the notary's hand.
 */
export function mergeDrafts(theirs: Versioned, ours: Versioned, { nextEdit, randomId }: Merger): Merge {
  const { copy, clashes } = merged(BY_FIELDS, theirs, ours);
  const [other, own] = [theirs.value, ours.value] as (Draft | null)[];
  if (!other || !own) return { copy };
  if (clashes.length === 0 && signaturesHold(copy.value as Draft, [other, own])) return { copy };

  const apart: Draft = { ...other, id: randomId(), versionOf: other.versionOf ?? other.id };
  return {
    copy: edited(BY_FIELDS, copy, own, nextEdit()),
    apart,
    notice: {
      title: 'A draft has two versions',
      message:
        'This phone and another device changed the same draft in ways that can’t be combined. Both versions are in Drafts. Finish one and delete the other.',
    },
  };
}
