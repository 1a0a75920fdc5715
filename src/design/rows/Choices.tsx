import { useState, type ReactNode } from 'react';

import { ListGroup } from './ListGroup';
import { CheckRow, ListRow } from './ListRow';
import { ValueRow, type ValueRowProps } from './ValueRow';
import { Icon } from '../components/Icon';
import { Sheet } from '../layers/Sheet';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
  detail?: string;
}

/** A list, or labels by value. */
export type Options<Value extends string> = Choice<Value>[] | Partial<Record<Value, string>>;

const choicesOf = <Value extends string>(options: Options<Value>): Choice<Value>[] =>
  Array.isArray(options)
    ? options
    : (Object.entries(options) as [Value, string][]).map(([value, label]) => ({ value, label }));

interface ChoiceListProps<Value extends string> {
  label: string;
  options: Options<NoInfer<Value>>;
  value: Value | undefined;
  onChange(value: Value): void;
}

/** Pick one. */
export function ChoiceList<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceListProps<Value>) {
  return (
    <ListGroup role="radiogroup" aria-label={label}>
      {choicesOf<Value>(options).map((choice) => (
        <ListRow
          key={choice.value}
          role="radio"
          aria-label={choice.label}
          aria-checked={choice.value === value}
          accessibilityHint={choice.detail}
          label={choice.label}
          detail={choice.detail}
          strong={choice.value === value}
          trailing={choice.value === value && <Icon name="checkmark" ink="accent" />}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </ListGroup>
  );
}

interface ChoiceRowProps<Value extends string>
  extends ChoiceListProps<Value>, Omit<ValueRowProps, 'value' | 'onPress'> {
  /** Shown in the sheet, beneath the choices. */
  children?: ReactNode;
}

/** A row that shows what is chosen, and opens the choices in a sheet. Picking one closes it. */
export function ChoiceRow<Value extends string>(props: ChoiceRowProps<Value>) {
  const { options, value, onChange, children, ...row } = props;
  const [open, setOpen] = useState(false);
  const chosen = choicesOf<Value>(options).find((choice) => choice.value === value);
  const pick = (picked: Value) => {
    setOpen(false);
    onChange(picked);
  };
  return (
    <>
      <ValueRow placeholder="Choose" value={chosen?.label} onPress={() => setOpen(true)} {...row} />
      {open && (
        <Sheet title={row.label} onClose={() => setOpen(false)}>
          <ChoiceList label={row.label} options={options} value={value} onChange={pick} />
          {children}
        </Sheet>
      )}
    </>
  );
}

interface TickListProps<Value extends string> {
  label: string;
  options: Options<NoInfer<Value>>;
  values: readonly Value[];
  /** Given the ticked values, in the order of the options. */
  onChange(values: Value[]): void;
}

/** Pick any number. */
export function TickList<Value extends string>({ label, options, values, onChange }: TickListProps<Value>) {
  const choices = choicesOf<Value>(options);
  const tick = (changed: Value, ticked: boolean) =>
    onChange(
      choices
        .map(({ value }) => value)
        .filter((value) => (value === changed ? ticked : values.includes(value))),
    );
  return (
    <ListGroup role="group" aria-label={label}>
      {choices.map(({ value, label, detail }) => (
        <CheckRow
          key={value}
          aria-label={label}
          accessibilityHint={detail}
          label={label}
          detail={detail}
          value={values.includes(value)}
          onChange={(ticked) => tick(value, ticked)}
        />
      ))}
    </ListGroup>
  );
}
