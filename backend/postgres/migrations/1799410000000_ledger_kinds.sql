-- A phone sends back whatever a restored server lost, even a kind of record that a later release added.
ALTER TABLE ledger DROP CONSTRAINT ledger_kind_check;
