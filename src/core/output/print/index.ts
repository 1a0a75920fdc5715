import { copyAsSeen, entryToCopy, type CopyChoice } from './copy';
import { certifiedPages } from './copy/certification';
import { entryRows } from './entry-rows';
import { html, Html } from './html';
import { JOURNAL_CSS } from './journal-css';
import { keyPage } from './key-page';
import { footerMarkup, imagesOn, pageMarkup, pictureMarkup, type ImageAddress } from './page-markup';
import { addToPages, type JournalPage } from './paginate';
import type { Row } from './table';
import { hasUnreadEntries, titlePage, withEntry, type Contents } from './title-page';
import { fullness, pagesForOneJob, pictureBytes, whatFollows, type Bookmark, type Volume } from './volumes';
import { breather } from '../../breather';
import { ExplainedError } from '../../errors';
import { chunksOf, distinct } from '../../lists';
import { commissionIn } from '../../model/commissions';
import { formatMomentOn, today } from '../../model/display';
import type { ImageRef } from '../../model/entry';
import { entriesFrom, type Place } from '../../model/every-entry';
import { OFFICE } from '../../model/office';
import type { EntryFilter, JournalEntry, JournalSource } from '../../model/source';
import type { AnyEntry } from '../../model/unread';
import type { Clock } from '../../ports/clock';
import type { Cryptography } from '../../ports/cryptography';
import type { ReportProgress } from '../../progress';
import { dutiesOf } from '../../rules/states/duties';
import type { NextVolume, PrintedVolume } from '../deliver';

export type PrintRequest =
  | { kind: 'journal'; filter: EntryFilter }
  | { kind: 'entry'; entry: JournalEntry }
  | ({ kind: 'copy' } & CopyChoice);

interface Printing {
  source: JournalSource;
  clock: Clock;
  cryptography: Cryptography;
  report: ReportProgress;
  /** Where anyone can check an archive against the receipt code. */
  verifyAt?: string;
}

interface Layout {
  title: string;
  heading: string;
  pages: JournalPage[];
  /** The pages that come before the entries. */
  cover?(volume?: Volume): Html[];
  /** The last page has room for it. */
  ending?: Html;
  /** The first entry that was left for a later volume. */
  rest?: Place;
}

const ENTRIES_PER_REPORT = 100;
const PAGES_PER_FETCH = 10;
/** A phone's WebView renders one part at a time. */
const PART_CHARACTERS = 4_000_000;

/** Resolves to the entry's rows. */
async function addEntry(pages: JournalPage[], entry: AnyEntry, breathe: () => Promise<void>): Promise<Row[]> {
  const rows: Row[] = [];
  await breathe();
  for (const row of addToPages(pages, entryRows(entry))) {
    rows.push(row);
    await breathe();
  }
  return rows;
}

/** Lays out one volume's worth of entries, so that a long journal is never in memory at once. */
async function journalLayout(printing: Printing, filter: EntryFilter, from?: Place): Promise<Layout> {
  const { source, clock, report, verifyAt } = printing;
  const breathe = breather(clock);
  const pages: JournalPage[] = [];
  let contents: Contents | undefined;
  let pictures = 0;
  let rest: Place | undefined;
  for await (const { entry, place } of entriesFrom(source, filter, from)) {
    const filled = fullness(pages.length, pictures);
    if (filled >= 1) {
      rest = place;
      break;
    }
    if ((contents?.entries ?? 0) % ENTRIES_PER_REPORT === 0)
      report({ step: 'Reading the entries', done: filled, total: 1 });
    pictures += pictureBytes(imagesOn({ rows: await addEntry(pages, entry, breathe) }));
    contents = withEntry(contents, entry);
  }
  if (!contents) throw new ExplainedError('There are no entries to print.');

  const commissions = await source.commissions();
  const named = Object.values(contents.commissions);
  // The notary as they are today in the entries' state. One that wants a key page comes first.
  const recorded = named.findLast(({ state }) => dutiesOf(state).titlePage) ?? named.at(-1);
  const notary = commissionIn(commissions, recorded?.state, today(clock)) ?? recorded;
  if (!notary) throw new ExplainedError('None of these entries can be read. Update Sealbook.');
  const inFull = dutiesOf(notary.state).titlePage;
  const office = inFull && (await source.items?.find(OFFICE, source.notaryId));
  const image = office?.signature;
  const signature =
    image &&
    pictureMarkup({ kind: 'signature', image }, { imageAddress: await embedImages(printing, [image]) });
  const unreadLeftOut = !!filter.commission && (await hasUnreadEntries(source));
  const cover = {
    notary,
    commissions,
    unreadLeftOut,
    filter,
    contents,
    office,
    signature,
    verifyAt,
    receipt: await source.receipt(),
  };
  return {
    title: `Notary journal ${today(clock)}`,
    heading: 'Journal of Notarial Acts',
    pages,
    cover: (volume) => [titlePage({ ...cover, volume }), ...(inFull ? [keyPage(cover)] : [])],
    rest,
  };
}

