import type * as z from 'zod';

import type * as format1 from './format-1';
import type { JournalRecord } from './format-2';

/** Says exactly what the record said, in the newest format's shape. What it did not say stays absent. */
export function upgradeFormat1(record: z.infer<typeof format1.record>): JournalRecord {
  if (record.kind !== 'entry') return record;
  const documents = record.documents.map((document) => ({
    ...document,
    acts: document.signerIds.map((signerId) => ({ signerId, feeCents: document.actFeeCents })),
  }));
  return { ...record, draftId: record.id, documents };
}
