import fc from 'fast-check';

import { parseMiles, parseMoney, parseStamps, toTypedMoney } from './amounts';
import { formatMoney } from '../../model/display';

test.each([
  'N/C',
  'nc',
  'n.c.',
  'No Charge',
  'no fee',
  'Fee waived.',
  '$0.00 (waived)',
  'FREE',
  'pro-bono',
  '-0-',
])('the fee %j is no charge', (typed) => expect(parseMoney(typed)).toEqual({ value: 0 }));

test.each([
  ['$1,000', 100_000],
  ['25', 2500],
  [' 25.5 ', 2550],
  ['$ .5', 50],
  ['19.99 USD', 1999],
  ['0', 0],
  ['25.', 2500],
  ['', undefined],
])('%j is %s cents', (typed, value) => {
  expect(parseMoney(typed)).toEqual({ value });
});

test.each([
  ['1000.01', /most/],
  ['-5', /negative/],
  ['25,50', /period/],
  ['1.005', /two decimal/],
  ['1.000', /thousands/],
  ['fifteen', /Enter a number/],
  ['N/A', /Enter a number/],
  ['$10 waived', /Enter a number/],
  ['1e3', /Enter a number/],
  ['2 5', /Enter a number/],
  ['$', /Enter a number/],
])('the amount %j is refused with its cause', (typed, cause) => {
  expect(parseMoney(typed).error).toMatch(cause);
});

test('miles are tenths and stamps are whole', () => {
  expect(parseMiles('12.50 mi')).toEqual({ value: 125 });
  expect(parseMiles('12.55').error).toMatch(/tenth/);
  expect(parseStamps('99')).toEqual({ value: 99 });
  expect(parseStamps('100').error).toMatch(/99/);
  expect(parseStamps('1.5').error).toMatch(/whole/);
});

test('whatever the app shows can be typed back', () => {
  fc.assert(
    fc.property(fc.integer({ min: 0, max: 100_000 }), (cents) => {
      expect([toTypedMoney(cents), formatMoney(cents)].map((text) => parseMoney(text).value)).toEqual([
        cents,
        cents,
      ]);
    }),
    { seed: 1 },
  );
});
