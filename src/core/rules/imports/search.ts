import { actTypeIn } from './cells';
import { datesOf, importedRows, overlaps, type EarlierRow } from './earlier';
import { fold, tagOf, termsText, wordsIn } from '../../formats/search/words';
import { remembering } from '../../lists';
import { isWithin } from '../../model/days';
import { PAPER_BOOK, type ImportedRow, type PaperBook } from '../../model/earlier';
import type { ItemReader } from '../../model/items';
import { idNumberTerms } from '../../model/search';
import type { EntryFilter } from '../../model/source';
import { asksForTerms, lookupsOf, matches, queryOf } from '../search';
import { datesMeantBy } from '../typing/date';

const ROWS_PER_BREATH = 200;

interface Searchable {
  tags: string[];
  /** Holds each of the row's terms somewhere. It rules most rows out, and is far cheaper to make than they are. */
  gist: string;
  terms?: string;
}

const searchables = new WeakMap<ImportedRow, Searchable>();

export interface EarlierMatches {
  books: PaperBook[];
  rows: EarlierRow[];
  more: boolean;
}

/** Only a search by date points to a book, since nothing else is known of its pages. */
async function booksFor(items: ItemReader, filter: EntryFilter): Promise<PaperBook[]> {
  const typed = datesMeantBy(filter.text ?? '').map((date) => ({ from: date, to: date }));
  const periods = filter.from || filter.to ? [filter] : typed;
  if (periods.length === 0) return [];
  return (await items.list(PAPER_BOOK)).items.filter((book) =>
    periods.some((period) => overlaps(book, period)),
  );
}

/** The journal's search, applied to what was imported and to paper books. */
export async function searchEarlier(
  items: ItemReader,
  filter: EntryFilter,
  limit: number,
  breathe: () => Promise<void>,
): Promise<EarlierMatches> {
  const query = queryOf(filter);
  const [lookups, byTerms] = [lookupsOf(query), asksForTerms(query)];
  const actTypeOf = remembering(actTypeIn);

  function searchableOf(row: ImportedRow): Searchable {
    const tags = [
      ...datesOf(row).map((date) => tagOf('entry', date)),
      tagOf('act', actTypeOf(row.act) ?? ''),
      ...idNumberTerms(row.idNumber),
    ];
    const searchable = {
      tags,
      gist:
        fold(`${row.name} ${row.cells.join(' ')}`).replace(/[^a-z0-9\u0080-\uffff]+/g, '') + termsText(tags),
    };
    searchables.set(row, searchable);
    return searchable;
  }

  function isMatch(row: ImportedRow): boolean {
    const dates = datesOf(row);
    if (!dates.some((date) => isWithin(date, query))) return false;
    if (!byTerms) return true;
    const found = searchables.get(row) ?? searchableOf(row);
    if (!lookups.some((terms) => terms.every((term) => found.gist.includes(term)))) return false;
    found.terms ??= termsText(wordsIn([row.name, ...row.cells]).concat(found.tags));
    return matches(query, { dates, terms: found.terms });
  }

  const [books, all] = await Promise.all([booksFor(items, filter), importedRows(items)]);
  const rows: EarlierRow[] = [];
  for (const [at, each] of all.entries()) {
    if (at % ROWS_PER_BREATH === 0) await breathe();
    if (isMatch(each.row) && rows.push(each) > limit) break;
  }
  return { books, rows: rows.slice(0, limit), more: rows.length > limit };
}
