import type { Query } from './database';
import type { EntryQuery } from '../../src/core/formats/wire/journal';

/** As in the schema's `search_index` and `entry_dates`. */
export const BLOCK_ENTRIES = 1024;

/** A token that all entries have, so that a search for no words is no special case. */
export const EVERY_ENTRY = '*';

/** The blocks that have an entry with all of the tokens, and an entry within the dates. */
const MATCHING_BLOCKS = `
  SELECT block, bits FROM (
    SELECT block, bit_and(bits) AS bits
    FROM unnest($2::text[]) AS asked (token),
      LATERAL (SELECT block, bits FROM search_index WHERE notary_id = $1 AND token = asked.token OFFSET 0) AS hit
    GROUP BY block HAVING count(*) = cardinality($2) AND bit_and(bits) <> B'0'::bit(${BLOCK_ENTRIES})
  ) AS worded, LATERAL (
    SELECT FROM entries
    WHERE seq / ${BLOCK_ENTRIES} = block AND notary_id = $1 AND local_date BETWEEN $3 AND $4
    ORDER BY local_date LIMIT 1
  ) AS dated ORDER BY block`;

const WITHIN_DATES = `
  SELECT position FROM unnest($2::integer[]) WITH ORDINALITY AS asked (seq, turn),
    LATERAL (SELECT position, local_date FROM entries WHERE notary_id = $1 AND seq = asked.seq LIMIT 1) AS entry
  WHERE local_date BETWEEN $3 AND $4 ORDER BY turn LIMIT $5`;

interface Block {
  block: number;
  bits: string;
}

function seqsIn({ block, bits }: Block): number[] {
  const seqs = [];
  for (let bit = bits.indexOf('1'); bit >= 0; bit = bits.indexOf('1', bit + 1)) {
    seqs.push(block * BLOCK_ENTRIES + bit);
  }
  return seqs;
}

/** The numbers that the blocks mark, in the query's order: a page of them, then more if the dates thinned it. */
function* candidatesIn(blocks: Block[], { order, after, limit }: EntryQuery): Generator<number[]> {
  const inOrder = <Item>(ascending: Item[]) => (order === 'oldest' ? ascending : ascending.reverse());
  const isAhead = (seq: number) => after === undefined || (order === 'oldest' ? seq > after : seq < after);
  const reachesAhead = ({ block }: Block) => [block, block + 1].some((edge) => isAhead(edge * BLOCK_ENTRIES));

  const waiting = [];
  let wanted = limit;
  for (const block of inOrder(blocks.filter(reachesAhead))) {
    waiting.push(...inOrder(seqsIn(block)).filter(isAhead));
    for (; waiting.length >= wanted; wanted = BLOCK_ENTRIES) yield waiting.splice(0, wanted);
  }
  if (waiting.length > 0) yield waiting;
}

export async function searchEntries(query: Query, notaryId: string, asked: EntryQuery): Promise<number[]> {
  const { q, from = '-infinity', to = 'infinity', limit } = asked;
  const blocks = await query<Block>(MATCHING_BLOCKS, [notaryId, q.length > 0 ? q : [EVERY_ENTRY], from, to]);

  const positions: number[] = [];
  for (const seqs of candidatesIn(blocks, asked)) {
    const found = await query<{ position: number }>(WITHIN_DATES, [
      notaryId,
      seqs,
      from,
      to,
      limit - positions.length,
    ]);
    positions.push(...found.map(({ position }) => position));
    if (positions.length === limit) break;
  }
  return positions;
}
