import fc from 'fast-check';

import { parseMiles, parseMoney, parseStamps, toTypedMoney } from './amounts';
import { parseDate, toTypedDate } from './date';
import { formatDate, formatMoney } from '../../model/display';

test.each([
  '3/7/2031',
  '03-07-2031',
  '03072031',
  '20310307',
  '2031-03-07',
  'Mar 7, 2031',
  ' MARCH  7th 2031 ',
  '07MAR2031',
  '3.7.2031',
  'Friday, March 7, 2031',
  '３/７/２０３１',
])('%j is 7 March 2031', (typed) => {
  expect(parseDate(typed)).toEqual({ value: '2031-03-07' });
});

test.each([
  ['3/7/31', /four digits/],
  ['030731', /four digits/],
  ['2/30/2031', /no such date/],
  ['25/12/2031', /month\/day\/year/],
  ['Marchy 7 2031', /no such date/],
  ['3/7/1031', /year/],
  ['soon', /month\/day\/year/],
  ['//', /month\/day\/year/],
])('the date %j is refused with its cause', (typed, cause) => {
  expect(parseDate(typed).error).toMatch(cause);
});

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
  const day = fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(day, fc.integer({ min: 0, max: 100_000 }), (date, cents) => {
      const iso = date.toISOString().slice(0, 10);
      expect([toTypedDate(iso), formatDate(iso)].map((text) => parseDate(text).value)).toEqual([iso, iso]);
      expect([toTypedMoney(cents), formatMoney(cents)].map((text) => parseMoney(text).value)).toEqual([
        cents,
        cents,
      ]);
    }),
    { seed: 1 },
  );
});
