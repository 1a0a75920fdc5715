import { formatCount, formatMiles, formatMoney, formatNumber } from '@/core/model/display';
import { allFeesCents, type Totals } from '@/core/rules/business/totals';
import { Card, Column, Icon, Pill, Row, SPACE, Text, themedStyles, type IconName } from '@/design';

export function Figures({ totals }: { totals: Totals }) {
  const styles = useStyles();
  return (
    <Column>
      <Card>
        <Row justify="space-between" align="flex-start" wrap>
          <Figure icon="cash-outline" label="Total fees" value={formatMoney(allFeesCents(totals))} large />
          <Pill label={formatCount(totals.entries, 'entry', 'entries')} />
        </Row>
        <Column gap="xs" style={styles.breakdown}>
          <FeeLine label="Notarial fees" cents={totals.feeCents} />
          <FeeLine label="Travel fees" cents={totals.travelFeeCents} />
          <FeeLine label="Other fees" cents={totals.otherFeeCents} />
        </Column>
        <Text variant="supporting" ink="secondary">
          Only notarial fees are exempt from self-employment tax.
        </Text>
      </Card>
      <Row gap="md" align="stretch">
        <Card fill>
          <Figure icon="car-outline" label="Miles" value={formatMiles(totals.mileageTenths)} />
        </Card>
        <Card fill>
          <Figure icon="ribbon-outline" label="Stamps" value={formatNumber(totals.stampCount)} />
        </Card>
      </Row>
    </Column>
  );
}

function Figure({
  icon,
  label,
  value,
  large,
}: {
  icon: IconName;
  label: string;
  value: string;
  large?: boolean;
}) {
  return (
    <Column accessible testID="figure" gap="xs">
      <Row gap="xs">
        <Icon name={icon} size={16} ink="accent" />
        <Text variant="capitals" ink="secondary">
          {label}
        </Text>
      </Row>
      <Text variant={large ? 'hero' : 'heading'} tabular>
        {value}
      </Text>
    </Column>
  );
}

function FeeLine({ label, cents }: { label: string; cents: number }) {
  return (
    <Row accessible testID="figure" justify="space-between" wrap>
      <Text>{label}</Text>
      <Text variant="strong" tabular>
        {formatMoney(cents)}
      </Text>
    </Row>
  );
}

const useStyles = themedStyles((theme) => ({
  breakdown: { paddingTop: SPACE.md, borderTopWidth: 1, borderTopColor: theme.border },
}));
