import fc from 'fast-check';
import { parse } from 'mrz';

import { parseTravelDocument } from '.';
import { damaged, DESTRUCTIVE, madeUp, REPAIRABLE, TODAY } from './__tests__/damage';
import { countryName } from './countries';
import { cardZone, passportZone, printedPage } from '../../../../dev/samples/passports';
import { seededRandom } from '../../../../dev/samples/random';

const ANA = {
  lastName: 'MUESTRA LUNA',
  givenNames: 'ANA SOFIA',
  idNumber: 'G40517723',
  country: 'MEX',
  dob: '1984-03-07',
  idExpires: '2031-06-15',
};

const read = (lines) => parseTravelDocument(lines, TODAY);
const zone = (changes = {}) => passportZone({ ...ANA, ...changes });
const page = (changes = {}) => [...printedPage({ ...ANA, ...changes }), ...zone(changes)];
const misread = (lines, from, to) =>
  lines.map((line) => (line.includes('<') ? line.replace(from, to) : line));

test('the made-up zones are valid', () => {
  expect([zone(), cardZone(ANA)].map((rows) => parse(rows).valid)).toEqual([true, true]);
});

test('a passport whose page bears out its zone leaves nothing open', () => {
  expect(read(page())).toEqual({
    ok: true,
    fields: { ...ANA, idType: 'passport' },
    unsure: [],
    nameCutShort: false,
  });
  expect(read(['Apellidos: Muéstra-Luna', 'Ana Sofía', ...zone()]).unsure).toEqual([]);
  expect(read(zone()).unsure).toEqual(['name']);
});

test.each([
  ['IP', 'USA', 'passport_card'],
  ['C2', 'USA', 'resident'],
  ['IA', 'USA', undefined],
  ['I<', 'DEU', 'foreign'],
])('a card marked %s from %s is a %s', (code, country, idType) => {
  const holder = { ...ANA, country, idNumber: 'C40517723' };
  expect(read(cardZone(holder, { code })).fields).toEqual({ ...holder, idType });
});

test('a resident card’s issuer is not the country of birth, and its name has no parents’ initials', () => {
  const holder = { ...ANA, country: 'USA', idNumber: '204815937' };
  const rows = cardZone({ ...holder, givenNames: 'ANA SOFIA J M' }, { code: 'C1', bornIn: 'MEX' });
  expect(read(rows).fields).toMatchObject(holder);
});

describe('a G read as 6, which passes every check digit,', () => {
  const chinese = { country: 'CHN', idNumber: 'EG4051772' };

  test('is put right by the issuer’s shape or the printed number, and still pointed out', () => {
    for (const [lines, idNumber] of [
      [zone(), ANA.idNumber],
      [page(chinese), chinese.idNumber],
    ]) {
      const reading = read(misread(lines, 'G405', '6405'));
      expect(reading.fields.idNumber).toBe(idNumber);
      expect(reading.unsure).toContain('idNumber');
    }
  });

  test('is pointed out where nothing tells', () => {
    expect(read(misread(zone(chinese), 'G405', '6405')).unsure).toContain('idNumber');
  });
});

test.each([
  ['a wrong digit in the number', misread(page(), '7723', '7728'), /clear enough/],
  ['a wrong digit in a date', misread(page(), '310615', '310616'), /clear enough/],
  ['a day that does not exist', zone({ dob: '1984-02-30' }), /clear enough/],
  ['a name that runs off the picture', [zone()[0].slice(0, 22), zone()[1]], /found whole/],
  ['a visa', misread(zone(), /^P/, 'V'), /found whole/],
  ['two passports', [...zone(), ...zone({ lastName: 'OTRO', idNumber: 'N11223344' })], /more than one/],
  ['a page of a book', [...Array(5_000).fill('and so on'), ...zone()], /found whole/],
])('%s is refused', (_, lines, reason) => expect(read(lines).reason).toMatch(reason));

test('a name that fills its field may be cut short', () => {
  expect(read(page({ givenNames: 'MARIA GUADALUPE CONCEPCION' }))).toMatchObject({
    fields: { givenNames: 'MARIA GUADALUPE CONCEPCIO' },
    nameCutShort: true,
  });
});

test('someone of 102 is not silently made a child of 2, and an unknown birthday stays unknown', () => {
  const old = zone({ dob: '1924-05-01' });
  expect(read([...old, '01 MAY 1924']).fields.dob).toBe('1924-05-01');
  expect(read(old).unsure).toContain('dob');
  expect(read(zone({ dob: '1950-<<-<<' })).fields).toEqual({ ...ANA, dob: undefined, idType: 'passport' });
});

test('countries have their everyday names', () => {
  expect(['PHL', 'TZA', 'KOR', 'USA'].map(countryName)).toEqual([
    'Philippines',
    'Tanzania',
    'South Korea',
    'United States',
  ]);
});

describe('made-up documents with seeded damage', () => {
  const EACH = Number(process.env.ZONES ?? 100);
  const PARTS = { lastName: 'name', givenNames: 'name', idType: 'country' };

  function outcomeOf({ ok, fields, unsure }, truth) {
    if (!ok) return 'refused';
    const wrong = Object.keys(truth).filter((key) => fields[key] !== truth[key]);
    // A field that is left empty is asked for.
    if (wrong.some((key) => fields[key] !== undefined && !unsure.includes(PARTS[key] ?? key)))
      return 'silent';
    return wrong.length > 0 ? 'pointedOut' : 'right';
  }

  test('a silent misreading would be seen', () => {
    expect(outcomeOf(read(page()), { ...ANA, idNumber: 'G40517728' })).toBe('silent');
  });

  test.each(
    [
      ['nothing', [], 1],
      ...Object.entries(REPAIRABLE).map(([kind, damage]) => [kind, [damage], 0.7]),
      ['all of those at once', Object.values(REPAIRABLE), 0.6],
      ...Object.entries(DESTRUCTIVE).map(([kind, damage]) => [kind, [damage], 0.3]),
    ].map((row, at) => [...row, at]),
  )('%s: none is misread silently', (kind, damages, leastRight, at) => {
    const tally = { right: 0, pointedOut: 0, refused: 0, silent: 0 };
    const random = seededRandom(at);
    for (let count = 0; count < EACH; count++) {
      const document = madeUp(random);
      tally[outcomeOf(read(damaged(document, damages, random)), document.fields)]++;
    }
    if (process.env.ZONES) process.stdout.write(`${kind}: ${JSON.stringify(tally)}\n`);
    expect(tally.silent).toBe(0);
    expect(tally.right / EACH).toBeGreaterThanOrEqual(leastRight);
  });
});

test('any other text is refused without an error', () => {
  const line = fc.oneof(fc.string({ unit: 'binary' }), fc.stringMatching(/^[PIC<KSUA0-9]{25,46}$/));
  fc.assert(
    fc.property(fc.array(line), (lines) => !read(lines).ok),
    { seed: 17, numRuns: 300 },
  );
});
