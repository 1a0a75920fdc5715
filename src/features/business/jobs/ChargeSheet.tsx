import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/fields/FormSheet';
import { useTypedForm } from '@/components/fields/useTypedForm';
import { ClientRow } from '@/components/jobs/ClientRow';
import { OrderNumberField } from '@/components/jobs/OrderNumberField';
import { CHARGE, CHARGE_KINDS, type Charge, type Job } from '@/core/model/business';
import { formatMoney } from '@/core/model/display';
import { readAmount, readChoice, readPastDate } from '@/core/rules/business/forms';
import { toTypedDate } from '@/core/rules/typing/date';
import { parseLine } from '@/core/rules/typing/text';
import { ChoiceRow, ListGroup, Text, TextField } from '@/design';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

import { MoneyField } from '../parts';
import { useItemSheet } from '../useItemSheet';

/** Without a job, the charge becomes one of its own, which has no entry. */
export function ChargeSheet({ job, charge, onClose }: { job?: Job; charge?: Charge; onClose(): void }) {
  const { cryptography } = useServices();
  const today = useToday();
  const { onSave, onDelete } = useItemSheet(CHARGE, charge);
  const form = useTypedForm(
    {
      kind: readChoice(CHARGE_KINDS),
      cents: readAmount,
      date: readPastDate(today),
      note: parseLine,
      clientId: parseLine,
      orderNumber: parseLine,
    },
    {
      kind: charge?.kind ?? (job ? 'printing' : 'cancellation'),
      cents: charge && formatMoney(charge.cents),
      date: toTypedDate(charge?.date ?? today),
      note: charge?.note,
    },
  );
  return (
    <FormSheet
      title={job ? 'Charge' : 'Fee with no entry'}
      {...{ form, onDelete, onClose }}
      onSave={({ clientId, orderNumber, ...values }) =>
        onSave(
          values,
          job ?? { id: cryptography.randomId(), date: values.date, noEntry: true, clientId, orderNumber },
        )
      }
    >
      <ListGroup>
        <ChoiceRow label="For" options={CHARGE_KINDS} {...form.choice('kind')} />
        <MoneyField {...form.text('cents')} />
        <DateField row label="Date" {...form.text('date')} />
        <TextField row label="Note" placeholder="Shown on the invoice" {...form.text('note')} />
      </ListGroup>
      {!job && (
        <ListGroup>
          <ClientRow {...form.choice('clientId')} />
          <OrderNumberField {...form.text('orderNumber')} />
        </ListGroup>
      )}
      {!job && !form.valueOf('clientId') && (
        <Text variant="supporting" ink="secondary">
          With no client, it counts as paid on that date.
        </Text>
      )}
    </FormSheet>
  );
}
