import { parseDate } from '../../rules/typing/date';
import type { Parsed } from '../../rules/typing/parsed';

/** All zeros, a year of 9999, or words such as NON-EXPIRING. */
const NO_DATE = /^[0\W]+$|^9999|9999$|^(NON|NEVER|INDEF|LIFE|PERM)/i;

/**
 * Cards write the month or the year first, and not always as their version says. No month starts with
 * 19, 20 or 21, so the digits themselves tell which.
 */
export const readDate = (text = ''): Parsed<string> => parseDate(NO_DATE.test(text) ? '' : text);

export function readPostalCode(text = ''): string | undefined {
  const packed = text.replace(/[\s-]/g, '');
  if (/^0*$/.test(packed)) return undefined;

  const [, area, unit] = /^([A-Z]\d[A-Z])(\d[A-Z]\d)0*$/i.exec(packed) ?? [];
  if (area) return `${area} ${unit}`;
  const [, zip, plusFour = '0000'] = /^(\d{5})(\d{4})?\d*$/.exec(packed) ?? [];
  if (!zip) return text;
  return plusFour === '0000' ? zip : `${zip}-${plusFour}`;
}
