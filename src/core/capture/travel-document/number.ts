import { checksOut } from './check-digits';
import { asDigits, lookAlikesOf } from './glyphs';
import type { Zone } from './zone';

/** These only choose among readings that the check digit allows. A number of another shape is still read. */
const USUAL_SHAPES: Record<string, RegExp> = {
  BRA: /^[A-Z]{2}\d{6}$/,
  CAN: /^([A-Z]{2}\d{6}|[A-Z]\d{6}[A-Z]{2})$/,
  CHN: /^(E[A-HJ-NP-Z\d]|G\d)\d{7}$/,
  DEU: /^[CFGHJK][CFGHJ-NPRTV-Z\d]{8}$/,
  GBR: /^\d{9}$/,
  IND: /^[A-Z]\d{7}$/,
  MEX: /^[A-Z]\d{8}$/,
  PHL: /^[A-Z]\d{7}[A-Z]$/,
  SLV: /^[A-Z]\d{8}$/,
  USA: /^[ACXY\d]\d{8}$/,
};
/** For any other issuer, a number that fails its check digit is repaired only toward this. */
const LETTERS_THEN_DIGITS = /^[A-Z]{0,3}\d{5,}$/;
/** Each further repair gives a wrong number another chance to pass. */
const MOST_REPAIRS = 3;

interface Spelling {
  text: string;
  repairs: number;
}

const spellingsOf = (seen: string): Spelling[] =>
  [...seen].reduce(
    (starts, glyph) =>
      lookAlikesOf(glyph)
        .flatMap((meant) =>
          starts.map(({ text, repairs }) => ({
            text: text + meant,
            repairs: repairs + Number(meant !== glyph),
          })),
        )
        .filter(({ repairs }) => repairs <= MOST_REPAIRS),
    [{ text: '', repairs: 0 }],
  );

const addsALetter = (seen: string, text: string) =>
  [...text].some((glyph, at) => glyph !== seen[at] && /[A-Z]/.test(glyph));
const resembles = (one: string, other: string) =>
  one.length === other.length && [...one].filter((glyph, at) => glyph !== other[at]).length <= MOST_REPAIRS;

/**
 * The reading that agrees with the check digit and, by preference, is also printed on the page or has the
 * issuer's usual shape. Undefined where there is none, or two are as likely.
 */
export function readNumber(
  { number, country }: Zone,
  printedWords: string[],
): { idNumber: string; sure: boolean } | undefined {
  const [seen, checkDigit] = [number.slice(0, -1).replace(/^(.{8})..$/, '$1<'), asDigits(number.slice(-1))];
  const shape = USUAL_SHAPES[country];
  const likely = spellingsOf(seen).flatMap(({ text, repairs }) => {
    const idNumber = text.replace(/<+$/, '');
    const usual = !!shape?.test(idNumber);
    const printed = printedWords.includes(idNumber);
    const support = 2 * Number(usual) + 2 * Number(printed) + Number(!repairs);
    const plain = !shape && LETTERS_THEN_DIGITS.test(idNumber) && !addsALetter(seen, text);
    return !idNumber.includes('<') && idNumber && (support || plain)
      ? { text, repairs, idNumber, usual, printed, support }
      : [];
  });

  const agreeing = likely
    .filter(({ text }) => checksOut('documentNumber', text + checkDigit))
    .sort((one, other) => other.support - one.support || one.repairs - other.repairs);
  const [best, ...rivals] = agreeing;
  if (!best || (rivals[0]?.support === best.support && rivals[0].repairs === best.repairs)) return undefined;

  const { idNumber, usual, printed, repairs } = best;
  if (printed) return { idNumber, sure: (usual || !shape) && rivals.every((rival) => rival.repairs > 0) };
  // Where the page bears out a reading that fails, it is the check digit that was misread.
  if (repairs && likely.some((reading) => reading.printed)) return undefined;
  const disputed =
    rivals.some((rival) => rival.usual) || printedWords.some((word) => resembles(word, idNumber));
  return { idNumber, sure: usual && !repairs && !disputed };
}
