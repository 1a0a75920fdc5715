import fc from 'fast-check';

import { parseLicenseBarcode } from '.';
import { card, read, TRACKS, WHOLE } from './__tests__/cards';
import { SAMPLE_LICENSES } from '../../../../dev/samples/licenses';

const cutsOf = (payload, length = payload.length) =>
  Array.from({ length }, (_, index) => payload.slice(0, index));
const accepted = (payloads) => payloads.filter((payload) => parseLicenseBarcode(payload).ok);

describe.each([1, 3, 10])('a barcode of version %i that is cut off', (version) => {
  const payload = card({ DAH: 'APT 2', DCU: 'JR' }, { version });
  const end = payload.indexOf('\rZX') + 1;

  test('is refused wherever the cut falls in the holder’s data', () => {
    expect(accepted(cutsOf(payload, end))).toEqual([]);
    expect(read(payload.slice(0, end - 9))).toBe('Only part of the barcode could be read.');
  });

  test('loses nothing when only the issuer’s own data is cut', () => {
    expect(read(payload.slice(0, -3))).toEqual({ ...WHOLE, unit: 'APT 2', suffix: 'JR' });
  });

  test.each(['\n', '\r', '\r\n', ''])(
    'has every field or is refused, with %j for each separator',
    (separator) => {
      const damaged = card({}, { version }).replace(/[\r\n]/g, separator);
      const readings = accepted(cutsOf(damaged)).map(read);
      expect(readings.length).toBeGreaterThan(0);
      for (const reading of readings) expect(reading).toEqual(WHOLE);
    },
  );
});

test('magnetic tracks that are cut off are refused', () => {
  expect(accepted(cutsOf(TRACKS[1] + TRACKS[2]))).toEqual([]);
});

test.each([
  ['nothing', ''],
  ['the card’s stock number', '20417003318821'],
  ['a boarding pass', SAMPLE_LICENSES.notALicense.payload],
  ['a link', 'https://example.com/?ID=6360141000'],
  ['a summary of a license', 'DL Quill Nora'],
  [
    'a vehicle registration',
    '@\n\x1e\rAAMVA6360140102VH00390031RG00700016VHVAD5XYZT3LB0DG000417\nVAL2013\rRGRAG20281120\r',
  ],
  ['more than a barcode holds', card({ DCK: '7'.repeat(3_000) })],
])('%s is no license', (_, payload) => {
  expect(read(payload)).toBe('This barcode is not from a driver’s license or state ID.');
});

test.each([{ DBA: '02302028' }, { DBB: '1120' }, { DBD: 'MMDDCCYY' }, { DCS: '' }, { DAQ: undefined }])(
  'a card with %p is refused as damaged',
  (elements) => expect(read(card(elements))).toBe('The details in this barcode are damaged.'),
);

test('the parser never throws, and what it accepts names a person and a number', () => {
  const cards = [1, 3, 10].map((version) => card({}, { version }));
  const starts = [
    '',
    Object.values(TRACKS).join(''),
    ...cards,
    ...cards.map((one) => one.replaceAll('\n', '')),
  ];
  const noise = fc.oneof(
    fc.string({ unit: 'binary' }),
    fc.string({ unit: fc.constantFrom(...'\0\n\r ,$^?(*\\09', 'DAA', 'DBB', 'DCS', 'DL', 'ZXZX') }),
  );
  const splices = fc.array(fc.tuple(fc.nat(300), fc.nat(12), noise), { maxLength: 4 });
  fc.assert(
    fc.property(fc.constantFrom(...starts), splices, (start, edits) => {
      const payload = edits.reduce(
        (text, [at, cut, added]) => text.slice(0, at) + added + text.slice(at + cut),
        start,
      );
      const reading = parseLicenseBarcode(payload);
      expect(reading.ok ? reading.fields.lastName && reading.fields.idNumber : reading.reason).toBeTruthy();
    }),
    { seed: 417, numRuns: 3_000 },
  );
});
