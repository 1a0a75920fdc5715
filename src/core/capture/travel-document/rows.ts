// A recognizer gives its lines in any order, and may split one into pieces, which stay side by side.

const MOST_PIECES = 3;

/** What may be one row of a zone. */
export interface Row {
  /** In capitals. */
  text: string;
  pieces: string[];
  /** Which lines it takes up. */
  lines: number[];
}

export const possibleRows = (lines: string[]): Row[] =>
  lines.flatMap((_, first) =>
    lines.slice(first, first + MOST_PIECES).map((_piece, more) => {
      const pieces = lines.slice(first, first + more + 1);
      return { text: pieces.join('').toUpperCase(), pieces, lines: pieces.map((_each, at) => first + at) };
    }),
  );

export const besides = (rows: Row[], taken: Row[]): Row[] =>
  rows.filter(({ lines }) => !taken.some((row) => row.lines.some((line) => lines.includes(line))));

/** Filler is often lost or doubled, so a row's length counts only where it is exactly right. */
export function likeliest(rows: Row[], width: number): Row | undefined {
  const isOff = ({ text }: Row) => Number(text.length !== width);
  const gap = ({ text }: Row) => Math.abs(text.length - width);
  return [...rows].sort(
    (one, other) =>
      isOff(one) - isOff(other) || one.pieces.length - other.pieces.length || gap(one) - gap(other),
  )[0];
}
