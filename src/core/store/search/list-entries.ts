import {
  dateWithin,
  following,
  IS_UNSENT,
  selectEntries,
  seqAmong,
  seqBetween,
  seqFrom,
  termsMatch,
  type Condition,
  type ListedEntry,
} from './select-entries';
import {
  blockOf,
  blocksReaching,
  candidatesIn,
  firstSeqOf,
  indexedBlockCount,
  lastSeqOf,
} from './word-index';
import type { EntryFilter, PageRequest } from '../../model/source';
import { asksForTerms, lookupsOf, queryOf } from '../../rules/search';
import type { Tables } from '../database/database';

/** A common word fills a page from the nearest blocks; how few a rarer one finds there sizes the next lookup. */
const LEAST_LOOKUP_BLOCKS = 24;
const LOOKUP_MARGIN = 1.3;
const NO_LIMIT = -1;

function conditionsOf(filter: EntryFilter) {
  const query = queryOf(filter);
  const byTerms = asksForTerms(query);
  const dates = filter.from || filter.to ? { from: filter.from || '', to: filter.to || '~' } : undefined;

  const wanted: Condition[] = [];
  if (dates) wanted.push(dateWithin(dates));
  if (byTerms) wanted.push(termsMatch(query));
  return { query, byTerms, dates, wanted };
}

export const listUnsent = (tables: Tables, filter: EntryFilter): Promise<ListedEntry[]> =>
  selectEntries(tables, [IS_UNSENT, ...conditionsOf(filter).wanted], { order: 'newest', limit: NO_LIMIT });

/** A page of the journal's rows. Two can share a pending number, so the cursor also holds the `ref`. */
export async function listEntries(tables: Tables, filter: EntryFilter, { order, limit, after }: PageRequest) {
  const inOrder = (one: number, other: number) => (order === 'newest' ? other - one : one - other);
  const [afterSeq, afterRef = 0] = after?.split('.').map(Number) ?? [];
  const { query, byTerms, dates, wanted } = conditionsOf(filter);
  if (afterSeq) wanted.unshift(following(order, afterSeq, afterRef));

  // One row more than the page holds shows whether another page follows.
  const found: ListedEntry[] = [];
  const lacking = () => limit + 1 - found.length;
  async function gather(...part: Condition[]) {
    if (lacking() > 0)
      found.push(...(await selectEntries(tables, [...part, ...wanted], { order, limit: lacking() })));
  }

  async function gatherByWords(blocks: number[]) {
    const candidates = new Set<number>();
    for (let searched = 0; searched < blocks.length && lacking() > 0;) {
      const blocksPerMatch = searched / (found.length + candidates.size + 1);
      const likelyEnough = LOOKUP_MARGIN * blocksPerMatch * (lacking() - candidates.size);
      const nearest = blocks.slice(searched, searched + Math.max(LEAST_LOOKUP_BLOCKS, likelyEnough));
      searched += nearest.length;
      const candidatesOf = await candidatesIn(tables, nearest, lookupsOf(query));
      for (const block of nearest) {
        for (const seq of candidatesOf(block)) candidates.add(seq);
        if (query.seq && blockOf(query.seq) === block) candidates.add(query.seq);
        if (candidates.size < lacking()) continue;
        await gather(seqAmong([...candidates]));
        if (lacking() === 0) return;
        candidates.clear();
      }
    }
    if (candidates.size > 0) await gather(seqAmong([...candidates]));
  }

  if (!byTerms && !dates) {
    await gather();
  } else {
    const count = await indexedBlockCount(tables);
    const blocks = (dates ? await blocksReaching(tables, dates) : [...Array(count).keys()])
      .filter((block) => !afterSeq || inOrder(blockOf(afterSeq), block) <= 0)
      .sort(inOrder);
    const unindexed = seqFrom(firstSeqOf(count));

    if (order === 'newest') await gather(unindexed);
    if (byTerms) await gatherByWords(blocks);
    else
      for (const block of blocks)
        if (lacking() > 0) await gather(seqBetween(firstSeqOf(block), lastSeqOf(block)));
    if (order === 'oldest') await gather(unindexed);
  }

  const items = found.slice(0, limit);
  const last = items.at(-1);
  return { items, next: last && lacking() === 0 ? `${last.seq}.${last.ref}` : undefined };
}
