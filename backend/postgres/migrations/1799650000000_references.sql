-- Removing an image or a ledger row looks for rows that name it. Without these, each look reads a whole journal.
-- The notary comes last or not at all, so that the planner takes them for nothing else.
CREATE INDEX ON signers (signature_key) WHERE signature_key IS NOT NULL;
CREATE INDEX ON signers (thumbprint_key) WHERE thumbprint_key IS NOT NULL;
CREATE INDEX ON signers (id_photo_key) WHERE id_photo_key IS NOT NULL;
CREATE INDEX ON entries (position, notary_id);
CREATE INDEX ON corrections (position, notary_id);
