import { commissionLine } from './commission';
import { MARGIN, pageBoxHeight } from './letter';
import { lineStarts } from './line-starts';
import { heightOf, splitRow, type Row } from './table';
import { sum } from '../../lists';
import type { Commission } from '../../model/entry';

// iOS repeats no table heading and numbers no page, so the pages are made here and each carries its own.

export const PAGE_FURNITURE = { header: 30, headings: 16, footer: 18 };
/** The notary's commission, in each page's header. */
export const BYLINE = { width: 420, fontSize: 8.5, lineHeight: 11 };

const { header, headings, footer } = PAGE_FURNITURE;
const ROOM = pageBoxHeight('landscape') - MARGIN - header - headings - footer;
/** Rows up to this tall together move to the next page rather than be parted. */
const SHORT_RUN = ROOM / 3;

export interface EntryRows {
  /** Absent for an entry that cannot be read, which stays on the page of the one before. */
  commission?: Commission;
  rows: Iterable<Row>;
}

/** A page names one commission in its header, so a new commission starts a new page. */
export interface JournalPage {
  byline: string;
  rows: Row[];
  roomLeft: number;
}

interface Measured {
  row: Row;
  height: number;
}

const heightOfAll = (run: Measured[]) => sum(run.map(({ height }) => height));

function pageUnder(byline: string): JournalPage {
  const extraLines = lineStarts(byline, BYLINE.width / BYLINE.fontSize, false).length - 1;
  return { byline, rows: [], roomLeft: ROOM - extraLines * BYLINE.lineHeight };
}

export const blankPage = (commission: Commission): JournalPage => pageUnder(commissionLine(commission));

/**
 * Adds an entry to the end of `pages`, and yields each row as it takes it, since there may be thousands. Only a row
 * that no page could hold is split.
 */
export function* addToPages(pages: JournalPage[], { commission, rows }: EntryRows): Generator<Row> {
  const blank = commission ? blankPage(commission) : pageUnder(pages.at(-1)?.byline ?? '');

  function pageWithRoomFor(height: number): JournalPage {
    const last = pages[pages.length - 1];
    if (last?.byline === blank.byline && last.roomLeft >= height) return last;
    const page = { ...blank, rows: [] };
    pages.push(page);
    return page;
  }

  function put(row: Row, height: number) {
    const page = pageWithRoomFor(height);
    page.rows.push(row);
    page.roomLeft -= height;
  }

  function place({ row, height }: Measured) {
    while (height > blank.roomLeft) {
      const [kept, carried] = splitRow(row, pageWithRoomFor(SHORT_RUN).roomLeft);
      put(kept, heightOf(kept));
      [row, height] = [carried, heightOf(carried)];
    }
    put(row, height);
  }

  // The latest rows wait for as long as they could be a short run that ends the entry.
  const run: Measured[] = [];
  let opensEntry = true;
  for (const row of rows) {
    run.push({ row: { opensEntry, ...row }, height: heightOf(row) });
    opensEntry = false;
    while (heightOfAll(run) > SHORT_RUN) place(run.shift() as Measured);
    yield row;
  }
  const lastLine = run.findLast(({ row }) => row.kind === 'line');
  run.forEach((next, at) => {
    // A short entry stays whole, and a long one's remarks stay with its last line.
    if (next.row.opensEntry || next === lastLine) pageWithRoomFor(heightOfAll(run.slice(at)));
    place(next);
  });
}
