import { parse } from 'papaparse';

import { booksFrom } from '../books';
import { readTaxYear } from '../tax-year';

export const taxesOf = (books, year) => readTaxYear(books, year, async () => {});

export async function viewerOf(phone) {
  const source = await phone.viewer();
  return booksFrom(source, source.items);
}

export async function readCsv(file) {
  const chunks = [];
  await file.produce(async (chunk) => void chunks.push(chunk));
  const text = Buffer.concat(chunks).toString();
  const rows = parse(text, { header: true, skipEmptyLines: true }).data;
  /** In cents, or in tenths. */
  const sum = (column, per = 100) =>
    rows.reduce((total, row) => total + Math.round(Number(row[column]) * per), 0);
  return { text, rows, sum };
}
