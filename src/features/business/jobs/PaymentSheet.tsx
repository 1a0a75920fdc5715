import { useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/fields/FormSheet';
import { useTypedForm } from '@/components/fields/useTypedForm';
import { ExplainedError } from '@/core/errors';
import { PAYMENT, PAYMENT_METHODS, type Client, type Payment } from '@/core/model/business';
import { formatMoney } from '@/core/model/display';
import type { JobFile } from '@/core/model/jobs';
import { owedCents } from '@/core/rules/business/balance';
import { readAmount, readChoice, readPastDate } from '@/core/rules/business/forms';
import { owedOn, type Received } from '@/core/rules/business/owed';
import { toTypedDate } from '@/core/rules/typing/date';
import { parseLine } from '@/core/rules/typing/text';
import { Banner, Button, ChoiceRow, ListGroup, Section, TextField, TickList } from '@/design';
import { useToday } from '@/providers/useNow';

import { nameOfJob, whenAndOrder } from './JobRow';
import { usePayments } from './usePayments';
import { joined, MoneyField } from '../parts';
import { useItemSheet } from '../useItemSheet';

const toTyped = (cents = 0) => (cents ? formatMoney(Math.abs(cents)) : '');

function usePaymentForm({ cents, date, method = 'check', reference }: Partial<Received>) {
  const today = useToday();
  const form = useTypedForm(
    {
      cents: readAmount,
      date: readPastDate(today),
      method: readChoice(PAYMENT_METHODS),
      reference: parseLine,
    },
    { cents: toTyped(cents), date: toTypedDate(date ?? today), method, reference },
  );
  const fields = (
    <ListGroup>
      <MoneyField {...form.text('cents')} />
      <DateField row label="Date" {...form.text('date')} />
      <ChoiceRow label="Method" options={PAYMENT_METHODS} {...form.choice('method')} />
      <TextField
        row
        label={form.valueOf('method') === 'check' ? 'Check number' : 'Reference'}
        placeholder="Optional"
        {...form.text('reference')}
      />
    </ListGroup>
  );
  return { form, fields };
}

interface PaymentSheetProps {
  /** Jobs that are owed, or one that was overpaid, for a refund. */
  files: JobFile[];
  client?: Client;
  onClose(): void;
}

export function PaymentSheet({ files, client, onClose }: PaymentSheetProps) {
  const { record } = usePayments();
  const several = files.length > 1;
  const [paid, setPaid] = useState(several ? [] : files);
  const owed = owedOn(paid);
  const { form, fields } = usePaymentForm({ cents: owed, method: client?.method });
  const over = (form.valueOf('cents') ?? owed) - owed;
  const last = paid.at(-1);

  function tick(ids: string[]) {
    const ticked = files.filter(({ job }) => ids.includes(job.id));
    // The amount follows the ticks, unless the notary gave another.
    if (over === 0) form.set('cents')(toTyped(owedOn(ticked)));
    setPaid(ticked);
  }

  async function save(received: Received) {
    if (!last) throw new ExplainedError('Choose the jobs that this pays for.');
    await record(paid, owed < 0 ? { ...received, cents: -received.cents } : received);
  }

  const idsOf = (some: JobFile[]) => some.map(({ job }) => job.id);
  return (
    <FormSheet title={owed < 0 ? 'Refund' : 'Payment'} form={form} onSave={save} onClose={onClose}>
      {several && (
        <Section
          title={client?.name ?? 'Jobs'}
          aside={<Button label="Select all" variant="text" onPress={() => tick(idsOf(files))} />}
        >
          <TickList
            label="Jobs that it pays for"
            options={files.map((file) => ({
              value: file.job.id,
              label: nameOfJob(file),
              detail: joined(formatMoney(owedCents(file)), whenAndOrder(file)),
            }))}
            values={idsOf(paid)}
            onChange={tick}
          />
        </Section>
      )}
      {fields}
      {last && owed > 0 && over !== 0 && (
        <Banner
          message={
            over > 0
              ? `That is ${formatMoney(over)} more than is owed. It will show as overpaid on ${nameOfJob(last)}.`
              : `${formatMoney(-over)} will still be owed.${several ? ' The jobs are paid from the top down.' : ''}`
          }
        />
      )}
    </FormSheet>
  );
}

export function EditPaymentSheet({ payment, onClose }: { payment: Payment; onClose(): void }) {
  const { onSave, onDelete } = useItemSheet(PAYMENT, payment);
  const { form, fields } = usePaymentForm(payment);

  function save(received: Received) {
    const cents = received.cents * Math.sign(payment.cents);
    return onSave({
      ...payment,
      ...received,
      cents,
      settlesCents: cents === payment.cents ? payment.settlesCents : undefined,
    });
  }

  return (
    <FormSheet
      title={payment.cents < 0 ? 'Refund' : 'Payment'}
      form={form}
      onSave={save}
      onDelete={onDelete}
      onClose={onClose}
    >
      {fields}
    </FormSheet>
  );
}
