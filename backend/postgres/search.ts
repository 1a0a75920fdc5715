import type { Query } from './database';
import type { EntryQuery } from '../../src/core/formats/wire/journal';

/** As in the schema's `search_index` and `entry_dates`. */
const BLOCK_ENTRIES = 1024;

/** A token that all entries have, so that a search for no words is no special case. */
export const EVERY_ENTRY = '*';

/** `rows` is a FROM clause that gives a notary_id, a seq and a token. */
export const setBitsFor = (rows: string) => `
  INSERT INTO search_index (notary_id, token, block, bits)
  SELECT notary_id, token COLLATE "C", seq / ${BLOCK_ENTRIES},
    bit_or(B'1'::bit(${BLOCK_ENTRIES}) >> (seq % ${BLOCK_ENTRIES}))
  FROM ${rows} GROUP BY 1, 2, 3
  ON CONFLICT (notary_id, token, block) DO UPDATE SET bits = search_index.bits | excluded.bits`;

export const UNINDEXED = `
  SELECT seq, position FROM unindexed WHERE notary_id = $1 AND position > $2 ORDER BY position LIMIT $3`;

/** Locks the notary's row first, as adding to the ledger does, so that neither can deadlock the other. */
export const ADD_TOKENS = `
  WITH notary AS (
    UPDATE notaries SET stored_bytes = stored_bytes + pg_column_size($3::jsonb) WHERE id = $1 RETURNING id
  ), indexed AS (
    DELETE FROM unindexed
    WHERE notary_id = (SELECT id FROM notary) AND position + 0 <= $2
      AND seq = ANY(ARRAY(SELECT seq FROM jsonb_to_recordset($3) AS sent (seq integer)))
    RETURNING notary_id, seq
  )
  ${setBitsFor(`indexed JOIN jsonb_to_recordset($3) AS sent (seq integer, "searchTokens" text[]) USING (seq),
    unnest("searchTokens") AS token`)}`;

const SIGNED_WITHIN = 'other_dates WHERE notary_id = $1 AND local_date BETWEEN $3 AND $4';

/** The blocks that have an entry with all of the tokens, and an entry within the dates. */
const MATCHING_BLOCKS = `
  SELECT block, bits FROM (
    SELECT block, bit_and(bits) AS bits
    FROM unnest($2::text[]) AS asked (token),
      LATERAL (SELECT block, bits FROM search_index WHERE notary_id = $1 AND token = asked.token OFFSET 0) AS hit
    GROUP BY block HAVING count(*) = cardinality($2) AND bit_and(bits) <> B'0'::bit(${BLOCK_ENTRIES})
  ) AS worded LEFT JOIN LATERAL (
    SELECT local_date FROM entries
    WHERE seq / ${BLOCK_ENTRIES} = block AND notary_id = $1 AND local_date BETWEEN $3 AND $4
    ORDER BY local_date LIMIT 1
  ) AS dated ON true
  WHERE local_date IS NOT NULL OR block IN (SELECT seq / ${BLOCK_ENTRIES} FROM ${SIGNED_WITHIN}) ORDER BY block`;

const WITHIN_DATES = `
  SELECT position FROM unnest($2::integer[]) WITH ORDINALITY AS asked (seq, turn),
    LATERAL (SELECT position, local_date FROM entries WHERE notary_id = $1 AND seq = asked.seq LIMIT 1) AS entry
  WHERE local_date BETWEEN $3 AND $4 OR asked.seq IN (SELECT seq FROM ${SIGNED_WITHIN})
  ORDER BY turn LIMIT $5`;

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

/** The numbers asked for, or that the blocks mark, in order: a page of them, then more if the dates thinned it. */
function* candidatesIn(blocks: Block[], { seqs, order, after, limit }: EntryQuery): Generator<number[]> {
  const inOrder = <Item>(ascending: Item[]) => (order === 'oldest' ? ascending : ascending.reverse());
  const isAhead = (seq: number) => after === undefined || (order === 'oldest' ? seq > after : seq < after);
  const reachesAhead = ({ block }: Block) => [block, block + 1].some((edge) => isAhead(edge * BLOCK_ENTRIES));

  const waiting = inOrder([...new Set(seqs)].sort((one, other) => one - other)).filter(isAhead);
  let wanted = limit;
  for (const block of inOrder(blocks.filter(reachesAhead))) {
    waiting.push(...inOrder(seqsIn(block)).filter(isAhead));
    for (; waiting.length >= wanted; wanted = BLOCK_ENTRIES) yield waiting.splice(0, wanted);
  }
  if (waiting.length > 0) yield waiting;
}

export async function searchEntries(query: Query, notaryId: string, asked: EntryQuery): Promise<number[]> {
  const { q, seqs, from = '-infinity', to = 'infinity', limit } = asked;
  const tokens = q.length > 0 ? q : [EVERY_ENTRY];
  const blocks = seqs.length > 0 ? [] : await query<Block>(MATCHING_BLOCKS, [notaryId, tokens, from, to]);

  const positions: number[] = [];
  for (const candidates of candidatesIn(blocks, asked)) {
    const found = await query<{ position: number }>(WITHIN_DATES, [
      notaryId,
      candidates,
      from,
      to,
      limit - positions.length,
    ]);
    positions.push(...found.map(({ position }) => position));
    if (positions.length === limit) break;
  }
  return positions;
}
