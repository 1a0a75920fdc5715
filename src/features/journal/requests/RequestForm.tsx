import { useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/fields/FormSheet';
import { useTypedForm } from '@/components/fields/useTypedForm';
import { statesOf } from '@/core/model/commissions';
import { stateName } from '@/core/rules/commission';
import { requestReaders, toTypedRequest } from '@/core/rules/requests/form';
import { REQUEST, REQUEST_KINDS, type CopyRequest } from '@/core/rules/requests/request';
import { runsFromPayment } from '@/core/rules/requests/terms';
import { ChoiceRow, ListGroup, Section, SwitchRow, TextField } from '@/design';
import { useCommissions } from '@/providers/commissions';
import { useJournal } from '@/providers/journal';
import { useToday } from '@/providers/useNow';

interface RequestFormProps {
  /** A new one has no requester yet. */
  request: CopyRequest;
  onSaved?(id: string): void;
  onClose(): void;
}

export function RequestForm({ request, onSaved, onClose }: RequestFormProps) {
  const { items } = useJournal();
  const states = statesOf(useCommissions()).map((state) => ({ value: state, label: stateName({ state }) }));
  const [opened] = useState(request);
  const isNew = !opened.requester;
  const form = useTypedForm(requestReaders(useToday()), toTypedRequest(opened));
  const { text } = form;
  const [kind = opened.kind, state = opened.state] = [form.valueOf('kind'), form.valueOf('state')];
  const isSubpoena = kind === 'subpoena';
  // A field that no longer applies stays in view while it holds anything.
  const shows = (name: Parameters<typeof text>[0], applies: boolean) => applies || !!text(name).value;

  return (
    <FormSheet
      title={isNew ? 'New request' : 'Edit the request'}
      form={form}
      onSave={async ({ period, ...values }) => {
        const edited = { ...opened, ...values, from: period?.from, to: period?.to };
        await items.save(REQUEST, edited, isNew ? undefined : opened);
        onSaved?.(opened.id);
      }}
      onClose={onClose}
    >
      <ListGroup>
        <TextField row required label="Who asked" autoCapitalize="words" {...text('requester')} />
        <TextField row label="Address or email" autoCapitalize="none" {...text('contact')} />
        <DateField row required label="Received" {...text('receivedOn')} />
        {states.length > 1 && (
          <ChoiceRow label="State of the act" options={states} {...form.choice('state')} />
        )}
        <SwitchRow
          label={REQUEST_KINDS.subpoena}
          value={isSubpoena}
          onChange={(on) => form.set('kind')(on ? 'subpoena' : 'request')}
        />
        {shows('reference', isSubpoena) && <TextField row label="Case number" {...text('reference')} />}
        {shows('dueOn', isSubpoena) && <DateField row label="Due" {...text('dueOn')} />}
        {shows('paidOn', runsFromPayment({ kind, state })) && (
          <DateField row label="Fee paid on" {...text('paidOn')} />
        )}
      </ListGroup>
      <Section title="What they asked for">
        <ListGroup>
          <TextField row label="Signer" autoCapitalize="words" {...text('signer')} />
          <TextField row label="Document" autoCapitalize="words" {...text('document')} />
          <TextField
            row
            label="When"
            placeholder="Month and year"
            hint="Or a span, such as 2024 to March 2026"
            {...text('period')}
          />
          <TextField row multiline label="Notes" {...text('notes')} />
        </ListGroup>
      </Section>
    </FormSheet>
  );
}
