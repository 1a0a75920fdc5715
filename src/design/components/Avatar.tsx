import { View } from 'react-native';

import { themedStyles } from '../theme';
import { RADIUS } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/[\s,]+/).filter((word) => word && !SUFFIX.test(word));
  return [first, others.pop() ?? ''].map(([letter]) => letter?.toUpperCase()).join('');
}

export function Avatar({ name }: { name: string }) {
  const initials = initialsOf(name);
  return (
    <View aria-hidden style={useStyles().disc}>
      {initials ? (
        <Text variant="label" ink="accent" maxFontSizeMultiplier={1.3}>
          {initials}
        </Text>
      ) : (
        <Icon name="person-outline" ink="accent" size={18} />
      )}
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  disc: {
    width: 38,
    height: 38,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    backgroundColor: theme.tones.accent.tint,
  },
}));
