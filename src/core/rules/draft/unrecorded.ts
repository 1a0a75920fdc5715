import { applyTemplate } from './apply-template';
import type { Draft, Edit } from '../../model/draft';
import { fromMembers, isSame, membersOf, withChanges } from '../../model/items/values';
import type { Template } from '../../model/template';

// A draft keeps what it holds of a field that another device has switched off. Submit leaves it out.

/** `allowed`, but with whatever the edit left as it was. */
function sparing(before: unknown, after: unknown, allowed: unknown): unknown {
  if (after === before || after === allowed) return after;
  const [old, edited, kept] = [before, after, allowed].map(membersOf);
  if (!old || !edited || !kept) return allowed;
  return fromMembers(
    Array.isArray(after),
    [...edited].map(([name, member]) => [name, sparing(old.get(name), member, kept.get(name))]),
  );
}

/** Keeps out of an edited draft anything new that the template does not record. */
export const admitted = (before: Draft, after: Draft, template: Template): Draft =>
  sparing(before, after, applyTemplate(after, template)) as Draft;

/** Erases what this one change of the template stops recording. A draft with none keeps its identity. */
export const followTemplate =
  (before: Template, after: Template): Edit =>
  (draft) => {
    const shown = applyTemplate(draft, before);
    return withChanges(draft, shown, applyTemplate(shown, after));
  };

/** The labels of the fields that hold values which Submit would leave out. A removed field has none. */
export function unrecordedFields(draft: Draft, template: Template): string[] | undefined {
  const recorded = applyTemplate(draft, template);
  if (isSame(recorded, draft)) return undefined;
  const withWhole = (key: string) =>
    template.map((field) => (field.key === key ? { ...field, enabled: true, partial: undefined } : field));
  return template
    .filter(
      ({ key, enabled, partial }) =>
        (!enabled || partial) && !isSame(applyTemplate(draft, withWhole(key)), recorded),
    )
    .map(({ label }) => label);
}
