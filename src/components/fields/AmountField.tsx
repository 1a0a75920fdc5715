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
      // A row has no dollar sign of its own.
      {...(field.row && amount.endsWith('Cents') && { show: formatMoney })}
      {...field}
    />
  );
}
