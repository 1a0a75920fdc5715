import { randomUUID } from 'node:crypto';

import { newDraft } from '../../../model/draft';
import { DEFAULT_TEMPLATE } from '../../../model/template';
import { faultIn } from '../../check-entry';
import { addSigning } from '../coverage';
import { addTitles, assignParty } from '../document-edits';
import { withScan } from '../identity';
import { findPerson, partiesOf } from '../parts';
import { addPerson, changePerson, newPerson } from '../person-edits';
import { readDraft } from '../read';
import { addScanned, matchOf } from '../scanning';

export const TODAY = '2027-01-07';
export const [JANE, ROBERT, NURSE] = [randomUUID(), randomUUID(), randomUUID()];

export const JANES_ID = {
  firstName: 'JANE',
  middleName: 'MARIE',
  lastName: 'SPECIMEN',
  street: '12 ELM ST',
  city: 'ALBANY',
  region: 'NY',
  postal: '12207',
  dob: '1980-05-17',
  idType: 'drivers_license',
  idNumber: 'D123-4567',
  idIssuer: 'NY',
  idIssued: '2024-05-01',
  idExpires: '2032-05-17',
};
export const ROBERTS_ID = { ...JANES_ID, firstName: 'ROBERT', middleName: undefined, idNumber: 'D7654321' };

export const image = (type = 'image/svg+xml') => ({ key: randomUUID(), sha256: 'a'.repeat(64), type });

export const edited = (draft, ...edits) => edits.reduce((result, edit) => edit(result), draft);
export const drafted = (...edits) => edited(newDraft(randomUUID()), ...edits);

export const matchFor = (draft, details, role = 'signer', targetId?) =>
  matchOf(draft, withScan(newPerson(randomUUID(), role), details, TODAY), findPerson(draft, targetId));
/** Where the notary would be asked, the answer is "someone else". */
export const scan =
  (id, details, role = 'signer') =>
  (draft) =>
    addScanned(matchFor(draft, details, role).holder ?? newPerson(id, role), details, TODAY)(draft);
export const named = (id, firstName, lastName, role = 'signer') =>
  addPerson({ ...newPerson(id, role), typed: { firstName, lastName } });
export const assignSigner = (documentId, signerId, assigned) => (draft) =>
  assignParty(documentId, partiesOf(findPerson(draft, signerId))[0], assigned)(draft);
export const titled = (...titles) =>
  addTitles(
    titles.map((title) => ({ title })),
    randomUUID,
  );
export const sign =
  (id, print = {}) =>
  (draft) =>
    edited(
      draft,
      addSigning(id, { signature: image(), signedAt: `${TODAY}T15:00:00.000Z` }),
      changePerson(id, () => print),
    );

export const walkIn = (...edits) => drafted(scan(JANE, JANES_ID), titled('Grant Deed'), sign(JANE), ...edits);
export const closing = (...edits) =>
  drafted(
    scan(JANE, JANES_ID),
    scan(ROBERT, ROBERTS_ID),
    titled('Deed of Trust', 'Occupancy Affidavit'),
    sign(JANE),
    sign(ROBERT),
    ...edits,
  );

export const templateWith = (changes, ...own) => [
  ...DEFAULT_TEMPLATE.map((field) => ({ ...field, ...changes[field.key] })),
  ...own,
];

export const read = (draft, { state = 'NY', commissionExpiry = '2029-01-01', ...more } = {}) =>
  readDraft(draft, {
    template: DEFAULT_TEMPLATE,
    commission: { fullName: 'Nora Notary', state, commissionExpiry },
    today: TODAY,
    ...more,
  });

export const typing = (slotOf, texts) => (draft) =>
  edited(draft, ...Object.entries(texts).map(([key, text]) => slotOf(key).write(text)));

/** What Submit would lock. */
export function locked(draft, circumstances?) {
  const { content, problems } = read(draft, circumstances);
  expect([...problems, faultIn(content)]).toEqual([undefined]);
  return content;
}

export const lacking = (draft, circumstances?) => read(draft, circumstances).problems.map(({ key }) => key);
export const set = (changes) => (draft) => ({ ...draft, ...changes });
