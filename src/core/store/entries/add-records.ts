import { max } from 'drizzle-orm';

import { addToDays } from './day-totals';
import { derivedFrom } from './derived';
import { noteTwins } from './twins';
import type { LedgerItem } from '../../formats/ledger/chain';
import type { OpenedRecord } from '../../formats/records/open';
import { entryFrom } from '../../model/listed-entry';
import { imagesNamedBy } from '../../model/record-bytes';
import { isUnread } from '../../model/unread';
import type { Tables } from '../database/database';
import { corrections, entries, records, unread } from '../database/schema';
import { keepForEntry } from '../items/attachments';

type Listed = Pick<LedgerItem, 'kind' | 'id' | 'seq' | 'hash'> & { receivedAt?: string };

function entryRowFor({ id, seq, hash, receivedAt }: Listed, { decoded }: OpenedRecord) {
  const entry = entryFrom({ id, seq, hash, receivedAt, decoded });
  const formerSeqs = isUnread(entry) || entry.formerSeqs.length === 0 ? null : entry.formerSeqs;
  return Object.assign(derivedFrom(entry), { seq, formerSeqs });
}

/** All that the tables keep of a record. It is worked out apart from storing, which holds up other work. */
export function rowsFor(item: Listed, opened: OpenedRecord) {
  const { kind, id, hash } = item;
  const { status, record, outline } = opened.decoded;
  const entryHash = record?.kind === 'correction' ? record.entryHash : outline?.entryHash;
  const entry = kind === 'entry' ? entryRowFor(item, opened) : undefined;
  const images = imagesNamedBy(opened.decoded);
  return { kind, id, hash, bytes: opened.bytes, status, entry, entryHash, images };
}

export type RecordRows = ReturnType<typeof rowsFor>;

/**
 * Resolves to the `ref` of the first; the others follow it. A correction counts once it has a place in the
 * ledger or the outbox, and `refreshEntries` has run.
 */
export async function addRecords(
  tables: Tables,
  added: (RecordRows & { entryRef?: number })[],
): Promise<number> {
  const [last] = await tables.select({ ref: max(records.ref) }).from(records);
  const first = (last?.ref ?? 0) + 1;
  const rowsOf = <Row>(rowOf: (record: (typeof added)[number], ref: number) => Row | undefined) =>
    added.map((record, at) => rowOf(record, first + at)).filter((row) => row !== undefined);

  await tables.insertRows(
    records,
    rowsOf(({ id, hash, bytes }, ref) => ({ ref, id, hash, bytes })),
  );
  await tables.insertRows(
    unread,
    rowsOf(({ kind, status }, ref) => (status === 'read' ? undefined : { ref, kind, reason: status })),
  );
  await tables.insertRows(
    corrections,
    rowsOf(({ entryRef }, ref) => (entryRef ? { ref, entryRef } : undefined)),
  );
  await tables.insertRows(
    entries,
    rowsOf(
      ({ entry, status }, ref) =>
        entry && { ref, ...entry, standing: status === 'read' ? null : entry.standing },
    ),
  );
  await addToDays(
    tables,
    rowsOf(
      ({ entry }) =>
        entry && {
          localDate: entry.localDate,
          commissionId: entry.summary.commissionId,
          ...entry.standing,
          times: 1 as const,
        },
    ),
  );
  await keepForEntry(
    tables,
    added.flatMap(({ images }) => images),
  );
  await noteTwins(tables, first);
  return first;
}
