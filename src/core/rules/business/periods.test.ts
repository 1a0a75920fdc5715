import { chartOf } from './chart';
import { daysOfMonth, nameOfRange, rangeOf } from './periods';
import { NO_TOTALS } from './totals';

test.each([
  ['month', '2028-02-01', '2028-02-01', '2028-02-29'],
  ['quarter', '2026-12-31', '2026-10-01', '2026-12-31'],
  ['quarter', '2027-04-01', '2027-04-01', '2027-06-30'],
  ['year', '2027-01-01', '2027-01-01', '2027-12-31'],
  ['lastYear', '2027-12-31', '2026-01-01', '2026-12-31'],
])('the %s of %s runs from %s to %s', (period, today, from, to) => {
  expect(rangeOf(period, today)).toEqual({ from, to });
});

test.each([
  ['2026-01-01', '2026-12-31', '2026'],
  ['2026-07-01', '2026-09-30', 'Jul–Sep 2026'],
  ['2028-02-01', '2028-02-29', 'February 2028'],
  ['2028-02-01', '2028-02-28', 'Feb 1, 2028 – Feb 28, 2028'],
  ['2025-01-01', '2026-12-31', 'Jan 1, 2025 – Dec 31, 2026'],
  [undefined, undefined, 'All dates'],
])('%s to %s is called %s', (from, to, name) => expect(nameOfRange({ from, to })).toBe(name));

test('a month opens only those of its days that were added up', () => {
  const range = { from: '2026-01-15', to: '2026-03-10' };
  expect(['2026-01', '2026-02', '2026-03'].map((month) => daysOfMonth(month, range))).toEqual([
    { from: '2026-01-15', to: '2026-01-31' },
    { from: '2026-02-01', to: '2026-02-28' },
    { from: '2026-03-01', to: '2026-03-10' },
  ]);
});

describe('the chart', () => {
  const barsOf = (dates, range) =>
    chartOf(
      dates.map((localDate) => ({ ...NO_TOTALS, localDate, entries: 1 })),
      range,
    ).bars.map(({ name, totals }) => `${name}: ${totals.entries}`);

  test('has a bar for each month, quiet ones too', () => {
    expect(
      barsOf(['2026-11-02', '2026-11-30', '2027-01-01'], { from: '2026-10-31', to: '2027-01-01' }),
    ).toEqual(['Oct 2026: 0', 'Nov 2026: 2', 'Dec 2026: 0', 'Jan 2027: 1']);
  });

  test('goes by day within one month', () => {
    expect(barsOf(['2026-03-08'], { from: '2026-03-07', to: '2026-03-09' })).toEqual([
      'Mar 7: 0',
      'Mar 8: 1',
      'Mar 9: 0',
    ]);
  });

  test.each([{}, { from: '1900-01-01', to: '2099-12-31' }])(
    'goes by the years that have entries for %j',
    (range) => {
      expect(barsOf(['2023-05-01', '2026-05-01'], range)).toEqual([
        '2023: 1',
        '2024: 0',
        '2025: 0',
        '2026: 1',
      ]);
    },
  );
});
