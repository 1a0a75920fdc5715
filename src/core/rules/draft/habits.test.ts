import { closing, drafted, JANE, JANES_ID, read, scan, titled, walkIn } from './__tests__/drafts';
import { pickActType } from './document-edits';
import { habitsOf, SIGNERS_ADDRESS, usualAmounts, usualFeeCents } from './habits';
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

/** A signing by one person, with whatever else the test is about. */
function visit(lastName, { titles = ['Affidavit'], docDate, street = '9 Pine St', ...rest } = {}) {
  const { record } = entry(drafted(scan(JANE, JANES_ID), titled(...titles)));
  const signers = [{ ...record.signers[0], lastName, street }];
  const documents = record.documents.map((document) => ({ ...document, docDate }));
  return { record: { ...record, localDate: '2027-01-07', signers, documents, ...rest }, corrections: [] };
}
const habitsAfter = (...visits) => habitsOf(visits.map((details, at) => visit(`Client${at}`, details)));

test.each([
  'Guardianship of Maria Lopez',
  'guardianship of will grant',
  'Guardianship of Loan To',
  'Power of Attorney for Bill',
  'Nguyen Family Trust',
  'Travel Consent (Mateo)',
  'In re A.B.',
  'Vehicle Title 1HGCM82633A004352',
  'Petition 24-0117',
  'Доверенность Иванова',
])('%j is never suggested, though nobody of that name signed', (title) => {
  expect(habitsAfter(...Array(4).fill({ titles: [title] })).titles).toEqual([]);
});

test.each([
  'Special Warranty Deed',
  'Last Will and Testament',
  'Power of Attorney for Health Care',
  'Form 130-U',
])('%j is suggested', (title) => expect(habitsAfter({ titles: [title] }).titles).toMatchObject([{ title }]));

describe('the usual place', () => {
  const office = { place: 'My office' };
  const atHome = (street) => ({ place: `${street} Lane, Davis`, street: `${street} LN` });

  test.each([
    ['is no habit after one visit', [office], undefined],
    ['is the office after two walk-ins', [office, office], 'My office'],
    ['outlasts one call elsewhere', [{ place: 'County jail' }, office, office], 'My office'],
    ['follows a move', [...Array(3).fill({ place: 'Annex' }), ...Array(9).fill(office)], 'Annex'],
    ['stays blank for one who leaves it so', [{}, {}, {}, office, office], undefined],
    ['is the signer’s address for one who travels', [atHome('12 Elm'), atHome('7 Ash')], SIGNERS_ADDRESS],
    [
      'is not a home where a guest signed too',
      [atHome('12 Elm'), { place: '12 Elm Lane, Davis' }, { place: '12 Elm Lane, Davis' }],
      undefined,
    ],
    ['is not a place named for a client', Array(2).fill({ place: 'Client0’s house' }), undefined],
  ])('%s', (_, visits, place) => expect(habitsAfter(...visits).usualPlace).toBe(place));
});

test('a corrected place is suggested as corrected', () => {
  const corrections = [{ record: { fields: [{ key: 'place', value: 'My office' }] } }];
  const visits = ['Ames', 'Brown'].map((name) => ({ ...visit(name, { place: 'My ofice' }), corrections }));
  expect(habitsOf(visits).usualPlace).toBe('My office');
});

describe('the amounts to fill in', () => {
  const ONE = { acts: 1, documents: 1 };
  const counter = { amounts: { feeCents: 1000, stampCount: 1 } };
  const loan = (count) => ({
    titles: Array(count).fill('Affidavit'),
    amounts: { feeCents: count * 500, otherFeeCents: 15_000 - count * 500, travelFeeCents: count },
  });

  test('come once the notary has done the same twice, and only stamps grow with the job', () => {
    expect(usualAmounts(habitsAfter(counter), ONE)).toEqual({});
    expect(usualAmounts(habitsAfter(counter, counter), ONE)).toEqual(counter.amounts);
    expect(usualAmounts(habitsAfter(counter, counter), { acts: 4, documents: 2 })).toEqual({ stampCount: 2 });
  });

  test('can be no charge, and are not learned from a refusal', () => {
    const free = { amounts: { feeCents: 0 } };
    const refused = { ...counter, declinedReason: 'No ID' };
    expect(usualAmounts(habitsAfter(refused, refused, refused, free, free), ONE)).toEqual({ feeCents: 0 });
  });

  test('are a loan signing’s whole fee for another of any length, and never for a walk-in', () => {
    const habits = habitsAfter(loan(12), loan(7));
    expect(usualAmounts(habits, { acts: 18, documents: 9 })).toEqual({ feeCents: 15_000 });
    expect(usualAmounts(habits, ONE)).toEqual({});
    expect(habits.ownRateCents).toBe(500);
  });
});

test('documents count as dated at the signing only where they mostly were', () => {
  const [thatDay, earlier] = [{ docDate: '2027-01-07' }, { docDate: '2026-12-01' }];
  expect(habitsAfter(thatDay, thatDay).datedAtSigning).toBe(true);
  expect(habitsAfter(thatDay, earlier, {}).datedAtSigning).toBe(false);
});

test('a deed that release 1.0 locked as a jurat is not offered as one', () => {
  const { record } = entry(walkIn(pickActType('jurat')));
  expect(habitsOf([{ record: { ...record, format: 1 }, corrections: [] }]).titles).toEqual([
    { title: 'Grant Deed' },
  ]);
});
