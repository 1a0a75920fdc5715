import { csvHeader, csvLines } from './csv';
import { distinct } from '../lists';
import { PAPER_BOOK } from '../model/earlier';
import type { ItemReader } from '../model/items';
import { importedRows } from '../rules/imports/earlier';

/** A heading that a file has twice is numbered, so that no cell is lost. */
const unique = (headings: string[]) =>
  headings.map((heading, at) => (headings.indexOf(heading) < at ? `${heading} (column ${at + 1})` : heading));

/** Oldest first: how each row was read, then its cells as written. Undefined where there are none. */
export async function importedRowsCsv(items: ItemReader): Promise<string | undefined> {
  const rows = [...(await importedRows(items))].reverse();
  if (rows.length === 0) return undefined;
  const headingsOf = new Map(
    distinct(rows.map(({ file }) => file)).map((file) => [file, unique(file.headings)]),
  );
  const headings = distinct([...headingsOf.values()].flat());
  const lines = rows.map(({ file, row }) => [
    ...[row.localDate, row.lastName, file.fileName, row.row],
    ...headings.map((heading) => row.cells[headingsOf.get(file)?.indexOf(heading) ?? -1]),
  ]);
  return (
    csvHeader(['Act date as read', 'Surname as read', 'Imported from', 'Row there', ...headings]) +
    csvLines(lines)
  );
}

export async function paperBooksCsv(items: ItemReader): Promise<string | undefined> {
  const { items: books } = await items.list(PAPER_BOOK);
  if (books.length === 0) return undefined;
  const lines = books.map(({ name, from, to, keptAt }) => [name, from, to, keptAt]);
  return csvHeader(['Book', 'First entry', 'Last entry', 'Kept at']) + csvLines(lines);
}
