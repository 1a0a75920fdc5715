import { and, gte, sql, type SQL } from 'drizzle-orm';

import { among, type Tables } from '../database/database';
import { entries } from '../database/schema';
import { readingsOf } from '../search/query';
import { blockOf, candidatesIn, firstSeqOf, inBlock, indexedBlocks, wordsMatch } from '../search/word-index';
import { within } from './day-totals';
import type { EntryFilter, PageRequest } from './source';
import type { StoredSummary } from './summary';

/** A common word fills a page from the nearest blocks; only a rare one goes on to ask of them all. */
const FIRST_LOOKUP_BLOCKS = 24;
const LOOKUP_GROWTH = 3;

/** A page of the journal's rows. Two can share a pending number, so the cursor also holds the `ref`. */
export async function listEntries(tables: Tables, filter: EntryFilter, page: PageRequest) {
  const newest = page.order === 'newest';
  const direction = sql.raw(newest ? 'desc' : 'asc');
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

  // Written out, since Drizzle's builder takes longer to make this query than SQLite does to run it.
  async function select(part: SQL | undefined, limit: number) {
    const rows = await tables.values<[number, number, string, number | null, string | null]>(sql`
      select ref, seq, summary, turn, refusal from entries left join outbox using (ref)
      where ${and(part, isWanted) ?? sql`true`} order by seq ${direction}, ref ${direction} limit ${limit}`);
    return rows.map(([ref, seq, summary, turn, refusal]) => ({
      ref,
      seq,
      turn,
      refusal,
      summary: JSON.parse(summary) as StoredSummary,
    }));
  }

  // One row more than the page holds shows whether another page follows.
  const found: Awaited<ReturnType<typeof select>> = [];
  const lacking = () => page.limit + 1 - found.length;
  const gather = async (part?: SQL) => {
    if (lacking() > 0) found.push(...(await select(part, lacking())));
  };

  async function gatherByWords(blocks: number[]) {
    for (let size = FIRST_LOOKUP_BLOCKS; blocks.length > 0 && lacking() > 0; size *= LOOKUP_GROWTH) {
      const nearest = blocks.splice(0, size);
      const candidatesOf = await candidatesIn(tables, nearest, readings);
      while (nearest.length > 0 && lacking() > 0) {
        const seqs: number[] = [];
        while (nearest.length > 0 && seqs.length < lacking())
          seqs.push(...nearest.splice(0, 1).flatMap(candidatesOf));
        if (seqs.length > 0) await gather(among(entries.seq, seqs));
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
