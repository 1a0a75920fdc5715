import { DateField } from '@/components/fields/DateField';
import { FormSheet } from '@/components/fields/FormSheet';
import { useTypedForm } from '@/components/fields/useTypedForm';
import { EXPENSE, EXPENSE_KINDS, type Expense } from '@/core/model/business';
import { formatMoney } from '@/core/model/display';
import { readAmount, readChoice, readPastDate } from '@/core/rules/business/forms';
import { toTypedDate } from '@/core/rules/typing/date';
import { parseLine } from '@/core/rules/typing/text';
import { ChoiceRow, ListGroup, TextField } from '@/design';
import { useToday } from '@/providers/useNow';

import { MoneyField } from '../parts';
import { useItemSheet } from '../useItemSheet';

export function ExpenseSheet({ expense, onClose }: { expense?: Expense; onClose(): void }) {
  const today = useToday();
  const { date = today, kind = 'supplies', paidTo } = expense ?? {};
  const form = useTypedForm(
    { cents: readAmount, kind: readChoice(EXPENSE_KINDS), date: readPastDate(today), paidTo: parseLine },
    { cents: expense && formatMoney(expense.cents), kind, date: toTypedDate(date), paidTo },
  );
  return (
    <FormSheet title="Expense" form={form} onClose={onClose} {...useItemSheet(EXPENSE, expense)}>
      <ListGroup>
        <MoneyField autoFocus={!expense} {...form.text('cents')} />
        <ChoiceRow label="Kind" options={EXPENSE_KINDS} {...form.choice('kind')} />
        <DateField row label="Date" {...form.text('date')} />
        <TextField
          row
          label="Paid to"
          autoCapitalize="words"
          placeholder="A store or company"
          {...form.text('paidTo')}
        />
      </ListGroup>
    </FormSheet>
  );
}
