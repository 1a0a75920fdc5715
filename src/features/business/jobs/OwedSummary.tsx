import { router } from 'expo-router';
import { useState } from 'react';

import { useClients } from '@/components/jobs/useClients';
import { explain } from '@/core/errors';
import { sum } from '@/core/lists';
import { formatCount, formatMoney } from '@/core/model/display';
import { byDate } from '@/core/model/jobs';
import { centsIn, dueDateOf } from '@/core/rules/business/balance';
import type { Debt } from '@/core/rules/business/owed';
import { ActionRow, Banner, Button, ListGroup, ListRow, Pill, Section, Skeleton, useChoose } from '@/design';
import { useJournalIfPhone } from '@/providers/journal';

import { JobRow } from './JobRow';
import { PaymentSheet } from './PaymentSheet';
import { useOwed } from './useOwed';
import { Headline } from '../parts';

const JOBS_SHOWN = 3;

const seeAll = () => router.navigate('/business/owed');

/** Leads Business while anything is owed, with the jobs that are due first. */
export function OwedSummary() {
  const { data, error, refetch } = useOwed();
  const onPhone = !!useJournalIfPhone();
  const hasClients = !!useClients()?.all.length;
  const choose = useChoose();
  const [paying, setPaying] = useState<Debt>();
  if (error) {
    const action = { label: 'Try again', onPress: () => void refetch() };
    return (
      <Banner tone="warning" title="What you are owed didn’t load" message={explain(error)} action={action} />
    );
  }
  // The first count after a restore is long, and must not pass for nothing owed.
  if (!data)
    return (
      hasClients && (
        <Section title="Owed">
          <Skeleton cards={1} />
        </Section>
      )
    );
  if (data.debts.length + data.overpaid.length === 0) return null;

  const { debts, overpaid } = data;
  const overdueCents = sum(debts.map((debt) => debt.overdueCents));
  const jobs = debts
    .flatMap(({ files, client }) => files.map((file) => ({ file, client, date: dueDateOf(file, client) })))
    .sort(byDate);

  async function askWhoPaid() {
    const options = debts.map(({ client, cents }, at) => ({
      value: String(at),
      label: client?.name ?? 'No client',
      detail: `Owes ${formatMoney(cents)}`,
    }));
    setPaying(debts[debts.length > 1 ? Number(await choose({ title: 'Who paid?', options })) : 0]);
  }

  return (
    <Section title="Owed" note={jobs.length > 0 ? formatCount(jobs.length, 'job') : undefined}>
      <ListGroup>
        {jobs.length > 0 && (
          <Headline label="Unpaid" cents={centsIn(debts)}>
            {overdueCents > 0 && <Pill tone="warning" label={`${formatMoney(overdueCents)} overdue`} />}
          </Headline>
        )}
        {jobs.slice(0, JOBS_SHOWN).map(({ file, client }) => (
          <JobRow key={file.job.id} file={file} client={client} detail={client?.name} />
        ))}
        {overpaid.length > 0 && (
          <ListRow
            label={`${formatCount(overpaid.length, 'job is', 'jobs are')} overpaid`}
            onPress={seeAll}
          />
        )}
        {jobs.length > 0 && (
          <ActionRow>
            {onPhone && <Button label="Add a payment" icon="add" variant="text" onPress={askWhoPaid} />}
            <Button label="See all" variant="text" onPress={seeAll} />
          </ActionRow>
        )}
      </ListGroup>
      {paying && <PaymentSheet {...paying} onClose={() => setPaying(undefined)} />}
    </Section>
  );
}
