import { Icon, RADIUS, SPACE, Text, themedStyles, Touchable, useCramped, type IconName } from '@/design';

interface ActionTileProps {
  label: string;
  icon: IconName;
  /** Stands out as the usual next step. */
  leads?: boolean;
  onPress(): void;
}

export function ActionTile({ label, icon, leads, onPress }: ActionTileProps) {
  const styles = useStyles();
  const cramped = useCramped();
  const ink = leads ? 'onFill' : 'accent';
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      style={[styles.tile, cramped ? styles.stacked : styles.beside, leads && styles.leading]}
    >
      <Icon name={icon} ink={ink} size={22} />
      <Text variant="label" ink={ink} centered>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  tile: {
    alignItems: 'center',
    gap: SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 1.5,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  beside: { flex: 1 },
  stacked: { width: '100%' },
  leading: { borderColor: theme.tones.accent.fill, backgroundColor: theme.tones.accent.fill },
}));
