import { Animated, View } from 'react-native';

import { usePulse } from '../motion';
import { themedStyles } from '../theme';
import { RADIUS, SIZE } from '../tokens';
import { Card } from './Card';
import { Column, Row } from './Layout';

export function Skeleton({ cards = 3 }: { cards?: number }) {
  const styles = useStyles();
  const opacity = usePulse(0.5);

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={{ opacity }}>
      <Column gap="sm">
        {Array.from({ length: cards }, (_, index) => (
          <Card key={index}>
            <Row gap="md">
              <View style={styles.tile} />
              <Column fill gap="sm">
                <View style={[styles.line, { width: '60%' }]} />
                <View style={[styles.line, { width: '85%' }]} />
              </Column>
            </Row>
          </Card>
        ))}
      </Column>
    </Animated.View>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: { width: SIZE.target, height: SIZE.target, borderRadius: RADIUS.input, backgroundColor: theme.input },
  line: { height: 12, borderRadius: RADIUS.badge, backgroundColor: theme.input },
}));
