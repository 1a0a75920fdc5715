import type { Header } from './header';
import { splitRunTogether } from './run-together';

const SEPARATORS = /[\0-\x1f]+ */;
const ELEMENT = /^D[A-Z]{2}/;
const FEWEST_ELEMENTS = 4;
/** A line this long that is no element is other data, such as Illinois's encrypted address. */
const OTHER_DATA = /^(Z[A-Z]|.{8})/;
const PLACEHOLDER = /^(NONE|UNAVL|UNAVAIL(ABLE)?|N\/A|NMN)?$/i;
/** Elements whose length shows that nothing was cut from them. */
const VISIBLY_WHOLE = /^(DB[ABD](\d\D?){8}|DA[JO][A-Z]{2}|DA[KP](\d{5}\D?\d{4}|[A-Z]\d[A-Z] ?\d[A-Z]\d))/;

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
  const { body, otherSubfiles, claimedLength, version } = header;
  const separated = body.split(SEPARATORS).filter((line) => ELEMENT.test(line)).length >= FEWEST_ELEMENTS;
  const text = beforeNextSubfile(header, separated);
  const lines = separated ? text.split(SEPARATORS) : splitRunTogether(text, version);
  if (!lines) return undefined;

  const trailing = lines.slice(lines.findLastIndex((line) => ELEMENT.test(line)) + 1);
  const ended =
    text !== body ||
    trailing.some((line) => OTHER_DATA.test(line)) ||
    // A carriage return ends the subfile, unless a reader put one after every element.
    /^[^\r]*\r\s*$/.test(text) ||
    (otherSubfiles.length === 0 && [0, 1].includes(claimedLength - text.length));

  const elements = lines.filter((line) => ELEMENT.test(line));
  const open = !ended && trailing.length === 0 && !VISIBLY_WHOLE.test(elements.at(-1) ?? '');
  const unfinished = open ? elements.pop()?.slice(0, 3) : undefined;
  return { values: valuesOf(elements), ended, unfinished };
}

function beforeNextSubfile({ body, otherSubfiles }: Header, separated: boolean): string {
  const type = otherSubfiles.find((other) => other.startsWith('Z'));
  // A reader that acts as a keyboard types the terminator, Ctrl-M, as an M.
  const start = type ? body.search(`${separated ? 'M?' : ''}${type}${type}[A-Z]`) : -1;
  return start < 0 ? body : body.slice(0, start);
}

function valuesOf(elements: string[]): Subfile['values'] {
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
