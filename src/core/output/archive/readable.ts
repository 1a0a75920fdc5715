import { ACT_COLUMNS, actRows } from './acts-csv';
import { READABLE_FOLDER, README } from './layout';
import type { ZipWriter } from './zip-writer';
import type { Commission, ImageRef } from '../../model/entry';
import { dateOf, type AnyEntry } from '../../model/unread';
import { formatDateRange } from '../../rules/typing/date-range';
import { csvHeader, csvLines } from '../csv';
import { commissionLine } from '../print/commission';
import { entryRows } from '../print/entry-rows';
import { html, type Html } from '../print/html';
import { JOURNAL_CSS } from '../print/journal-css';
import { htmlFile } from '../print/letter';
import { pageMarkup } from '../print/page-markup';
import { addToPages } from '../print/paginate';

const HEADING = 'Journal of Notarial Acts';
const UNVERIFIED = `This is an unverified copy for reading. ${README} says how to verify the archive.`;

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
  entries: AnyEntry[];
  /** Where the archive holds an image, if it does. */
  pathOf(image: ImageRef): string | undefined;
}

function pagesOf({ entries, pathOf }: ReadablePart, title: string): string {
  const imageAddress = (image: ImageRef) => pathOf(image) && `../${pathOf(image)}`;
  const pages = entries.map(entryRows).reduce(addToPages, []);
  const body = pages.map((page, index) => {
    const pageLabel = `${title} · Page ${index + 1} of ${pages.length}`;
    return pageMarkup(page, { heading: HEADING, footnote: UNVERIFIED, pageLabel, imageAddress }).markup;
  });
  return htmlFile({ title, css: PAGES_CSS }, body.join(''));
}

const indexOf = (notary: Commission | undefined, links: Html[]) =>
  html`<h1>${HEADING}</h1>
    <p>${notary && commissionLine(notary)}</p>
    <ul>
      ${links}
      <li><a href="acts.csv">Every act, as a spreadsheet</a></li>
    </ul>
    <p>${UNVERIFIED}</p>`.markup;

async function* csvOf(parts: AsyncIterable<ReadablePart>) {
  yield csvHeader(ACT_COLUMNS);
  for await (const { entries } of parts) yield csvLines(entries.flatMap(actRows));
}

export async function writeReadable(
  zip: ZipWriter,
  notary: Commission | undefined,
  readParts: (step: string) => AsyncIterable<ReadablePart>,
): Promise<void> {
  const links: Html[] = [];
  for await (const part of readParts('Step 2 of 3: writing the pages')) {
    const [first, last] = [part.entries[0], part.entries[part.entries.length - 1]];
    if (!first || !last) continue;
    const title = first === last ? `Entry ${first.seq}` : `Entries ${first.seq} to ${last.seq}`;
    const name = `part-${links.length + 1}.html`;
    const dates = formatDateRange({ from: dateOf(first), to: dateOf(last) });
    links.push(html`<li><a href="${name}">${title}</a> <span>${dates}</span></li>`);
    await zip.add(READABLE_FOLDER + name, pagesOf(part, title));
  }
  await zip.add(
    `${READABLE_FOLDER}index.html`,
    htmlFile({ title: HEADING, css: INDEX_CSS }, indexOf(notary, links)),
  );
  await zip.stream(`${READABLE_FOLDER}acts.csv`, csvOf(readParts('Step 3 of 3: writing the spreadsheet')));
}
