import type { Header } from './header';
import { splitRunTogether, withLineBreaks } from './run-together';

const SEPARATORS = /[\0-\x1f]+ */;
const ELEMENT = /^D[A-Z]{2}/;
const FEWEST_ELEMENTS = 4;
const NAME_OR_PLACE = /^(DA[A-DGILN]|DC[ST])/;
const DATE_OR_POSTAL_CODE = /DB[AB]\d{4}|DA[KP]\w\d/;
/** A line this long that is no element is other data, such as Illinois's encrypted address. */
const OTHER_DATA = /^(Z[A-Z]|.{8})/;
const PLACEHOLDER = /^(NONE|UNAVL|UNAVAIL(ABLE)?|N\/A|NMN)?$/i;
/** Elements whose length shows that nothing was cut from them. */
const VISIBLY_WHOLE = /^(DB[ABD](\d\D?){8}|DA[JO][A-Z]{2}|DA[KP](\d{5}\D?\d{4}|[A-Z]\d[A-Z] ?\d[A-Z]\d)) *$/;

export interface Subfile {
  /** By element code. One that is empty or holds a placeholder is there, without a value. */
  values: Map<string, string | undefined>;
  /** The end of the subfile was seen, so an element that is missing is not on the card. */
  ended: boolean;
  /** The code of a last element that may have lost its end. It is not in `values`. */
  unfinished?: string;
}

/** Undefined when the elements cannot be told apart. */
export function readSubfile(header: Header): Subfile | undefined {
  const { ownSubfile, claimedLength } = header;
  const body = withLineBreaks(header.body);
  const separated = body.split(SEPARATORS).filter((line) => ELEMENT.test(line)).length >= FEWEST_ELEMENTS;
  const text = ownSubfile ? beforeSubfile(ownSubfile, body, separated) : body;
  const lines = separated ? text.split(SEPARATORS) : splitRunTogether(text);
  if (!lines) return undefined;

  const trailing = lines.slice(lines.findLastIndex((line) => ELEMENT.test(line)) + 1);
  const ended =
    text !== body ||
    trailing.some((line) => OTHER_DATA.test(line)) ||
    // A carriage return ends the subfile, unless a reader put one after every element.
    /^[^\r]*\r\s*$/.test(text) ||
    (!ownSubfile && [0, 1].includes(claimedLength - text.length));

  const elements = lines.filter((line) => ELEMENT.test(line));
  const open = !ended && trailing.length === 0 && !VISIBLY_WHOLE.test(elements.at(-1) ?? '');
  const unfinished = open ? elements.pop()?.slice(0, 3) : undefined;
  return { values: valuesOf(elements), ended, unfinished };
}

/** A subfile opens with its type twice, as in ZIZIA. So does the middle of AZIZIAN. */
function beforeSubfile(type: string, body: string, separated: boolean): string {
  // A reader that acts as a keyboard types the terminator, Ctrl-M, as an M.
  const openings = body.matchAll(new RegExp(`${separated ? 'M?' : ''}${type}${type}[A-Z]`, 'g'));
  const opening = [...openings].find(({ index }) => {
    const before = body.slice(0, index);
    return separated
      ? !NAME_OR_PLACE.test(before.split(SEPARATORS).at(-1) ?? '')
      : DATE_OR_POSTAL_CODE.test(before) && !DATE_OR_POSTAL_CODE.test(body.slice(index));
  });
  return body.slice(0, opening?.index);
}

export function valuesOf(elements: string[]): Subfile['values'] {
  const values: Subfile['values'] = new Map();
  for (const element of elements) {
    const code = element.slice(0, 3);
    const padded = element.slice(3).trim();
    // Ontario ends values with a comma. In a full name, commas hold the places of its parts.
    const value = code === 'DAA' ? padded : padded.replace(/\s*,$/, '');
    values.set(code, values.get(code) ?? (PLACEHOLDER.test(value) ? undefined : value));
  }
  return values;
}
