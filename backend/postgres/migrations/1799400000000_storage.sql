-- What counts against an account's quota. The statement that adds to the ledger counts its own.
ALTER TABLE notaries ADD stored_bytes bigint NOT NULL DEFAULT 0;

-- Adds (1) or takes away (-1) the rows named `changed`. Each costs 200 bytes besides its ciphertext.
CREATE FUNCTION count_bytes() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  UPDATE notaries SET stored_bytes = stored_bytes + TG_ARGV[0]::integer * bytes
  FROM (SELECT notary_id, sum(200 + coalesce(octet_length(sealed), 0)) AS bytes FROM changed GROUP BY 1) AS sizes
  WHERE id = notary_id;
  RETURN NULL;
END
$$;

CREATE TRIGGER count_added AFTER INSERT ON media REFERENCING NEW TABLE changed EXECUTE FUNCTION count_bytes('1');
CREATE TRIGGER count_removed AFTER DELETE ON media REFERENCING OLD TABLE changed EXECUTE FUNCTION count_bytes('-1');

CREATE TRIGGER count_added AFTER INSERT ON items REFERENCING NEW TABLE changed EXECUTE FUNCTION count_bytes('1');
CREATE TRIGGER count_removed AFTER DELETE ON items REFERENCING OLD TABLE changed EXECUTE FUNCTION count_bytes('-1');
CREATE TRIGGER count_new AFTER UPDATE ON items REFERENCING NEW TABLE changed EXECUTE FUNCTION count_bytes('1');
CREATE TRIGGER count_old AFTER UPDATE ON items REFERENCING OLD TABLE changed EXECUTE FUNCTION count_bytes('-1');

CREATE TRIGGER count_added AFTER INSERT ON attachments REFERENCING NEW TABLE changed EXECUTE FUNCTION count_bytes('1');
CREATE TRIGGER count_removed AFTER DELETE ON attachments REFERENCING OLD TABLE changed EXECUTE FUNCTION count_bytes('-1');
CREATE TRIGGER count_new AFTER UPDATE ON attachments REFERENCING NEW TABLE changed EXECUTE FUNCTION count_bytes('1');
CREATE TRIGGER count_old AFTER UPDATE ON attachments REFERENCING OLD TABLE changed EXECUTE FUNCTION count_bytes('-1');

UPDATE notaries SET stored_bytes = bytes FROM (
  SELECT notary_id, sum(200 + coalesce(size, 0)) AS bytes FROM (
    SELECT notary_id, octet_length(sealed) AS size FROM media
    UNION ALL SELECT notary_id, octet_length(sealed) FROM ledger
    UNION ALL SELECT notary_id, octet_length(sealed) FROM items
  ) AS stored GROUP BY 1
) AS sizes WHERE id = notary_id;

-- Images that no entry has yet been found to name. Only these can expire.
CREATE TABLE loose_media (
  notary_id uuid NOT NULL,
  key uuid NOT NULL,
  added_at timestamptz NOT NULL,
  PRIMARY KEY (notary_id, key),
  FOREIGN KEY (notary_id, key) REFERENCES media ON DELETE CASCADE
);
CREATE INDEX ON loose_media (added_at);
INSERT INTO loose_media SELECT notary_id, key, now() FROM media;

-- The foreign keys of `signers` still keep an entry's image from being removed.
CREATE OR REPLACE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON media
  WHEN (current_setting('sealbook.expiring', true) IS DISTINCT FROM 'on') EXECUTE FUNCTION refuse_change();
