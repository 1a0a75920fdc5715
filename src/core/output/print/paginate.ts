import { commissionLine } from './commission';
import { MARGIN, pageBoxHeight } from './letter';
import { lineStarts } from './line-starts';
import { heightOf, splitRow, type Row } from './table';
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
  rows: Row[];
}

/** A page names one commission in its header, so a new commission starts a new page. */
export interface JournalPage {
  byline: string;
  rows: Row[];
  roomLeft: number;
}

function pageUnder(byline: string): JournalPage {
  const extraLines = lineStarts(byline, BYLINE.width / BYLINE.fontSize, false).length - 1;
  return { byline, rows: [], roomLeft: ROOM - extraLines * BYLINE.lineHeight };
}

export const blankPage = (commission: Commission): JournalPage => pageUnder(commissionLine(commission));

/** Adds an entry to the end of `pages`. Only a row that no page could hold is split. */
export function addToPages(pages: JournalPage[], { commission, rows }: EntryRows): JournalPage[] {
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

  function place(row: Row, height = heightOf(row)) {
    while (height > blank.roomLeft) {
      const [kept, carried] = splitRow(row, pageWithRoomFor(SHORT_RUN).roomLeft);
      put(kept, heightOf(kept));
      [row, height] = [carried, heightOf(carried)];
    }
    put(row, height);
  }

  const heights = rows.map(heightOf);
  const lastLine = rows.filter(({ kind }) => kind === 'line').length - 1;
  rows.forEach((row, index) => {
    // A short entry stays whole, and a long one's remarks stay with its last line.
    if (index === 0 || index === lastLine) {
      const rest = heights.slice(index).reduce((sum, height) => sum + height, 0);
      if (rest <= SHORT_RUN) pageWithRoomFor(rest);
    }
    place({ ...row, opensEntry: index === 0 }, heights[index]);
  });
  return pages;
}
