import { useState } from 'react';

import { MoveButtons } from '@/components/reorder/MoveButtons';
import { isBuiltIn, type TemplateField } from '@/core/model/template';
import { fieldRule, rulesBrokenBy } from '@/core/rules/states/field-rules';
import { isFixed } from '@/core/rules/template/editing';
import { PARTIAL_FORMS } from '@/core/rules/template/partial-forms';
import { Banner, Button, ListGroup, ListRow, Sheet, SwitchRow, Text } from '@/design';

import { OwnFieldSheet } from './OwnFieldSheet';
import { keyOfField, type TemplateEditor } from './useTemplateEditor';

interface FieldSheetProps {
  editor: TemplateEditor;
  field: TemplateField;
  onClose(): void;
}

export function FieldSheet({ editor, field, onClose }: FieldSheetProps) {
  const [renaming, setRenaming] = useState(false);
  const { key, enabled } = field;
  const [brokenRule] = rulesBrokenBy(editor.code, field);
  const partialForm = PARTIAL_FORMS[key];
  const siblings = editor.template.filter(({ scope }) => scope === field.scope);

  if (renaming) return <OwnFieldSheet editor={editor} field={field} onClose={() => setRenaming(false)} />;
  return (
    <Sheet title={field.label} onClose={onClose} footer={<Button label="Done" onPress={onClose} />}>
      {brokenRule && <Banner tone="warning" message={brokenRule} />}
      {fieldRule(editor.code, key).unconfirmed && (
        <Banner
          tone="neutral"
          message="We could not confirm that your state allows this. Check before you record it."
        />
      )}
      {isFixed(field) ? (
        <Text ink="secondary">Every entry needs this, so it is always on and required.</Text>
      ) : (
        <ListGroup>
          <SwitchRow
            label="Record this field"
            value={enabled}
            onChange={(on) => editor.setEnabled(key, on)}
          />
          <SwitchRow
            label="Required"
            detail="Must be filled in before you submit"
            value={field.required}
            disabled={!enabled}
            onChange={(required) => editor.change(key, { required })}
          />
          {partialForm && (
            <SwitchRow
              label={partialForm}
              value={!!field.partial}
              onChange={(partial) => editor.change(key, { partial })}
            />
          )}
        </ListGroup>
      )}
      <MoveButtons keys={siblings.map(keyOfField)} moving={key} onReorder={editor.reorder} />
      {!isBuiltIn(key) && (
        <ListGroup>
          <ListRow icon="pencil" label="Rename" onPress={() => setRenaming(true)} />
          <ListRow
            icon="trash-outline"
            tone="danger"
            label="Remove field"
            onPress={() => editor.remove(field)}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
