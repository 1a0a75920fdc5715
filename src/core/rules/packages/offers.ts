import type { PackageDocument } from './completion';
import { isList, itemsOfList } from './pasted-list';
import { usualActType } from './usual-act';
import { LIMITS } from '../../limits';
import { groupBy } from '../../lists';
import type { Parsed } from '../typing/parsed';
import { cleanLine, sameness } from '../typing/text';

/** One row of a tick list of documents to add. */
export interface Offer {
  document: PackageDocument;
  ticked: boolean;
  /** Why it starts unticked: the title is already there, or the line does not look like one. */
  skipped?: 'repeat' | 'doubtful';
}

const TOO_LONG = { error: `Add up to ${LIMITS.documents} lines at a time.` };

const unticked = (document: PackageDocument, skipped: Offer['skipped']): Offer => ({
  document,
  ticked: false,
  skipped,
});

/** A package's documents. Two loans can each have a deed of trust, so only the notary can skip a repeat. */
export function offersOf(documents: PackageDocument[], presentTitles: string[] = []): Offer[] {
  const present = new Set(presentTitles.map(sameness));
  return documents.map((document) =>
    present.has(sameness(document.title)) ? unticked(document, 'repeat') : { document, ticked: true },
  );
}

const titled = (title: string) => ({ title, actType: usualActType(title) });

/** The notary's own ticks outlast an edit to another line. */
function withChoicesOf(earlier: Offer[], offers: Offer[]): Offer[] {
  const byTitle = groupBy(earlier, ({ document }) => document.title);
  return offers.map((offer) => {
    const before = byTitle.get(offer.document.title)?.shift();
    const chosen = before && before.ticked === !!before.skipped;
    return chosen ? { ...offer, ticked: before.ticked } : offer;
  });
}

/** One line is a title, exactly as typed. Of a list, every line is offered, and the doubtful ones unticked. */
export function offersFromText(
  text: string,
  presentTitles: string[] = [],
  earlier: Offer[] = [],
): Parsed<Offer[]> {
  if (text.length > LIMITS.documents * LIMITS.fieldCharacters) return TOO_LONG;
  if (!isList(text)) return { value: cleanLine(text) ? offersOf([titled(cleanLine(text))]) : [] };

  const items = itemsOfList(text);
  if (items.length > LIMITS.documents) return TOO_LONG;
  const offers = offersOf(
    items.map(({ title }) => titled(title)),
    presentTitles,
  ).map((offer, at) => (items[at]?.doubtful ? unticked(offer.document, 'doubtful') : offer));
  return { value: withChoicesOf(earlier, offers) };
}

export const withTick = (offers: Offer[], index: number, ticked: boolean): Offer[] =>
  offers.map((offer, at) => (at === index ? { ...offer, ticked } : offer));

export const tickedDocuments = (offers: Offer[]): PackageDocument[] =>
  offers.filter(({ ticked }) => ticked).map(({ document }) => document);

/** A lone title that is ticked leaves nothing to choose. */
export const needsPreview = (offers: Offer[]): boolean =>
  offers.length > 1 || offers.some(({ skipped }) => skipped);
