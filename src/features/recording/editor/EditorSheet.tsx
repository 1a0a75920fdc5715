import type { ComponentProps } from 'react';

import type { Draft } from '@/core/model/draft';
import { Button, ModalLayer, SheetPanel } from '@/design';

import { EditingContext, useDraft, useEditing } from './editing';

interface EditorSheetProps extends Omit<ComponentProps<typeof SheetPanel>, 'title' | 'onClose'> {
  /** As a function, it follows what is typed without drawing the sheet's rows again. */
  title: string | ((draft: Draft) => string);
  onClose?(): void;
}

/** A sheet whose rows edit the draft as they are changed, so that Done only closes it. */
export function EditorSheet({ title, onClose, ...panel }: EditorSheetProps) {
  const editing = useEditing();
  const close = onClose ?? editing.closeSheet;
  const heading = useDraft((draft) => (typeof title === 'string' ? title : title(draft)));
  return (
    <ModalLayer>
      <EditingContext value={editing}>
        <SheetPanel
          title={heading}
          onClose={close}
          footer={<Button label="Done" onPress={close} />}
          {...panel}
        />
      </EditingContext>
    </ModalLayer>
  );
}
