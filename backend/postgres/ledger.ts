import { APPEND } from './append';
import { brokenConstraint, onlyRow, type Database } from './database';
import { ADD_TOKENS, searchEntries, UNINDEXED } from './search';
import type { LedgerItem } from '../../src/core/formats/ledger/chain';
import type { EncryptedRecord } from '../../src/core/formats/wire/journal';
import type { JournalHead, LedgerStore } from '../journal/store';

const ITEM = `position, kind, id, seq, hash, link,
  to_char(received_at AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"') AS "receivedAt"`;

// Journals differ in size a thousandfold, so a plan made for the average one may read all of a large one.
// A LATERAL subquery with a LIMIT or OFFSET leaves the planner one way: an index probe for each key.

const LOOK_UP = `
  SELECT head_position AS position, head_link AS link, next_seq AS "nextSeq", (
    SELECT coalesce(json_agg(item), '[]') FROM unnest($2::uuid[]) AS asked (id),
      LATERAL (SELECT ${ITEM} FROM ledger WHERE id = asked.id AND notary_id = $1 LIMIT 1) AS item
  ) AS known
  FROM notaries WHERE id = $1`;

const ITEM_ASKED = `
  LATERAL (SELECT * FROM ledger WHERE notary_id = $1 AND position = asked.place LIMIT 1) AS item`;

const READ = `
  SELECT ${ITEM}, sealed FROM (
    SELECT *,
      sum(octet_length(sealed)) OVER (ORDER BY turn ROWS UNBOUNDED PRECEDING) - octet_length(sealed) AS bytes_before
    FROM unnest($2::integer[]) WITH ORDINALITY AS asked (place, turn), ${ITEM_ASKED}
  ) AS sized WHERE bytes_before < $3 ORDER BY turn`;

const WITH_CORRECTIONS = `
  SELECT part.position FROM unnest($2::integer[]) WITH ORDINALITY AS asked (place, turn), ${ITEM_ASKED},
    LATERAL (
      SELECT place AS position UNION ALL (
        SELECT position FROM corrections WHERE notary_id = $1 AND seq = item.seq AND position > $3
        ORDER BY position LIMIT $4
      )
    ) AS part
  ORDER BY turn, part.position LIMIT $4`;

export const postgresLedger = ({ query }: Database): LedgerStore => ({
  async lookUp(notaryId, ids) {
    const { known, ...head } = onlyRow(
      await query<JournalHead & { known: LedgerItem[] }>(LOOK_UP, [notaryId, ids]),
    );
    return { head, known };
  },

  async append(notaryId, { from, to, items }) {
    try {
      const heads = [from, to].flatMap(({ position, link, nextSeq }) => [position, link, nextSeq]);
      const moved = await query(APPEND, [notaryId, ...heads, JSON.stringify(items)]);
      return moved.length > 0 ? 'appended' : 'head_moved';
    } catch (error) {
      const constraint = brokenConstraint(error);
      if (constraint === 'ledger_id_notary_id_key') return 'id_taken';
      if (constraint?.startsWith('media_')) return 'media_missing';
      throw error;
    }
  },

  async linkAt(notaryId, position) {
    const text = 'SELECT link FROM ledger WHERE notary_id = $1 AND position = $2';
    const [item] = await query<{ link: string }>(text, [notaryId, position]);
    return item?.link;
  },

  read: (notaryId, positions, maxBytes) => query<EncryptedRecord>(READ, [notaryId, positions, maxBytes]),
  search: (notaryId, asked) => searchEntries(query, notaryId, asked),
  unindexed: (notaryId, { after, limit }) => query(UNINDEXED, [notaryId, after, limit]),

  async addTokens(notaryId, through, uploads) {
    await query(ADD_TOKENS, [notaryId, through, JSON.stringify(uploads)]);
  },

  async withCorrections(notaryId, positions, after, limit) {
    const parts = await query<{ position: number }>(WITH_CORRECTIONS, [notaryId, positions, after, limit]);
    return parts.map(({ position }) => position);
  },
});
