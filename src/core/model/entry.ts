import type * as z from 'zod';

import type { amounts, commission, correctionContent, entryContent } from '../formats/records/format-2';

// The app sees every record in the shape of the newest format.

export {
  actType,
  amounts,
  commission,
  correctionContent,
  entryContent,
  FORMAT as RECORD_FORMAT,
  record as journalRecord,
} from '../formats/records/format-2';

export type { CorrectionRecord, EntryRecord, JournalRecord } from '../formats/records/format-2';
export type { ImageRef } from '../formats/values';
export type EntryContent = z.infer<typeof entryContent>;
export type CorrectionContent = z.infer<typeof correctionContent>;
export type Commission = z.infer<typeof commission>;
export type Amounts = z.infer<typeof amounts>;
export type Person = EntryContent['signers'][number];
export type EntryDocument = EntryContent['documents'][number];
export type ActDetails = EntryDocument['acts'][number];
export type FieldChange = Required<CorrectionContent>['fields'][number];
/** When and where something took place. */
export type Occasion = Required<EntryContent>['performed'];
export type EntryLocation = EntryContent['location'];
