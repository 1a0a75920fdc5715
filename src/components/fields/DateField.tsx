import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { parseDate, toIsoDate, toTypedDate } from '@/core/rules/typing/date';
import { IconButton } from '@/design';
import { useServices } from '@/providers/services';

import { ParsedField, type TypedFieldProps } from './ParsedField';

/** A date that can be typed in any usual spelling, or picked. */
export function DateField(props: TypedFieldProps) {
  const { DatePicker, clock } = useServices();
  const [picking, setPicking] = useState(false);
  const current = picking && parseDate(props.value).value;
  return (
    <>
      <ParsedField
        parse={parseDate}
        show={toTypedDate}
        placeholder="MM/DD/YYYY"
        keyboardType="numbers-and-punctuation"
        trailing={
          <IconButton
            label={`Pick ${props.label} from a calendar`}
            icon="calendar-outline"
            ink="secondary"
            onPress={() => setPicking(true)}
          />
        }
        {...props}
      />
      {picking && (
        <DatePicker
          title={props.label}
          mode="date"
          value={current ? parseISO(current) : clock.now()}
          onCancel={() => setPicking(false)}
          onPick={(date) => {
            setPicking(false);
            props.onChangeText(toTypedDate(toIsoDate(date)));
          }}
        />
      )}
    </>
  );
}
