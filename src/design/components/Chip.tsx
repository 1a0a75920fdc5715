import { themedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable, type TouchableProps } from './Touchable';

interface ChipProps extends TouchableProps {
  label: string;
  icon?: IconName;
  /** Leave it out for a chip that acts rather than selects. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, ...rest }: ChipProps) {
  const styles = useStyles();
  return (
    <Touchable
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-label={label}
      aria-checked={selected}
      style={[styles.chip, selected && styles.selected]}
      {...rest}
    >
      {icon && <Icon name={icon} size={16} ink="accent" />}
      <Text variant="supporting" ink={selected ? 'accent' : 'primary'} numberOfLines={2} style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.md + 2,
    paddingVertical: SPACE.xs,
    borderRadius: RADIUS.sheet,
    borderWidth: 1.5,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  selected: { borderColor: theme.tones.accent.fill, backgroundColor: theme.tones.accent.tint },
  label: { flexShrink: 1, fontWeight: '600' },
}));
