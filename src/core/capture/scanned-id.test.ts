import { card } from './license/__tests__/cards';
import {
  addLateCheck,
  keptOf,
  mentionsOf,
  scanOfBarcode,
  scanOfText,
  spellingOf,
  withSpelling,
} from './scanned-id';
import { SAMPLE_PASSPORTS } from '../../../dev/samples/passports';
import { correctedEntry } from '../model/corrected';
import { drafted, JANE, read, scan } from '../rules/draft/__tests__/drafts';
import { personSlot } from '../rules/draft/slots';
import { templateFor } from '../rules/states';

const TODAY = '2027-01-08';
const passport = scanOfText(SAMPLE_PASSPORTS.mexican.lines, TODAY).details;
const mentions = (elements) => mentionsOf(scanOfBarcode(card(elements)), templateFor('CA'), TODAY).join(' ');

test('a passport gives what the template allows, and no more', () => {
  expect(keptOf(passport, templateFor('CA'))).toEqual({
    ...{ firstName: 'ANA', middleName: 'SOFIA', lastName: 'MUESTRA LUNA', source: 'mrz' },
    ...{ idType: 'passport', idNumber: 'G40517723', idIssuer: 'Mexico', idExpires: '2044-06-15' },
  });
  expect(JSON.stringify(keptOf(passport, templateFor('TX')))).not.toMatch(/7723|1984/);
});

test('a passport counts as typed once its spelling is changed', () => {
  const spelled = (changes) => withSpelling(passport, { ...spellingOf(passport), ...changes });
  expect(spelled({ givenNames: ' Ana\nSofia ' })).toMatchObject({ middleName: 'Sofia', source: 'mrz' });
  expect(spelled({ givenNames: 'ANNA' })).toMatchObject({ middleName: undefined, source: 'manual' });
  expect(spelled({ idNumber: '640517723' })).toMatchObject({ idNumber: '640517723', source: 'manual' });
});

test.each([
  [{ DBB: '01082009', DBD: '01082027', DDE: 'U' }, /^$/],
  [{ DBB: '01092009' }, /^By this ID, its holder is under 18\.$/],
  [{ DBD: '01092027' }, /Jan 9, 2027, is in the future/],
  [{ DDG: 'T' }, /cut short/],
])('a card with %p is mentioned as %p', (elements, words) => expect(mentions(elements)).toMatch(words));

const license = scanOfBarcode(card()).details;

test('an issue date in the future stops Submit only where it was typed', () => {
  const problemsOf = (...edits) => read(drafted(...edits)).problems.map(({ key }) => key);
  expect(problemsOf(scan(JANE, { ...license, idIssued: '2028-01-01' }))).not.toContain('idIssued');
  expect(problemsOf(scan(JANE, license), personSlot(JANE, 'idIssued').write('1/1/2028'))).toContain(
    'idIssued',
  );
});

test.each([
  ['signed', 'phone', 'signed'],
  ['signed', 'street', undefined],
  ['signed', 'lastName', undefined],
  ['mismatch', 'street', 'mismatch'],
])('a check that says %s, before or after the %s is typed, is kept as %s', (idCheck, key, kept) => {
  const typing = personSlot(JANE, key).write('9');
  const [scanned] = drafted(scan(JANE, license)).people;
  const early = drafted(scan(JANE, { ...license, idCheck }), typing);
  const late = drafted(scan(JANE, license), typing, addLateCheck(scanned, idCheck));
  const { content } = read(drafted(scan(JANE, { ...license, idCheck })));
  const corrected = correctedEntry(content, [{ fields: [{ ownerId: JANE, key, value: '9' }] }]);
  expect([early.people, late.people, corrected.signers].map(([one]) => one.idCheck)).toEqual([
    kept,
    kept,
    kept,
  ]);
});

test('a late check does not reach the ID that replaced its own', () => {
  const [scanned] = drafted(scan(JANE, license)).people;
  for (const other of [passport, { ...license, idNumber: 'X1' }]) {
    const draft = drafted(scan(JANE, other));
    expect(addLateCheck(scanned, 'signed')(draft)).toBe(draft);
  }
});

test('a late good signature does not cover a second card that differs only in what is not kept', () => {
  const [first] = drafted(scan(JANE, license)).people;
  const draft = drafted(scan(JANE, { ...license, idCheck: 'mismatch' }), addLateCheck(first, 'signed'));
  expect(draft.people[0].idCheck).toBe('mismatch');
});

test('an unconfirmed barcode stays so when the name on the front is typed, but not for another card', () => {
  const checkAfter = (...keys) => {
    const typing = keys.map((key) => personSlot(JANE, key).write('Other'));
    return read(drafted(scan(JANE, { ...license, idCheck: 'mismatch' }), ...typing)).content.signers[0];
  };
  expect(checkAfter('firstName', 'lastName')).toMatchObject({ source: 'manual', idCheck: 'mismatch' });
  expect(checkAfter('lastName', 'idNumber').idCheck).toBeUndefined();
});
