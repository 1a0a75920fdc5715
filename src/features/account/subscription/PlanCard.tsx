import type { Plan } from '@/core/ports/billing';
import { Icon, RADIUS, Row, SPACE, Text, themedStyles, Touchable, useCramped } from '@/design';

const WORDS = {
  monthly: { title: 'Monthly', period: 'a month' },
  yearly: { title: 'Yearly', period: 'a year' },
};

export function PlanCard({ plan, selected, onSelect }: { plan: Plan; selected: boolean; onSelect(): void }) {
  const styles = useStyles();
  const cramped = useCramped();
  const { title, period } = WORDS[plan.name];
  return (
    <Touchable
      role="radio"
      aria-label={`${title}, ${plan.price} ${period}`}
      aria-checked={selected}
      onPress={onSelect}
      style={[styles.plan, cramped ? styles.stacked : styles.beside, selected && styles.selected]}
    >
      <Row justify="space-between">
        <Text variant="strong" ink={selected ? 'accent' : 'primary'}>
          {title}
        </Text>
        <Icon
          name={selected ? 'checkmark-circle' : 'ellipse-outline'}
          ink={selected ? 'accent' : 'secondary'}
        />
      </Row>
      <Text variant="hero" tabular style={styles.price}>
        {plan.price}
      </Text>
      <Text variant="supporting" ink="secondary">
        {period}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((theme) => ({
  plan: {
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: theme.border,
    backgroundColor: theme.card,
  },
  beside: { flex: 1 },
  stacked: { width: '100%' },
  selected: { borderColor: theme.tones.accent.fill, backgroundColor: theme.tones.accent.tint },
  price: { marginTop: SPACE.sm },
}));
