import { importedFiles, unseenAmong } from './earlier';
import type { EarlierJournal } from './read';
import { removeImport } from './undo';
import { distinct } from '../../lists';
import { IMPORT, IMPORT_PART, type Import, type ImportedRow } from '../../model/earlier';
import type { ItemReader, Items } from '../../model/items';
import type { DateRange } from '../../model/source';
import type { ReportProgress } from '../../progress';

export type ReadFile = EarlierJournal & Pick<Import, 'fileName' | 'fingerprint'>;

const PART_ROWS = 500;
const PART_CHARACTERS = 150_000;

/** How many of the file's rows no earlier import holds. */
export async function countNew(items: ItemReader, { fingerprint, rows }: ReadFile): Promise<number> {
  const files = await importedFiles(items);
  if (files.some((file) => file.fingerprint === fingerprint && file.rowsHere === file.rowCount)) return 0;
  if (files.length === 0) return rows.length;
  const seen = new Set<string>();
  for (const { parts } of files) unseenAmong(parts.flat(), seen);
  return unseenAmong(rows, seen).length;
}

export function spanOf(rows: ImportedRow[]): Required<DateRange> {
  const dates = distinct(rows.map(({ localDate }) => localDate)).sort();
  return { from: dates[0] ?? '', to: dates.at(-1) ?? '' };
}

function inParts(rows: ImportedRow[]): ImportedRow[][] {
  const parts: ImportedRow[][] = [];
  let characters = Infinity;
  for (const row of rows) {
    if (characters > PART_CHARACTERS || parts.at(-1)?.length === PART_ROWS) {
      parts.push([]);
      characters = 0;
    }
    parts.at(-1)?.push(row);
    characters += row.cells.join().length;
  }
  return parts;
}

interface Importing {
  items: Items;
  today: string;
  randomId(): string;
  report: ReportProgress;
}

/** Keeps every row, even those that another file holds too, so that each import can be undone alone. */
export async function saveImport(
  read: ReadFile,
  { items, today, randomId, report }: Importing,
): Promise<void> {
  const { fileName, fingerprint, headings, rows, unreadable } = read;
  const parts = inParts(rows).map((some) => ({ id: randomId(), rows: some }));
  const file: Import = {
    ...{ id: randomId(), fileName, fingerprint, importedOn: today, headings },
    ...spanOf(rows),
    rowCount: rows.length,
    leftOut: unreadable.map(({ row }) => row),
    partIds: parts.map(({ id }) => id),
  };

  await items.save(IMPORT, file);
  try {
    for (const [at, part] of parts.entries()) {
      await items.save(IMPORT_PART, part);
      report({ step: 'Saving the rows', done: at + 1, total: parts.length });
    }
  } catch (error) {
    await removeImport(items, file);
    throw error;
  }
}
