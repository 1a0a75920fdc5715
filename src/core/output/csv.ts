import { unparse } from 'papaparse';

export type CsvRow = (string | number | undefined)[];

// Papa Parse's own pattern misses a formula that follows a space or runs over several lines.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Whole lines, so that a file can be written a page at a time. No cell can run as a formula. */
export const csvLines = (rows: CsvRow[]): string =>
  rows.length > 0 ? `${unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';

/** Starts a file. Without the byte order mark, Excel garbles accents. */
export const csvHeader = (columns: string[]): string => `\uFEFF${csvLines([columns])}`;
