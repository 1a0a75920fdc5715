import { createContext, use, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';

import { Card } from '../components/Card';
import { SectionHeading } from '../components/Section';
import { Touchable, type TouchableProps } from '../components/Touchable';
import { themedStyles } from '../theme';
import { RADIUS, SIZE, SPACE } from '../tokens';

const Divided = createContext(false);

/** A card of rows. Each draws the line above it and the card crops the first, so rows nest to any depth. */
export function ListGroup({ children, ...rest }: ViewProps) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      <View {...rest} style={styles.rows}>
        <Divided value>{children}</Divided>
      </View>
    </Card>
  );
}

interface GroupSliceProps {
  /** Given with a group's first row. */
  title?: string;
  note?: string;
  last: boolean;
  children: ReactNode;
}

/** One row's share of a section, for a list too long to draw whole. It sets its own gutter. */
export function GroupSlice({ title, note, last, children }: GroupSliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.gutter, !!title && styles.headed]}>
      {!!title && <SectionHeading title={title} note={note} />}
      <View style={[styles.slice, !!title && styles.first, last && styles.last]}>
        <Divided value={!title}>{children}</Divided>
      </View>
    </View>
  );
}

export interface GroupRowProps extends Omit<TouchableProps, 'children'> {
  children?: ReactNode;
}

/** The padding and the line that every row has. Its children stand side by side. */
export function GroupRow({ style, children, ...touchable }: GroupRowProps) {
  const styles = useStyles();
  const line = use(Divided) && <View style={styles.line} />;
  if (!touchable.onPress) {
    return (
      <View testID={touchable.testID} style={[styles.row, style]}>
        {line}
        {children}
      </View>
    );
  }
  return (
    <Touchable style={[styles.row, style]} pressedStyle={styles.pressed} {...touchable}>
      {line}
      {children}
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  group: { padding: 0, overflow: 'hidden' },
  rows: { marginTop: -1 },
  gutter: { paddingHorizontal: SPACE.lg },
  headed: { paddingTop: SPACE.lg, gap: SPACE.sm },
  slice: {
    overflow: 'hidden',
    borderLeftWidth: 1,
    borderRightWidth: 1,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  row: {
    minHeight: SIZE.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.md,
    paddingHorizontal: SIZE.rowInset,
    paddingVertical: SPACE.sm - 1,
    // The card would crop a focus ring drawn outside the row.
    outlineOffset: -3,
  },
  pressed: { backgroundColor: theme.input },
  line: {
    position: 'absolute',
    top: 0,
    left: SIZE.rowInset,
    right: SIZE.rowInset,
    height: 1,
    backgroundColor: theme.border,
  },
}));
