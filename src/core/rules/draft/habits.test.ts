import { closing, drafted, JANE, JANES_ID, read, scan, titled, walkIn } from './__tests__/drafts';
import { habitsOf, usualFeeCents } from './habits';
import { entrySlot, personSlot } from './slots';

const entry = (draft, ...corrections) => ({
  record: read(draft).content,
  corrections: corrections.map((record) => ({ record })),
});
const charged = (dollars) => entrySlot('fee').write(dollars);

test('recent titles leave out any that names a client or an address', () => {
  const titles = titled('Specimen Family Trust', 'Jane’s Will', 'Deed, 1420 Oak Lane', 'Form I-9');
  expect(habitsOf([entry(drafted(scan(JANE, JANES_ID), titles)), entry(walkIn())]).titles).toEqual([
    { title: 'Grant Deed', actType: 'acknowledgment' },
    { title: 'Form I-9', actType: 'acknowledgment' },
  ]);
});

test.each([
  ['WEISS', 'Weiß Family Trust'],
  ['欧阳', '欧阳授权书'],
])('a client named %s is recognized in the title %s', (lastName, title) => {
  const draft = drafted(scan(JANE, JANES_ID), personSlot(JANE, 'lastName').write(lastName), titled(title));
  expect(habitsOf([entry(draft)]).titles).toEqual([]);
});

test('a place counts as a workplace only once three families have signed there', () => {
  const at = (place, lastName) =>
    entry(walkIn(entrySlot('place').write(place), personSlot(JANE, 'lastName').write(lastName)));
  const home = at('12 Elm St', 'Ames');
  expect(
    habitsOf([
      home,
      home,
      home,
      at('First Title', 'Ames'),
      at('first title', 'Brown'),
      at('First Title', 'Cruz'),
    ]),
  ).toMatchObject({ workplaces: ['First Title'], otherPlaces: ['12 Elm St'] });
});

test('the usual fee is the commonest for as many acts, or else the commonest for each', () => {
  const habits = habitsOf([
    ...['20', '15', '15'].map((fee) => entry(walkIn(charged(fee)))),
    entry(closing(charged('50'))),
  ]);
  expect([0, 1, 4, 3, 100].map((acts) => usualFeeCents(habits, acts))).toEqual([
    undefined,
    1_500,
    5_000,
    4_500,
    undefined,
  ]);
});

test('the usual fee follows corrections', () => {
  const voided = entry(walkIn(charged('99')), { void: true });
  const amended = entry(walkIn(charged('150')), { amounts: { feeCents: 1_500 } });
  expect(usualFeeCents(habitsOf([voided, amended]), 1)).toBe(1_500);
});
