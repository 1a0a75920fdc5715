import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { Hideable } from '../layers/Hideable';
import { themedStyles } from '../theme';

const LIST_WIDTH = 420;
const TWO_PANES_FROM = 860;

export const useTwoPanes = (): boolean => useWindowDimensions().width >= TWO_PANES_FROM;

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
  return (
    <View style={styles.panes}>
      <Hideable hidden={!twoPanes && front !== 'list'} style={twoPanes ? styles.list : undefined}>
        {children}
      </Hideable>
      <Hideable hidden={!twoPanes && front !== 'detail'}>{detail}</Hideable>
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  panes: { flex: 1, flexDirection: 'row' },
  list: { width: LIST_WIDTH, borderRightWidth: 1, borderRightColor: theme.border },
}));
