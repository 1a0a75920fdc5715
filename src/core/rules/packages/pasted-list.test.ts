import fc from 'fast-check';

import { offersFromText, offersOf, STARTERS, tickedDocuments, withTick } from '.';

const titlesOf = (offers) => tickedDocuments(offers).map(({ title }) => title);
const titlesFromText = (text) => titlesOf(offersFromText(text).value);

const TITLES = [
  'Deed of Trust',
  '1099-S',
  '4506-C',
  '1003 Application',
  '1-4 Family Rider',
  'W-9',
  '3 Day Right to Cancel',
  '401(k) Spousal Consent',
  'U.S. Patriot Act Form',
  '2nd Deed of Trust',
  'J. Smith Affidavit',
  '"As Is" Addendum',
  'No Lien Affidavit',
  'Declaración Jurada',
  '2.5 Acre Grant Deed',
  'As-Is Addendum.',
  'Deed of Trust; Assignment of Rents',
  'Exhibit A: Legal Description',
  'Deed of Trust ($250,000)',
  'Amendment #1',
];

const ROMAN = 'i ii iii iv v vi vii viii ix x xi xii xiii xiv xv xvi xvii xviii xix xx'.split(' ');
const letter = (number) => String.fromCharCode(96 + number);

test.each([
  '',
  '- ',
  '-',
  '* ',
  '• ',
  '·\t',
  '\uF0B7\t',
  'o\t',
  '– ',
  '> > - ',
  '[ ] ',
  '- [x] ',
  '☐ ',
  '✔️ ',
  '→ ',
])('titles survive the bullet %j', (bullet) => {
  expect(titlesFromText(TITLES.map((title) => bullet + title).join('\n'))).toEqual(TITLES);
});

test.each([
  ['1. ', (n) => `${n}. `],
  ['1) ', (n) => `${n}) `],
  ['1.) ', (n) => `${n}.) `],
  ['(1) ', (n) => `(${n}) `],
  ['#1 ', (n) => `#${n} `],
  ['1: ', (n) => `${n}: `],
  ['1 - ', (n) => `${n} - `],
  ['a spreadsheet’s', (n) => `${n}\t`],
  ['01_', (n) => `${String(n).padStart(2, '0')}_`],
  ['2.1 ', (n) => `2.${n} `],
  ['a. ', (n) => `${letter(n)}. `],
  ['A. ', (n) => `${letter(n).toUpperCase()}. `],
  ['iv) ', (n) => `${ROMAN[n - 1]}) `],
])('titles survive numbering like %s', (_, numbering) => {
  expect(titlesFromText(TITLES.map((title, index) => numbering(index + 1) + title).join('\r\n'))).toEqual(
    TITLES,
  );
});

test.each([...TITLES, 'Re: Estate of A. Specimen', '1. Amendment', '“Rider”', 'Scan.pdf', 'and Sons Lease:'])(
  'the typed title %j stays as typed',
  (title) => expect(titlesFromText(` ${title}\n`)).toEqual([title]),
);

test('an order’s details are not taken for documents, but each is there to tick', () => {
  const details = [
    'Re: Estate of A. Specimen',
    'Order #4471',
    'Loan No. 77-1204',
    '1/8/27',
    'Borrower: Ana Ruiz',
    'Fee: $150.00',
    'Deed fee: $15',
    '$25 for scanbacks',
    'Friday, January 8, 2027',
    '3:30 PM',
    '1420 Oak Lane',
    'Sacramento, CA 95814',
    '(916) 555-0100',
    'kim@example.com',
  ];
  for (const bullet of ['', '- ']) {
    const offers = offersFromText([...details, 'Note'].map((line) => bullet + line).join('\n')).value;
    expect(offers.map(({ document }) => document.title)).toEqual([...details, 'Note']);
    expect(titlesOf(offers)).toEqual(['Note']);
    expect(titlesOf(withTick(offers, 0, true))).toEqual([details[0], 'Note']);
  }
});

test('the notary’s ticks outlast an edit to the text', () => {
  const ticked = withTick(withTick(offersFromText('Re: Lot 4\nNote').value, 0, true), 1, false);
  expect(titlesOf(offersFromText('Deed\nRe: Lot 4\nNote', [], ticked).value)).toEqual(['Deed', 'Re: Lot 4']);
});

test('a title that is already there is offered with a word, from a package or a list', () => {
  const [refinance, heloc] = ['Refinance', 'HELOC'].map(
    (one) => STARTERS.find(({ name }) => name === one).documents,
  );
  const present = refinance.map(({ title }) => title);
  const repeat = { ticked: false, skipped: 'repeat' };
  expect(offersOf(heloc, present)).toEqual(heloc.map((document) => ({ document, ...repeat })));
  expect(offersFromText('deed of  trust\nNote', present).value).toMatchObject([repeat, { ticked: true }]);
});

test('an email leaves only its list', () => {
  const email =
    '\uFEFFHi Dana,\n\nPlease notarize:\n\n  1.Deed\u00A0of  Trust;\n2. **Note**, and\n\n3. “Rider”\n4.\n-----\nThanks!';
  expect(titlesFromText(email)).toEqual(['Deed of Trust', 'Note', 'Rider']);
});

test.each(['', '> '])('a whole email loses its talk and its signature, with each line after %j', (quote) => {
  const email = [
    'Subject: Smith closing',
    'Good morning Dana,',
    'Thank you!',
    'Here are the documents for tomorrow at 3.',
    'Deed of Trust',
    '  - PUD Rider',
    'Resolution of Acme, Inc.',
    'Your Right to Cancel',
    'Can you call when done?',
    'Best regards,',
    'Kim Lee | Acme Title',
    '(916) 555-0100',
  ];
  expect(titlesFromText(email.map((line) => quote + line).join('\n'))).toEqual([
    'Deed of Trust',
    'PUD Rider',
    'Resolution of Acme, Inc.',
    'Your Right to Cancel',
  ]);
});

test.each([
  '1. Deed of Trust 2. Note 3. W-9',
  '1) Deed of Trust, 2) Note, and 3) W-9',
  'Order #4471\nDocuments: Deed of Trust, Note, and W-9',
  '(a) Deed of Trust;\n(b) Note; and\n(c) W-9',
  '01_Deed_of_Trust.pdf\n02_Note.PDF\n03_W-9.docx',
])('%j is three titles', (pasted) =>
  expect(titlesFromText(pasted)).toEqual(['Deed of Trust', 'Note', 'W-9']),
);

test('thanks that come before the list do not end it', () => {
  expect(titlesFromText('Dana\nThanks!\n- Deed\n- Note')).toEqual(['Dana', 'Deed', 'Note']);
});

test('a list flattened onto one line splits at its bullets', () => {
  expect(titlesFromText('• Deed • Errors, Omissions and Compliance')).toEqual([
    'Deed',
    'Errors, Omissions and Compliance',
  ]);
});

test('no text yields an empty title, or one of several lines', () => {
  const characters = fc.constantFrom(...'aA1.)(-[]x•*"#:,; \t\n\r\0');
  fc.assert(
    fc.property(fc.string({ unit: characters, maxLength: 40 }), (text) => {
      for (const title of titlesFromText(text)) expect(title).toMatch(/^[^\n\r\0]+$/);
    }),
    { seed: 3, numRuns: 1000 },
  );
});
