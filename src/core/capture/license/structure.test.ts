import fc from 'fast-check';

import { card, elementsOf, FIELDS, IIN, read, TRACKS, WHOLE } from './__tests__/cards';
import { licenseBarcode } from '../../../../dev/samples/licenses';

const VERSIONS = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11];
const SEEDED = { seed: 417, numRuns: 400 };

const HEADER_DAMAGE = {
  'no damage': (text) => text,
  'no opening': (text) => text.slice(4),
  'no opening or file type': (text) => text.slice(9),
  'an altered opening': (text) => text.replace('\x1e\r', '6M'),
  'whitespace first': (text) => `\ufeff \n${text}`,
  'AAMVA for ANSI': (text) => text.replace('ANSI ', 'AAMVA'),
  'no jurisdiction version': (text) => text.replace('0002DL', '02DL'),
  'wrong offsets': (text) => text.replace(/DL\d{8}/, 'DL00290077'),
  'zero offsets': (text) => text.replace(/DL\d{8}/, 'DL00000000'),
  'offsets that are no numbers': (text) => text.replace(/DL\d{8}/, 'DL\x1f\0x\0'),
  'no subfile marker': (text) => text.replace(/(\d)DLD/, '$1D'),
  'the header on a line of its own': (text) => text.replace(/(\d)DLD/, '$1\nDL\nD'),
};

const SEPARATOR_DAMAGE = {
  'no damage': (text) => text,
  'line feeds alone': (text) => text.replaceAll('\r', '\n'),
  'carriage returns alone': (text) => text.replaceAll('\n', '\r'),
  'both together': (text) => text.replace(/[\r\n]/g, '\r\n'),
  'no carriage returns': (text) => text.replaceAll('\r', ''),
  'M for a carriage return': (text) => text.replaceAll('\r', 'M'),
  'no separators': (text) => text.replace(/[\r\n]/g, ''),
  spaces: (text) => text.replace(/[\r\n]/g, ' '),
  tabs: (text) => text.replaceAll('\n', '\t'),
  bars: (text) => text.replace(/[\r\n]/g, '|'),
  'separators spelled out': (text) => text.replaceAll('\n', '<LF>').replaceAll('\r', '<CR>'),
  'separators escaped': (text) => text.replaceAll('\n', '\\n').replaceAll('\r', '\\r'),
  padding: (text) => text.replace(/\w(?=[\r\n])/g, '$&    '),
};

const anyOf = (...damages) => fc.constantFrom(...damages.map((name) => SEPARATOR_DAMAGE[name]));

describe.each(Object.entries(SEPARATOR_DAMAGE))('between elements, %s', (_, damageSeparators) => {
  test('every version is read, whatever happened to its header', () => {
    for (const [header, damageHeader] of Object.entries(HEADER_DAMAGE)) {
      for (const version of VERSIONS) {
        const reading = read(damageSeparators(damageHeader(card({}, { version }))));
        expect({ header, version, reading }).toEqual({ header, version, reading: WHOLE });
      }
    }
  });
});

test('elements come in any order', () => {
  const shuffled = (version) => {
    const elements = Object.entries(elementsOf(version));
    return fc
      .shuffledSubarray(elements, { minLength: elements.length })
      .map((order) => licenseBarcode({ iin: IIN.CA, version, elements: Object.fromEntries(order) }));
  };
  const damages = anyOf('no damage', 'line feeds alone', 'both together', 'spaces', 'separators escaped');
  fc.assert(
    fc.property(fc.constantFrom(...VERSIONS).chain(shuffled), damages, (payload, damage) => {
      expect(read(damage(payload))).toEqual(WHOLE);
    }),
    SEEDED,
  );
});

test('names and places may contain element codes, even with no separators to go by', () => {
  const holders = fc.record({
    firstName: fc.constantFrom('DANA', 'AMANDA', 'DAISY', 'DAGMAR', 'ADAM', 'DAQUAN', 'CANDACE', 'EDDIE'),
    middleName: fc.constantFrom('LINDA', 'DALE', 'DAHLIA', 'DAVID', 'D', 'JUDAH'),
    lastName: fc.constantFrom('DAGOSTINO', 'HADDAD', 'JORDAN', 'RANDALL', 'DACOSTA', 'BRADBURY', 'MADDEN'),
    street: fc.constantFrom('9 CEDAR DALE RD', '410 DAKOTA AVE', 'PO BOX 12', '7 BROADBANK LN'),
    city: fc.constantFrom('DALLAS', 'SCOTTSDALE', 'IDAHO FALLS', 'ALAMEDA', 'REDDING'),
  });
  const damages = anyOf('no damage', 'no separators', 'spaces');
  fc.assert(
    fc.property(holders, fc.constantFrom(1, 3, 10), damages, (holder, version, damage) => {
      const payload = damage(card({}, { version, who: { ...FIELDS, ...holder } }));
      expect(read(payload)).toEqual({ ...WHOLE, ...holder });
    }),
    SEEDED,
  );
});

