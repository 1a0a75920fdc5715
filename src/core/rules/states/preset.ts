import { fieldRule } from './field-rules';
import { DEFAULT_TEMPLATE, isBuiltIn, type Template } from '../../model/template';

/** The state's preset, followed by the notary's own fields from their current template. */
export function templateFor(code: string, current: Template = []): Template {
  const preset = DEFAULT_TEMPLATE.map((field) => {
    const { required, wanted, barred, partial, unconfirmed } = fieldRule(code, field.key);
    if (barred || unconfirmed) return { ...field, enabled: false, required: false };
    return {
      ...field,
      ...(wanted && { enabled: true }),
      ...(required && { required }),
      ...(partial && { partial }),
    };
  });
  return [...preset, ...current.filter(({ key }) => !isBuiltIn(key))];
}
