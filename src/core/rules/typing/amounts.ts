import { tidy, type Parsed } from './parsed';
import { plainWords } from './plain-words';
import { LIMITS } from '../../limits';
import { formatMiles, formatMoney, formatNumber } from '../../model/display';
import type { Amounts } from '../../model/entry';

interface Quantity {
  /** Words and signs that may stand beside the number. */
  unit: RegExp;
  decimals: number;
  /** In the smallest unit. */
  most: number;
  example: string;
  tooPrecise: string;
  tooLarge: string;
}

const DECIMAL = /^([1-9]\d{0,2}(?:[, ]\d{3})+|\d*)(?:\.(\d*))?$/;

/** Works on the digits, so that no amount passes through a fraction. */
function parseQuantity(typed: string, quantity: Quantity): Parsed<number> {
  const text = tidy(typed);
  if (!text) return { value: undefined };

  const number = text.replace(quantity.unit, '').trim();
  if (/^[-−(]/.test(number)) return { error: 'This can’t be negative.' };
  if (quantity.decimals > 0 && /^[\d.]*,\d\d?$/.test(number)) {
    return { error: `Use a period for decimals, such as ${quantity.example}.` };
  }

  const [, whole = '', fraction = ''] = DECIMAL.exec(number) ?? [];
  if (!whole && !fraction) return { error: `Enter a number, such as ${quantity.example}.` };
  if (/[1-9]/.test(fraction.slice(quantity.decimals))) return { error: quantity.tooPrecise };
  if (whole && fraction.length === 3)
    return { error: 'Use a comma for thousands, or leave out the extra zeros.' };

  const value = Number(
    whole.replace(/\D/g, '') + fraction.slice(0, quantity.decimals).padEnd(quantity.decimals, '0'),
  );
  return value > quantity.most ? { error: quantity.tooLarge } : { value };
}

export const quantityParser =
  (quantity: Quantity) =>
  (typed = ''): Parsed<number> =>
    parseQuantity(typed, quantity);

const countParser = (unit: RegExp, most: number) =>
  quantityParser({
    unit,
    decimals: 0,
    most,
    example: '2',
    tooPrecise: 'Enter a whole number.',
    tooLarge: `The most is ${formatNumber(most)}.`,
  });

const dollarsParser = (most: number, ofWhat: string) =>
  quantityParser({
    unit: /^(usd|us ?\$|\$)|(usd|dollars?|\$)$/gi,
    decimals: 2,
    most,
    example: '25.50',
    tooPrecise: 'Use at most two decimal places.',
    tooLarge: `The most for one ${ofWhat} is ${formatMoney(most)}.`,
  });

const parseDollars = dollarsParser(LIMITS.feeCents, 'entry');

/** A payment or an expense, to cents. */
export const parseBusinessMoney = dollarsParser(LIMITS.businessCents, 'amount');

const NO_CHARGE =
  /^(0+ )?(n ?c|no (charge|chg|fee|cost)|(fee )?waived?|none|nil|zero|free( of charge)?|comp(ed|limentary)?|courtesy|pro bono|gratis|sin (cargo|costo))$/;

/** Dollars, to cents. The usual ways of writing that nothing was charged, a ledger's -0- among them, are zero. */
export const parseMoney = (typed = ''): Parsed<number> =>
  NO_CHARGE.test(plainWords(typed)) || tidy(typed) === '-0-' ? { value: 0 } : parseDollars(typed);

/** Miles, to tenths. */
export const parseMiles = quantityParser({
  unit: /(miles?|mi\.?)$/i,
  decimals: 1,
  most: LIMITS.mileageTenths,
  example: '12.5',
  tooPrecise: 'Round to a tenth of a mile.',
  tooLarge: `The most for one entry is ${formatMiles(LIMITS.mileageTenths)} miles.`,
});

export const parseStamps = countParser(/stamps?$/i, LIMITS.stamps);
export const parsePages = countParser(/(pages?|pp?\.?)$/i, LIMITS.pages);

export const toTypedMoney = (cents: number): string => (cents / 100).toFixed(2);
export const toTypedMiles = (mileageTenths: number): string => (mileageTenths / 10).toFixed(1);

const money = { parse: parseMoney, show: toTypedMoney };

/** How each of an entry's amounts is read from a field, and written back into one. */
export const TYPED_AMOUNTS = {
  feeCents: money,
  travelFeeCents: money,
  otherFeeCents: money,
  mileageTenths: { parse: parseMiles, show: toTypedMiles },
  stampCount: { parse: parseStamps, show: (count: number) => String(count) },
} satisfies Record<keyof Amounts, unknown>;
