import { router } from 'expo-router';

import { formatCount, formatMiles, formatMoney } from '@/core/model/display';
import type { DayTotals } from '@/core/model/journal';
import type { DateRange } from '@/core/model/source';
import { daysOfMonth, monthOf, nameOfRange } from '@/core/rules/business/periods';
import { allFeesCents, totalsBy, type Totals } from '@/core/rules/business/totals';
import { Icon, ListGroup, ListRow, Row, Section, Text } from '@/design';

const unbroken = (text: string) => text.replace(' ', '\u00A0');

const detailOf = ({ entries, mileageTenths, stampCount }: Totals) =>
  [
    formatCount(entries, 'entry', 'entries'),
    `${formatMiles(mileageTenths)} mi`,
    formatCount(stampCount, 'stamp'),
  ]
    .map(unbroken)
    .join(' · ');

/** Newest first. A month opens its entries in the Journal. */
export function MonthList({ days, range }: { days: DayTotals[]; range: DateRange }) {
  return (
    <Section title="Months">
      <ListGroup>
        {[...totalsBy(days, monthOf)].reverse().map(([month, totals]) => (
          <ListRow
            key={month}
            label={nameOfRange(daysOfMonth(month))}
            detail={detailOf(totals)}
            trailing={
              <Row gap="xs">
                <Text variant="strong" tabular>
                  {formatMoney(allFeesCents(totals))}
                </Text>
                <Icon name="chevron-forward" size={16} />
              </Row>
            }
            onPress={() => router.navigate({ pathname: '/', params: daysOfMonth(month, range) })}
          />
        ))}
      </ListGroup>
    </Section>
  );
}
