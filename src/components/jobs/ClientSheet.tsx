import { PAYMENT_METHODS, type Client } from '@/core/model/business';
import { formatMoney } from '@/core/model/display';
import { newClient, saveClient, type Clients } from '@/core/rules/business/clients';
import { readChoice, readName, readTerms } from '@/core/rules/business/forms';
import { parseMoney } from '@/core/rules/typing/amounts';
import { parseLine } from '@/core/rules/typing/text';
import { ChoiceRow, ListGroup, TextField } from '@/design';
import { useJournal } from '@/providers/journal';
import { useServices } from '@/providers/services';

import { AmountField } from '../fields/AmountField';
import { FormSheet } from '../fields/FormSheet';
import { useTypedForm } from '../fields/useTypedForm';

interface ClientSheetProps {
  clients: Clients;
  /** Absent: a new one. */
  client?: Client;
  onSaved?(client: Client): void;
  onClose(): void;
}

export function ClientSheet({ clients, client, onSaved, onClose }: ClientSheetProps) {
  const journal = useJournal();
  const { cryptography } = useServices();
  const { name, address, usualFeeCents, termsDays, method } = client ?? newClient('', '');

  const readOwnName: typeof readName = (typed) => {
    const other = clients.named(typed);
    return other && !other.retired && other.id !== client?.id
      ? { error: `${other.name} is already a client.` }
      : readName(typed);
  };
  const form = useTypedForm(
    {
      name: readOwnName,
      address: parseLine,
      usualFeeCents: parseMoney,
      termsDays: readTerms,
      method: readChoice(PAYMENT_METHODS),
    },
    {
      name,
      address,
      method,
      usualFeeCents: usualFeeCents ? formatMoney(usualFeeCents) : '',
      termsDays: String(termsDays),
    },
  );

  return (
    <FormSheet
      title={client ? 'Edit client' : 'New client'}
      form={form}
      onClose={onClose}
      onSave={async (values) => {
        const id = (client ?? clients.named(values.name))?.id ?? cryptography.randomId();
        const saved = { ...values, id, usualFeeCents: values.usualFeeCents || undefined };
        await saveClient(journal, clients, saved);
        onSaved?.(saved);
      }}
    >
      <ListGroup>
        <TextField
          row
          required
          autoFocus={!client}
          label="Name"
          autoCapitalize="words"
          {...form.text('name')}
        />
        <TextField row label="Billing address" autoCapitalize="words" {...form.text('address')} />
      </ListGroup>
      <ListGroup>
        <AmountField row amount="feeCents" label="Usual fee" {...form.text('usualFeeCents')} />
        <TextField row label="Days to pay" inputMode="numeric" {...form.text('termsDays')} />
        <ChoiceRow label="Pays by" options={PAYMENT_METHODS} {...form.choice('method')} />
      </ListGroup>
    </FormSheet>
  );
}
