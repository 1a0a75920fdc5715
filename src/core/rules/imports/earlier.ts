import { groupBy, remembering, sum } from '../../lists';
import { isWithin } from '../../model/days';
import {
  IMPORT,
  IMPORT_PART,
  PAPER_BOOK,
  type Import,
  type ImportedRow,
  type PaperBook,
} from '../../model/earlier';
import type { ItemReader } from '../../model/items';
import type { DateRange } from '../../model/source';

/** One file, however many phones imported it. */
export interface ImportedFile extends Import {
  /** Fewer than `rowCount` while it syncs, or if importing was cut off. */
  rowsHere: number;
  parts: ImportedRow[][];
}

export interface EarlierRow {
  row: ImportedRow;
  file: Pick<Import, 'fileName' | 'headings'>;
}

interface Remembered {
  parts: Map<string, ImportedRow[]>;
  merged?: { of: string; rows: EarlierRow[] };
}

const rememberedBy = new WeakMap<ItemReader, Remembered>();

/** Only the parts that are new since last time are read. */
export async function importedFiles(items: ItemReader): Promise<ImportedFile[]> {
  const remembered: Remembered = rememberedBy.get(items) ?? { parts: new Map() };
  rememberedBy.set(items, remembered);

  const copies: ImportedFile[] = [];
  for (const file of (await items.list(IMPORT)).items) {
    const parts = [];
    for (const id of file.partIds) {
      const rows = remembered.parts.get(id) ?? (await items.find(IMPORT_PART, id))?.rows;
      if (!rows) continue;
      remembered.parts.set(id, rows);
      parts.push(rows);
    }
    copies.push({ ...file, parts, rowsHere: sum(parts.map(({ length }) => length)) });
  }
  const named = new Set(copies.flatMap(({ partIds }) => partIds));
  for (const id of remembered.parts.keys()) if (!named.has(id)) remembered.parts.delete(id);

  return Array.from(groupBy(copies, ({ fingerprint }) => fingerprint).values(), (same) =>
    same.reduce((fullest, other) => (other.rowsHere > fullest.rowsHere ? other : fullest)),
  );
}

const FIGURES = /^[\d\s/:.,$-]+([AP]M)?$/i;
const PADDING = /\b(20(?=\d\d\b)|0+)|(?<=\.\d)0$/g;

/** Excel rewrites each date, time and number of a file that it saves: 2025-03-07 as 3/7/25, and 15.50 as 15.5. */
const withoutFormatting = (cell: string) =>
  FIGURES.test(cell)
    ? cell
        .replace(PADDING, '')
        .toUpperCase()
        .match(/\d+|[AP]M/g)
        ?.sort()
        .join()
    : cell;

/** Those that are not yet `seen`, which they then join. Two alike in one file are two acts. */
export function unseenAmong(rows: ImportedRow[], seen: Set<string>): ImportedRow[] {
  const counts = new Map<string, number>();
  const plain = remembering(withoutFormatting);
  return rows.filter(({ localDate, cells }) => {
    const text = [localDate, ...cells.map(plain).filter(Boolean).sort()].join('\n');
    counts.set(text, (counts.get(text) ?? 0) + 1);
    const key = `${counts.get(text)} ${text}`;
    return !seen.has(key) && seen.add(key);
  });
}

/** Newest first. A row that several files hold comes once. */
export async function importedRows(items: ItemReader): Promise<EarlierRow[]> {
  const files = await importedFiles(items);
  const remembered = rememberedBy.get(items) as Remembered;
  const of = files.map(({ id, rowsHere }) => `${id} ${rowsHere}`).join();
  if (remembered.merged?.of !== of) {
    const seen = new Set<string>();
    const all = files.flatMap((file) => {
      const rows = file.parts.flat();
      return (files.length > 1 ? unseenAmong(rows, seen) : rows).map((row) => ({ row, file }));
    });
    const byDay = groupBy(all, ({ row }) => row.localDate);
    const days = [...byDay.keys()].sort().reverse();
    remembered.merged = { of, rows: days.flatMap((day) => byDay.get(day)?.reverse() ?? []) };
  }
  return remembered.merged.rows;
}

export const datesOf = ({ localDate, maybeDate }: ImportedRow): string[] =>
  maybeDate ? [localDate, maybeDate] : [localDate];

export const overlaps = (span: DateRange & { from: string }, { from, to }: DateRange): boolean =>
  (!to || span.from <= to) && (!from || !span.to || span.to >= from);

export interface Earlier {
  books: PaperBook[];
  importedRows: number;
  /** There may be more, which this device lacks or cannot read. */
  incomplete: boolean;
}

/** What a period holds outside the ledger. */
export async function earlierIn(items: ItemReader | undefined, period: DateRange): Promise<Earlier> {
  if (!items) return { books: [], importedRows: 0, incomplete: false };
  const [books, imports] = await Promise.all([items.list(PAPER_BOOK), items.list(IMPORT)]);
  const [files, rows] = [await importedFiles(items), await importedRows(items)];
  return {
    books: books.items.filter((book) => overlaps(book, period)),
    importedRows: rows.filter(({ row }) => datesOf(row).some((date) => isWithin(date, period))).length,
    incomplete:
      books.unread + imports.unread > 0 ||
      files.some((file) => file.rowsHere < file.rowCount && overlaps(file, period)),
  };
}
