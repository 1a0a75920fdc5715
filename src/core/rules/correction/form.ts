import { feesAfter } from './fees';
import type { Target } from './targets';
import { keysOf } from '../../lists';
import { currentRecord, toChangeText } from '../../model/corrected';
import type { Amounts, CorrectionContent, EntryRecord, FieldChange } from '../../model/entry';
import { currentStanding, peopleOf } from '../../model/parts';
import type { JournalEntry } from '../../model/source';
import { lastFourOf } from '../draft/apply-template';
import { parseInput } from '../draft/read/fields';
import { typingExceptions, type TypedPerson } from '../draft/read/person';
import { rulesOf } from '../states';
import { fieldInWords, listInWords } from '../states/wording';
import { TYPED_AMOUNTS } from '../typing/amounts';
import type { Parsed } from '../typing/parsed';
import { parseNote } from '../typing/text';

export const AMOUNT_KEYS = keysOf(TYPED_AMOUNTS);
const MOST_FIELDS = 200;

export interface TypedField {
  target: Target;
  typed: string;
}

/** Holds only what the notary touched, so that it cannot undo a correction that arrives from another phone. */
export interface CorrectionForm extends Partial<Record<keyof Amounts, string>> {
  text?: string;
  voided?: boolean;
  fields?: TypedField[];
}

type Errors = Partial<Record<keyof Amounts | 'text', string>>;

interface ReadCorrection {
  /** Absent while anything is wrong. */
  content?: CorrectionContent;
  /** What changes besides what was typed, to keep the fees adding up. */
  implied: Pick<CorrectionContent, 'fields' | 'amounts'>;
  errors: Errors;
  /** In the order of the form's fields. */
  fieldErrors: (string | undefined)[];
}

/** A note is free text, so the notary can only be reminded. */
export function barredFromNotes(state: string): string | undefined {
  const { name, bars = [], partial = [] } = rulesOf(state) ?? {};
  const barred = [
    ...bars.filter((key) => key !== 'thumbprint').map(fieldInWords),
    ...partial.map((key) => `full ${fieldInWords(key)}`),
  ];
  return barred.length > 0
    ? `${name} does not allow a signer’s ${listInWords(barred, 'or')} here.`
    : undefined;
}

/** A picked field starts as the entry has it. */
export const toTypedField = (target: Target): TypedField => ({
  target,
  typed: (['date', 'money'].includes(target.input.type) ? target.shown : target.held) ?? '',
});

/** The person whom a field belongs to, as the editor would hold them with this form's values typed in. */
export function typedPerson(
  record: EntryRecord,
  { fields = [] }: CorrectionForm,
  id?: string,
): TypedPerson | undefined {
  const person = peopleOf(record).find((each) => each.id === id);
  const own = fields
    .filter(({ target }) => target.ownerId === id)
    .map(({ target, typed }) => [target.key, typed]);
  return person && { ...person, typed: { ...person, ...Object.fromEntries(own) } };
}

function readField(
  { target, typed }: TypedField,
  form: CorrectionForm,
  record: EntryRecord,
  today: string,
): Parsed<string> {
  const { input, held, barred, ownerId } = target;
  const person = typedPerson(record, form, ownerId);
  const text = input.partial && input.key === 'idNumber' ? lastFourOf(typed) : typed;
  const parsed = parseInput(text, input, today, person && typingExceptions(person, today));
  if (parsed.error) return { error: parsed.error };

  const value =
    toChangeText(parsed.value as string | undefined) ?? (input.type === 'money' ? '0' : undefined);
  if (value === held) return { error: 'The entry already says this. Change it, or tap Undo.' };
  if (!value && input.required) return { error: 'This can’t be empty.' };
  if (value && barred)
    return {
      error: `${rulesOf(record.commission.state)?.name} does not allow this in a journal. It can only be emptied.`,
    };
  return { value };
}

/** The correction names only what changed. An amount that was emptied becomes zero. */
export function readCorrection(form: CorrectionForm, entry: JournalEntry, today: string): ReadCorrection {
  const record = currentRecord(entry);
  const errors: Errors = {};
  const { value: text = '', error: tooLong } = parseNote(form.text);
  if (!text) errors.text = tooLong ?? 'Say what you are correcting, and why.';

  const typed: FieldChange[] = [];
  const fieldErrors = (form.fields ?? []).map((field) => {
    const { ownerId, line, key } = field.target;
    const { value, error } = readField(field, form, record, today);
    if (!error) typed.push({ ownerId, line, key, value });
    return error;
  });

  const amounts: Amounts = {};
  for (const key of AMOUNT_KEYS.filter((each) => form[each] !== undefined)) {
    const { value = 0, error } = TYPED_AMOUNTS[key].parse(form[key]);
    if (error) errors[key] = error;
    else if (value !== (record.amounts[key] ?? 0)) amounts[key] = value;
  }

  const {
    totalCents = record.amounts.feeCents,
    lines = [],
    error,
  } = feesAfter(record, typed, amounts.feeCents);
  const follows = amounts.feeCents === undefined && totalCents !== record.amounts.feeCents;
  const implied = { fields: lines, amounts: follows ? { feeCents: totalCents } : {} };
  const fields = [...typed, ...lines];
  if (error) errors.feeCents ??= error;
  if (fields.length > MOST_FIELDS)
    errors.feeCents = `One correction can change the fees of at most ${MOST_FIELDS} lines. Choose the lines instead.`;
  if (Object.keys(errors).length > 0 || fieldErrors.some(Boolean)) return { implied, errors, fieldErrors };

  const content: CorrectionContent = { text };
  if (fields.length > 0) content.fields = fields;
  if (follows || Object.keys(amounts).length > 0) content.amounts = { ...amounts, ...implied.amounts };
  if (form.voided === !currentStanding(entry).voided) content.void = form.voided;
  return { content, implied, errors, fieldErrors };
}
