import { formatMoney } from '@/core/model/display';
import type { Amounts } from '@/core/model/entry';
import { AMOUNT_LABELS } from '@/core/model/facts';
import { TYPED_AMOUNTS } from '@/core/rules/typing/amounts';
import { Text } from '@/design';

import { ParsedField, type TypedFieldProps } from './ParsedField';

interface AmountFieldProps extends Omit<TypedFieldProps, 'label'> {
  amount: keyof Amounts;
  label?: string;
}

export function AmountField({ amount, label = AMOUNT_LABELS[amount], ...field }: AmountFieldProps) {
  // A row has no dollar sign of its own, so its text carries one.
  const inDollars = field.row &&
    amount.endsWith('Cents') && {
      show: formatMoney,
      value: field.value.replace(/^(?=[\d.,]+$)/, '$$'),
      onChangeText: (text: string) => field.onChangeText(text === '$' ? '' : text),
    };
  return (
    <ParsedField
      label={label}
      inputMode={amount === 'stampCount' ? 'numeric' : 'decimal'}
      leading={
        amount.endsWith('Cents') && (
          <Text aria-hidden ink="secondary">
            $
          </Text>
        )
      }
      {...TYPED_AMOUNTS[amount]}
      {...field}
      {...inDollars}
    />
  );
}
