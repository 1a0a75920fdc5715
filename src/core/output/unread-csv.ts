import type { CsvRow } from './csv';
import type { UnreadEntry } from '../model/source';
import { UNREAD_WORDS } from '../model/unread';

/** Its amounts are left blank, since zeros would pass for what it says. */
export function unreadCsvRow(columns: string[], { seq, unread, hash }: UnreadEntry): CsvRow {
  const known: Record<string, CsvRow[number]> = {
    Entry: seq,
    Status: UNREAD_WORDS[unread].title,
    Hash: hash,
  };
  return columns.map((column) => known[column]);
}
