import { useState } from 'react';

import { today } from '@/core/model/display';
import type { DateRange } from '@/core/model/source';
import { toTypedDate } from '@/core/rules/typing/date';
import { parseDateRange } from '@/core/rules/typing/date-range';
import { Button, Sheet } from '@/design';
import { useServices } from '@/providers/services';

import { DateField } from './DateField';

interface DateRangeSheetProps {
  range: DateRange;
  /** Called just before `onClose`. Either end can be absent. */
  onApply(range: DateRange): void;
  onClose(): void;
}

export function DateRangeSheet({ range, onApply, onClose }: DateRangeSheetProps) {
  const { clock } = useServices();
  const [typed, setTyped] = useState({
    from: range.from ? toTypedDate(range.from) : '',
    to: range.to ? toTypedDate(range.to) : '',
  });
  const [errors, setErrors] = useState<DateRange>();

  function apply() {
    const reading = parseDateRange(typed, today(clock));
    setErrors(reading.errors);
    if (!reading.range) return;
    onApply(reading.range);
    onClose();
  }

  const end = (key: keyof DateRange) => ({
    value: typed[key],
    error: errors?.[key],
    onSubmitEditing: apply,
    onChangeText(text: string) {
      setTyped((ends) => ({ ...ends, [key]: text }));
      setErrors(undefined);
    },
  });

  return (
    <Sheet title="Date range" onClose={onClose} footer={<Button label="Apply" onPress={apply} />}>
      <DateField label="From" {...end('from')} />
      <DateField label="To" hint="Both days are included. Leave one blank for no limit." {...end('to')} />
    </Sheet>
  );
}
