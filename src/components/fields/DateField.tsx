import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { today } from '@/core/model/display';
import { parseDate, toIsoDate, toTypedDate, type DateContext } from '@/core/rules/typing/date';
import { IconButton } from '@/design';
import { useServices } from '@/providers/services';

import { ParsedField, type TypedFieldProps } from './ParsedField';

interface DateFieldProps extends TypedFieldProps {
  context?: Omit<DateContext, 'today'>;
}

/** A date that can be typed in any usual spelling, or picked. One that could be two dates offers both. */
export function DateField({ context, ...props }: DateFieldProps) {
  const { DatePicker, clock } = useServices();
  const [picking, setPicking] = useState(false);
  const parse = (typed: string) => parseDate(typed, { ...context, today: today(clock) });
  const current = picking && parse(props.value).value;
  return (
    <>
      <ParsedField
        parse={parse}
        show={toTypedDate}
        placeholder={context?.foreignId ? 'As on the ID' : 'MM/DD/YYYY'}
        keyboardType={context?.foreignId ? 'default' : 'numbers-and-punctuation'}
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
