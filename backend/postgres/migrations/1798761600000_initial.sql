-- Every `sealed` value and wrapped key is a ciphertext that the server cannot open.
-- Hashes and links are hex and sealed records base64, as they travel, so the feed converts nothing.

CREATE TABLE notaries (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  login_hash text NOT NULL,
  proof_hash text NOT NULL,
  key_by_password text NOT NULL,
  key_by_recovery_key text,
  head_position integer NOT NULL DEFAULT 0,
  head_link text NOT NULL DEFAULT repeat('0', 64),
  next_seq integer NOT NULL DEFAULT 1,
  created_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE sessions (
  notary_id uuid NOT NULL REFERENCES notaries,
  id uuid NOT NULL,
  token_hash text NOT NULL UNIQUE,
  client text NOT NULL CHECK (client IN ('phone', 'viewer')),
  device_name text NOT NULL,
  proven boolean NOT NULL,
  created_at timestamptz NOT NULL,
  last_seen_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL,
  PRIMARY KEY (notary_id, id)
);

CREATE TABLE reset_codes (
  notary_id uuid PRIMARY KEY REFERENCES notaries,
  code_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  tries integer NOT NULL DEFAULT 0,
  used boolean NOT NULL DEFAULT false
);

-- The layout is rate-limiter-flexible's.
CREATE TABLE rate_limits (
  key varchar(255) PRIMARY KEY,
  points integer NOT NULL DEFAULT 0,
  expire bigint
);

-- The public half of every key that has signed receipts. The private half is never stored.
CREATE TABLE signing_keys (
  key_id text PRIMARY KEY,
  public_key text NOT NULL,
  added_at timestamptz NOT NULL DEFAULT now()
);

CREATE TABLE subscriptions (
  notary_id uuid PRIMARY KEY REFERENCES notaries,
  trial_ends_at timestamptz NOT NULL,
  plan text CHECK (plan IN ('monthly', 'yearly')),
  paid_through timestamptz,
  CHECK ((plan IS NULL) = (paid_through IS NULL))
);

CREATE TABLE purchases (
  id text PRIMARY KEY,
  notary_id uuid NOT NULL REFERENCES notaries
);

CREATE TABLE settings (
  notary_id uuid NOT NULL REFERENCES notaries,
  name text NOT NULL,
  revision integer NOT NULL,
  sealed text NOT NULL,
  PRIMARY KEY (notary_id, name)
) PARTITION BY LIST (name);
CREATE TABLE profiles PARTITION OF settings FOR VALUES IN ('profile');
CREATE TABLE templates PARTITION OF settings FOR VALUES IN ('template');
CREATE TABLE packages PARTITION OF settings FOR VALUES IN ('packages');

CREATE TABLE media (
  notary_id uuid NOT NULL REFERENCES notaries,
  key uuid NOT NULL,
  sealed bytea NOT NULL,
  PRIMARY KEY (notary_id, key)
);

-- Images that an entry came back without, after a restore from backup. Another device may still hold them.
CREATE TABLE awaited_media (
  notary_id uuid NOT NULL REFERENCES notaries,
  key uuid NOT NULL,
  PRIMARY KEY (notary_id, key)
);

CREATE TABLE ledger (
  notary_id uuid NOT NULL REFERENCES notaries,
  position integer NOT NULL CHECK (position > 0),
  kind text NOT NULL CHECK (kind IN ('entry', 'correction')),
  id uuid NOT NULL,
  seq integer NOT NULL,
  hash text NOT NULL,
  received_at timestamptz(3) NOT NULL,
  link text NOT NULL,
  sealed text NOT NULL,
  PRIMARY KEY (notary_id, position),
  -- The id leads, so that the planner never mistakes this index for the one above.
  UNIQUE (id, notary_id)
) WITH (toast_tuple_target = 8160);

-- Ciphertext does not compress.
ALTER TABLE media ALTER sealed SET STORAGE EXTERNAL;
ALTER TABLE ledger ALTER sealed SET STORAGE EXTERNAL;

CREATE TABLE entries (
  notary_id uuid NOT NULL,
  seq integer NOT NULL CHECK (seq > 0),
  position integer NOT NULL,
  local_date date NOT NULL,
  search_tokens text[] NOT NULL,
  PRIMARY KEY (notary_id, seq),
  FOREIGN KEY (notary_id, position) REFERENCES ledger
);
CREATE INDEX entry_dates ON entries ((seq / 1024), notary_id, local_date);

CREATE TABLE signers (
  notary_id uuid NOT NULL,
  seq integer NOT NULL,
  id uuid NOT NULL,
  ordinal smallint NOT NULL,
  signature_key uuid,
  thumbprint_key uuid,
  id_photo_key uuid,
  PRIMARY KEY (notary_id, seq, id),
  FOREIGN KEY (notary_id, seq) REFERENCES entries,
  CONSTRAINT media_signature FOREIGN KEY (notary_id, signature_key) REFERENCES media,
  CONSTRAINT media_thumbprint FOREIGN KEY (notary_id, thumbprint_key) REFERENCES media,
  CONSTRAINT media_id_photo FOREIGN KEY (notary_id, id_photo_key) REFERENCES media
);

CREATE TABLE documents (
  notary_id uuid NOT NULL,
  seq integer NOT NULL,
  id uuid NOT NULL,
  ordinal smallint NOT NULL,
  PRIMARY KEY (notary_id, seq, id),
  FOREIGN KEY (notary_id, seq) REFERENCES entries
);

CREATE TABLE signer_documents (
  notary_id uuid NOT NULL,
  seq integer NOT NULL,
  document_id uuid NOT NULL,
  signer_id uuid NOT NULL,
  PRIMARY KEY (notary_id, seq, document_id, signer_id),
  FOREIGN KEY (notary_id, seq, document_id) REFERENCES documents,
  FOREIGN KEY (notary_id, seq, signer_id) REFERENCES signers
);

CREATE TABLE corrections (
  notary_id uuid NOT NULL,
  seq integer NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (notary_id, seq, position),
  FOREIGN KEY (notary_id, seq) REFERENCES entries,
  FOREIGN KEY (notary_id, position) REFERENCES ledger
);

-- Derived from entries.search_tokens: bit n says that entry block * 1024 + n has the token.
-- The commonest word in 100,000 entries is 98 rows, so any mix of words intersects at once.
CREATE TABLE search_index (
  notary_id uuid NOT NULL,
  token text COLLATE "C" NOT NULL,
  block integer NOT NULL,
  bits bit(1024) NOT NULL,
  PRIMARY KEY (notary_id, token, block)
) WITH (fillfactor = 85);

CREATE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END
$$;

CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON media EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON ledger EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON entries EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON signers EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON documents EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON signer_documents EXECUTE FUNCTION refuse_change();
CREATE TRIGGER append_only BEFORE UPDATE OR DELETE OR TRUNCATE ON corrections EXECUTE FUNCTION refuse_change();
