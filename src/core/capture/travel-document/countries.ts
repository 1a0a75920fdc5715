import { states } from 'mrz';

import { asLetters, FILLER_LIKE } from './glyphs';

const GERMANY = new RegExp(`^D${FILLER_LIKE}{2}$`);

/** Where cutting ISO's name at its bracket or comma would leave it long or ambiguous. */
const SHORT_NAMES: Record<string, string> = {
  COD: 'Democratic Republic of the Congo',
  GBR: 'United Kingdom',
  KOR: 'South Korea',
  PRK: 'North Korea',
  USA: 'United States',
  VGB: 'British Virgin Islands',
};

/** Undefined unless ICAO lists it. */
export function readCountry(text = ''): string | undefined {
  const code = GERMANY.test(text) ? 'DEU' : asLetters(text);
  return Object.hasOwn(states, code) ? code : undefined;
}

export const countryName = (code: string): string =>
  SHORT_NAMES[code] ?? (states[code] ?? code).replace(/( \(|,).*/, '');
