import type { ComponentProps } from 'react';

import { Button, ModalLayer, SheetPanel } from '@/design';

import { EditingContext, useEditing } from './editing';

type PanelProps = ComponentProps<typeof SheetPanel>;

/** A sheet whose rows edit the draft as they are changed, so that Done only closes it. */
export function EditorSheet({
  onClose,
  ...panel
}: Omit<PanelProps, 'onClose'> & Partial<Pick<PanelProps, 'onClose'>>) {
  const editing = useEditing();
  const close = onClose ?? editing.closeSheet;
  return (
    <ModalLayer>
      <EditingContext value={editing}>
        <SheetPanel onClose={close} footer={<Button label="Done" onPress={close} />} {...panel} />
      </EditingContext>
    </ModalLayer>
  );
}
