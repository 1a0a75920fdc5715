import { RowButton } from '@/components/reorder/RowButton';
import { describe, isField } from '@/core/model/fields/values';
import type { TemplateField } from '@/core/model/template';
import { rulesOf } from '@/core/rules/states';
import { fieldRule, rulesBrokenBy } from '@/core/rules/states/field-rules';
import { isFixed } from '@/core/rules/template/editing';
import { PARTIAL_FORMS } from '@/core/rules/template/partial-forms';
import { Pill, Row, Switch, Text } from '@/design';

import type { TemplateEditor } from './useTemplateEditor';

function statusOf(code: string, field: TemplateField): string {
  const rule = fieldRule(code, field.key);
  const state = rulesOf(code)?.name;
  if (isFixed(field)) return 'Always required';
  if (!field.enabled && rule.barred) return `Not allowed in ${state}`;
  if (!field.enabled) return rule.unconfirmed ? 'Off as a precaution' : 'Off';

  const required = rule.required ? `Required in ${state}` : 'Required';
  const need = field.required ? required : 'Optional';
  const only = isField(field.key) && describe(field.key).only;
  return [need, field.partial && PARTIAL_FORMS[field.key], only && `Only for ${only}`]
    .filter(Boolean)
    .join(' · ');
}

interface FieldRowProps {
  editor: TemplateEditor;
  field: TemplateField;
  onOpen(): void;
}

export function FieldRow({ editor: { code, setEnabled }, field, onOpen }: FieldRowProps) {
  return (
    <>
      <RowButton title={field.label} onPress={onOpen}>
        <Text variant="supporting" ink={field.required ? 'accent' : 'secondary'}>
          {statusOf(code, field)}
        </Text>
        {rulesBrokenBy(code, field).length > 0 && (
          <Row>
            <Pill tone="warning" icon="alert-circle" label="Against a state rule" />
          </Row>
        )}
      </RowButton>
      <Switch
        label={field.label}
        value={field.enabled}
        disabled={isFixed(field)}
        onChange={(enabled) => setEnabled(field.key, enabled)}
      />
    </>
  );
}
