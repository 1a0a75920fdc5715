import type { Database } from './database';
import type { MediaStore, EncryptedImage } from '../journal/store';

// The driver sends one buffer as it is, but an array of them as hex. So the images go joined, and are cut here.
const SENT = `
  SELECT key, substring($4::bytea FROM (sum(size) OVER (ORDER BY turn) - size + 1)::integer FOR size) AS sealed
  FROM unnest($2::uuid[], $3::integer[]) WITH ORDINALITY AS image (key, size, turn)`;

const STORED = 'SELECT sealed FROM media WHERE notary_id = $1 AND key = asked.key LIMIT 1';

export function postgresMedia({ query }: Database): MediaStore {
  const keysFrom = async (text: string, values: unknown[]) =>
    (await query<{ key: string }>(text, values)).map(({ key }) => key);

  const sending = (notaryId: string, images: EncryptedImage[]) => [
    notaryId,
    images.map(({ key }) => key),
    images.map(({ sealed }) => sealed.length),
    Buffer.concat(images.map(({ sealed }) => sealed)),
  ];

  return {
    async add(notaryId, images) {
      // In one order, so that two requests with the same images cannot deadlock.
      const ordered = [...images].sort((a, b) => (a.key < b.key ? -1 : 1));
      const added = await keysFrom(
        `INSERT INTO media (notary_id, key, sealed) SELECT $1, key, sealed FROM (${SENT}) AS sent
         ON CONFLICT DO NOTHING RETURNING key`,
        sending(notaryId, ordered),
      );
      if (added.length === images.length) return [];

      const repeated = images.filter(({ key }) => !added.includes(key));
      return keysFrom(
        `SELECT key FROM (${SENT}) AS asked WHERE sealed <> (${STORED})`,
        sending(notaryId, repeated),
      );
    },

    read: (notaryId, keys, maxBytes) =>
      query<EncryptedImage>(
        `SELECT key, sealed FROM (
           SELECT *, sum(octet_length(sealed)) OVER (ORDER BY turn) - octet_length(sealed) AS bytes_before
           FROM unnest($2::uuid[]) WITH ORDINALITY AS asked (key, turn), LATERAL (${STORED}) AS stored
         ) AS sized WHERE bytes_before < $3 ORDER BY turn`,
        [notaryId, keys, maxBytes],
      ),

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
  };
}
