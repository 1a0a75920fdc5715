import { edited, JANE, read, templateWith, titled, TODAY, walkIn } from './__tests__/drafts';
import { habitsOf, SIGNERS_ADDRESS } from './habits';
import { entrySlot, personSlot } from './slots';
import { withHabits } from './with-habits';

const job = { acts: 1, documents: 1, cents: 200, notarialCents: 200, stamps: 1 };
const office = { ...habitsOf([]), usualPlace: 'My office', datedAtSigning: true, jobs: [job, job] };

function recorded(draft, habits = office, template = templateWith({})) {
  const { place, amounts, documents } = read(withHabits(draft, habits, template, TODAY), {
    template,
  }).content;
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

test('none is guessed for a late entry', () => {
  expect(recorded({ ...walkIn(), late: { at: '2027-01-05T18:00:00.000Z', utcOffsetMinutes: 0 } })).toEqual(
    {},
  );
});

test('a protected address does not become the place', () => {
  const mobile = { ...office, usualPlace: SIGNERS_ADDRESS };
  expect(recorded(walkIn(), mobile).place).toBe('12 ELM ST, ALBANY, NY 12207');
  expect(
    recorded(edited(walkIn(), personSlot(JANE, 'protectedAddress').write('yes')), mobile).place,
  ).toBeUndefined();
});
