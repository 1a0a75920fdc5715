import { View } from 'react-native';

import { themedStyles } from '../theme';
import { RADIUS } from '../tokens';
import { Touchable } from './Touchable';

export function SwitchTrack({ on }: { on: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.track, on && styles.trackOn]}>
      <View style={styles.knob} />
    </View>
  );
}

interface SwitchProps {
  /** For screen readers. */
  label: string;
  value: boolean;
  onChange(value: boolean): void;
  disabled?: boolean;
}

export function Switch({ label, value, onChange, disabled }: SwitchProps) {
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={useStyles().target}
    >
      <SwitchTrack on={value} />
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  target: { justifyContent: 'center' },
  track: { width: 46, padding: 3, borderRadius: RADIUS.round, backgroundColor: theme.controlBorder },
  trackOn: { alignItems: 'flex-end', backgroundColor: theme.tones.accent.fill },
  knob: { width: 22, height: 22, borderRadius: RADIUS.round, backgroundColor: theme.onFill },
}));
