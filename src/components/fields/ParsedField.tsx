import { useState } from 'react';

import type { Parsed } from '@/core/rules/typing/parsed';
import { ActionRow, Button, Column, Row, TextField, type TextFieldProps } from '@/design';

export interface TypedFieldProps extends Omit<TextFieldProps, 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText(text: string): void;
}

interface ParsedFieldProps<Value> extends TypedFieldProps {
  parse(text: string): Parsed<Value>;
  show(value: Value): string;
}

/** Leaves the text alone while it is being typed, then shows how it was read, or why it could not be. */
export function ParsedField<Value>({ parse, show, error, fill, ...field }: ParsedFieldProps<Value>) {
  const [typing, setTyping] = useState(false);
  const parsed = parse(field.value);
  const finish = () => {
    setTyping(false);
    if (parsed.value !== undefined && show(parsed.value) !== field.value)
      field.onChangeText(show(parsed.value));
  };
  const answers = parsed.readings
    ?.map(show)
    .map((reading) => (
      <Button key={reading} variant="text" label={reading} onPress={() => field.onChangeText(reading)} />
    ));
  return (
    <Column gap={field.row ? 'none' : 'sm'} fill={fill}>
      <TextField
        error={error ?? (typing ? undefined : parsed.error)}
        onFocus={() => setTyping(true)}
        onBlur={finish}
        {...field}
      />
      {!typing && answers && (field.row ? <ActionRow>{answers}</ActionRow> : <Row wrap>{answers}</Row>)}
    </Column>
  );
}
