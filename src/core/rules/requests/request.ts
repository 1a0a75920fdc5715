import * as z from 'zod';

import { fieldText, id, isoDate, noteText } from '../../formats/values';
import { keysOf } from '../../lists';
import { formatCount } from '../../model/display';
import type { ItemKind, ItemRange } from '../../model/items';
import { phrases } from '../../model/lines';
import { inSentence, listInWords } from '../states/wording';
import { formatDateRange } from '../typing/date-range';

export const REQUEST_KINDS = { request: 'Request', subpoena: 'Subpoena or court order' };

/** What went, or is to go, to whoever asked. */
const answer = z.object({
  id,
  /** "Certified copy of lines 41.2 and 57.1" */
  what: noteText,
  /** Absent until the notary says so: no device tells whether a printed or shared page reached anyone. */
  givenOn: isoDate.optional(),
  /** What it said, as printed. */
  wording: z.array(z.string()).optional(),
  copy: z
    .object({ lines: z.array(z.string()), pages: z.int(), added: z.array(z.string()), withheld: z.string() })
    .optional(),
});

const request = z.object({
  id,
  kind: z.enum(keysOf(REQUEST_KINDS)),
  requester: fieldText,
  contact: fieldText.optional(),
  /** A case number, or the requester's own. */
  reference: fieldText.optional(),
  receivedOn: isoDate,
  /** Whose deadline and fee apply. */
  state: z.string(),
  // What was asked for.
  signer: fieldText.optional(),
  document: fieldText.optional(),
  from: isoDate.optional(),
  to: isoDate.optional(),
  /** A subpoena's own date. */
  dueOn: isoDate.optional(),
  paidOn: isoDate.optional(),
  notes: noteText.optional(),
  answers: z.array(answer),
});

export type Answer = z.infer<typeof answer>;
export type CopyRequest = z.infer<typeof request>;

/** The day that something was first given. */
export const answeredOn = ({ answers }: CopyRequest): string | undefined =>
  answers.flatMap(({ givenOn }) => givenOn ?? []).sort()[0];

export const REQUEST: ItemKind<CopyRequest> = {
  name: 'request',
  schema: request,
  sortKey: (value) => `${answeredOn(value) ? 'answered' : 'open'} ${value.receivedOn}`,
};

export const OPEN_REQUESTS: ItemRange = { from: 'open' };

export const periodOf = (asked: CopyRequest): string | undefined => asked.from && formatDateRange(asked);

export const soughtInWords = (asked: CopyRequest): string =>
  phrases(asked.signer, asked.document, periodOf(asked)).join(' · ');

/** "2 pages · With ID number · 3 words withheld" */
export const answerDetails = ({ copy }: Answer): string | undefined =>
  copy &&
  phrases(
    formatCount(copy.pages, 'page'),
    copy.added.length > 0 && `With ${listInWords(copy.added.map(inSentence))}`,
    copy.withheld && `${copy.withheld} withheld`,
  ).join(' · ');
