import type { ReactNode } from 'react';

import { Banner, Button, ButtonRow, Sheet } from '@/design';
import { useShowFailure } from '@/providers/useShowFailure';

import { useDiscardQuestion } from './useDiscardQuestion';
import { useSubmission } from './useSubmission';
import type { TypedForm } from './useTypedForm';

interface FormSheetProps<Read> {
  title: string;
  form: TypedForm<Read>;
  saveLabel?: string;
  onSave(values: Read): Promise<unknown>;
  onDelete?(): Promise<unknown>;
  onClose(): void;
  children: ReactNode;
}

/** Closes once it has saved. A failure shows in it, and leaving with changes asks first. */
export function FormSheet<Read>({
  title,
  form,
  saveLabel = 'Save',
  onSave,
  onDelete,
  onClose,
  children,
}: FormSheetProps<Read>) {
  const mayDiscard = useDiscardQuestion();
  const showFailure = useShowFailure();
  const saving = useSubmission(async () => {
    const values = form.read();
    if (values) await onSave(values).then(onClose);
  });

  async function leave() {
    if (!form.changed || (await mayDiscard())) onClose();
  }

  const footer = (
    <ButtonRow>
      {onDelete && (
        <Button label="Delete" variant="tinted" onPress={() => onDelete().then(onClose, showFailure)} />
      )}
      <Button fill label={saveLabel} busy={saving.busy} onPress={saving.submit} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={leave} footer={footer}>
      {children}
      {!!saving.failure && <Banner tone="danger" message={saving.failure} />}
    </Sheet>
  );
}
