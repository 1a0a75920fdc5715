import type { DraftReading } from './reading';
import { fromChangeText } from '../../../model/corrected';
import type { ValueType } from '../../../model/fields/shape';
import { stateNamed } from '../../states';
import { parseMoney, parsePages } from '../../typing/amounts';
import { parseDate, type DateContext } from '../../typing/date';
import type { Parsed } from '../../typing/parsed';
import { parseLine, parseNote } from '../../typing/text';
import type { AskedField, Input } from '../fields';
import { checkerFor } from '../problems';
import type { Slots } from '../slots';

type Parser = (text: string | undefined, input: Input, today: string) => Parsed<unknown>;

const DATE_FIELDS = ['dob', 'idIssued', 'idExpires', 'docDate'] as const;

/** Which century a two-digit year is likely to mean. */
export const dateFieldOf = ({ key }: Input): DateContext['field'] =>
  DATE_FIELDS.find((field) => field === key);

const answer: Parser = (text, input) => ({ value: fromChangeText(input, text || undefined) });

const PARSERS: Partial<Record<ValueType, Parser>> = {
  note: (text) => parseNote(text),
  date: (text, input, today) => parseDate(text, { field: dateFieldOf(input), today }),
  money: (text) => parseMoney(text),
  yesNo: answer,
  mark: answer,
  count: (text) => (parsePages(text).value === 0 ? { error: 'This must be at least 1.' } : parsePages(text)),
  // Anything that is not a state stays as typed: the address or the ID may be foreign.
  region: (text = '') => parseLine(stateNamed(text) ?? text),
};

type Read = Parsed<unknown> & { waived?: boolean };

/** For the values, by key, that are not read as their type alone says. Undefined leaves it to the type. */
export type Exceptions = Partial<
  Record<string, (text: string | undefined, input: Input) => Read | undefined>
>;

export const parseInput = (
  text: string | undefined,
  input: Input,
  today: string,
  exceptions?: Exceptions,
): Read =>
  exceptions?.[input.key]?.(text, input) ?? PARSERS[input.type]?.(text, input, today) ?? parseLine(text);

/** Reads a field's values into `into`, under their keys in the record, and flags what is wrong or missing. */
export function readField(
  into: { customValues?: Record<string, string> },
  { inputs }: AskedField,
  slots: Slots,
  { draft, today, declined, problems }: DraftReading,
  exceptions: Exceptions = {},
): void {
  for (const input of inputs) {
    const slot = slots(input);
    const parsed = parseInput(slot.read(draft), input, today, exceptions);
    const required = input.required && !parsed.waived && (!declined || input.evenIfDeclined);
    const value = checkerFor(slot.ownerId, problems).read(
      slot.key,
      parsed,
      required && (input.missing ?? input.label),
    );
    if (!input.own) Object.assign(into, { [input.key]: value });
    else if (value) into.customValues = { ...into.customValues, [input.key]: value as string };
  }
}
