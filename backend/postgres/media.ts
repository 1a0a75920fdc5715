import type { Database } from './database';
import type { MediaStore, EncryptedImage } from '../journal/store';

// The driver sends one buffer as it is, but an array of them as hex. So the images go joined, and are cut here.
const SENT = `
  SELECT key, substring($4::bytea FROM (sum(size) OVER (ORDER BY turn) - size + 1)::integer FOR size) AS sealed
  FROM unnest($2::uuid[], $3::integer[]) WITH ORDINALITY AS image (key, size, turn)`;

const STORED = 'SELECT sealed FROM media WHERE notary_id = $1 AND key = asked.key LIMIT 1';

const STORED_OR_ATTACHED = `
  (${STORED}) UNION ALL
  SELECT sealed FROM attachments WHERE notary_id = $1 AND key = asked.key AND sealed IS NOT NULL LIMIT 1`;

// The driver receives bytes as hex, which takes this thread far longer to read than base64.
const READ = `
  SELECT key, encode(sealed, 'base64') AS sealed FROM (
    SELECT *, sum(octet_length(sealed)) OVER (ORDER BY turn) - octet_length(sealed) AS bytes_before
    FROM unnest($2::uuid[]) WITH ORDINALITY AS asked (key, turn), LATERAL (${STORED_OR_ATTACHED}) AS stored
  ) AS sized WHERE bytes_before < $3 ORDER BY turn`;

const ADD = `
  WITH added AS (
    INSERT INTO media (notary_id, key, sealed) SELECT $1, key, sealed FROM (${SENT}) AS sent
    ON CONFLICT DO NOTHING RETURNING notary_id, key
  )
  INSERT INTO loose_media SELECT notary_id, key, $5 FROM added RETURNING key`;

const NOTARIES_DUE = `
  SELECT notary_id AS id FROM loose_media WHERE added_at < $1 GROUP BY 1 ORDER BY random() LIMIT 100`;

// It reads a whole journal, and so settles the newer images too: the notary is then not due again for days.
const KEEP_NAMED = `
  DELETE FROM loose_media WHERE notary_id = $1 AND key = ANY (ARRAY(
    SELECT key FROM loose_media WHERE notary_id = $1 INTERSECT (
      SELECT unnest(ARRAY[signature_key, thumbprint_key, id_photo_key]) FROM signers WHERE notary_id = $1
      UNION ALL SELECT key FROM awaited_media WHERE notary_id = $1
    )
  ))`;

const REMOVE_LOOSE = `
  DELETE FROM media WHERE notary_id = $1 AND key = ANY (ARRAY(
    SELECT key FROM loose_media WHERE notary_id = $1 AND added_at < $2 LIMIT 100
  ))`;

export function postgresMedia({ query, transaction }: Database): MediaStore {
  const keysFrom = async (text: string, values: unknown[]) =>
    (await query<{ key: string }>(text, values)).map(({ key }) => key);

  const sending = (notaryId: string, images: EncryptedImage[]) => [
    notaryId,
    images.map(({ key }) => key),
    images.map(({ sealed }) => sealed.length),
    Buffer.concat(images.map(({ sealed }) => sealed)),
  ];

  return {
    async add(notaryId, images, at) {
      // In one order, so that two requests with the same images cannot deadlock.
      const ordered = [...images].sort((a, b) => (a.key < b.key ? -1 : 1));
      const added = await keysFrom(ADD, [...sending(notaryId, ordered), at]);
      if (added.length === images.length) return [];

      const repeated = images.filter(({ key }) => !added.includes(key));
      return keysFrom(
        `SELECT key FROM (${SENT}) AS asked WHERE sealed <> (${STORED})`,
        sending(notaryId, repeated),
      );
    },

    async read(notaryId, keys, maxBytes) {
      const rows = await query<{ key: string; sealed: string }>(READ, [notaryId, keys, maxBytes]);
      return rows.map(({ key, sealed }) => ({ key, sealed: Buffer.from(sealed, 'base64') }));
    },

    missing: (notaryId, keys) =>
      keysFrom(`SELECT key FROM unnest($2::uuid[]) AS asked (key) WHERE (${STORED}) IS NULL`, [
        notaryId,
        keys,
      ]),

    awaited: (notaryId, limit) =>
      keysFrom(
        `SELECT key FROM awaited_media AS asked WHERE notary_id = $1 AND (${STORED}) IS NULL
         ORDER BY random() LIMIT $2`,
        [notaryId, limit],
      ),

    async removeUnnamed(addedBefore) {
      for (const { id } of await query<{ id: string }>(NOTARIES_DUE, [addedBefore])) {
        await transaction(async (run) => {
          // Adding to the ledger takes the same lock, so no entry comes to name an image meanwhile.
          await run('SELECT FROM notaries WHERE id = $1 FOR NO KEY UPDATE', [id]);
          await run(KEEP_NAMED, [id]);
          await run('SET LOCAL sealbook.expiring = on');
          await run(REMOVE_LOOSE, [id, addedBefore]);
        });
      }
    },
  };
}
