import { onlyRow, type Database, type Query } from './database';
import {
  AWAITED_PER_REPLY,
  ITEMS_PER_REQUEST,
  type ItemChange,
  type ItemHead,
  type ItemPage,
} from '../../src/core/formats/wire/items';
import { MARKS_KEPT, type ItemStore } from '../items/store';

const LAST_WRITE = 'SELECT * FROM item_writes WHERE notary_id = $1 ORDER BY turn DESC LIMIT 1';

const HEAD = `
  SELECT coalesce(position, 0) AS position, mark, array(
    SELECT key FROM attachments WHERE notary_id = $1 AND sealed IS NULL ORDER BY random() LIMIT ${AWAITED_PER_REPLY}
  ) AS awaited
  FROM (SELECT) AS always LEFT JOIN (${LAST_WRITE}) AS latest ON true`;

const FORKED =
  '$2::uuid IS NOT NULL AND NOT EXISTS (SELECT FROM item_writes WHERE notary_id = $1 AND mark = $2)';

/** One statement, so that the head is that of these very items. */
const pageOf = (filter: string) => `
  WITH found AS (
    SELECT *, row_number() OVER earlier <= ${ITEMS_PER_REQUEST}
      AND sum(octet_length(sealed)) OVER earlier - octet_length(sealed) < $4 AS fits
    FROM (
      SELECT * FROM items WHERE notary_id = $1 AND position > $3 AND ${filter}
      ORDER BY position LIMIT ${ITEMS_PER_REQUEST + 1}
    ) AS changed
    WINDOW earlier AS (ORDER BY position)
  )
  SELECT head.*, ${FORKED} AS forked, EXISTS (SELECT FROM found WHERE NOT fits) AS more, (
    SELECT coalesce(json_agg(item ORDER BY position), '[]')
    FROM (SELECT kind, id, revision, position, sealed FROM found WHERE fits) AS item
  ) AS items
  FROM (${HEAD}) AS head`;

const OBSTACLES = `
  SELECT ${FORKED} AS forked, EXISTS (
    SELECT FROM unnest($3::text[], $4::text[], $5::integer[]) AS sent (kind, id, base)
    WHERE base <> coalesce((SELECT revision FROM items WHERE notary_id = $1 AND kind = sent.kind AND id = sent.id), 0)
  ) AS stale`;

const SAVE = `
  WITH head AS (
    SELECT coalesce(max(turn), 0) AS turn, coalesce(max(position), 0) AS position FROM (${LAST_WRITE}) AS latest
  ), saved AS (
    INSERT INTO items (notary_id, kind, id, revision, position, sealed)
    SELECT $1, kind, id, base + 1, head.position + place, sealed
    FROM head, unnest($2::text[], $3::text[], $4::integer[], $5::text[]) WITH ORDINALITY AS sent (kind, id, base, sealed, place)
    ON CONFLICT (id, kind, notary_id)
    DO UPDATE SET revision = excluded.revision, position = excluded.position, sealed = excluded.sealed
  ), forgotten AS (
    DELETE FROM item_writes WHERE notary_id = $1 AND turn = (SELECT turn + 1 - ${MARKS_KEPT} FROM head)
  )
  INSERT INTO item_writes (notary_id, turn, position) SELECT $1, turn + 1, position + cardinality($2) FROM head`;

const namesOf = (changes: ItemChange[]) => [changes.map(({ kind }) => kind), changes.map(({ id }) => id)];

async function replaceAttachments(query: Query, notaryId: string, changes: ItemChange[]): Promise<void> {
  const before = await query<{ key: string }>(
    `DELETE FROM item_attachments WHERE notary_id = $1
     AND (kind, id) IN (SELECT * FROM unnest($2::text[], $3::text[])) RETURNING key`,
    [notaryId, ...namesOf(changes)],
  );
  const named = changes.flatMap((change) => change.attachments.map((key) => ({ ...change, key })));
  if (before.length + named.length === 0) return;

  await query(
    `WITH awaited AS (INSERT INTO attachments (notary_id, key) SELECT $1::uuid, unnest($4::uuid[]) ON CONFLICT DO NOTHING)
     INSERT INTO item_attachments (notary_id, kind, id, key)
     SELECT DISTINCT $1::uuid, * FROM unnest($2::text[], $3::text[], $4::uuid[])`,
    [notaryId, ...namesOf(named), named.map(({ key }) => key)],
  );
  await query(
    `DELETE FROM attachments WHERE notary_id = $1 AND key = ANY ($2)
     AND NOT EXISTS (SELECT FROM item_attachments WHERE notary_id = $1 AND key = attachments.key)`,
    [notaryId, before.map(({ key }) => key)],
  );
}

export const postgresItems = (database: Database): ItemStore => ({
  async read(notaryId, { mark, after, kind, id }, maxBytes) {
    const names = [kind, id].filter((name) => name !== undefined);
    const filter = id ? 'kind = $5 AND id = $6' : `position > 0 ${kind ? 'AND kind = $5' : ''}`;
    const { forked, ...page } = onlyRow(
      await database.query<ItemPage & { forked: boolean }>(pageOf(filter), [
        notaryId,
        mark,
        after,
        maxBytes,
        ...names,
      ]),
    );
    return forked ? 'forked' : page;
  },

  write: (notaryId, changes, mark) =>
    database.transaction(async (query) => {
      // One writer at a time, so that positions become visible in order.
      await query('SELECT FROM notaries WHERE id = $1 FOR NO KEY UPDATE', [notaryId]);
      const bases = [...namesOf(changes), changes.map(({ baseRevision }) => baseRevision)];
      const { forked, stale } = onlyRow(
        await query<{ forked: boolean; stale: boolean }>(OBSTACLES, [notaryId, mark, ...bases]),
      );
      if (forked || stale) return forked ? 'forked' : 'stale';

      await query(SAVE, [notaryId, ...bases, changes.map(({ sealed }) => sealed)]);
      await replaceAttachments(query, notaryId, changes);
      return onlyRow(await query<ItemHead>(HEAD, [notaryId]));
    }),

  async attach(notaryId, key, sealed) {
    // Counting its bytes locks the notary. Taken first, as `write` takes it, that lock cannot deadlock.
    await database.query(
      `UPDATE attachments SET sealed = $3
       WHERE notary_id = (SELECT id FROM notaries WHERE id = $1 FOR NO KEY UPDATE) AND key = $2 AND sealed IS NULL`,
      [notaryId, key, sealed],
    );
  },
});
