import { millisecondsInHour } from 'date-fns/constants';

import { hasOtherAct, kindOf, peopleIn, titleOf } from './parts';
import type { Draft, DraftDocument, DraftPerson } from '../../model/draft';
import type { Part, Scope, Situation, ValueType } from '../../model/fields/shape';
import { describe, fieldKeysIn, isField, valuesOf } from '../../model/fields/values';
import type { Template, TemplateField } from '../../model/template';
import { conveysLand } from '../packages';

/** One value to ask for. */
export interface Input extends Part {
  key: string;
  type: ValueType;
  /** The key of its field. */
  field: string;
  required: boolean;
  partial?: true;
  /** It is a field of the notary's own, kept among the `customValues`. */
  own?: true;
}

export interface AskedField extends Pick<TemplateField, 'key' | 'label' | 'required' | 'partial'> {
  inputs: Input[];
}

/** The field, if it is on. */
export const fieldOf = (template: Template, key: string): TemplateField | undefined =>
  template.find((field) => field.key === key && field.enabled);

/** What is asked in this situation: the template's fields in the notary's order, then those it does not hold. */
export function fieldsFor(template: Template, scope: Scope, situation: Situation): AskedField[] {
  const listed: Omit<AskedField, 'inputs'>[] = [
    ...template.filter((field) => field.enabled && field.scope === scope),
    ...fieldKeysIn(scope).flatMap((key) => {
      const { label, asked } = describe(key);
      return asked ? { key, label, required: asked === 'required' } : [];
    }),
  ];
  return listed.flatMap((field): AskedField | [] => {
    const { key, label, partial } = field;
    if (!isField(key)) {
      return {
        ...field,
        inputs: [{ key, label, type: 'line', field: key, required: field.required, own: true }],
      };
    }
    const { when, requiredWhen, neededWhen } = describe(key);
    if (when && !when(situation)) return [];
    const required = neededWhen?.(situation) || (field.required && (requiredWhen?.(situation) ?? true));
    const inputs = valuesOf(key)
      .filter((value) => (value.when?.(situation) ?? true) && !(partial && value.notInPart))
      .map((value) => ({
        ...value,
        partial,
        required: required && !value.optional && value.type !== 'mark',
      }));
    return { ...field, required, inputs };
  });
}

/** The keys of the required inputs that have nothing in them. */
export const unanswered = (fields: AskedField[], answers: Record<string, unknown>): string[] =>
  fields
    .flatMap(({ inputs }) => inputs)
    .flatMap(({ key, required }) => (required && !answers[key] ? key : []));

export const entrySituation = (draft: Draft): Situation => ({
  mode: draft.mode ?? 'in_person',
  late: !!draft.late,
  otherAct: hasOtherAct(draft),
});

function signedApart(draft: Draft, { role, signing }: DraftPerson): boolean {
  if (draft.late || !signing || role !== 'signer') return false;
  const gapTo = ({ signing: other = signing }: DraftPerson) =>
    Date.parse(signing.signedAt) - Date.parse(other.signedAt);
  return peopleIn(draft, 'signer').some((other) => gapTo(other) > millisecondsInHour / 2);
}

export const personSituation = (draft: Draft, person: DraftPerson): Situation => ({
  mode: draft.mode,
  role: person.role,
  idMethod: person.idMethod,
  idType: person.idType,
  apart: !!person.typed.signedPlace || signedApart(draft, person),
});

const CONVEYS_GOODS = /\b(bill of sale|assignment)\b/i;

export function documentSituation(document: Pick<DraftDocument, 'typed' | 'kind' | 'oral'>): Situation {
  const title = titleOf(document);
  if (conveysLand({ title, kind: kindOf(document) })) return { conveys: 'land' };
  return { oral: document.oral, conveys: CONVEYS_GOODS.test(title) ? 'goods' : undefined };
}
