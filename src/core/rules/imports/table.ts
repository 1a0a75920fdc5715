import { parse } from 'papaparse';

import { looksLikeDate } from './cells';
import { headingScore } from './columns';
import { ExplainedError } from '../../errors';
import { LIMITS } from '../../limits';
import { formatNumber } from '../../model/display';
import { cleanLine } from '../typing/text';

export interface Line {
  /** As a spreadsheet numbers it. */
  row: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  /** What stands above the headings. */
  titles: Line[];
  /** Without the blank ones. */
  lines: Line[];
}

const DELIMITERS = [',', ';', '\t', '|'];
const LINES_TO_FIND_HEADINGS = 50;
/** A title can give a date or two. More than that are acts. */
const DATED_TITLES = 2;
/** Excel reads this line, and does not show it. */
const DELIMITER_LINE = /^\uFEFF?"?sep=."?\n/i;
/** How an export keeps Excel from dropping a leading zero. */
const QUOTED_FORMULA = /^="([^"]*)"$/;

export const IMPORT_LIMIT = `${formatNumber(LIMITS.importRows)} rows and ${LIMITS.importBytes / 1e6} MB`;

export const tooLarge = () =>
  new ExplainedError(
    `A file can have up to ${IMPORT_LIMIT}. Split this one, such as by year, and import each part.`,
  );

/** Stops after `most` lines, or at a row whose quotes do not pair up. */
function linesOf(text: string, delimiter: string, most: number) {
  const lines: Line[] = [];
  let row = 0;
  let brokenRow: number | undefined;
  parse<string[]>(text, {
    delimiter,
    // Its fast mode splits the whole text before the first step.
    fastMode: false,
    step({ data, errors }, parser) {
      row++;
      const cells = data.map((cell) => cell.trim().replace(QUOTED_FORMULA, '$1'));
      if (errors.length > 0) brokenRow = row;
      else if (cells.some(Boolean)) lines.push({ row, cells });
      if (brokenRow || lines.length === most) parser.abort();
    },
  });
  return { lines, brokenRow };
}

const filled = ({ cells }: Line) => cells.filter(Boolean).length;

/** `at` is -1 where there are none. */
function findHeadings(first: Line[]): { at: number; score: number } {
  const lines = first.map((line) => ({ ...line, cells: line.cells.slice(0, LIMITS.importColumns) }));
  const dated = lines.flatMap((line, at) => (filled(line) > 1 && line.cells.some(looksLikeDate) ? at : []));
  const scores = lines
    .slice(0, dated[DATED_TITLES + 1])
    .map(({ cells }, at) => (dated.includes(at) ? 0 : headingScore(cells)));
  const score = Math.max(0, ...scores);
  if (score > 1) return { at: scores.indexOf(score), score };

  const at = (dated[0] ?? 1) - 1;
  const above = lines[at];
  return { at: above && filled(above) > 1 ? at : -1, score: Math.sign(dated.length) };
}

/** A spreadsheet whose whole columns were formatted saves a million empty rows. */
function withoutBlankEnd(text: string): string {
  let end = text.length;
  while (end > 0 && ',;\t\r\n'.includes(text.charAt(end - 1))) end--;
  return text.slice(0, end);
}

/** A, B … Z, AA */
const lettersOf = (at: number): string =>
  (at >= 26 ? lettersOf(Math.floor(at / 26) - 1) : '') + String.fromCharCode(65 + (at % 26));

export function tableOf(file: string): Table {
  if (file.length > LIMITS.importBytes) throw tooLarge();
  if (/[\0\uFFFD]/.test(file)) {
    throw new ExplainedError(
      'This file is not CSV text in UTF-8. Open it in your spreadsheet app, and save it as “CSV UTF-8”.',
    );
  }
  const text = withoutBlankEnd(file).replace(/\r\n?/g, '\n').replace(DELIMITER_LINE, '');

  // Counting separators is misled by titles and decimal commas. The right one is that which yields headings.
  const { delimiter, at } = DELIMITERS.map((each) => ({
    delimiter: each,
    ...findHeadings(linesOf(text, each, LINES_TO_FIND_HEADINGS).lines),
  })).reduce((best, other) => (other.score > best.score ? other : best));

  const { lines: all, brokenRow } = linesOf(text, delimiter, at + LIMITS.importRows + 2);
  if (brokenRow) {
    throw new ExplainedError(
      `Row ${brokenRow} has a stray quotation mark, so the rows can’t be told apart. Remove it, and try again.`,
    );
  }
  const lines = all.slice(at + 1);
  if (lines.length > LIMITS.importRows) throw tooLarge();
  if (lines.length === 0) throw new ExplainedError('This file has no rows to import.');

  const named = all[at]?.cells;
  const used = all
    .slice(Math.max(at, 0))
    .reduce((most, { cells }) => Math.max(most, cells.findLastIndex(Boolean) + 1), 0);
  const length = Math.min(used, named?.length ?? used);
  if (length > LIMITS.importColumns)
    throw new ExplainedError(`A file can have up to ${LIMITS.importColumns} columns.`);
  const headings = Array.from(
    { length },
    (_, column) =>
      cleanLine(named?.[column]?.slice(0, LIMITS.fieldCharacters)) || `Column ${lettersOf(column)}`,
  );
  return { headings, titles: all.slice(0, Math.max(at, 0)), lines };
}
