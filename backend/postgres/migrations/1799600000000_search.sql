-- Entries whose tokens in search_index are incomplete, until a phone that has read the ledger as far as
-- `position` sends the rest. Those are kept in search_index alone.
CREATE TABLE unindexed (
  notary_id uuid NOT NULL,
  seq integer NOT NULL,
  position integer NOT NULL,
  PRIMARY KEY (notary_id, seq)
);
CREATE INDEX ON unindexed (notary_id, position);

INSERT INTO unindexed
SELECT notary_id, seq, max(position) FROM ledger WHERE kind IN ('entry', 'correction') GROUP BY 1, 2;

-- The days on which someone signed, besides the entry's own.
CREATE TABLE other_dates (
  notary_id uuid NOT NULL,
  local_date date NOT NULL,
  seq integer NOT NULL,
  PRIMARY KEY (notary_id, local_date, seq)
);
