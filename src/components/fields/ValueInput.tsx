import type { ValueType } from '@/core/model/fields/shape';
import type { Input } from '@/core/rules/draft/fields';
import { dateFieldOf } from '@/core/rules/draft/read/fields';
import { Chip, ChoiceRow, SwitchRow, TextField, type TextFieldProps } from '@/design';

import { ChipRow } from './ChipRow';
import { DateField } from './DateField';
import type { TypedFieldProps } from './ParsedField';

const KEYBOARDS: Partial<Record<ValueType, Partial<TextFieldProps>>> = {
  code: { autoCapitalize: 'characters' },
  postal: { keyboardType: 'numbers-and-punctuation' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  count: { inputMode: 'numeric' },
  money: { inputMode: 'decimal' },
};

const YES_OR_NO = { yes: 'Yes', no: 'No' };

interface ValueInputProps extends Omit<TypedFieldProps, 'label'> {
  input: Input;
  /** A postal code may have letters, and a date its day first. */
  foreign?: boolean;
  /** What Return does in a field of one line. */
  nextKey?: Partial<TextFieldProps>;
}

/** The row that asks for one value of any field, as the table of fields describes it. */
export function ValueInput({ input, foreign, nextKey, ...typing }: ValueInputProps) {
  const { type, required, hint, usual } = input;
  const { value, error, onChangeText } = typing;
  const label = input.partial && input.key === 'idNumber' ? `${input.label} (last four)` : input.label;

  if (type === 'mark') {
    return (
      <SwitchRow
        label={label}
        detail={hint}
        value={value === 'yes'}
        onChange={(on) => onChangeText(on ? 'yes' : '')}
      />
    );
  }
  if (type === 'yesNo' || type === 'choice') {
    return (
      <ChoiceRow
        {...{ label, required, error, value }}
        options={input.choices ?? YES_OR_NO}
        onChange={onChangeText}
      />
    );
  }
  const field = { row: true, label, required, ...typing };
  if (type === 'date')
    return <DateField context={{ field: dateFieldOf(input), foreignId: foreign }} {...field} {...nextKey} />;
  return (
    <>
      {type === 'note' ? (
        <TextField multiline {...field} />
      ) : (
        <TextField
          autoCapitalize="words"

          hint={value ? undefined : hint}
          {...KEYBOARDS[type === 'postal' && foreign ? 'code' : type]}
          {...field}
          {...nextKey}
        />
      )}
      {usual && !value && (
        <ChipRow>
          {usual.map((answer) => (
            <Chip key={answer} label={answer} onPress={() => onChangeText(answer)} />
          ))}
        </ChipRow>
      )}
    </>
  );
}
