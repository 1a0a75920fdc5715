import { Sheet, Text } from '@/design';

import { DeliverActions, type DeliverActionsProps } from './DeliverActions';

interface DeliverSheetProps extends Omit<DeliverActionsProps, 'onPrinted'> {
  title: string;
  /** What it holds. */
  message: string;
  onClose(): void;
}

/** For an export that has no choices of its own. */
export function DeliverSheet({ title, message, onClose, ...actions }: DeliverSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} footer={<DeliverActions {...actions} onPrinted={onClose} />}>
      <Text ink="secondary">{message}</Text>
    </Sheet>
  );
}
