import { useCallback } from 'react';
import { StyleSheet, View } from 'react-native';

import { useLayers } from './LayerHost';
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

const DOUBLE_TAP_MS = 300;

let guardsRaised = 0;

/** Catches the second half of a double tap, which would answer a question unread, or land on Submit beneath it. */
function useDoubleTapGuard(): () => void {
  const layers = useLayers();
  return useCallback(() => {
    const id = `guard-${++guardsRaised}`;
    layers.show(id, { content: <View collapsable={false} style={StyleSheet.absoluteFill} />, modal: false });
    setTimeout(() => layers.remove(id), DOUBLE_TAP_MS);
  }, [layers]);
}

/** Asks in a sheet. Any way of closing it but the confirming button answers no. */
export function useConfirm(): (question: Question) => Promise<boolean> {
  const ask = useSheetAnswer();
  const guard = useDoubleTapGuard();
  return useCallback(
    ({ title, message, confirmLabel, cancelLabel = 'Cancel', risky }) => {
      guard();
      return ask((answer) => {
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
      }).finally(guard);
    },
    [ask, guard],
  );
}
