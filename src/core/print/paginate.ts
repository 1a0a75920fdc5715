import type { Commission } from '../entry/record';
import { commissionLine } from './commission';
import { MARGIN, pageBoxHeight } from './letter';
import { heightOf, splitRow, type Row } from './table';

// iOS repeats no table heading and numbers no page, so the pages are made here and each carries its own.

export const PAGE_FURNITURE = { header: 30, headings: 16, footer: 18 };
const ROOM =
  pageBoxHeight('landscape') -
  MARGIN -
  PAGE_FURNITURE.header -
  PAGE_FURNITURE.headings -
  PAGE_FURNITURE.footer;
/** An entry up to this tall moves whole to the next page. */
const SHORT_ENTRY = ROOM / 3;

export interface EntryRows {
  commission: Commission;
  rows: Row[];
}

/** A page names one commission in its header, so a new commission starts a new page. */
export interface JournalPage extends EntryRows {
  roomLeft: number;
}

export const blankPage = (commission: Commission): JournalPage => ({ commission, rows: [], roomLeft: ROOM });

/** Adds an entry to the end of `pages`. Only a row that no page could hold is split. */
export function addToPages(pages: JournalPage[], { commission, rows }: EntryRows): JournalPage[] {
  function pageWithRoomFor(height: number): JournalPage {
    const last = pages[pages.length - 1];
    if (last && last.roomLeft >= height) return last;
    const page = blankPage(commission);
    pages.push(page);
    return page;
  }

  function put(row: Row, height: number) {
    const page = pageWithRoomFor(height);
    page.rows.push(row);
    page.roomLeft -= height;
  }

  function place(row: Row, height = heightOf(row)) {
    while (height > ROOM) {
      const [kept, carried] = splitRow(row, pageWithRoomFor(SHORT_ENTRY).roomLeft);
      put(kept, heightOf(kept));
      [row, height] = [carried, heightOf(carried)];
    }
    put(row, height);
  }

  const previous = pages[pages.length - 1]?.commission;
  if (previous && commissionLine(previous) !== commissionLine(commission)) pages.push(blankPage(commission));
  const heights = rows.map(heightOf);
  const entryHeight = heights.reduce((sum, height) => sum + height, 0);
  if (entryHeight <= SHORT_ENTRY) pageWithRoomFor(entryHeight);
  rows.forEach((row, index) => place({ ...row, opensEntry: index === 0 }, heights[index]));
  return pages;
}
