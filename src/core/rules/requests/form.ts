import { endOfMonth } from 'date-fns/endOfMonth';
import { parseISO } from 'date-fns/parseISO';

import { periodOf, REQUEST_KINDS, type CopyRequest } from './request';
import type { DateRange } from '../../model/source';
import { needed, readChoice, readPastDate } from '../business/forms';
import { parseDate, toIsoDate, toTypedDate } from '../typing/date';
import { tidy, type Parsed } from '../typing/parsed';
import { parseLine, parseNote } from '../typing/text';

type Period = Required<DateRange>;

const NOT_A_PERIOD = 'Write a month such as March 2026, a year or a day. Join two with “to”.';

function spanOf(text: string, today: string): Period | undefined {
  const { value: day } = parseDate(text, { today });
  if (/^(19|20)\d\d$/.test(text)) return { from: `${text}-01-01`, to: `${text}-12-31` };
  const [, month, year] = /^(\p{L}+|\d\d?)(?: of |[\s/.,-]+)(\d{4})$/u.exec(text) ?? [];
  if (!month) return day ? { from: day, to: day } : undefined;
  const { value: from } = parseDate(`${month} 1 ${year}`);
  return from ? { from, to: toIsoDate(endOfMonth(parseISO(from))) } : undefined;
}

/** A request usually names a month and year, and a subpoena a span of them. */
export function parsePeriod(typed: string, today: string): Parsed<Period> {
  const { value: text, error } = parseLine(typed);
  if (!text) return error ? { error } : { value: undefined };
  const ends = tidy(text)
    .replace(/^from /i, '')
    .replace(/^(\d{4})-(\d{4})$/, '$1 to $2')
    .split(/ (?:to|through|-) | ?[–—] ?/i)
    .map((end) => spanOf(end, today));
  const [from, to] = [ends[0]?.from, ends.at(-1)?.to];
  if (!from || !to || ends.length > 2) return { error: NOT_A_PERIOD };
  return from > to ? { error: 'It ends before it starts.' } : { value: { from, to } };
}

export const newRequest = (id: string, state: string, receivedOn: string): CopyRequest => ({
  ...{ id, state, receivedOn },
  kind: 'request',
  requester: '',
  answers: [],
});

export const requestReaders = (today: string) => ({
  requester: needed(parseLine, 'Enter who asked.'),
  contact: parseLine,
  receivedOn: readPastDate(today),
  state: needed(parseLine, 'Choose the state.'),
  kind: readChoice(REQUEST_KINDS),
  reference: parseLine,
  dueOn: (typed: string) => parseDate(typed, { today }),
  paidOn: (typed: string) => (typed.trim() ? readPastDate(today)(typed) : { value: undefined }),
  signer: parseLine,
  document: parseLine,
  period: (typed: string) => parsePeriod(typed, today),
  notes: parseNote,
});

export const toTypedRequest = (asked: CopyRequest) => ({
  ...asked,
  receivedOn: toTypedDate(asked.receivedOn),
  dueOn: asked.dueOn && toTypedDate(asked.dueOn),
  paidOn: asked.paidOn && toTypedDate(asked.paidOn),
  period: periodOf(asked),
});
