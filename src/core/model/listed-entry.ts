import type { EntryRecord } from './entry';
import type { JournalEntry, Kept } from './source';

/** What the server's ledger, or an archive's, says of a record. */
type Listing = Pick<JournalEntry, 'seq' | 'hash' | 'receivedAt'>;

export const keptFrom = <Record>({ hash, receivedAt }: Listing, record: Record): Kept<Record> => ({
  record,
  hash,
  receivedAt,
  syncState: receivedAt ? 'synced' : 'local',
});

export const entryFrom = (
  listing: Listing,
  record: EntryRecord,
  corrections: JournalEntry['corrections'] = [],
): JournalEntry => ({
  ...keptFrom(listing, record),
  seq: listing.seq,
  formerSeqs: record.deviceSeq === listing.seq ? [] : [record.deviceSeq],
  corrections,
});
