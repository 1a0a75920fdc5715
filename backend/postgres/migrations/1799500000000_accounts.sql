-- `changed_at` and each of `keys_replaced_at` are milliseconds, compared exactly with a phone's snapshot.
-- An empty `login_hash` marks an account that is closed, and whose rows are still being erased.
ALTER TABLE notaries
  ADD email_confirmed boolean NOT NULL DEFAULT false,
  ADD reset_login_hash text,
  ADD earlier_keys text,
  ADD keys_replaced_at jsonb NOT NULL DEFAULT '[]',
  ADD displaced_keys jsonb NOT NULL DEFAULT '[]',
  ADD delete_at timestamptz(3),
  ADD changed_at bigint NOT NULL DEFAULT 0;
CREATE INDEX ON notaries (delete_at) WHERE delete_at IS NOT NULL;

-- All that is kept of a deleted account, so that a phone that still has it cannot put it back unasked.
CREATE TABLE closed_accounts (
  id uuid PRIMARY KEY,
  closed_at timestamptz NOT NULL
);

ALTER TABLE sessions
  ADD used boolean NOT NULL DEFAULT true,
  ADD reset_login_hash text;

DROP TABLE reset_codes;
CREATE TABLE mailed_codes (
  notary_id uuid NOT NULL REFERENCES notaries,
  long_hash text NOT NULL,
  short_hash text NOT NULL,
  expires_at timestamptz NOT NULL,
  used boolean NOT NULL DEFAULT false,
  PRIMARY KEY (notary_id, long_hash)
);

CREATE TABLE unsent_mails (
  id uuid PRIMARY KEY,
  recipient text NOT NULL,
  subject text NOT NULL,
  body text NOT NULL,
  tries integer NOT NULL,
  due_at timestamptz NOT NULL,
  expires_at timestamptz NOT NULL
);

CREATE OR REPLACE FUNCTION refuse_change() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  IF TG_OP = 'DELETE' AND current_setting('sealbook.erasing', true) = 'on' THEN
    RETURN NULL;
  END IF;
  RAISE EXCEPTION '% is append-only', TG_TABLE_NAME USING ERRCODE = 'restrict_violation';
END
$$;
