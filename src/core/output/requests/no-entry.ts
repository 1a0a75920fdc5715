import { ExplainedError } from '../../errors';
import { distinct } from '../../lists';
import { formatCount, formatDate, formatFirstOf } from '../../model/display';
import type { Journal, SyncStatus } from '../../model/journal';
import { phrases } from '../../model/lines';
import type { EntryFilter } from '../../model/source';
import { isSigned } from '../../rules/draft/signer-mode';
import { earlierIn } from '../../rules/imports/earlier';
import { formatNames } from '../../rules/listing';
import type { CopyRequest } from '../../rules/requests/request';
import { formatDateRange } from '../../rules/typing/date-range';

const MATCHES_LISTED = 10;
const NO_NAME =
  /^(\p{Lu}|[js]r|ii|iii|iv|esq|et|al|mrs?|ms|dr|the|of|estate|family|living|revocable|trust(ee)?|deceased)\.?$/iu;

/**
 * The likeliest first. A request seldom gives a name as the ID did, so any word after the first may be the surname.
 * It seldom gives a title as the notary did, so with no name every entry of the period is a candidate.
 */
export function searchesFor({ signer = '', document, from, to }: CopyRequest): EntryFilter[] {
  const surnames = signer.split(/[,;&/()]| and /i).flatMap((party) => {
    const words = party.split(/[\s–-]+/).filter((word) => word && !NO_NAME.test(word));
    return words.slice(words.length > 1 ? 1 : 0).reverse();
  });
  return distinct(surnames.length > 0 ? surnames : [document, undefined]).map((text) => ({ text, from, to }));
}

/** Why nobody can say yet that the journal holds no such entry. */
export function barToLetter(
  { signer, document, from }: CopyRequest,
  { restoring, repairing, unread }: SyncStatus,
): string | undefined {
  if (restoring || repairing) return 'This phone doesn’t have every entry yet.';
  if (unread.newer > 0) return 'Update Sealbook first. It can’t read part of your journal.';
  if (unread.damaged > 0) return 'Part of your journal can’t be read on this phone.';
  return signer || document || from ? undefined : 'First edit the request to say what was asked for.';
}

export interface PlaceToCheck {
  label: string;
  detail?: string;
  entryId?: string;
}

async function matchesOf(journal: Journal, filter: EntryFilter): Promise<PlaceToCheck[]> {
  const { items, next } = await journal.summaries(filter, { order: 'newest', limit: MATCHES_LISTED });
  const listed = items.map(({ id, seq, signerNames, localDate, firstTitle, documentCount }) => ({
    entryId: id,
    label: `Entry ${seq}: ${formatNames(signerNames)}`,
    detail: phrases(formatDate(localDate), firstTitle && formatFirstOf(firstTitle, documentCount)).join(
      ' · ',
    ),
  }));
  const more = `More entries match ${filter.text ? `“${filter.text}”` : 'these dates'}`;
  return next ? [...listed, { label: more, detail: 'Search the Journal for them' }] : listed;
}

/** Each place where the entry could still be. Rejects while the journal is not whole. */
export async function placesToCheck(journal: Journal, asked: CopyRequest): Promise<PlaceToCheck[]> {
  const status = journal.sync.status.getState();
  const bar = barToLetter(asked, status);
  if (bar) throw new ExplainedError(bar);

  const matches = await Promise.all(searchesFor(asked).map((filter) => matchesOf(journal, filter)));
  const signed = (await journal.drafts.list()).filter(isSigned).length;
  const { books, importedRows, incomplete } = await earlierIn(journal.items, asked);
  const places = [
    ...new Map(matches.flat().map((match) => [match.label, match])).values(),
    ...books.map((book) => ({
      label: `Paper book: ${book.name}`,
      detail: `${formatDateRange(book)} · ${book.keptAt}`,
    })),
    importedRows > 0 && {
      label: `${formatCount(importedRows, 'imported row')} in this period`,
      detail: 'The Journal’s search finds them',
    },
    incomplete && { label: 'Imports or paper books that this phone lacks' },
    signed > 0 && { label: formatCount(signed, 'signed draft'), detail: 'Not submitted yet' },
    (!status.online || !!status.error) && {
      label: 'Any other phone of yours',
      detail: 'This one can’t sync now',
    },
  ];
  return places.filter((place) => !!place);
}
