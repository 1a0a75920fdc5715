import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import { useState } from 'react';

import { Button, RADIUS, Sheet, SIZE, SPACE, useTheme } from '@/design';
import type { DatePickerProps } from '@/providers/device-views';

// Without a `max`, Chromium takes years of up to six digits.
const INPUTS = {
  date: { type: 'date', format: 'yyyy-MM-dd', max: '9999-12-31' },
  datetime: { type: 'datetime-local', format: "yyyy-MM-dd'T'HH:mm", max: '9999-12-31T23:59' },
};

/** The browser's own calendar, in a sheet. */
export function DatePicker({ title, mode, value, onPick, onCancel }: DatePickerProps) {
  const theme = useTheme();
  const { type, format, max } = INPUTS[mode];
  const [text, setText] = useState(() => lightFormat(value, format));
  return (
    <Sheet
      title={title}
      onClose={onCancel}
      footer={<Button label="Use this date" disabled={!text} onPress={() => onPick(parseISO(text))} />}
    >
      <input
        type={type}
        max={max}
        aria-label={title}
        value={text}
        onChange={(event) => setText(event.target.value)}
        style={{
          minHeight: SIZE.input,
          paddingInline: SPACE.md,
          border: `1px solid ${theme.controlBorder}`,
          borderRadius: RADIUS.input,
          background: theme.card,
          color: theme.text,
          colorScheme: theme.dark ? 'dark' : 'light',
          font: '16px system-ui, sans-serif',
        }}
      />
    </Sheet>
  );
}
