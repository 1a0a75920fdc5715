import { drafted, JANE, JANES_ID, read, scan, sign, templateWith, titled, TODAY } from './__tests__/drafts';
import { habitsOf, SIGNERS_ADDRESS } from './habits';
import { entrySlot, personSlot } from './slots';
import { keepAsShown, withHabits } from './with-habits';

const none = habitsOf([]);
const job = { acts: 1, documents: 1, cents: 200, notarialCents: 200, stamps: 1 };
const office = { ...none, usualPlace: 'My office', datedAtSigning: true, jobs: [job, job] };

const walkIn = (...edits) => drafted(scan(JANE, JANES_ID), titled('Affidavit'), ...edits);
const shown = (draft, habits) => withHabits(draft, habits, templateWith({}), TODAY);

function recorded(draft, habits = office) {
  const { place, amounts, documents } = read(shown(draft, habits)).content;
  return { place, ...amounts, docDate: documents[0].docDate };
}

test('habits fill in what was left alone', () => {
  expect(recorded(walkIn())).toEqual({ place: 'My office', feeCents: 200, stampCount: 1, docDate: TODAY });
});

test('they follow the size of the job, and yield to anything typed or cleared', () => {
  expect(recorded(walkIn(titled('Will')))).toMatchObject({ feeCents: undefined, stampCount: 2 });
  const changed = walkIn(entrySlot('place').write(''), entrySlot('fee').write('1'));
  expect(recorded(changed)).toEqual({ feeCents: 100, stampCount: 1, docDate: TODAY });
});

test('the place and date shown at the signing outlast a change of habit', () => {
  const signedWith = (habits) => walkIn((draft) => keepAsShown(shown(draft, habits))(draft), sign(JANE));
  expect(recorded(signedWith(office), none)).toEqual({ place: 'My office', docDate: TODAY });
  expect(recorded(signedWith(none), office)).toEqual({ feeCents: 200, stampCount: 1 });
});

test('none is guessed for a late entry', () => {
  expect(recorded({ ...walkIn(), late: { at: '2027-01-05T18:00:00.000Z', utcOffsetMinutes: 0 } })).toEqual(
    {},
  );
});

test('a protected address does not become the place', () => {
  const mobile = { ...office, usualPlace: SIGNERS_ADDRESS };
  expect(recorded(walkIn(), mobile).place).toBe('12 ELM ST, ALBANY, NY 12207');
  expect(recorded(walkIn(personSlot(JANE, 'protectedAddress').write('yes')), mobile).place).toBeUndefined();
});

test('the signer’s address stays the place when an outdated one is put right after signing', () => {
  const mobile = { ...office, usualPlace: SIGNERS_ADDRESS };
  const moved = walkIn(
    (draft) => keepAsShown(shown(draft, mobile))(draft),
    sign(JANE),
    ...['', '9 Oak St'].map(personSlot(JANE, 'street').write),
  );
  expect(recorded(moved, mobile).place).toBe('9 Oak St, ALBANY, NY 12207');
});
