import { actTypeIn, centsIn, dateIn, surnameIn } from './cells';
import { withRole } from './columns';
import { readEarlierJournal, readTable } from './read';
import { LIMITS } from '../../limits';

const gist = ({ rows }) =>
  rows.map(({ localDate, lastName, feeCents }) => `${localDate} ${lastName} ${feeCents}`);
const read = (...lines) => readEarlierJournal(lines.join('\n'), { today: '2027-01-08' });

// prettier-ignore
test.each([
  '3/7/25', '03-07-2025', '3.7.25', '2025-03-07', '2025/3/7', '20250307', '7-Mar-25', 'Friday, March 7th, 2025 at 3 p.m.', '45723', '45723.6',
  '3/7/2025 3pm', '3/7/25 11:59:01 PM PST', '9:30 AM 3/7/25', '3/7/25 9.30am', '3/7/25 noon', '2025-03-07T23:40:00-08:00',
  '2025-03-07T15:02:19.250Z', '2025-03-07 15:02:19 +0000', 'Fri Mar 07 2025 09:30:00 GMT-0700 (Mountain Standard Time)',
])('“%s” is March 7, 2025', (cell) => expect(dateIn(cell)).toBe('2025-03-07'));

test('a day that is impossible or partial is no date, and 98 is in the last century', () => {
  expect(['2/30/25', '3/7', 'March 2025', '9:30', '12', '3/7/98'].map((cell) => dateIn(cell))).toEqual([
    ...Array(5),
    '1998-03-07',
  ]);
});

test.each([
  ['Dr. Ana M. de la Cruz Jr.', 'de la Cruz'],
  ['Specimen, Jr., Avery', 'Specimen'],
  ['Avery Specimen, Trustee (by POA)', 'Specimen'],
  ['Van Tran', 'Tran'],
  ['Mrs. Van Buren', 'Van Buren'],
  ['Cher', 'Cher'],
])('the surname of %s is %s', (name, surname) => expect(surnameIn(name)).toBe(surname));

test('fees and acts are read as notaries write them', () => {
  const fees = ['$15', '7,50', '7,5 $', '1,000', 'N/C', '$ -', '', 'ten'];
  expect(fees.map(centsIn)).toEqual([1500, 750, 750, 100_000, 0, 0, 0, undefined]);
  const acts = ['ACK.', 'J', 'COPY_CERTIFICATION', 'Sig Wit', 'Protest', 'Loan'];
  expect(acts.map(actTypeIn)).toEqual([
    'acknowledgment',
    'jurat',
    'copy_cert',
    'signature_witnessing',
    'protest',
    undefined,
  ]);
});

test.each([',', ';', '\t', '|'])(
  'cells set apart by %j are read beneath a title that has none',
  async (mark) => {
    const lines = ['\uFEFFMy journal, 2025; book 2', '', 'Date#Signer#Fee', '3/7/25#Avery Specimen#"7,50"'];
    expect(gist(await readEarlierJournal(lines.join('\r\n').replaceAll('#', mark)))).toEqual([
      '2025-03-07 Specimen 750',
    ]);
  },
);

test('the act’s own columns are told from those that look like them, and the rest are kept', async () => {
  const journal = await read(
    'Date of Birth,Document Date,notarized_at,Notary Name,"Name (Last, First)",Travel Fee,Total Fee,Fee,Session ID,ID #,Doc Type',
    '1/2/60,1/1/25,3/7/25,Dana Whitlock,"Specimen, Avery",40,55,15,s1,"=""007""",Deed',
  );
  expect(journal.rows).toMatchObject([
    { localDate: '2025-03-07', lastName: 'Specimen', feeCents: 1500, idNumber: '007', title: 'Deed' },
  ]);
  expect(journal.rows[0].cells).toHaveLength(11);
});

test('every row is imported, named as unreadable, or named as skipped', async () => {
  const journal = await read(
    'No,Date,First,Last,Document,Fee',
    '1,3/7/25,Avery,Specimen,"Deed,\nin two lines",15',
    '2,ditto,Blake,"""",Deed,"""" ',
    '3,3/8/25,Beth,Ditto,Total Loss Affidavit,a pie',
    ',,,,,',
    ',March total,,,,30',
    'No,Date,First,Last,Document,Fee',
    '4,4/31/25,Noor,Haddad,Will,15',
    '5,,Mei,Sum,Will,15',
    '6,4/2/52,Kim,Lee,Will,15',
    '7,4/3/25,Ana,Cruz,Deed, Grant,15',
    '8',
  );
  expect(gist(journal)).toEqual([
    '2025-03-07 Specimen 1500',
    '2025-03-07 Specimen 1500',
    '2025-03-08 Ditto 0',
  ]);
  expect(journal.unreadable).toEqual([
    { row: 8, reason: '“4/31/25” is not a date.' },
    { row: 9, reason: 'It has no date.' },
    { row: 10, reason: 'Apr 2, 2052 is in the future.' },
    { row: 11, reason: expect.stringContaining('more cells') },
  ]);
  expect(journal.remarks.map(({ row }) => row)).toEqual([4, 6, 7, 12]);
});

test('one order holds for all of a file’s dates, and the notary can turn it', async () => {
  const abroad = await read('Date,Name', '03/04/2025,A Lee', '14/04/2025,B Lee');
  expect(abroad.rows.map(({ localDate }) => localDate)).toEqual(['2025-04-03', '2025-04-14']);
  const turned = await readTable(abroad.table, { ...abroad, dayFirst: false });
  expect([gist(turned), turned.unreadable.length]).toEqual([['2025-03-04 Lee 0'], 1]);
});

test('a file with no headings loses no row, and its columns can be chosen or left out', async () => {
  const { table, roles } = await read('41,3/7/25,Avery Specimen,D1234567', '42,3/8/25,Noor Haddad,F7654321');
  expect(roles).toEqual(['text', 'date', 'text', 'text']);
  const chosen = await readTable(table, { roles: withRole(withRole(roles, 2, 'name'), 3, 'dropped') });
  expect(gist(chosen)).toEqual(['2025-03-07 Specimen 0', '2025-03-08 Haddad 0']);
  expect(JSON.stringify([chosen.rows, chosen.headings])).not.toMatch(/D1234567|Column D/);
});

test.each(
  [
    ['Date,Name', /no rows/],
    ['Date,Name\n3/7/25,Pe\uFFFDa', /CSV UTF-8/],
    ['Date,Name\n3/7/25,Lee\n3/8/25,"Kim\n3/9/25,Cruz', /Row 3 has a stray quotation mark/],
    [`Date,Name${'\n3/7/25,Lee'.repeat(LIMITS.importRows + 1)}`, /up to 20,000 rows and 10 MB/],
  ].map(([text, cause]) => ({ text, cause })),
)('a file is refused with $cause', ({ text, cause }) => expect(read(text)).rejects.toThrow(cause));

test('an ID number is left out where the state bars it', async () => {
  const text = 'Date,Signer,ID No.\n3/7/25,Kim Lee,48213975';
  const cellsWhere = async (barsIdNumber) => (await readEarlierJournal(text, { barsIdNumber })).rows[0].cells;
  expect([await cellsWhere(true), await cellsWhere(false)]).toEqual([
    ['3/7/25', 'Kim Lee'],
    ['3/7/25', 'Kim Lee', '48213975'],
  ]);
});
