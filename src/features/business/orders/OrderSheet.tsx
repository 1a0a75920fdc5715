import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';

import { AmountField } from '@/components/fields/AmountField';
import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/fields/FormSheet';
import { ParsedField } from '@/components/fields/ParsedField';
import { useTypedForm } from '@/components/fields/useTypedForm';
import { termsInWords } from '@/components/jobs/ClientRow';
import { OrderNumberField } from '@/components/jobs/OrderNumberField';
import { useClients } from '@/components/jobs/useClients';
import { orderKey } from '@/core/model/business';
import { formatMoney } from '@/core/model/display';
import { newClient } from '@/core/rules/business/clients';
import { draftFromOrder } from '@/core/rules/orders/order-draft';
import type { OrderSigner } from '@/core/rules/orders/people';
import type { Order } from '@/core/rules/orders/read-order';
import { parseTime, toTypedTime } from '@/core/rules/orders/when';
import { parseMoney } from '@/core/rules/typing/amounts';
import { parseDate, toTypedDate } from '@/core/rules/typing/date';
import { parseLine } from '@/core/rules/typing/text';
import { Banner, GroupRow, ListGroup, Section, Text, TextField } from '@/design';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';
import { useToday } from '@/providers/useNow';

interface OrderSheetProps {
  order: Order;
  onMade(draftId: string): void;
  onClose(): void;
}

/** Shows what was read, for the notary to put right, and what was not. */
export function OrderSheet({ order, onMade, onClose }: OrderSheetProps) {
  const journal = useJournal();
  const { clock, cryptography } = useServices();
  const today = useToday();
  const [opened] = useState(order.signers.length > 0 ? order.signers : [{ name: '' }]);
  const [signers, setSigners] = useState(opened);
  const form = useTypedForm(
    {
      date: (typed) => parseDate(typed, { today }),
      minutes: parseTime,
      place: parseLine,
      company: parseLine,
      orderNumber: parseLine,
      feeCents: parseMoney,
    },
    {
      place: order.place,
      company: order.company,
      orderNumber: order.orderNumber,
      date: order.date && toTypedDate(order.date),
      minutes: order.minutes === undefined ? '' : toTypedTime(order.minutes),
      feeCents: order.feeCents === undefined ? '' : formatMoney(order.feeCents),
    },
  );
  const company = form.valueOf('company');
  const known = useClients()?.named(company ?? '');
  const terms = known ? termsInWords(known) : `New client · ${termsInWords(newClient('', ''))}`;
  // Read once, so that the draft about to be made is not among them.
  const { data: drafts = [] } = useQuery({
    queryKey: ['drafts before an order'],
    queryFn: () => journal.drafts.list(),
    gcTime: 0,
  });
  const number = orderKey(form.valueOf('orderNumber'));
  const again = !!number && drafts.some(({ job }) => orderKey(job?.orderNumber) === number);

  const signerText = (at: number, key: keyof OrderSigner) => ({
    value: signers[at]?.[key] ?? '',
    'aria-label': `Signer ${at + 1} ${key}`,
    onChangeText: (text: string) =>
      setSigners(signers.map((one, each) => (each === at ? { ...one, [key]: text } : one))),
  });

  return (
    <FormSheet
      title="Check the order"
      saveLabel="Make the draft"
      form={{ ...form, changed: form.changed || signers !== opened }}
      onClose={onClose}
      onSave={(values) =>
        draftFromOrder(
          { ...order, ...values, signers },
          { journal, clock, randomId: cryptography.randomId },
        ).then(onMade)
      }
    >
      {again && (
        <Banner
          tone="warning"
          message="You already have a draft with this order number. If this one replaces it, delete that draft."
        />
      )}
      <Section title={signers.length > 1 ? 'Signers' : 'Signer'}>
        {signers.map((_, at) => (
          <ListGroup key={at}>
            <TextField
              row
              label="Name"
              placeholder="Optional"
              autoCapitalize="words"
              {...signerText(at, 'name')}
            />
            <TextField
              row
              label="Phone"
              placeholder="Optional"
              inputMode="tel"
              {...signerText(at, 'phone')}
            />
          </ListGroup>
        ))}
      </Section>
      <Section title="Appointment">
        {!!order.elsewhere && (
          <Banner
            tone="warning"
            message={`The order says “${order.elsewhere}”, which is not this phone’s time zone. Enter the time by this phone’s clock.`}
          />
        )}
        {!!order.wrongWeekday && (
          <Banner
            tone="warning"
            message={`The order says “${order.wrongWeekday}”, but that date is another day of the week. Ask which they mean.`}
          />
        )}
        <ListGroup>
          <DateField row label="Date" {...form.text('date')} />
          <ParsedField
            row
            label="Time"
            placeholder="Optional"
            parse={parseTime}
            show={toTypedTime}
            {...form.text('minutes')}
          />
          <TextField row multiline label="Address" {...form.text('place')} />
        </ListGroup>
      </Section>
      <Section title="Who pays">
        <ListGroup>
          <TextField
            row
            label="Company"
            placeholder="Optional"
            autoCapitalize="words"
            hint={company ? terms : 'With none, the fee counts as paid on the day.'}
            {...form.text('company')}
          />
          <OrderNumberField {...form.text('orderNumber')} />
          <AmountField row amount="feeCents" label="Fee" {...form.text('feeCents')} />
        </ListGroup>
      </Section>
      {order.unplaced.length > 0 && (
        <Section title="Kept as job notes">
          <ListGroup>
            <GroupRow testID="unplaced">
              <Text selectable variant="supporting" ink="secondary" style={{ flex: 1 }}>
                {order.unplaced.join('\n')}
              </Text>
            </GroupRow>
          </ListGroup>
        </Section>
      )}
    </FormSheet>
  );
}
