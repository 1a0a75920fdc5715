import { themedStyles } from '../theme';
import { RADIUS, SPACE } from '../tokens';
import { FieldFrame } from './FieldFrame';
import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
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

interface ChoiceChipsProps<Value extends string> {
  label: string;
  /** Keeps the label for screen readers alone. */
  hideLabel?: boolean;
  /** Labels by value. */
  options: Partial<Record<Value, string>>;
  value: NoInfer<Value> | undefined;
  onChange(value: Value): void;
  required?: boolean;
  error?: string;
}

export function ChoiceChips<Value extends string>(props: ChoiceChipsProps<Value>) {
  const { label, hideLabel, options, value, onChange, required, error } = props;
  return (
    <FieldFrame label={hideLabel ? undefined : label} required={required} error={error}>
      <Row wrap role="radiogroup" aria-label={label}>
        {(Object.entries(options) as [Value, string][]).map(([option, name]) => (
          <Chip
            key={option}
            role="radio"
            label={name}
            selected={option === value}
            onPress={() => onChange(option)}
          />
        ))}
      </Row>
    </FieldFrame>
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
