import { and, asc, desc, eq, gte, sql, type SQL } from 'drizzle-orm';

import { among, type Tables } from '../database/database';
import { entries, outbox } from '../database/schema';
import { readingsOf } from '../search/query';
import { blockOf, candidatesIn, firstSeqOf, inBlock, indexedBlocks, wordsMatch } from '../search/word-index';
import { within } from './day-totals';
import { chunksOf, distinct } from './lists';
import { OUTBOX_STATE } from './read-entries';
import type { EntryFilter, PageRequest } from './source';

/** A common word fills a page from the nearest blocks; only a rare one goes on to ask of them all. */
const FIRST_LOOKUP_BLOCKS = 2;
const LOOKUP_GROWTH = 16;

/** A page of the journal's rows. Two can share a pending number, so the cursor also holds the `ref`. */
export async function listEntries(tables: Tables, filter: EntryFilter, page: PageRequest) {
  const newest = page.order === 'newest';
  const direction = newest ? desc : asc;
  const inOrder = (one: number, other: number) => (newest ? other - one : one - other);
  const [afterSeq, afterRef] = page.after?.split('.').map(Number) ?? [];
  const readings = readingsOf(filter.text);
  const isWanted = and(
    afterSeq
      ? sql`(${entries.seq}, ${entries.ref}) ${sql.raw(newest ? '<' : '>')} (${afterSeq}, ${afterRef})`
      : undefined,
    within(entries.localDate, filter),
    readings.length > 0 ? wordsMatch(readings) : undefined,
  );

  const select = (part: SQL | undefined, limit: number) =>
    tables
      .select({ ref: entries.ref, seq: entries.seq, summary: entries.summary, ...OUTBOX_STATE })
      .from(entries)
      .leftJoin(outbox, eq(outbox.ref, entries.ref))
      .where(and(part, isWanted))
      .orderBy(direction(entries.seq), direction(entries.ref))
      .limit(limit);

  // One row more than the page holds shows whether another page follows.
  const found: Awaited<ReturnType<typeof select>> = [];
  const lacking = () => page.limit + 1 - found.length;
  const gather = async (part?: SQL) => {
    if (lacking() > 0) found.push(...(await select(part, lacking())));
  };

  async function gatherByWords(blocks: number[]) {
    for (let size = FIRST_LOOKUP_BLOCKS; blocks.length > 0 && lacking() > 0; size *= LOOKUP_GROWTH) {
      const nearest = blocks.splice(0, size);
      const candidates: number[][] = [];
      for (const reading of readings) candidates.push(await candidatesIn(tables, nearest, reading));
      for (const seqs of chunksOf(distinct(candidates.flat()).sort(inOrder), page.limit + 1)) {
        if (lacking() > 0) await gather(among(entries.seq, seqs));
      }
    }
  }

  if (readings.length === 0 && !filter.from && !filter.to) {
    await gather();
  } else {
    const { count, inRange } = await indexedBlocks(tables, filter);
    const blocks = inRange
      .filter((block) => !afterSeq || inOrder(blockOf(afterSeq), block) <= 0)
      .sort(inOrder);
    const unindexed = gte(entries.seq, firstSeqOf(count));

    if (newest) await gather(unindexed);
    if (readings.length > 0) await gatherByWords(blocks);
    else for (const block of blocks) if (lacking() > 0) await gather(inBlock(block));
    if (!newest) await gather(unindexed);
  }

  const items = found.slice(0, page.limit);
  const last = items.at(-1);
  return { items, next: last && lacking() === 0 ? `${last.seq}.${last.ref}` : undefined };
}
