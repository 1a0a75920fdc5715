import {
  drafted,
  image,
  JANE,
  JANES_ID,
  named,
  read,
  scan,
  sign,
  titled,
  TODAY,
  walkIn,
} from './__tests__/drafts';
import { changePerson } from './person-edits';
import { entrySlot, personSlot } from './slots';
import { warningsBeforeSubmit } from './warnings';

const asked = (draft, circumstances) =>
  warningsBeforeSubmit(draft, read(draft, circumstances).content, TODAY).map(({ title }) => title);
const expiring = (date) => personSlot(JANE, 'idExpires').write(date);
const scannedExpired = (...edits) =>
  drafted(scan(JANE, { ...JANES_ID, idExpires: '2026-05-17' }), titled('Will'), sign(JANE), ...edits);

test('an ordinary entry raises none', () => {
  expect(asked(walkIn())).toEqual([]);
});

test('a typed ID is good through its last day', () => {
  expect(asked(walkIn(expiring('1/7/2027')))).toEqual([]);
  expect(asked(walkIn(expiring('1/6/2027')))).toEqual(['ID expired']);
});

test('an expired ID confirmed at the scan is asked about again only if the date changes or the state rejects it', () => {
  expect(asked(scannedExpired())).toEqual([]);
  expect(asked(scannedExpired(expiring('5/17/2025')))).toEqual(['ID expired']);
  expect(asked(scannedExpired(), { state: 'PA' })).toEqual(['ID expired']);
});

test('the commission and each of the state’s cautions are asked about', () => {
  const draft = walkIn(
    changePerson(JANE, () => ({ idMethod: 'personal_knowledge' })),
    entrySlot('fee').write('20'),
  );
  expect(asked(draft, { state: 'CA', commissionExpiry: '2027-01-06' })).toEqual([
    'Your commission has expired',
    expect.stringMatching(/personal knowledge/i),
    expect.stringMatching(/thumbprint/),
    expect.stringMatching(/fee/),
  ]);
});

test('declining over an expired ID needs no confirmation of it', () => {
  expect(asked(walkIn(expiring('1/6/2027')), { declinedReason: 'Expired ID' })).toEqual([]);
});

test('a print is asked about once another name is typed over its giver’s, but not once their ID is scanned', () => {
  const thumbprint = { image: image('image/png'), finger: 'other', consentedAt: `${TODAY}T15:00:00.000Z` };
  const printed = (...edits) =>
    drafted(
      named(JANE, 'Jane', 'Specimen'),
      titled('Will'),
      sign(JANE, { thumbprint, printedAs: 'Jane Specimen' }),
      ...edits,
    );
  expect(asked(printed(personSlot(JANE, 'firstName').write('Robert'), sign(JANE)))).toEqual([
    'Whose thumbprint is this?',
  ]);
  expect(asked(printed(scan(JANE, JANES_ID)))).toEqual([]);
});
