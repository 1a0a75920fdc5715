import { reordered } from '@/components/reorder/reordered';
import type { HeldCommission } from '@/core/model/commissions';
import type { TemplateField } from '@/core/model/template';
import { rulesOf } from '@/core/rules/states';
import { fieldRule, ruleBrokenByChange } from '@/core/rules/states/field-rules';
import { withOverruled } from '@/core/rules/template/barred';
import { withFieldChanged, type FieldChange } from '@/core/rules/template/editing';
import { useConfirm } from '@/design';

import { useSaveTemplate } from './useSaveTemplate';

export const keyOfField = ({ key }: TemplateField): string => key;

export type TemplateEditor = ReturnType<typeof useTemplateEditor>;

/** Each change is saved as it is made, and resolves to whether it was. */
export function useTemplateEditor({ state: code, template }: HeldCommission) {
  const confirm = useConfirm();
  const save = useSaveTemplate(code);

  const overrule = (rule: string) =>
    confirm({
      title: 'Go against your state’s rule?',
      message: `${rule}\n\nSee ${rulesOf(code)?.citation}. An entry can’t be changed once it is submitted.`,
      confirmLabel: 'Change it anyway',
      cancelLabel: 'Follow the rule',
      risky: true,
    });

  async function change(key: string, fieldChange: FieldChange) {
    const rule = ruleBrokenByChange(code, template, withFieldChanged(template, key, fieldChange));
    if (rule && !(await overrule(rule))) return false;
    return save((current) =>
      withOverruled(code, withFieldChanged(current, key, fieldChange), rule ? [key] : []),
    );
  }

  async function remove({ key, label }: TemplateField) {
    const sure = await confirm({
      title: 'Remove this field?',
      message: `New entries will no longer ask for “${label}”. Submitted entries keep it.`,
      confirmLabel: 'Remove',
      risky: true,
    });
    return sure && save((current) => current.filter((field) => field.key !== key));
  }

  return {
    code,
    template,
    change,
    remove,
    setEnabled: (key: string, enabled: boolean) =>
      change(key, { enabled, required: fieldRule(code, key).required }),
    add: (added: TemplateField) =>
      save((current) => [...current.filter(({ key }) => key !== added.key), added]),
    reorder: (keys: string[]) => save((current) => reordered(current, keys, keyOfField)),
  };
}