async function entryLayout({ source, clock }: Printing, { record }: JournalEntry): Promise<Layout> {
  const breathe = breather(clock);
  // A correction may have come since the entry was opened.
  const entry = await source.entry(record.id);
  if (!entry) throw new ExplainedError('This entry is no longer in this copy of the journal.');
  const pages: JournalPage[] = [];
  await addEntry(pages, entry, breathe);
  return {
    title: `Notary journal entry ${entry.seq}`,
    heading: `Journal of Notarial Acts: Entry ${entry.seq}`,
    pages,
  };
}

async function copyLayout({ source, clock }: Printing, seen: CopyChoice): Promise<Layout> {
  const parts = await Promise.all(
    seen.parts.map(async ({ entry, lines }) => ({
      entry: await entryToCopy(source, entry.record.id),
      lines,
    })),
  );
  const copy = copyAsSeen({ ...seen, parts }, seen);
  return {
    title: `Copy from notary journal ${copy.ofEntries}`,
    heading: 'Copy from the Journal of Notarial Acts',
    ...certifiedPages(copy, await source.commissions(), today(clock)),
  };
}

async function embedImages({ source, cryptography }: Printing, images: ImageRef[]): Promise<ImageAddress> {
  const found = await source.images(images);
  return ({ key, type }) => {
    const bytes = found.get(key);
    // Base64 has nothing to escape, and looking through it would take a sixth of the time.
    return bytes && html`data:${type};base64,${new Html(cryptography.toBase64(bytes))}`;
  };
}

async function* partsOf(printing: Printing, { heading, pages, cover, ending }: Layout, volume?: Volume) {
  const { clock, report } = printing;
  const breathe = breather(clock);
  const footnote = `Printed from Sealbook on ${formatMomentOn(clock, clock.now().toISOString())}`;
  const front = cover?.(volume) ?? [];
  const total = front.length + pages.length;
  let done = 0;
  const labelOf = (page: number) =>
    [
      volume && `Volume ${volume.number}`,
      `Page ${page} of ${total}`,
      page === total && volume && whatFollows(volume),
    ]
      .filter(Boolean)
      .join(' · ');
  const nextFoot = () => ({ footnote, pageLabel: labelOf(++done) });

  let part =
    html`${front.map((page) => html`<section class="page">${page}${footerMarkup(nextFoot())}</section>`)}`
      .markup;
  const embedded = new Set<string>();
  for (const batch of chunksOf(pages, PAGES_PER_FETCH)) {
    const imageAddress = await embedImages(printing, distinct(batch.flatMap(imagesOn)));
    report({ step: 'Preparing the pages', done, total });
    for (const page of batch) {
      if (part.length > PART_CHARACTERS) {
        yield part;
        part = '';
        embedded.clear();
      }
      await breathe();
      const frame = { heading, imageAddress, embedded, ...nextFoot() };
      part += pageMarkup(page, done === total ? { ...frame, ending } : frame).markup;
    }
  }
  yield part;
  report({ step: 'Preparing the pages', done, total });
}

const nextVolume = (request: PrintRequest, printing: Printing, from: Bookmark): NextVolume => ({
  number: from.volume,
  make: (report) => preparePrintout(request, { ...printing, report }, from),
});

/**
 * Lays out the journal, an entry or a copy of some lines. Its images are fetched as its parts are read. What does
 * not fit one print job follows in `next`.
 */
export async function preparePrintout(
  request: PrintRequest,
  printing: Printing,
  from: Bookmark = { volume: 1, page: 0 },
): Promise<PrintedVolume> {
  const layout =
    request.kind === 'journal'
      ? await journalLayout(printing, request.filter, from.place)
      : request.kind === 'copy'
        ? await copyLayout(printing, request)
        : await entryLayout(printing, request.entry);

  const pages = pagesForOneJob(layout.pages.slice(from.page));
  const page = from.page + pages.length;
  const cutShort = page < layout.pages.length;
  const rest = cutShort ? { place: from.place, page } : layout.rest && { place: layout.rest, page: 0 };
  const volume = rest || from.volume > 1 ? { number: from.volume, last: !rest } : undefined;
  const cover = from.page === 0 ? layout.cover : undefined;
  const ending = cutShort ? undefined : layout.ending;
  return {
    title: volume ? `${layout.title} volume ${volume.number}` : layout.title,
    orientation: 'landscape',
    css: JOURNAL_CSS,
    parts: partsOf(printing, { ...layout, pages, cover, ending }, volume),
    next: rest && nextVolume(request, printing, { ...rest, volume: from.volume + 1 }),
  };
}
