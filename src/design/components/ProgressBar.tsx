import { View } from 'react-native';

import { themedStyles } from '../theme';
import { RADIUS } from '../tokens';

export function ProgressBar({ label, done, total }: { label: string; done: number; total: number }) {
  const styles = useStyles();
  const percent = total > 0 ? Math.min(100, Math.round((done / total) * 100)) : 0;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = themedStyles((theme) => ({
  track: { alignSelf: 'stretch', borderRadius: RADIUS.round, backgroundColor: theme.border },
  bar: { height: 6, borderRadius: RADIUS.round, backgroundColor: theme.tones.accent.fill },
}));
