import fc from 'fast-check';

import { parseDate, toTypedDate } from './date';
import { parseDateRange } from './date-range';

const today = '2027-01-08';
const abroad = { field: 'idExpires', today, foreignId: true };

test.each([
  '3/7/2031',
  '03-07-2031',
  '03072031',
  '20310307',
  '2031-03-07',
  'Mar 7, 2031',
  ' MARCH  7th 2031 ',
  '07MAR2031',
  '07/Mar/2031',
  '2031MAR07',
  '3.7.2031',
  'Friday, March 7, 2031',
  'this 7th day of March, 2031',
  'EXP 03/07/2031',
  '３/７/２０３１',
  '2031年3月7日',
])('%j is 7 March 2031', (typed) => {
  expect(parseDate(typed)).toEqual({ value: '2031-03-07' });
});

test.each([
  ['3/7/31', /four digits/],
  ['030731', /four digits/],
  ['2/30/2031', /no such date/],
  ['25/12/2031', /month\/day\/year/],
  ['Marchy 7 2031', /name of the month/],
  ['07 JUI 2031', /name of the month/],
  ['07 MAR/NOV 2031', /name of the month/],
  ['3/7/1031', /year/],
  ['March 2031', /month\/day\/year/],
  ['today', /month\/day\/year/],
  ['soon', /month\/day\/year/],
  ['//', /month\/day\/year/],
])('with nothing else known, %j is refused with its cause', (typed, cause) => {
  expect(parseDate(typed).error).toMatch(cause);
});

test.each(['en', 'es', 'fr', 'pt', 'de', 'it'])(
  'every month is read as the language %s writes it',
  (language) => {
    for (const month of ['long', 'short']) {
      const written = new Intl.DateTimeFormat(language, {
        day: 'numeric',
        month,
        year: 'numeric',
        timeZone: 'UTC',
      });
      for (let at = 0; at < 12; at++) {
        const date = new Date(Date.UTC(2031, at, 7));
        expect(parseDate(written.format(date), abroad).value).toBe(date.toISOString().slice(0, 10));
      }
    }
  },
);

test.each([
  ['07 MAR/MARS 31', '2031-03-07'],
  ['07 AUG /AOÛT 31', '2031-08-07'],
  ['07 JUL/JUI 31', '2031-07-07'],
  ['07 DIC./DEC. 2031', '2031-12-07'],
  ['07 OUT-OCT 2031', '2031-10-07'],
  ['07 GIU/JUN/JUIN 2031', '2031-06-07'],
  ['07 STY/JAN 2031', '2031-01-07'],
  ['07 БЕР/MAR 31', '2031-03-07'],
  ['07 11月/NOV 2031', '2031-11-07'],
  ['1er févr. 2031', '2031-02-01'],
  ['1º de mayo del 2031', '2031-05-01'],
  ['25 12 2031', '2031-12-25'],
  ['25122031', '2031-12-25'],
  ['12/25/31', '2031-12-25'],
  ['04/04/2030', '2030-04-04'],
  ['2031/03/07', '2031-03-07'],
])('%j on a foreign ID is %s', (typed, value) => expect(parseDate(typed, abroad)).toEqual({ value }));

test.each([
  ['idExpires', '3/7/31', '2031-03-07'],
  ['idExpires', '3/7/68', '2068-03-07'],
  ['idIssued', '060219', '2019-06-02'],
  ['dob', '3/7/31', '1931-03-07'],
  ['dob', 'Feb 29, ’00', '2000-02-29'],
  ['docDate', '1/8/27', '2027-01-08'],
  ['docDate', '1/8/98', '1998-01-08'],
  ['docDate', 'Today', '2027-01-08'],
  ['docDate', 'yesterday', '2027-01-07'],
  [undefined, 'tomorrow', '2027-01-09'],
])('the %s %j is %s', (field, typed, value) => expect(parseDate(typed, { field, today })).toEqual({ value }));

test.each([
  ['07 03 2031', abroad, ['2031-03-07', '2031-07-03']],
  ['07032031', abroad, ['2031-03-07', '2031-07-03']],
  ['7.3.31', abroad, ['2031-03-07', '2031-07-03']],
  ['31/03/07', abroad, ['2007-03-31', '2031-03-07']],
  ['5/5/20', { field: 'dob', today }, ['1920-05-05', '2020-05-05']],
  ['13/07/2031', { today }, ['2031-07-13']],
])('%j is asked about, not guessed', (typed, context, readings) => {
  expect(parseDate(typed, context)).toEqual({
    error: expect.stringContaining(`${readings.map(toTypedDate).join(' or ')}?`),
    readings,
  });
});

test('a short year that fits no century is refused', () => {
  expect(parseDate('6/2/29', { field: 'idIssued', today }).error).toMatch(/four digits/);
});

test('a range of dates takes short years too', () => {
  expect(parseDateRange({ from: '1/1/26', to: 'today' }, today).range).toEqual({
    from: '2026-01-01',
    to: today,
  });
});

test('a date that the app shows reads back the same, on any ID', () => {
  const day = fc.date({ min: new Date('1900-01-01'), max: new Date('2199-12-31'), noInvalidDate: true });
  fc.assert(
    fc.property(day, fc.constantFrom(undefined, abroad, { field: 'dob', today }), (date, context) => {
      const value = date.toISOString().slice(0, 10);
      expect(parseDate(toTypedDate(value), context)).toEqual({ value });
    }),
    { seed: 1 },
  );
});
