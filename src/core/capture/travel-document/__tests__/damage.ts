import { cardZone, passportZone, printedPage } from '../../../../../dev/samples/passports';

export const TODAY = '2027-01-08';

// Many begin or end with the letters that filler is mistaken for.
const LAST_NAMES = [
  'KOWALCZYK',
  'SANTOS E SILVA',
  'COX',
  'DE LA CRUZ',
  'NG',
  'BEKKE',
  'OKAFOR SMITH',
  'ROSS',
  'QUINTANILLA DE LOS SANTOS',
];
const GIVEN_NAMES = [
  'MARK',
  'KATE ELISE',
  'JOSE CARLOS',
  'XIN',
  'ERIK KARL',
  'NIKKI',
  'ISOBEL',
  '',
  'MARIA GUADALUPE',
];

/** A stands for a letter, 9 for a digit, and * for either. The parser knows no shape for the second row. */
const NUMBERS = {
  ...{
    USA: '999999999',
    MEX: 'A99999999',
    CAN: 'AA999999',
    IND: 'A9999999',
    PHL: 'A9999999A',
    DEU: 'C********',
  },
  ...{ JPN: 'AA9999999', KOR: 'M999A9999', FRA: '99AA99999', NGA: 'A99999999', RUS: '999999999' },
};

export function madeUp(random) {
  const kind = random.pick(['passport', 'passport', 'passport', 'passport_card', 'resident']);
  const country = kind === 'passport' ? random.pick(Object.keys(NUMBERS)) : 'USA';
  const letters = country === 'DEU' ? 'CFGHJKLMNPRTVWXYZ' : 'ABCDEFGHJKLMNPRSTUVWXYZ';
  const idNumber = (kind === 'passport_card' ? 'C99999999' : NUMBERS[country])
    .replace(/\*/g, () => random.pick('A9'))
    .replace(/[A9]/g, (mark) => (mark === 'A' ? random.pick(letters) : random.digits(1)));
  const date = (from, to) =>
    new Date(random.between(Date.UTC(from), Date.UTC(to))).toISOString().slice(0, 10);
  const holder = {
    ...{ lastName: random.pick(LAST_NAMES), givenNames: random.pick(GIVEN_NAMES), idNumber, country },
    ...{ dob: date(1930, 2015), idExpires: date(2018, 2037) },
  };

  const sex = random.pick('MFX<');
  const rows = {
    passport: passportZone(holder, {
      sex,
      code: random.pick(['P<', 'PP', 'PO']),
      optional: random.digits(random.pick([0, 0, 9, 14])),
    }),
    passport_card: cardZone(holder, { sex, optional: `<<${random.digits(2)}<A${random.digits(3)}` }),
    resident: cardZone(holder, {
      sex,
      code: 'C1',
      optional: random.pick(['IOE', 'LIN', 'SRC']) + random.digits(10),
      bornIn: random.pick(['SLV', 'IND', 'MEX']),
    }),
  }[kind];
  const name = kind === 'passport' ? rows[0].slice(5) : rows[2];
  const givenNames = name.split('<<')[1].replaceAll('<', ' ').trim();
  const page =
    kind === 'passport' && random.chance(0.7)
      ? printedPage(holder)
      : ['DEPARTMENT OF STATE', 'Return if found'];
  return { page, rows, fields: { ...holder, givenNames, idType: kind } };
}

const TWINS = {
  0: 'OOQD',
  O: '0',
  1: 'IIl|',
  I: '1l',
  5: 'S',
  S: '5$',
  8: 'B',
  B: '8',
  2: 'Z',
  Z: '2',
  6: 'G',
  G: '6',
};
const CYRILLIC = { A: 'А', C: 'С', E: 'Е', M: 'М', O: 'О', P: 'Р' };

const some = (pattern, rate, change) => (row, random) =>
  row.replace(pattern, (glyph) => (random.chance(rate) ? change(glyph, random) : glyph));
const once = (change) => (row, random) => {
  const at = random.int(0, row.length - 1);
  return random.chance(0.5) ? row.slice(0, at) + change(row[at], random) + row.slice(at + 1) : row;
};
const junk = (random) => random.pick('KKKKcceesSX');

/** Each turns a row into a line or several. These leave the number and dates recoverable. */
export const REPAIRABLE = {
  'look-alikes': some(/[0O1I5S8B2Z6G]/g, 0.08, (glyph, random) => random.pick(TWINS[glyph])),
  'junk for filler': some(/(?<=<<)</g, 0.4, (_, random) => junk(random).repeat(random.int(0, 2))),
  'junk between words': some(/</g, 0.1, (_, random) => random.pick(['K', 'K<', '<K', '<X', 'S<'])),
  'lost filler': some(/<{4,}/g, 0.7, (_, random) => '<'.repeat(random.int(1, 4))),
  guillemets: some(/<</g, 0.5, () => '«'),
  'other alphabets': some(/[ACEMOP]/g, 0.1, (glyph, random) =>
    random.pick([CYRILLIC[glyph], `${glyph}\u0301`.normalize()]),
  ),
  specks: (row, random) => random.pick(['', '‘', '. ']) + row + random.pick(['', ',', ' -']),
  spaces: some(/./g, 0.12, (glyph) => `${glyph} `),
  splits: once((glyph) => `${glyph}\n`),
};

export const DESTRUCTIVE = {
  'a wrong character': once((glyph, random) =>
    /\d/.test(glyph) ? random.digits(1) : random.pick('AEHMNRUW'),
  ),
  'a lost character': once(() => ''),
  'an added character': once((glyph, random) => glyph + random.pick(TWINS[glyph] ?? glyph)),
  'a cut at the right': (row, random) =>
    random.chance(0.5) ? row.slice(0, random.int(10, row.length)) : row,
  'a cut at the left': (row, random) => (random.chance(0.3) ? row.slice(random.int(1, 4)) : row),
};

export function damaged({ page, rows }, kinds, random) {
  const lines = [...page, ...rows.map((row) => kinds.reduce((text, damage) => damage(text, random), row))];
  const order = new Map(lines.map((line) => [line, random.between(0, 1)]));
  return random.chance(0.3) ? lines.sort((one, other) => order.get(one) - order.get(other)) : lines;
}
