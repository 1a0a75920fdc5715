import { templateFor } from '../states';
import {
  drafted,
  JANE,
  JANES_ID,
  NURSE,
  read,
  ROBERTS_ID,
  scan,
  templateWith,
  titled,
} from './__tests__/drafts';
import { problemsBeforeSigning, thumbprintAskedOf } from './hand-over';
import { personSlot } from './slots';

test('signing waits only for the name and the list that the signer will see', () => {
  const inTheWay = (...edits) => {
    const draft = drafted(...edits);
    const { problems } = read(draft, { template: templateWith({ phone: { required: true } }) });
    return problemsBeforeSigning(draft, draft.people[0], problems).map(({ key }) => key);
  };
  expect(inTheWay()).toEqual(['signer', 'documents']);
  expect(inTheWay(scan(JANE, JANES_ID), personSlot(JANE, 'lastName').write(''))).toEqual([
    'lastName',
    'documents',
  ]);
  expect(inTheWay(scan(JANE, JANES_ID), titled('Will'))).toEqual([]);
});

test.each([
  ['CA', 'Grant Deed', 'required'],
  ['CA', 'Affidavit', 'optional'],
  ['NY', 'Grant Deed', 'optional'],
  ['TX', 'Grant Deed', 'off'],
])('in %s the thumbprint for a %s is %s, and a witness gives none', (state, title, expected) => {
  const draft = drafted(scan(JANE, JANES_ID), scan(NURSE, ROBERTS_ID, 'witness'), titled(title));
  const asked = draft.people.map((person) => thumbprintAskedOf(draft, person, templateFor(state), state));
  expect(asked).toEqual([expected, 'off']);
});
