import { router } from 'expo-router';

import { formatCount, formatMiles, formatMoney } from '@/core/model/display';
import type { DayTotals } from '@/core/model/journal';
import type { DateRange } from '@/core/model/source';
import { daysOfMonth, monthOf, nameOfRange } from '@/core/rules/business/periods';
import { allFeesCents, totalsBy, type Totals } from '@/core/rules/business/totals';
import { ListGroup, Section } from '@/design';
import { useJournalIfPhone } from '@/providers/journal';

import { AmountRow } from '../parts';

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
  const onPhone = !!useJournalIfPhone();
  return (
    <Section title="Months">
      <ListGroup>
        {[...totalsBy(days, monthOf)].reverse().map(([month, totals]) => (
          <AmountRow
            key={month}
            label={nameOfRange(daysOfMonth(month))}
            detail={detailOf(totals)}
            amount={formatMoney(allFeesCents(totals))}
            onPress={
              onPhone
                ? () =>
                    router.navigate({
                      pathname: '/',
                      params: { ...daysOfMonth(month, range), only: 'dates' },
                    })
                : undefined
            }
          />
        ))}
      </ListGroup>
    </Section>
  );
}
