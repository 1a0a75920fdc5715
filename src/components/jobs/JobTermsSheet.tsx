import type { JobTerms } from '@/core/model/business';
import { parseDate, toTypedDate } from '@/core/rules/typing/date';
import { parseLine, parseNote } from '@/core/rules/typing/text';
import { ListGroup, Text, TextField } from '@/design';
import { useToday } from '@/providers/useNow';

import { ClientRow } from './ClientRow';
import { OrderNumberField } from './OrderNumberField';
import { DateField } from '../fields/DateField';
import { FormSheet } from '../fields/FormSheet';
import { useTypedForm } from '../fields/useTypedForm';

interface JobTermsSheetProps {
  terms: JobTerms;
  onSave(terms: JobTerms): Promise<unknown>;
  onClose(): void;
}

export function JobTermsSheet({ terms, ...sheet }: JobTermsSheetProps) {
  const today = useToday();
  const form = useTypedForm(
    {
      clientId: parseLine,
      orderNumber: parseLine,
      dueDate: (typed) => parseDate(typed, { today }),
      notes: parseNote,
    },
    { ...terms, dueDate: terms.dueDate && toTypedDate(terms.dueDate) },
  );
  return (
    <FormSheet title="Who pays" form={form} {...sheet}>
      <ListGroup>
        <ClientRow {...form.choice('clientId')} />
        <OrderNumberField {...form.text('orderNumber')} />
        <DateField row label="Due" placeholder="By their terms" {...form.text('dueDate')} />
        <TextField row multiline label="Job notes" {...form.text('notes')} />
      </ListGroup>
      <Text variant="supporting" ink="secondary">
        None of this goes into your journal, and you can change it at any time.
      </Text>
    </FormSheet>
  );
}
