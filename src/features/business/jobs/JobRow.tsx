import type { ComponentProps } from 'react';

import { CHARGE_KINDS, type Client } from '@/core/model/business';
import { formatDate, formatMoney } from '@/core/model/display';
import type { JobFile } from '@/core/model/jobs';
import {
  centsIn,
  chargedFor,
  dateOf,
  entryOf,
  owedCents,
  statusOf,
  type JobStatus,
} from '@/core/rules/business/balance';
import { formatNames } from '@/core/rules/listing';
import { Button, Column, GroupRow, Icon, Text, Touchable, useCramped, type Tone } from '@/design';
import { openJob } from '@/navigation/open-job';
import { useJournalIfPhone } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

import { joined } from '../parts';
import { usePayments } from './usePayments';

export const TONES: Partial<Record<JobStatus['state'], Tone>> = {
  paid: 'success',
  overdue: 'warning',
  overpaid: 'warning',
};

export function nameOfJob(file: JobFile): string {
  const [entry, [charge]] = [entryOf(file), file.charges];
  return entry ? formatNames(entry.signerNames) : charge ? CHARGE_KINDS[charge.kind] : 'Job';
}

export const whenAndOrder = (file: JobFile): string =>
  joined(formatDate(dateOf(file)), file.job.orderNumber && `Order ${file.job.orderNumber}`);

interface JobProps {
  file: JobFile;
  client?: Client;
}

export function MarkPaid({ file, client, ...button }: JobProps & Partial<ComponentProps<typeof Button>>) {
  const { markPaid } = usePayments();
  return <Button label="Mark paid" onPress={() => markPaid(file.job.id, client)} {...button} />;
}

export function JobRow({ file, client, detail = whenAndOrder(file) }: JobProps & { detail?: string }) {
  const { state, words } = statusOf(file, client, useToday());
  const [onPhone, cramped] = [!!useJournalIfPhone(), useCramped()];
  const owed = owedCents(file);
  const cents = owed > 0 ? owed : state === 'paid' && centsIn(chargedFor(file));
  const open = () => openJob(file.job.id);
  const about = (
    <>
      <Text variant="strong">{nameOfJob(file)}</Text>
      <Text variant="supporting" ink="secondary">
        {detail}
      </Text>
      <Text variant="supporting" ink={TONES[state] ?? 'secondary'} tabular>
        {joined(cents && formatMoney(cents), words)}
      </Text>
    </>
  );
  if (!onPhone || owed <= 0) {
    return (
      <GroupRow testID="job" onPress={open}>
        <Column fill gap="none">
          {about}
        </Column>
        <Icon name="chevron-forward" size={16} />
      </GroupRow>
    );
  }
  return (
    <GroupRow testID="job" style={cramped && { flexWrap: 'wrap', gap: 0 }}>
      <Touchable style={cramped ? { width: '100%' } : { flex: 1 }} onPress={open}>
        {about}
      </Touchable>
      <MarkPaid
        variant="text"
        style={{ paddingHorizontal: 0 }}
        aria-label={`Mark paid: ${nameOfJob(file)}`}
        {...{ file, client }}
      />
    </GroupRow>
  );
}
