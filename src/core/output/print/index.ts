import { certification, CERTIFICATION_HEIGHT } from './certification';
import { copyRows, type CopyChoice } from './copy-rows';
import { entryRows } from './entry-rows';
import type { Html } from './html';
import { JOURNAL_CSS } from './journal-css';
import { footerMarkup, imagesOn, pageMarkup, type ImageAddress } from './page-markup';
import { addToPages, blankPage, type JournalPage } from './paginate';
import { entriesInBatches } from './read-entries';
import { titlePage, withEntry, type Contents } from './title-page';
import { toDataUrl } from '../../bytes';
import { ExplainedError } from '../../errors';
import { chunksOf, distinct } from '../../lists';
import { formatMoment, today } from '../../model/display';
import type { EntryFilter, JournalEntry, JournalSource } from '../../model/source';
import { unreadSentence } from '../../model/unread';
import type { Clock } from '../../ports/clock';
import type { Printout } from '../../ports/output';
import type { ReportProgress } from '../../progress';

export type PrintRequest =
  | { kind: 'journal'; filter: EntryFilter }
  | { kind: 'entry'; entry: JournalEntry }
  | ({ kind: 'copy'; entry: JournalEntry } & CopyChoice);

interface Printing {
  source: JournalSource;
  clock: Clock;
  report: ReportProgress;
}

interface Layout {
  title: string;
  heading: string;
  pages: JournalPage[];
  cover?(footer: Html): Html;
  /** The last page has room for it. */
  ending?: Html;
}

const PAGES_PER_FETCH = 10;
/** A phone's WebView renders one part at a time. */
const PART_CHARACTERS = 4_000_000;

async function journalLayout({ source, clock, report }: Printing, filter: EntryFilter): Promise<Layout> {
  const pages: JournalPage[] = [];
  let contents: Contents | undefined;
  for await (const entries of entriesInBatches(source, filter, 'Reading the entries', report)) {
    for (const entry of entries) {
      addToPages(pages, entryRows(entry));
      contents = withEntry(contents, entry);
    }
  }
  if (!contents) throw new ExplainedError('There are no entries to print.');

  const notary = (await source.commission()) ?? contents.commission;
  if (!notary) throw new ExplainedError('None of these entries can be read. Update Sealbook.');
  const cover = { notary, filter, contents, receipt: await source.receipt() };
  return {
    title: `Notary journal ${today(clock)}`,
    heading: 'Journal of Notarial Acts',
    pages,
    cover: (footer) => titlePage({ ...cover, footer }),
  };
}

const entryLayout = (entry: JournalEntry): Layout => ({
  title: `Notary journal entry ${entry.seq}`,
  heading: `Journal of Notarial Acts: Entry ${entry.seq}`,
  pages: addToPages([], entryRows(entry)),
});

async function copyLayout({ source }: Printing, entry: JournalEntry, choice: CopyChoice): Promise<Layout> {
  if (choice.lines.length === 0) throw new ExplainedError('Choose at least one line to copy.');
  if (entry.unreadCorrection)
    throw new ExplainedError(
      `No copy can be certified. ${unreadSentence(entry.unreadCorrection, 'correction')}`,
    );
  const { commission } = entry.record;
  const pages = addToPages([], copyRows(entry, choice));
  if ((pages[pages.length - 1]?.roomLeft ?? 0) < CERTIFICATION_HEIGHT) pages.push(blankPage(commission));
  return {
    title: `Copy from notary journal entry ${entry.seq}`,
    heading: 'Copy from the Journal of Notarial Acts',
    pages,
    ending: certification((await source.commission()) ?? commission, entry.seq, choice.lines.length),
  };
}

async function embedImages(source: JournalSource, pages: JournalPage[]): Promise<ImageAddress> {
  const images = distinct(pages.flatMap(imagesOn));
  const found = await source.images(images);
  const addresses = new Map<string, string>();
  for (const { key, type } of images) {
    const bytes = found.get(key);
    if (bytes) addresses.set(key, toDataUrl(type, bytes));
  }
  return ({ key }) => addresses.get(key);
}

async function* partsOf({ source, clock, report }: Printing, { heading, pages, cover, ending }: Layout) {
  const now = clock.now();
  const footnote = `Printed from Sealbook on ${formatMoment(now.toISOString(), clock.utcOffsetMinutes(now))}`;
  const total = pages.length + (cover ? 1 : 0);
  let done = 0;
  const nextFoot = () => ({ footnote, pageLabel: `Page ${++done} of ${total}` });

  let part = cover?.(footerMarkup(nextFoot())).markup ?? '';
  for (const batch of chunksOf(pages, PAGES_PER_FETCH)) {
    const imageAddress = await embedImages(source, batch);
    report({ step: 'Preparing the pages', done, total });
    for (const page of batch) {
      if (part.length > PART_CHARACTERS) {
        yield part;
        part = '';
      }
      const frame = { heading, imageAddress, ...nextFoot() };
      part += pageMarkup(page, done === total ? { ...frame, ending } : frame).markup;
    }
  }
  yield part;
  report({ step: 'Preparing the pages', done, total });
}

/** A correction may have come since the entry was opened. */
async function readAgain({ source }: Printing, { record }: JournalEntry): Promise<JournalEntry> {
  const entry = await source.entry(record.id);
  if (!entry) throw new ExplainedError('This entry is no longer in this copy of the journal.');
  return entry;
}

/** Lays out the journal, an entry or a copy of some lines. Its images are fetched as its parts are read. */
export async function preparePrintout(request: PrintRequest, printing: Printing): Promise<Printout> {
  const layout =
    request.kind === 'journal'
      ? await journalLayout(printing, request.filter)
      : request.kind === 'copy'
        ? await copyLayout(printing, await readAgain(printing, request.entry), request)
        : entryLayout(await readAgain(printing, request.entry));
  return {
    title: layout.title,
    orientation: 'landscape',
    css: JOURNAL_CSS,
    parts: partsOf(printing, layout),
  };
}
