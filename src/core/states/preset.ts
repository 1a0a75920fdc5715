import { DEFAULT_TEMPLATE, isBuiltIn, type Template } from '../entry/template';
import { fieldRule } from './field-rules';

/** The state's preset, followed by the notary's own fields from their current template. */
export function templateFor(code: string, current: Template = []): Template {
  const preset = DEFAULT_TEMPLATE.map((field) => {
    const { required, barred, partial, doubted } = fieldRule(code, field.key);
    if (barred || doubted) return { ...field, enabled: false, required: false };
    return { ...field, ...(required && { enabled: true, required }), ...(partial && { partial }) };
  });
  return [...preset, ...current.filter(({ key }) => !isBuiltIn(key))];
}
