import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Row, SIZE, SPACE } from '@/design';

/** One-tap answers beneath the row of a group that they belong to. */
export const ChipRow = ({ children }: { children: ReactNode }) => (
  <Row wrap style={styles.chips}>
    {children}
  </Row>
);

const styles = StyleSheet.create({ chips: { paddingHorizontal: SIZE.rowInset, paddingBottom: SPACE.md } });
