import { suggesting } from './suggest';
import { toPrinted, unmarked, wordingOf } from './words';
import { COMMON_DOCUMENTS } from '../../../rules/packages/common-titles';

const ANN = { firstName: 'Ann', lastName: 'Abara', city: 'Davis' };
const WILL = { firstName: 'Will', middleName: 'Grant', lastName: 'Turner' };
const copied = (text, typed, hidden: object = WILL) =>
  toPrinted(wordingOf(suggesting([hidden], [ANN])(text, typed)));

test.each([
  [{ firstName: 'RENEE', lastName: 'NUNEZ' }, 'renée núñez came late.', '[withheld] came late.'],
  [{ firstName: 'SOREN', lastName: 'WEISS' }, 'søren weiß came late.', '[withheld] came late.'],
  [{ firstName: 'Łukasz', lastName: 'Đặng' }, 'See lukasz dang.', 'See [withheld].'],
  [{ lastName: 'Kaʻai' }, 'Mr. kaai left.', 'Mr. [withheld] left.'],
  [{ firstName: '小明', lastName: '欧阳' }, '欧阳小明在场', '[withheld]在场'],
  [{ firstName: '伟', lastName: '王' }, '王先生在场', '[withheld]先生在场'],
  [
    { firstName: 'Jo', middleName: 'A', lastName: 'Lee' },
    'lee’s son signed a deed.',
    '[withheld] son signed a deed.',
  ],
  [{ lastName: 'Banks' }, 'Banks was late.', '[withheld] was late.'],
])('%j is withheld however the name is spelled', (person, typed, printed) => {
  expect(copied(typed, 'prose', person)).toBe(printed);
});

test.each([
  ['Power of Attorney for Margaret Chen', 'Power of Attorney for [withheld]'],
  ['power of attorney for margaret chen', 'power of attorney for [withheld]'],
  ['POWER OF ATTORNEY FOR MARGARET A. BANKS', 'POWER OF ATTORNEY FOR [withheld]'],
  ['Power of Attorney for Margaret Abara', 'Power of Attorney for [withheld]'],
  ['Power of Attorney for Ann Abara', 'Power of Attorney for Ann Abara'],
  ['Power of Attorney for Health Care', 'Power of Attorney for Health Care'],
  ['Quitclaim Deed to Tyra A. Banks', 'Quitclaim Deed to [withheld]'],
  ['POA (Chen, Margaret)', 'POA ([withheld])'],
  ['Chen Family Trust', '[withheld] Family Trust'],
  ['Deed, 44 Birch Rd', 'Deed, [withheld]'],
  ['Last Will and Testament', 'Last Will and Testament'],
  ['Will', 'Will'],
  ['Last Will and Testament of Will Turner', 'Last Will and Testament of [withheld]'],
  ['Grant Deed to Grant', 'Grant Deed to [withheld]'],
  ['Will’s POA', '[withheld] POA'],
])('beside a co-signer named Will Grant, the title “%s” is copied as “%s”', (title, printed) => {
  expect(copied(title, 'title')).toBe(printed);
});

test('no common title loses a word', () => {
  for (const { title } of COMMON_DOCUMENTS) expect(copied(title, 'title')).toBe(title);
});

test.each([
  ['He also showed passport X5488123.', 'He also showed passport [withheld].'],
  ['passport no. 54 88 12 345', 'passport no. [withheld]'],
  [
    'Her neighbor Rosa Diaz drove; write to rd@example.com',
    'Her neighbor [withheld] drove; write to [withheld]',
  ],
  [
    'Ann signed 2 pages in Davis at 10:45 AM, and paid $150.00.',
    'Ann signed 2 pages in Davis at 10:45 AM, and paid $150.00.',
  ],
  ['last four of his ss 6789', 'last four of his ss [withheld]'],
  ['Mr. Page and Mrs. Banks met Ms. Abara.', 'Mr. [withheld] and Mrs. [withheld] met Ms. Abara.'],
  ['daughter maria gomez drove her', 'daughter [withheld] drove her'],
  ['She will return with Will.', 'She will return with [withheld].'],
  ['Will', '[withheld]'],
])('the note “%s” is copied as “%s”', (note, printed) => {
  expect(copied(note, 'prose')).toBe(printed);
});

test.each(['', ' ... ', '(“a”)\n\n b. ', '😀 é\u0301 王, x', '.'.repeat(10_000)])(
  'marking changes no text: %#',
  (text) => {
    expect(unmarked(suggesting([WILL], [ANN])(text, 'elsewhere'))).toBe(text);
    expect(toPrinted(wordingOf(text))).toBe(text);
  },
);
