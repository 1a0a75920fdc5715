import type { JournalEntry, Kept } from './source';
import type { AnyEntry } from './unread';
import type { Decoded, Unread } from '../formats/records/decode';

/** A record, and what the phone's tables, the server's ledger or an archive's say of it. */
export interface Listing extends Partial<Omit<Kept<never>, 'record'>> {
  hash: string;
  decoded: Decoded;
}

interface EntryListing extends Listing {
  id: string;
  seq: number;
  formerSeqs?: number[];
  localDate?: string;
}

const keptFrom = <Record>(
  { hash, receivedAt, syncState, syncError }: Listing,
  record: Record,
): Kept<Record> => ({
  record,
  hash,
  receivedAt,
  syncState: syncState ?? (receivedAt ? 'synced' : 'local'),
  ...(syncError && { syncError }),
});

/** One that reads well, but is not what it is listed as, counts as damaged. */
const whyUnread = ({ status }: Decoded): Unread => (status === 'newer' ? status : 'damaged');

export function entryFrom(listing: EntryListing, corrections: Listing[] = []): AnyEntry {
  const { id, seq, hash, decoded, receivedAt = '' } = listing;
  const { record } = decoded;
  if (record?.kind !== 'entry') {
    const localDate = decoded.outline?.localDate ?? listing.localDate ?? receivedAt.slice(0, 10);
    return { unread: whyUnread(decoded), id, seq, hash, localDate };
  }

  const entry: JournalEntry = Object.assign(keptFrom(listing, record), {
    seq,
    formerSeqs: listing.formerSeqs ?? (record.deviceSeq === seq ? [] : [record.deviceSeq]),
    corrections: [],
  });
  for (const correction of corrections) {
    const note = correction.decoded.record;
    if (note?.kind === 'correction' && note.entryHash === hash)
      entry.corrections.push(keptFrom(correction, note));
    else entry.unreadCorrection = whyUnread(correction.decoded);
  }
  return entry;
}
