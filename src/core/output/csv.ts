import { unparse } from 'papaparse';

import { toUtf8 } from '../bytes';
import { chunksOf } from '../lists';
import type { OutgoingFile } from '../ports/output';
import { toTypedMoney } from '../rules/typing/amounts';

export type CsvRow = (string | number | undefined)[];
/** Cells by their column's name. */
export type CsvRecord = Record<string, CsvRow[number]>;

const ROWS_PER_WRITE = 500;

// Papa Parse's own pattern misses a formula that follows a space or runs over several lines.
const FORMULA = /^(\s*[=+\-@＝＋－＠]|[\t\r\n])/;

/** Whole lines, so that a file can be written a page at a time. No cell can run as a formula. */
export const csvLines = (rows: CsvRow[]): string =>
  rows.length > 0 ? `${unparse(rows, { escapeFormulae: FORMULA })}\r\n` : '';

/** Starts a file. Without the byte order mark, Excel garbles accents. */
export const csvHeader = (columns: string[]): string => `\uFEFF${csvLines([columns])}`;

export const csvRecords = (columns: string[], records: CsvRecord[]): string =>
  csvLines(records.map((record) => columns.map((column) => record[column])));

/** As text, a minus sign would be escaped like a formula, and the column would not add up. */
export const moneyCell = (cents: number): string | number => (cents < 0 ? cents / 100 : toTypedMoney(cents));

export const csvFile = (name: string, columns: string[], records: CsvRecord[]): OutgoingFile => ({
  name,
  mimeType: 'text/csv',
  async produce(write) {
    await write(toUtf8(csvHeader(columns)));
    for (const some of chunksOf(records, ROWS_PER_WRITE)) await write(toUtf8(csvRecords(columns, some)));
  },
});
