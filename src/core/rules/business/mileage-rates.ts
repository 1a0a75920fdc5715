import { yearOf } from './periods';
import type { Profile } from '../../model/settings';
import { quantityParser } from '../typing/amounts';
import { tidy, type Parsed } from '../typing/parsed';

export type OwnRates = Profile['mileageRates'];

export interface RatePeriod {
  from: string;
  to: string;
  /** Tenths of a cent a mile. Absent where neither the IRS's nor the notary's own is known. */
  rate?: number;
  official: boolean;
}

export const IRS_RATES_PAGE = 'https://www.irs.gov/tax-professionals/standard-mileage-rates';

/** The IRS standard rate for business miles. No period runs over the end of a year. */
const IRS_RATES = [
  { from: '2024-01-01', to: '2024-12-31', rate: 670 },
  { from: '2025-01-01', to: '2025-12-31', rate: 700 },
  { from: '2026-01-01', to: '2026-06-30', rate: 725 },
  { from: '2026-07-01', to: '2026-12-31', rate: 760 },
];

export function ratePeriodOf(localDate: string, ownRates: OwnRates): RatePeriod {
  const official = IRS_RATES.find(({ from, to }) => from <= localDate && localDate <= to);
  if (official) return { ...official, official: true };
  const year = yearOf(localDate);
  return { from: `${year}-01-01`, to: `${year}-12-31`, rate: ownRates[year], official: false };
}

export const toTypedRate = (rate: number): string => String(rate / 10);

const LEAST_RATE = 100;
const IN_CENTS = 'Enter the rate in cents, such as 72.5.';

const parseCents = quantityParser({
  unit: /(¢|cents?|c)$/i,
  decimals: 1,
  most: 2_000,
  example: '72.5',
  tooPrecise: IN_CENTS,
  tooLarge: IN_CENTS,
});

/** Cents a mile, or the same as a part of a dollar: "72.5¢" and "$0.725 per mile" are one rate. */
export function parseRate(typed = ''): Parsed<number> {
  const text = tidy(typed).replace(/ ?(\/|per|a) ?(mile|mi)\.?$/i, '');
  const partOfDollar = /^\$? ?0?\.(\d{1,3})0*$/.exec(text)?.[1];
  const rate = partOfDollar ? { value: Number(partOfDollar.padEnd(3, '0')) } : parseCents(text);
  return rate.value !== undefined && rate.value < LEAST_RATE ? { error: IN_CENTS } : rate;
}
