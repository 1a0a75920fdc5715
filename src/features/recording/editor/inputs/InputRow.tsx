import { ChipRow } from '@/components/fields/ChipRow';
import { DateField } from '@/components/fields/DateField';
import type { ValueType } from '@/core/model/fields/shape';
import type { Input } from '@/core/rules/draft/fields';
import { dateFieldOf } from '@/core/rules/draft/read/fields';
import type { Slot } from '@/core/rules/draft/slots';
import { Chip, ChoiceRow, SwitchRow, TextField, type TextFieldProps } from '@/design';

import { useNextKey } from './useNextKey';
import { useSlot } from './useSlot';

const KEYBOARDS: Partial<Record<ValueType, Partial<TextFieldProps>>> = {
  code: { autoCapitalize: 'characters' },
  postal: { keyboardType: 'numbers-and-punctuation' },
  phone: { inputMode: 'tel' },
  email: { inputMode: 'email', autoCapitalize: 'none' },
  count: { inputMode: 'numeric' },
  money: { inputMode: 'decimal' },
};

const YES_OR_NO = { yes: 'Yes', no: 'No' };

interface InputRowProps {
  input: Input;
  slot: Slot;
  /** A postal code may have letters, and a date its day first. */
  foreign?: boolean;
  autoFocus?: boolean;
}

/** The row that asks for one value of any field, as the table of fields describes it. */
export function InputRow({ input, slot, foreign, autoFocus }: InputRowProps) {
  const { type, required, hint, usual } = input;
  const typing = useSlot(slot);
  const nextKey = useNextKey(slot.ownerId);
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
  const field = { row: true, label, required, autoFocus, ...typing };
  if (type === 'date')
    return <DateField context={{ field: dateFieldOf(input), foreignId: foreign }} {...field} {...nextKey} />;
  return (
    <>
      {type === 'note' ? (
        <TextField multiline placeholder={required ? 'Required' : 'Optional'} {...field} />
      ) : (
        <TextField
          autoCapitalize="words"
          placeholder={required ? 'Required' : 'Optional'}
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
