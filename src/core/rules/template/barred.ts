import { withFieldChanged } from './editing';
import type { Template } from '../../model/template';
import { fieldRule, recordsTooMuch } from '../states/field-rules';

/** The fields that record more than the state allows, although the notary never chose to go against its rule. */
export const barredIn = (state: string, template: Template): Template =>
  template.filter((field) => !field.overruled && recordsTooMuch(state, field));

export const withoutBarred = (state: string, template: Template): Template =>
  barredIn(state, template).reduce(
    (edited, { key }) =>
      withFieldChanged(edited, key, fieldRule(state, key).barred ? { enabled: false } : { partial: true }),
    template,
  );

/** Notes that the notary was told the rule for these keys. A field that is back within it loses that note. */
export const withOverruled = (state: string, template: Template, keys: string[] = []): Template =>
  template.map(({ overruled, ...field }) =>
    (overruled || keys.includes(field.key)) && recordsTooMuch(state, field)
      ? { ...field, overruled: true }
      : field,
  );
