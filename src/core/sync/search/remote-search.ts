import { Mutex } from 'async-mutex';

import { fetchEntries, fetchUnindexed, openEntry } from './remote-entries';
import { tokenizer } from '../../formats/search/tokens';
import { ENTRY_PAGE_ITEMS, type EncryptedEntry } from '../../formats/wire/journal';
import { chunksOf, distinct } from '../../lists';
import { findableOf, type Findable } from '../../model/search';
import type { EntryFilter, Page, PageRequest } from '../../model/source';
import { isUnread, type AnyEntry } from '../../model/unread';
import { asksForTerms, lookupsOf, matches, queryOf, type Query } from '../../rules/search';
import type { JournalAccess } from '../context';

const PAGES_AT_ONCE = 3;

const inOrder =
  ({ order }: PageRequest) =>
  (one: number, other: number) =>
    order === 'oldest' ? one - other : other - one;

/** The server's tokens cannot rule these entries out, so each is read once, and what finds it is remembered. */
function unindexedEntries(access: JournalAccess) {
  const known = new Map<number, Findable>();
  const reading = new Mutex();
  let through = 0;

  async function remember(seqs: number[], after?: number): Promise<void> {
    const page = await fetchEntries(access, { seqs: seqs.join(), limit: ENTRY_PAGE_ITEMS, after });
    for (const entry of await Promise.all(page.entries.map((item) => openEntry(access, item))))
      known.set(entry.seq, findableOf(entry));
    if (page.more) await remember(seqs, page.entries.at(-1)?.seq);
  }

  async function catchUp(): Promise<void> {
    const { entries, more } = await fetchUnindexed(access, through, PAGES_AT_ONCE * ENTRY_PAGE_ITEMS);
    const seqs = entries.map(({ seq }) => seq);
    await Promise.all(chunksOf(seqs, ENTRY_PAGE_ITEMS).map((chunk) => remember(chunk)));
    through = entries.at(-1)?.position ?? through;
    if (more) await catchUp();
  }

  return async function numbersMatching(query: Query): Promise<number[]> {
    await reading.runExclusive(catchUp);
    return [...known].filter(([, entry]) => matches(query, entry)).map(([seq]) => seq);
  };
}

/** Asks for each set of tokens and for the numbers, and merges the replies as far as all are complete. */
async function fetchCandidates(
  access: JournalAccess,
  { tokenSets, seqs }: { tokenSets: string[]; seqs: number[] },
  { from, to }: Query,
  page: PageRequest,
): Promise<Page<EncryptedEntry>> {
  const { order, after } = page;
  const compare = inOrder(page);
  const limit = Math.min(page.limit, ENTRY_PAGE_ITEMS);
  const ahead = seqs.filter((seq) => !after || compare(Number(after), seq) < 0).sort(compare);
  const asked = [
    ...tokenSets.map((q) => ({ q, from, to })),
    ...(ahead.length > 0 ? [{ seqs: ahead.slice(0, limit).join() }] : []),
  ];
  const replies = await Promise.all(
    asked.map((what) => fetchEntries(access, { ...what, order, after, limit })),
  );

  const [horizon] = replies
    .flatMap(({ entries, more }) => (more ? entries.slice(-1).map(({ seq }) => seq) : []))
    .concat(ahead.length > limit ? ahead.slice(limit - 1, limit) : [])
    .sort(compare);
  const bySeq = new Map(replies.flatMap(({ entries }) => entries).map((entry) => [entry.seq, entry]));
  return {
    items: [...bySeq.values()]
      .filter(({ seq }) => !horizon || compare(seq, horizon) <= 0)
      .sort((one, other) => compare(one.seq, other.seq)),
    next: horizon?.toString(),
  };
}

/** Asking for a number shows it to the server, so one that no entry has, such as an ID's, is never sent. */
async function ifGivenOut(access: JournalAccess, seq?: number): Promise<number[]> {
  if (!seq) return [];
  const { entries } = await fetchEntries(access, { limit: 1 });
  return entries.some((newest) => seq <= newest.seq) ? [seq] : [];
}

/** The server offers candidates, and the real match is applied once they are decrypted. */
export function remoteSearch(access: JournalAccess) {
  const tokenizers = [access.keys.search, ...access.keys.earlierSearch].map(tokenizer);
  const unindexedMatching = unindexedEntries(access);

  return async function find(filter: EntryFilter, page: PageRequest): Promise<Page<AnyEntry>> {
    const query = queryOf(filter);
    // First, so that an entry which a phone indexes meanwhile is found one way or the other.
    const numbers = await Promise.all([
      asksForTerms(query) && query.readings.length > 0 ? unindexedMatching(query) : [],
      ifGivenOut(access, query.seq),
    ]);
    const wanted = {
      tokenSets: distinct(
        lookupsOf(query).flatMap((terms) => tokenizers.map((tokens) => tokens.ofReading(terms).join())),
      ),
      seqs: distinct(numbers.flat()),
    };

    const listsAll = !asksForTerms(query) && !query.from && !query.to;
    const found: AnyEntry[] = [];
    let { after, limit } = page;
    do {
      const candidates = await fetchCandidates(access, wanted, query, { ...page, after, limit });
      const opened = await Promise.all(candidates.items.map((item) => openEntry(access, item)));
      // Of one that cannot be read, the server's word that it may match is all there is.
      found.push(
        ...opened.filter((entry) => listsAll || isUnread(entry) || matches(query, findableOf(entry))),
      );
      [after, limit] = [candidates.next, ENTRY_PAGE_ITEMS];
    } while (after && found.length < page.limit && !page.signal?.aborted);

    const items = found.slice(0, page.limit);
    return { items, next: found.length > page.limit ? String(items.at(-1)?.seq) : after };
  };
}
