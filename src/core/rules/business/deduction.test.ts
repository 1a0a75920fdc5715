import { deductionLines } from './deduction';
import { parseRate, ratePeriodOf } from './mileage-rates';

test.each([
  ['2023-12-31', undefined],
  ['2024-01-01', 670],
  ['2025-12-31', 700],
  ['2026-01-01', 725],
  ['2026-06-30', 725],
  ['2026-07-01', 760],
  ['2099-01-01', undefined],
])('a trip on %s takes the IRS rate %s', (date, rate) => expect(ratePeriodOf(date, {}).rate).toBe(rate));

test('the notary’s own rate fills in for its year, and never replaces the IRS’s', () => {
  const own = { 2026: 999, 2098: 780 };
  expect(ratePeriodOf('2098-05-01', own)).toMatchObject({ rate: 780, official: false });
  expect(ratePeriodOf('2026-05-01', own)).toMatchObject({ rate: 725, official: true });
  expect(ratePeriodOf('2099-05-01', own).rate).toBeUndefined();
});

test('the miles of each rate are added up before they are rounded to cents', () => {
  const trips = [
    ['2025-06-01', 0],
    ['2026-06-28', 10],
    ['2026-06-29', 10],
    ['2026-06-30', 10],
    ['2026-07-01', 1],
    ['2099-01-01', 55],
  ].map(([localDate, mileageTenths]) => ({ localDate, mileageTenths }));
  expect(deductionLines(trips, {})).toMatchObject([
    { rate: 725, mileageTenths: 30, cents: 218 },
    { rate: 760, mileageTenths: 1, cents: 8 },
    { rate: undefined, mileageTenths: 55, cents: 0 },
  ]);
});

test.each([
  '72.5',
  ' 72.50 ',
  '72.5¢',
  '72.5 Cents per mile',
  '72.5c/mi',
  '$0.725',
  '.725',
  '$ .725 a mile',
  '0.7250',
])('%j is 72.5 cents a mile', (typed) => expect(parseRate(typed)).toEqual({ value: 725 }));

test.each([
  ['725', 'in cents'],
  ['7.25', 'in cents'],
  ['0', 'in cents'],
  ['72.55', 'in cents'],
  ['72,5', 'period'],
  ['-70', 'negative'],
  ['seventy', 'number'],
])('%j is refused as a rate', (typed, cause) => {
  expect(parseRate(typed)).toEqual({ error: expect.stringContaining(cause) });
});
