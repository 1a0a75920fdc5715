import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { GroupRow } from './ListGroup';
import { FieldFrame, type FieldFrameProps } from '../components/FieldFrame';
import { Text } from '../components/Text';
import { useTheme } from '../theme';
import { SIZE, SPACE } from '../tokens';

interface InputRowProps extends FieldFrameProps {
  /** Puts the label above the input. */
  stacked: boolean;
  focused: boolean;
  /** Text too long for the input, to be shown over it on as many lines as it needs. */
  inFull?: string;
  trailing: ReactNode;
  onLabelPress(): void;
  children: ReactNode;
}

/** The frame of `<TextField row>`. */
export function InputRow({
  label,
  required,
  hint,
  error,
  stacked,
  focused,
  inFull,
  trailing,
  onLabelPress,
  children,
}: InputRowProps) {
  const { card } = useTheme();
  const restingInk = stacked ? 'secondary' : 'primary';
  return (
    <GroupRow style={[styles.row, !!(error || hint) && styles.noted]}>
      <FieldFrame fill hint={hint} error={error}>
        <View style={[!stacked && styles.line, !!(error || hint) && styles.aboveNote]}>
          {!!label && (
            <Text
              aria-hidden
              suppressHighlighting
              onPress={onLabelPress}
              variant={stacked ? 'supporting' : 'body'}
              ink={error ? 'danger' : focused ? 'accent' : restingInk}
              style={stacked ? styles.labelAbove : styles.labelBeside}
            >
              {required ? `${label} *` : label}
            </Text>
          )}
          <View style={[styles.line, !stacked && styles.fill]}>
            <View style={styles.fill}>
              <View collapsable={false} style={[styles.input, !!inFull && StyleSheet.absoluteFill]}>
                {children}
              </View>
              {!!inFull && (
                <View aria-hidden style={[styles.inFull, { backgroundColor: card }]}>
                  <Text>{inFull}</Text>
                </View>
              )}
            </View>
            {trailing && <View style={styles.trailing}>{trailing}</View>}
          </View>
        </View>
      </FieldFrame>
    </GroupRow>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: 0 },
  noted: { paddingBottom: SPACE.sm },
  aboveNote: { marginBottom: -SPACE.xs },
  line: { flexDirection: 'row', alignItems: 'center' },
  fill: { flex: 1 },
  input: { flexDirection: 'row' },
  inFull: { marginVertical: SPACE.md - 1, pointerEvents: 'none' },
  labelAbove: { paddingTop: SPACE.sm, marginBottom: -SPACE.sm },
  labelBeside: { maxWidth: '55%', marginRight: SPACE.md },
  trailing: { marginRight: 2 - SIZE.rowInset },
});
