-- Whatever syncs besides the ledger. A deleted item stays, as a ciphertext that says so.
CREATE TABLE items (
  notary_id uuid NOT NULL REFERENCES notaries,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  revision integer NOT NULL,
  -- Of its latest change, among all of this notary's.
  position integer NOT NULL,
  sealed text NOT NULL,
  PRIMARY KEY (notary_id, kind, id)
);
-- Every position is above 0. Only a query that says so can use these, which keeps a look-up by id off them.
CREATE INDEX item_changes ON items (notary_id, position) WHERE position > 0;
CREATE INDEX item_changes_by_kind ON items (notary_id, kind, position) WHERE position > 0;

-- The latest writes. A phone whose mark is not here knows that the server has lost something.
CREATE TABLE item_writes (
  notary_id uuid NOT NULL REFERENCES notaries,
  turn integer NOT NULL,
  position integer NOT NULL,
  mark uuid NOT NULL UNIQUE DEFAULT gen_random_uuid(),
  PRIMARY KEY (notary_id, turn)
);

-- Apart from media, so that deleting an item can never reach an entry's images.
CREATE TABLE attachments (
  notary_id uuid NOT NULL REFERENCES notaries,
  key uuid NOT NULL,
  -- Null until a phone sends it.
  sealed bytea,
  PRIMARY KEY (notary_id, key)
);
CREATE INDEX awaited_attachments ON attachments (notary_id) WHERE sealed IS NULL;

CREATE TABLE item_attachments (
  notary_id uuid NOT NULL REFERENCES notaries,
  kind text COLLATE "C" NOT NULL,
  id text COLLATE "C" NOT NULL,
  key uuid NOT NULL,
  PRIMARY KEY (notary_id, kind, id, key)
);
CREATE INDEX attachment_holders ON item_attachments (key);

ALTER TABLE items ALTER sealed SET STORAGE EXTERNAL;
ALTER TABLE attachments ALTER sealed SET STORAGE EXTERNAL;

INSERT INTO items (notary_id, kind, id, revision, position, sealed)
SELECT notary_id, 'setting', name, revision, row_number() OVER (PARTITION BY notary_id ORDER BY name), sealed
FROM settings;

INSERT INTO item_writes (notary_id, turn, position) SELECT notary_id, 1, count(*) FROM settings GROUP BY notary_id;

DROP TABLE settings;
