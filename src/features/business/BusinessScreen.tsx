import { router } from 'expo-router';
import { useState } from 'react';

import { DateRangeSheet } from '@/components/fields/DateRangeSheet';
import { DeliverSheet } from '@/components/tasks/DeliverSheet';
import type { DateRange } from '@/core/model/source';
import { leftOutOf } from '@/core/output/business/tax-report';
import { businessCsv } from '@/core/output/business-csv';
import { businessDays, countUnreadItems, readOwnRates } from '@/core/rules/business/books';
import { deductionLines } from '@/core/rules/business/deduction';
import { nameOfRange, PERIODS, rangeOf, type Period } from '@/core/rules/business/periods';
import { totalOf } from '@/core/rules/business/totals';
import {
  ActionRow,
  Banner,
  Button,
  ListGroup,
  ListRow,
  Screen,
  Section,
  useChoose,
  ValueRow,
} from '@/design';
import { UnreadBanner } from '@/features/journal/list/UnreadBanner';
import { useJournalIfPhone } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { OwedSummary } from './jobs/OwedSummary';
import { Loaded } from './parts';
import { ChartCard } from './totals/ChartCard';
import { CommissionList } from './totals/CommissionList';
import { Figures } from './totals/Figures';
import { MileageDeduction } from './totals/MileageDeduction';
import { MonthList } from './totals/MonthList';
import { useBooks, useBusiness } from './useBusiness';

const CHOICES = { ...PERIODS, custom: 'Custom' };
const ALL_DATES: DateRange = {};

const PAGES = [
  { label: 'Trips and expenses', icon: 'car-outline', onPress: () => router.navigate('/business/log') },
  { label: 'Clients', icon: 'business-outline', onPress: () => router.navigate('/business/clients') },
  { label: 'Tax year', icon: 'calculator-outline', onPress: () => router.navigate('/business/taxes') },
] as const;

/** On a phone, and read-only in the viewer. */
export function BusinessScreen({ onBack }: { onBack?(): void }) {
  const books = useBooks();
  const onPhone = !!useJournalIfPhone();
  const choose = useChoose();
  const today = useToday();
  const [period, setPeriod] = useState<Period | DateRange>('year');
  const [sheet, setSheet] = useState<'dates' | 'export'>();
  const range = typeof period === 'string' ? rangeOf(period, today) : period;
  const chosen = typeof period === 'string' ? period : 'custom';
  const close = () => setSheet(undefined);

  const totals = useBusiness('totals', range, async () => ({
    range,
    days: await businessDays(books, range),
    ownRates: await readOwnRates(books),
    unread: (await countUnreadItems(books)) + (books.unreadEntries?.size ?? 0),
  }));

  async function choosePeriod() {
    const choice = await choose({ title: 'Period', options: CHOICES, value: chosen });
    if (choice === 'custom') setSheet('dates');
    else if (choice) setPeriod(choice);
  }

  return (
    <Screen
      title="Business"
      onBack={onBack}
      actions={
        totals.isEnabled &&
        !!totals.data?.days.length && (
          <Button label="Export CSV" variant="text" onPress={() => setSheet('export')} />
        )
      }
    >
      {onPhone && <UnreadBanner lacking="These totals" />}
      <Loaded query={totals}>
        {({ ownRates, unread, ...shown }) => (
          <>
            {unread > 0 && <Banner tone="warning" message={leftOutOf({ unread })} />}
            <OwedSummary />
            <Section title="Totals" note={chosen === 'custom' ? undefined : nameOfRange(range)}>
              <ListGroup>
                <ValueRow
                  label="Period"
                  value={chosen === 'custom' ? nameOfRange(range) : CHOICES[chosen]}
                  onPress={choosePeriod}
                />
                {shown.days.length > 0 ? (
                  <Figures totals={totalOf(shown.days)} />
                ) : (
                  <ListRow
                    strong
                    label="No entries in this period"
                    detail="Fees, miles and stamps add up here as you submit entries."
                  />
                )}
                {shown.days.length === 0 && period !== ALL_DATES && (
                  <ActionRow>
                    <Button label="Show all dates" variant="text" onPress={() => setPeriod(ALL_DATES)} />
                  </ActionRow>
                )}
              </ListGroup>
            </Section>
            <ListGroup>
              {PAGES.map((page) => (
                <ListRow key={page.label} {...page} />
              ))}
            </ListGroup>
            {shown.days.length > 0 && (
              <>
                <ChartCard {...shown} />
                <MonthList {...shown} />
                <CommissionList range={shown.range} />
                <MileageDeduction lines={deductionLines(shown.days, ownRates)} />
              </>
            )}
          </>
        )}
      </Loaded>
      {sheet === 'dates' && <DateRangeSheet range={range} onApply={setPeriod} onClose={close} />}
      {sheet === 'export' && (
        <DeliverSheet
          title="Export CSV"
          message="A spreadsheet for this period, with a row for each entry, later charge and trip. It names no signer or street."
          make={() => businessCsv(books, range)}
          onClose={close}
        />
      )}
    </Screen>
  );
}
