import { StyleSheet } from 'react-native';

import { useTheme } from '../theme';
import { RADIUS, SPACE, type Tone } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Pill({ label, tone = 'neutral', icon }: { label: string; tone?: Tone; icon?: IconName }) {
  return (
    <Row gap="xs" style={[styles.pill, { backgroundColor: useTheme().tones[tone].tint }]}>
      {icon && <Icon name={icon} size={13} ink={tone} />}
      <Text variant="label" ink={tone} style={styles.label}>
        {label}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  pill: { maxWidth: '100%', paddingHorizontal: SPACE.sm, paddingVertical: 3, borderRadius: RADIUS.badge },
  label: { flexShrink: 1 },
});
