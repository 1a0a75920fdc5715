import type * as z from 'zod';

import type * as format1 from './format-1';
import type { JournalRecord } from './format-2';

/** Says exactly what the record said, in the newest format's shape. */
export const upgradeFormat1 = (record: z.infer<typeof format1.record>): JournalRecord =>
  record.kind === 'entry' ? { ...record, draftId: record.id } : record;
