import { csvHeader, csvLines } from '../csv';
import type { ImageRef } from '../entry/record';
import type { JournalEntry, JournalSource } from '../journal/source';
import { commissionLine } from '../print/commission';
import { entryRows } from '../print/entry-rows';
import { html, type Html } from '../print/html';
import { JOURNAL_CSS } from '../print/journal-css';
import { htmlFile } from '../print/letter';
import { pageMarkup } from '../print/page-markup';
import { addToPages } from '../print/paginate';
import { readEntries } from '../print/read-entries';
import type { ReportProgress } from '../progress';
import { formatDateRange } from '../typing/date-range';
import { ACT_COLUMNS, actRows } from './acts-csv';
import { READABLE_FOLDER, README } from './layout';
import type { ZipWriter } from './zip-writer';

const HEADING = 'Journal of Notarial Acts';
const UNVERIFIED = `This is an unverified copy for reading. ${README} says how to verify the archive.`;

const PAGES_CSS = `${JOURNAL_CSS}
  @media screen { body { background: #e8e7e1; } .page { margin: 16pt auto; border-bottom: 24pt solid #fff; } }`;
const INDEX_CSS = `body { max-width: 40em; margin: 3em auto; padding: 0 1em; color: #111827;
  font: 16px/1.6 system-ui, sans-serif; overflow-wrap: anywhere; } h1 { font-family: Georgia, serif; }`;

interface Readable {
  zip: ZipWriter;
  source: JournalSource;
  report: ReportProgress;
  /** Where the archive holds an image, if it does. */
  pathOf(image: ImageRef): string | undefined;
}

function pagesOf(entries: JournalEntry[], title: string, pathOf: Readable['pathOf']): string {
  const imageAddress = (image: ImageRef) => pathOf(image) && `../${pathOf(image)}`;
  const pages = entries.map(entryRows).reduce(addToPages, []);
  const body = pages.map((page, index) => {
    const pageLabel = `${title} · Page ${index + 1} of ${pages.length}`;
    return pageMarkup(page, { heading: HEADING, footnote: UNVERIFIED, pageLabel, imageAddress }).markup;
  });
  return htmlFile({ title, css: PAGES_CSS }, body.join(''));
}

async function writePages({ zip, source, report, pathOf }: Readable) {
  const links: Html[] = [];
  for await (const entries of readEntries(source, {}, 'Writing the readable pages', report)) {
    const [first, last] = [entries[0], entries[entries.length - 1]];
    const title = `Entries ${first?.seq} to ${last?.seq}`;
    const name = `part-${links.length + 1}.html`;
    const dates = formatDateRange({ from: first?.record.localDate, to: last?.record.localDate });
    links.push(html`<li><a href="${name}">${title}</a>, ${dates}</li>`);
    await zip.add(READABLE_FOLDER + name, pagesOf(entries, title, pathOf));
  }

  const notary = await source.commission();
  const index = html`<h1>${HEADING}</h1>
    <p>${notary && commissionLine(notary)}</p>
    <p>${UNVERIFIED}</p>
    <ul>
      <li><a href="acts.csv">Every act, as a spreadsheet</a></li>
      ${links}
    </ul>`;
  await zip.add(`${READABLE_FOLDER}index.html`, htmlFile({ title: HEADING, css: INDEX_CSS }, index.markup));
}

async function writeCsv({ zip, source, report }: Readable) {
  const append = zip.open(`${READABLE_FOLDER}acts.csv`);
  await append(csvHeader(ACT_COLUMNS));
  for await (const entries of readEntries(source, {}, 'Writing the spreadsheet', report)) {
    await append(csvLines(entries.flatMap(actRows)));
  }
  await append('', true);
}

export async function writeReadable(readable: Readable): Promise<void> {
  await writePages(readable);
  await writeCsv(readable);
}
