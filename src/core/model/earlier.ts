import * as z from 'zod';

import type { ItemKind } from './items';
import { digest, fieldText, id, isoDate } from '../formats/values';

// What a notary recorded before Sealbook, or beside it. None of it is in the ledger.

const importedRow = z.object({
  /** As a spreadsheet numbers it. */
  row: z.int(),
  localDate: isoDate,
  /** A time in UTC may have been the evening before where the act took place. */
  maybeDate: isoDate.optional(),
  name: z.string(),
  lastName: z.string(),
  title: z.string(),
  act: z.string(),
  idNumber: z.string(),
  feeCents: z.int(),
  /** As written, one for each of its import's headings. */
  cells: z.array(z.string()),
});

const fileImport = z.object({
  id,
  fileName: z.string(),
  /** Of the file. Imports that share one count as a single import. */
  fingerprint: digest,
  importedOn: isoDate,
  headings: z.array(z.string()),
  rowCount: z.int(),
  from: isoDate,
  to: isoDate,
  /** The rows that could not be read. */
  leftOut: z.array(z.int()),
  partIds: z.array(id),
});

const importPart = z.object({ id, rows: z.array(importedRow) });

const paperBook = z.object({
  id,
  name: fieldText,
  from: isoDate,
  /** Absent while it is still in use. */
  to: isoDate.optional(),
  keptAt: fieldText,
});

export type ImportedRow = z.infer<typeof importedRow>;
export type Import = z.infer<typeof fileImport>;
export type PaperBook = z.infer<typeof paperBook>;

export const IMPORT: ItemKind<Import> = {
  name: 'import',
  schema: fileImport,
  sortKey: ({ importedOn }) => importedOn,
};

/** Hundreds of rows to an item, so that a large import syncs and restores quickly. One never changes. */
export const IMPORT_PART: ItemKind<z.infer<typeof importPart>> = { name: 'import-part', schema: importPart };

/** Parts may still be on their way when an import is undone. Any phone that comes to hold one removes it. */
export const UNDONE_IMPORT: ItemKind<Pick<Import, 'id' | 'partIds'>> = {
  name: 'undone-import',
  schema: fileImport.pick({ id: true, partIds: true }),
};

export const PAPER_BOOK: ItemKind<PaperBook> = {
  name: 'paper-book',
  schema: paperBook,
  sortKey: ({ from }) => from,
};
