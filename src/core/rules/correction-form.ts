import { keysOf } from '../lists';
import { TYPED_AMOUNTS } from './typing/amounts';
import { parseNote } from './typing/text';
import type { Amounts, CorrectionContent } from '../model/entry';
import type { Standing } from '../model/parts';

export const AMOUNT_KEYS = keysOf(TYPED_AMOUNTS);

export type CorrectionForm = Partial<Record<keyof Amounts, string>> & { text: string; voided: boolean };
type CorrectionErrors = Partial<Record<keyof Amounts | 'text', string>>;

/** The form starts from the entry as it now stands. */
export function correctionFormOf({ amounts, voided }: Standing): CorrectionForm {
  const form: CorrectionForm = { text: '', voided };
  for (const key of AMOUNT_KEYS) {
    const amount = amounts[key];
    if (amount !== undefined) form[key] = TYPED_AMOUNTS[key].show(amount);
  }
  return form;
}

/** The correction names only what changed. An amount that was emptied becomes zero. */
export function readCorrection(
  form: CorrectionForm,
  before: Standing,
): { content?: CorrectionContent; errors: CorrectionErrors } {
  const errors: CorrectionErrors = {};
  const { value: text = '', error: tooLong } = parseNote(form.text);
  if (!text) errors.text = tooLong ?? 'Say what you are correcting, and why.';

  const content: CorrectionContent = form.voided === before.voided ? { text } : { text, void: form.voided };
  for (const key of AMOUNT_KEYS) {
    const { value = 0, error } = TYPED_AMOUNTS[key].parse(form[key]);
    if (error) errors[key] = error;
    else if (value !== (before.amounts[key] ?? 0)) content.amounts = { ...content.amounts, [key]: value };
  }
  return Object.keys(errors).length > 0 ? { errors } : { content, errors };
}
