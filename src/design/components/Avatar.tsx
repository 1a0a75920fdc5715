import { View } from 'react-native';

import { useCramped } from '../text-size';
import { themedStyles } from '../theme';
import { RADIUS } from '../tokens';
import { Icon } from './Icon';
import { Text } from './Text';

const SUFFIX = /^(jr|sr|ii|iii|iv)\.?$/i;

function initialsOf(name: string): string {
  const [first = '', ...others] = name.split(/[\s,]+/).filter((word) => word && !SUFFIX.test(word));
  return [first, others.pop() ?? ''].map(([letter]) => letter?.toUpperCase()).join('');
}

/** Gives its room to the name when text is large. */
export function Avatar({ name }: { name: string }) {
  const styles = useStyles();
  if (useCramped()) return null;

  const initials = initialsOf(name);
  return (
    <View aria-hidden style={styles.disc}>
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
