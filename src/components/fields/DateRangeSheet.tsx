import { useState, type ReactNode } from 'react';

import { today } from '@/core/model/display';
import type { DateRange } from '@/core/model/source';
import { toTypedDate } from '@/core/rules/typing/date';
import { parseDateRange } from '@/core/rules/typing/date-range';
import { Button, ButtonRow, Column, ListGroup, Sheet, Text } from '@/design';
import { useServices } from '@/providers/services';

import { DateField } from './DateField';

interface DateRangeSheetProps {
  title?: string;
  range: DateRange;
  /** Called just before `onClose`. Either end can be absent. */
  onApply(range: DateRange): void;
  onClear?(): void;
  onClose(): void;
  /** Shown beneath the dates. */
  children?: ReactNode;
}

export function DateRangeSheet(props: DateRangeSheetProps) {
  const { title = 'Date range', range, onApply, onClear, onClose, children } = props;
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

  function clear() {
    onClear?.();
    onClose();
  }

  const footer = (
    <ButtonRow>
      {onClear && <Button variant="tinted" label="Clear all" onPress={clear} />}
      <Button fill label="Apply" onPress={apply} />
    </ButtonRow>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Column gap="sm">
        <ListGroup>
          <DateField row label="From" {...end('from')} />
          <DateField row label="To" {...end('to')} />
        </ListGroup>
        <Text variant="supporting" ink="secondary">
          Both days are included. Leave one blank for no limit.
        </Text>
      </Column>
      {children}
    </Sheet>
  );
}
