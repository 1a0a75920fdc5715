/** English, Spanish, French, Portuguese, German and Italian, without accents. */
const NAMES = [
  'january enero janvier janeiro januar janner gennaio',
  'february febrero fevrier fevereiro februar feber febbraio',
  'march marzo mzo mars marco marz maerz mrz',
  'april abril avril aprile',
  'may mayo mai maio maggio',
  'june junio juin junho juni giugno',
  'july julio juillet julho juli luglio',
  'august agosto agto aout',
  'september septiembre setiembre septembre setembro settembre',
  'october octubre octobre outubro oktober ottobre',
  'november noviembre novembre novembro',
  'december diciembre decembre dezembro dezember dicembre',
].map((names) => names.split(' '));

const SHORTEST_ABBREVIATION = 3;

const monthsCalled = (word: string): number[] =>
  word.length < SHORTEST_ABBREVIATION
    ? []
    : NAMES.flatMap((names, at) => (names.some((name) => name.startsWith(word)) ? at + 1 : []));

/**
 * The month, from 1, that a folded word names. A passport names it twice, as in "ene/jan": the two must
 * agree, but one may be in a language that is not listed here.
 */
export function monthNamed(name: string): number | undefined {
  const [first = [], ...others] = name
    .split('/')
    .map(monthsCalled)
    .filter((months) => months.length > 0);
  const agreed = first.filter((month) => others.every((months) => months.includes(month)));
  return agreed.length === 1 ? agreed[0] : undefined;
}
