import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { SPACE, Text, Touchable } from '@/design';

/** The part of a sortable row that opens its item. */
export function RowButton({
  title,
  onPress,
  children,
}: {
  title: string;
  onPress(): void;
  children: ReactNode;
}) {
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <Text numberOfLines={3}>{title}</Text>
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, justifyContent: 'center', paddingVertical: SPACE.sm, paddingRight: SPACE.sm },
});
