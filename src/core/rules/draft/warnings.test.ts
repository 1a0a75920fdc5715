import { drafted, JANE, JANES_ID, read, scan, sign, titled, TODAY, walkIn } from './__tests__/drafts';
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