test('a barcode that could be split in two ways is refused', () => {
  const payload = card({ DAG: '7 OLD DAIRY LN' });
  expect(read(SEPARATOR_DAMAGE.spaces(payload))).toBe('The details in this barcode are damaged.');
});

test.each(Object.entries(SEPARATOR_DAMAGE))(
  'a name that looks like the next subfile, with %s',
  (_, damage) => {
    const payload = card({ DCS: 'AZIZIAN' }, { iin: IIN.IN }).replaceAll('ZX', 'ZI');
    expect(read(damage(payload))).toEqual({ ...WHOLE, lastName: 'AZIZIAN', idIssuer: 'IN' });
  },
);

test.each([
  ['DL', 'drivers_license'],
  ['EN', 'drivers_license'],
  ['ID', 'state_id'],
])('a subfile of type %s is a %s', (subfile, idType) => {
  expect(read(card({}, { subfile }))).toEqual({ ...WHOLE, idType });
});

test('a card from before the standard has a short issuer number, dashed dates and a residence', () => {
  const elements = [
    'DABQUILL\nDACNORA\nDADJUNE\nDAE\nDAL18 LARCH CT\nDAMAPT 2\nDANFRESNO\nDAOCA\nDAP93701-4410',
    'DAQN55-012-38\nDBA11-20-2028\nDBB11-20-1975\nDBD12-01-2020',
  ];
  expect(read(`@\nAAMVA36004001DL00280150DL${elements.join('\n')}`)).toEqual({
    ...WHOLE,
    idIssuer: 'NC',
    unit: 'APT 2',
  });
});

test('an encrypted address is left empty', () => {
  const payload =
    '@\n\x1e\rANSI 6360350101DL00290120DLDAAQUILL,NORA,JUNE\nDAQN55-012-38\nDBA20281120\nDBB19751120\n';
  const { street, city, region, postal, idIssued, ...rest } = WHOLE;
  expect(read(`${payload}HMK=4,@M^OD,OX\x06HMEJ^I_BC\x1eHMFOM\x01`)).toEqual({ ...rest, idIssuer: 'IL' });
});

describe('magnetic tracks in a barcode', () => {
  const { idIssued, ...shared } = WHOLE;
  const place = { city: 'KELOWNA', region: 'BC', postal: 'V1Y 2B3' };
  const whole = { ...shared, ...place, idNumber: '5501238', idIssuer: 'BC' };
  const tracks = (changes = {}) => Object.values({ ...TRACKS, ...changes }).join('');

  test('are read, with the expiry on the birthday', () => expect(read(tracks())).toEqual(whole));

  test.each(['NEW WESTMINST', 'NEW WESTMINST^', 'NEW WESTMINSTER^'])('give the whole city of %s', (city) => {
    const first = `%BC${city}QUILL,$NORA JUNE^18 LARCH CT$NEW WESTMINSTER BC V1Y 2B3?`;
    expect(read(tracks({ 1: first }))).toEqual({ ...whole, city: 'NEW WESTMINSTER' });
  });

  test.each([
    ['2803', false],
    ['2877', true],
  ])('give no day of expiry for %s', (expiry, neverExpires) => {
    const second = TRACKS[2].replace('=2811', `=${expiry}`);
    expect(read(tracks({ 2: second }))).toEqual({ ...whole, idExpires: undefined, neverExpires });
  });
});

describe('Quebec’s card, with Alberta’s number and no subfile type,', () => {
  const elements = [
    ...['DCSExemple', 'DCTHélène Marie', 'DABExemple', 'DACHélène', 'DADMarie', 'DAG12 rue des Érables'],
    ...['DAQE1234-201175-09', 'DAKH2X 1Y4', 'DAIMontréal', 'DAJQC', 'DBB19751120', 'DBA20281120', 'DAYblue'],
  ];
  const payload = `@\n\x1e\rANSI 99087608010100310192${elements.join('\n')}`;

  test.each(['', '\n', '\r'])('is read when it ends in %j', (end) => {
    expect(read(payload + end)).toEqual({
      ...{ firstName: 'Hélène', middleName: 'Marie', lastName: 'Exemple', dob: '1975-11-20' },
      ...{ street: '12 rue des Érables', city: 'Montréal', region: 'QC', postal: 'H2X 1Y4' },
      ...{ idType: 'drivers_license', idNumber: 'E1234-201175-09', idIssuer: 'QC' },
      ...{ idExpires: '2028-11-20', neverExpires: false },
    });
  });

  test('is refused when cut off', () => {
    expect(read(payload.slice(0, -12))).toBe('Only part of the barcode could be read.');
  });
});
