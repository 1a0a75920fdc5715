import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { DateRangeSheet } from '@/components/fields/DateRangeSheet';
import { DeliverSheet } from '@/components/tasks/DeliverSheet';
import { explain } from '@/core/errors';
import type { DateRange } from '@/core/model/source';
import { businessCsv } from '@/core/output/business-csv';
import { nameOfRange, PERIODS, rangeOf, type Period } from '@/core/rules/business/periods';
import { totalOf } from '@/core/rules/business/totals';
import { Button, ChoiceChips, EmptyState, FailedState, Screen, Skeleton } from '@/design';
import { StillRestoring, useRestoring } from '@/features/journal/list/StillRestoring';
import { UnreadBanner } from '@/features/journal/list/UnreadBanner';
import { useJournal, useSetting } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { ChartCard } from './ChartCard';
import { Figures } from './Figures';
import { MileageDeduction } from './MileageDeduction';
import { MonthList } from './MonthList';

const CHOICES = { ...PERIODS, custom: 'Custom' };
const ALL_DATES: DateRange = {};

export function BusinessScreen() {
  const journal = useJournal();
  const profile = useSetting('profile');
  const restoring = useRestoring();
  const today = useToday();
  const [period, setPeriod] = useState<Period | DateRange>('year');
  const [choosingDates, setChoosingDates] = useState(false);
  const [exporting, setExporting] = useState(false);
  const range = typeof period === 'string' ? rangeOf(period, today) : period;

  const { data, error, refetch } = useQuery({
    queryKey: ['entries', 'day-totals', range],
    queryFn: async () => ({ range, days: await journal.dayTotals(range) }),
    placeholderData: keepPreviousData,
  });

  function report() {
    if (restoring) return <StillRestoring />;
    if (error)
      return <FailedState title="Couldn’t add up your entries" message={explain(error)} onRetry={refetch} />;
    if (!data) return <Skeleton />;
    if (data.days.length === 0) {
      return (
        <EmptyState
          icon="bar-chart-outline"
          title="No entries in this period"
          message="Fees, miles and stamps add up here as you submit entries."
          action={
            period === ALL_DATES
              ? undefined
              : { label: 'Show all dates', onPress: () => setPeriod(ALL_DATES) }
          }
        />
      );
    }
    return (
      <>
        <Figures totals={totalOf(data.days)} />
        <ChartCard {...data} />
        {profile && <MileageDeduction days={data.days} profile={profile} />}
        <MonthList {...data} />
      </>
    );
  }

  return (
    <Screen
      title="Business"
      subtitle={nameOfRange(range)}
      actions={
        !restoring &&
        !!data?.days.length && (
          <Button label="Export CSV" icon="share-outline" variant="text" onPress={() => setExporting(true)} />
        )
      }
    >
      <ChoiceChips
        hideLabel
        label="Period"
        options={CHOICES}
        value={typeof period === 'string' ? period : 'custom'}
        onChange={(choice) => (choice === 'custom' ? setChoosingDates(true) : setPeriod(choice))}
      />
      <UnreadBanner lacking="These totals" />
      {report()}
      {choosingDates && (
        <DateRangeSheet range={range} onApply={setPeriod} onClose={() => setChoosingDates(false)} />
      )}
      {exporting && (
        <DeliverSheet
          title="Export CSV"
          message="A spreadsheet for this period, with a row of fees, miles and stamps for each entry."
          make={() => businessCsv(journal, range, profile?.mileageRates ?? {})}
          onClose={() => setExporting(false)}
        />
      )}
    </Screen>
  );
}
