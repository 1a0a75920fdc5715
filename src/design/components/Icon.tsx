import Ionicons from '@expo/vector-icons/Ionicons';
import { View } from 'react-native';

import { useTheme } from '../theme';
import type { Tone } from '../tokens';
import { inkColor, type Ink } from './Text';

export type IconName = keyof typeof Ionicons.glyphMap;

export function Icon({ name, size = 20, ink = 'secondary' }: { name: IconName; size?: number; ink?: Ink }) {
  return <Ionicons aria-hidden name={name} size={size} color={inkColor(useTheme(), ink)} />;
}

export function IconTile({
  name,
  tone = 'accent',
  size = 44,
}: {
  name: IconName;
  tone?: Tone;
  size?: number;
}) {
  const backgroundColor = useTheme().tones[tone].tint;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size * 0.3,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} size={Math.round(size * 0.52)} ink={tone} />
    </View>
  );
}
