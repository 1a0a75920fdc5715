import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { GroupRow } from './ListGroup';
import { SIZE, SPACE } from '../tokens';

/** Text buttons spread along the foot of a group. They wrap where they do not fit. */
export const ActionRow = ({ children }: { children: ReactNode }) => (
  <GroupRow style={styles.row}>{children}</GroupRow>
);

const styles = StyleSheet.create({
  row: {
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    gap: 0,
    paddingVertical: 0,
    paddingHorizontal: SIZE.rowInset - SPACE.sm,
  },
});
