import type { ReactNode } from 'react';
import { View } from 'react-native';

import { themedStyles } from '@/design';

import { useTwoPanes } from './useTwoPanes';

const LIST_WIDTH = 420;

interface PanesProps {
  /** The one that a narrow window shows. */
  front: 'list' | 'detail';
  detail: ReactNode;
  /** The list. */
  children: ReactNode;
}

export function Panes({ front, detail, children }: PanesProps) {
  const styles = useStyles();
  const twoPanes = useTwoPanes();
  const alone = (shown: boolean) => (shown ? styles.fill : styles.hidden);
  return (
    <View style={styles.panes}>
      <View style={twoPanes ? styles.list : alone(front === 'list')}>{children}</View>
      <View style={alone(twoPanes || front === 'detail')}>{detail}</View>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderRightColor: theme.border },
  fill: { flex: 1 },
  hidden: { display: 'none' },
}));
