import { DOCUMENT_FIELDS } from './of-documents';
import { ENTRY_FIELDS } from './of-entries';
import { PERSON_FIELDS } from './of-people';

/**
 * Every built-in field, in default order. The draft's reader, the editor, the entry screen, print, copies,
 * the CSV and search all follow it, so a new field is a row here and a key in the newest format.
 */
export const FIELDS = { ...PERSON_FIELDS, ...DOCUMENT_FIELDS, ...ENTRY_FIELDS };
