import { useState } from 'react';

import { useDiscardQuestion } from '@/components/fields/useDiscardQuestion';
import type { TemplateField } from '@/core/model/template';
import { parseFieldName, type FieldScope } from '@/core/rules/template/editing';
import { Button, ChoiceList, ListGroup, Sheet, SwitchRow, TextField, useToast } from '@/design';
import { useServices } from '@/providers/services';

import type { TemplateEditor } from './useTemplateEditor';

const SCOPES = { entry: 'Once per entry', signer: 'For each signer', document: 'For each document' };

interface OwnFieldSheetProps {
  editor: TemplateEditor;
  /** The field to rename. Without one, a field is added. */
  field?: TemplateField;
  onClose(): void;
}

export function OwnFieldSheet({ editor, field, onClose }: OwnFieldSheetProps) {
  const { cryptography } = useServices();
  const mayDiscard = useDiscardQuestion();
  const toast = useToast();
  const [key] = useState(() => field?.key ?? cryptography.randomId());
  const [opened] = useState(field?.label ?? '');
  const [name, setName] = useState(opened);
  const [scope, setScope] = useState<FieldScope>('entry');
  const [required, setRequired] = useState(false);
  const [tried, setTried] = useState(false);
  const { value: label, error } = parseFieldName(
    name,
    editor.template.filter((other) => other.key !== key),
  );

  async function save() {
    setTried(true);
    if (!label) return;
    if (label === opened) return onClose();
    const saved = field
      ? editor.change(key, { label })
      : editor.add({ key, label, scope, enabled: true, required });
    if (!(await saved)) return;
    // A new field joins the end of its list, which may be out of sight.
    if (!field) toast('Field added');
    onClose();
  }

  async function leave() {
    if (name.trim() === opened || (await mayDiscard())) onClose();
  }

  return (
    <Sheet
      title={field ? 'Rename field' : 'New field'}
      onClose={leave}
      footer={<Button label="Save" onPress={save} />}
    >
      <TextField
        autoFocus
        label="Field name"
        hint="Such as Loan number or Parcel number"
        value={name}
        error={tried ? error : undefined}
        onChangeText={setName}
      />
      {!field && (
        <>
          <ChoiceList<FieldScope> label="Ask it" options={SCOPES} value={scope} onChange={setScope} />
          <ListGroup>
            <SwitchRow label="Required" value={required} onChange={setRequired} />
          </ListGroup>
        </>
      )}
    </Sheet>
  );
}
