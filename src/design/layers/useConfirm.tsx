import { useCallback } from 'react';

import { SheetPanel } from './Sheet';
import { useSheetAnswer } from './useSheetAnswer';
import { Button } from '../components/Button';
import { Text } from '../components/Text';

export interface Question {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  /** For an answer that destroys something or carries real risk. */
  risky?: boolean;
}

/** Asks in a sheet. Any way of closing it but the confirming button answers no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useSheetAnswer();
  return useCallback(
    ({ title, message, confirmLabel, cancelLabel = 'Cancel', risky }) =>
      ask((answer) => {
        const decline = () => answer(false);
        const footer = (
          <>
            <Button label={confirmLabel} variant={risky ? 'danger' : 'filled'} onPress={() => answer(true)} />
            <Button label={cancelLabel} variant="text" onPress={decline} />
          </>
        );
        return (
          <SheetPanel title={title} onClose={decline} footer={footer}>
            <Text ink="secondary">{message}</Text>
          </SheetPanel>
        );
      }),
    [ask],
  );
}
