import type { Commission, ImageRef } from '../../model/entry';
import { dateOf, type AnyEntry } from '../../model/unread';
import { formatDateRange } from '../../rules/typing/date-range';
import { commissionLine } from '../print/commission';
import { entryRows } from '../print/entry-rows';
import { html } from '../print/html';
import { JOURNAL_CSS } from '../print/journal-css';
import { htmlFile } from '../print/letter';
import { pageMarkup } from '../print/page-markup';
import { addToPages, type JournalPage } from '../print/paginate';

const HEADING = 'Journal of Notarial Acts';
const howToVerify = (address: string) =>
  `Anyone can edit a copy of this page. Verify the whole archive at ${address}`;

const PAGES_CSS = `${JOURNAL_CSS}
  @media screen { body { background: #e8e7e1; } .page { margin: 16pt auto; border-bottom: 24pt solid #fff; } }`;
const INDEX_CSS = `
  body { max-width: 44em; margin: 3em auto; padding: 0 1em; color: #4b5361; font: 16px/1.6 system-ui, sans-serif;
    overflow-wrap: anywhere; }
  h1 { margin: 0; color: #1c2a5e; font: 400 2.2em/1.2 Georgia, "Times New Roman", serif; }
  ul { margin: 2em 0; padding: 0; border-top: 3px double #1c2a5e; }
  li { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 0 1em; padding: 0.7em 0;
    border-bottom: 1px solid #b9c0d4; }
  a { color: #2a45c2; font-weight: 600; }`;

export interface ReadablePart {
  entries: Iterable<AnyEntry>;
  /** Where the archive holds an image, if it does. */
  pathOf(image: ImageRef): string | undefined;
}

export interface Link {
  name: string;
  title: string;
  dates: string;
}

export function linkTo(name: string, first: AnyEntry, last: AnyEntry): Link {
  const title = first.seq === last.seq ? `Entry ${first.seq}` : `Entries ${first.seq} to ${last.seq}`;
  return { name, title, dates: formatDateRange({ from: dateOf(first), to: dateOf(last) }) };
}

/** One HTML file, a page at a time. */
export function* journalPages(
  { entries, pathOf }: ReadablePart,
  { title }: Link,
  verifyAt: string,
): Generator<string> {
  const imageAddress = (image: ImageRef) => pathOf(image) && `../${pathOf(image)}`;
  const frame = { heading: HEADING, footnote: howToVerify(verifyAt), imageAddress };
  const [start = '', end = ''] = htmlFile({ title, css: PAGES_CSS }, '\0').split('\0');
  const pages: JournalPage[] = [];
  let number = 0;
  const markupOf = (page: JournalPage) =>
    pageMarkup(page, { ...frame, pageLabel: `${title} · Page ${++number}` }).markup;

  yield start;
  for (const entry of entries) {
    const adding = addToPages(pages, entryRows(entry));
    // The next row may still fit on the last page.
    while (!adding.next().done) yield* pages.splice(0, pages.length - 1).map(markupOf);
  }
  yield* pages.map(markupOf);
  yield end;
}

export function indexPage(notary: Commission | undefined, links: Link[], verifyAt: string): string {
  const body = html`<h1>${HEADING}</h1>
    <p>${notary && commissionLine(notary)}</p>
    <ul>
      ${links.map(({ name, title, dates }) => html`<li><a href="${name}">${title}</a> <span>${dates}</span></li>`)}
      <li><a href="acts.csv">Every act, as a spreadsheet</a></li>
    </ul>
    <p>${howToVerify(verifyAt)}</p>`;
  return htmlFile({ title: HEADING, css: INDEX_CSS }, body.markup);
}
