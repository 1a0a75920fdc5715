import { keysOfImages } from '../formats/encryption/images';
import { LIMITS } from '../limits';
import { distinct } from '../lists';
import { entryContent, type ActDetails, type EntryContent } from '../model/entry';
import {
  actsOf,
  imagesOf,
  peopleOf,
  performedActsOf,
  roleOf,
  signsJournal,
  standInFor,
} from '../model/parts';
import { barsSignature } from './states/remote';

const hasRepeats = (values: string[]) => distinct(values).length < values.length;
const idsOf = (parts: { id: string }[]) => parts.map(({ id }) => id);

/** A remote act's signatures are in its recording. */
function lacksSignature(content: EntryContent): boolean {
  if (content.mode === 'remote') return false;
  const signers = distinct(performedActsOf(content).map(({ signer }) => signer));
  return [
    ...signers.filter((signer) => !standInFor(signer, content)),
    ...content.witnesses.filter(({ role = 'witness' }) => signsJournal(role)),
  ]
    .filter((person) => !barsSignature(content.commission.state, roleOf(person, content), content.mode))
    .some(({ signature, signedAt }) => !signature || !signedAt);
}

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
    if (lacksSignature(content)) return 'Every signer and witness must sign before you submit.';
  }

  const isSigners = ({ signerId }: ActDetails) => idsOf(signers).includes(signerId);
  if (documents.some(({ acts }) => acts.length === 0 || !acts.every(isSigners))) {
    return 'Every document needs a signer from this entry.';
  }
  const lists = [
    idsOf([...people, ...documents]),
    keysOfImages(imagesOf(content)),
    ...documents.map(({ acts }) =>
      acts.map(({ signerId, capacity, principal }) => [signerId, capacity, principal].join()),
    ),
  ];
  if (lists.some(hasRepeats)) return 'A signer, document or signature is in this entry twice. Remove one.';

  if (actsOf(content).some((act) => act.feeCents && (act.declinedReason ?? content.declinedReason))) {
    return 'A declined act has no notarial fee.';
  }
  if (!entryContent.safeParse(content).success) {
    return 'A field of this entry is empty, too long or out of range. Check it and submit again.';
  }
  return undefined;
}
