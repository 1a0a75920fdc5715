import { EVERY_ENTRY, setBitsFor } from './search';

/**
 * Adds any number of items in one statement, and so in one transaction and one round trip. The update locks
 * the notary's row; if the head is no longer the one the links were built on, it matches nothing, and
 * nothing else happens.
 *
 * Takes the notary, the old head and the new (each a position, link and next number), and the items as JSON.
 */
export const APPEND = `
  WITH notary AS (
    UPDATE notaries SET head_position = $5, head_link = $6, next_seq = $7,
      stored_bytes = stored_bytes + pg_column_size($8::jsonb)
    WHERE id = $1 AND head_position = $2 AND head_link = $3 AND next_seq = $4 RETURNING id AS notary_id
  ), item AS (
    SELECT * FROM notary, jsonb_to_recordset($8) AS sent (
      position integer, kind text, id uuid, seq integer, hash text, "receivedAt" timestamptz, link text,
      sealed text, "localDate" date, "searchTokens" text[], "awaitedImages" uuid[],
      "otherDates" date[], "allTokens" boolean, signers jsonb, documents jsonb
    )
  ), document AS (
    SELECT notary_id, seq, (value->>'id')::uuid AS id, ordinality, value->'signerIds' AS signer_ids
    FROM item, jsonb_array_elements(documents) WITH ORDINALITY
  ), new_ledger AS (
    INSERT INTO ledger (notary_id, position, kind, id, seq, hash, received_at, link, sealed)
    SELECT notary_id, position, kind, id, seq, hash, "receivedAt", link, sealed FROM item
  ), new_entries AS (
    INSERT INTO entries (notary_id, seq, position, local_date, search_tokens)
    SELECT notary_id, seq, position, "localDate", "searchTokens" FROM item WHERE kind = 'entry'
  ), new_corrections AS (
    INSERT INTO corrections (notary_id, seq, position)
    SELECT notary_id, seq, position FROM item WHERE kind = 'correction'
  ), new_signers AS (
    INSERT INTO signers (notary_id, seq, id, ordinal, signature_key, thumbprint_key, id_photo_key)
    SELECT notary_id, seq, (value->>'id')::uuid, ordinality,
      (value->>'signatureKey')::uuid, (value->>'thumbprintKey')::uuid, (value->>'idPhotoKey')::uuid
    FROM item, jsonb_array_elements(signers) WITH ORDINALITY
  ), new_documents AS (
    INSERT INTO documents (notary_id, seq, id, ordinal) SELECT notary_id, seq, id, ordinality FROM document
  ), new_signer_documents AS (
    INSERT INTO signer_documents (notary_id, seq, document_id, signer_id)
    SELECT notary_id, seq, id, value::uuid FROM document, jsonb_array_elements_text(signer_ids)
  ), new_awaited_media AS (
    INSERT INTO awaited_media (notary_id, key) SELECT notary_id, unnest("awaitedImages") FROM item
    ON CONFLICT DO NOTHING
  ), new_other_dates AS (
    INSERT INTO other_dates (notary_id, local_date, seq) SELECT DISTINCT notary_id, unnest("otherDates"), seq FROM item
  ), new_unindexed AS (
    INSERT INTO unindexed (notary_id, seq, position)
    SELECT notary_id, seq, position FROM item WHERE kind IN ('entry', 'correction') AND "allTokens" IS NOT TRUE
    ON CONFLICT (notary_id, seq) DO UPDATE SET position = excluded.position
  ), new_search_bits AS (
    ${setBitsFor(`item, unnest(array_append("searchTokens", '${EVERY_ENTRY}')) AS token WHERE kind = 'entry'`)}
  )
  SELECT notary_id FROM notary`;
