import { useState } from 'react';
import { View } from 'react-native';

import { formatCount, formatMiles, formatMoney } from '@/core/model/display';
import type { DayTotals } from '@/core/model/journal';
import type { DateRange } from '@/core/model/source';
import { chartOf } from '@/core/rules/business/chart';
import { allFeesCents, type Totals } from '@/core/rules/business/totals';
import { ChoiceRow, Column, GroupRow, ListGroup, Row, Section, SPACE, Text, themedStyles } from '@/design';

const PLOT_HEIGHT = 112;
/** With more bars than this, only the first and last are named. */
const MOST_TICKS = 12;

const MEASURE_NAMES = { fees: 'Fees', miles: 'Miles', stamps: 'Stamps' };
type Measure = keyof typeof MEASURE_NAMES;

const MEASURES: Record<Measure, { of(totals: Totals): number; show(amount: number): string }> = {
  fees: { of: allFeesCents, show: formatMoney },
  miles: { of: ({ mileageTenths }) => mileageTenths, show: (tenths) => `${formatMiles(tenths)} miles` },
  stamps: { of: ({ stampCount }) => stampCount, show: (count) => formatCount(count, 'stamp') },
};

export function ChartCard({ days, range }: { days: DayTotals[]; range: DateRange }) {
  const styles = useStyles();
  const [measure, setMeasure] = useState<Measure>('fees');
  const { of, show } = MEASURES[measure];
  const chart = chartOf(days, range);
  const title = `${MEASURE_NAMES[measure]} by ${chart.unit}`;
  const bars = chart.bars.map(({ totals, ...bar }) => ({ ...bar, amount: of(totals) }));
  const drawn = bars.filter(({ amount }) => amount > 0);
  const most = Math.max(1, ...drawn.map(({ amount }) => amount));
  const peak = drawn.find(({ amount }) => amount === most);
  const spoken = drawn.map(({ name, amount }) => `${name}, ${show(amount)}`).join('; ');

  return (
    <Section title={title}>
      <ListGroup>
        <ChoiceRow<Measure> label="Chart" options={MEASURE_NAMES} value={measure} onChange={setMeasure} />
        <GroupRow>
          <Column fill accessible role="img" aria-label={`${title}: ${spoken || 'none'}`} gap="xs">
            <Text variant="label" ink="secondary" tabular>
              {peak ? `Highest: ${show(peak.amount)} (${peak.name})` : 'None in this period'}
            </Text>
            <Row gap="none" align="flex-end" style={styles.plot}>
              {bars.map(({ name, amount }) => (
                <Column key={name} fill align="center">
                  <View
                    style={[
                      styles.bar,
                      amount === 0 && styles.noBar,
                      { height: (amount / most) * PLOT_HEIGHT },
                    ]}
                  />
                </Column>
              ))}
            </Row>
            <Row gap="none" justify="space-between">
              {bars.length <= MOST_TICKS
                ? bars.map(({ name, tick }) => (
                    <Text key={name} variant="label" ink="secondary" centered style={styles.tick}>
                      {bars.length <= MOST_TICKS / 3 ? name : tick}
                    </Text>
                  ))
                : [bars[0]?.name, bars.at(-1)?.name].map((name) => (
                    <Text key={name} variant="label" ink="secondary">
                      {name}
                    </Text>
                  ))}
            </Row>
          </Column>
        </GroupRow>
      </ListGroup>
    </Section>
  );
}

const useStyles = themedStyles((theme) => ({
  plot: { height: PLOT_HEIGHT + 1, borderTopWidth: 1, borderTopColor: theme.border },
  bar: {
    width: '68%',
    maxWidth: 56,
    minHeight: 3,
    borderRadius: SPACE.xs,
    backgroundColor: theme.tones.accent.fill,
  },
  noBar: { backgroundColor: theme.border },
  tick: { flex: 1 },
}));
