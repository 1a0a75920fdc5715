import { useRef, useState } from 'react';

import { DateField } from '@/components/fields/DateField';
import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import type { EnteredCommission } from '@/core/account/commissions';
import { readCommission, type CommissionErrors, type TypedCommission } from '@/core/account/typed-commission';
import { today } from '@/core/model/display';
import { parseDate } from '@/core/rules/typing/date';
import { Banner, ListGroup, TextField, type TextFieldHandle } from '@/design';
import { useServices } from '@/providers/services';

import { StateField } from '../states/StateField';

interface CommissionFormProps {
  typed: TypedCommission;
  onChange(typed: TypedCommission): void;
  /** Another state is another commission, so it is not asked. */
  sameState?: boolean;
  check?(commission: EnteredCommission): CommissionErrors;
  submitLabel: string;
  onSubmit(commission: EnteredCommission): Promise<void>;
}

export function CommissionForm({
  typed,
  onChange,
  sameState,
  check,
  submitLabel,
  onSubmit,
}: CommissionFormProps) {
  const { clock } = useServices();
  const [errors, setErrors] = useState<CommissionErrors>({});
  const stateField = useRef<TextFieldHandle>(null);
  const numberField = useRef<TextFieldHandle>(null);
  const startField = useRef<TextFieldHandle>(null);
  const expiryField = useRef<TextFieldHandle>(null);
  const submission = useSubmission(async () => {
    const { commission, errors: unread } = readCommission(typed);
    const found = { ...unread, ...(commission && check?.(commission)) };
    setErrors(found);
    if (commission && !Object.values(found).some(Boolean)) await onSubmit(commission);
  });

  const field = (name: keyof TypedCommission) => ({
    row: true,
    value: typed[name] ?? '',
    error: errors[name],
    enterKeyHint: 'next' as const,
    onChangeText(text: string) {
      onChange({ ...typed, [name]: text });
      setErrors({ ...errors, [name]: undefined });
    },
  });
  const expiry = parseDate(typed.commissionExpiry).value;
  return (
    <Form submitLabel={submitLabel} submission={submission}>
      <ListGroup>
        <TextField
          {...field('fullName')}
          required
          label="Full name"
          placeholder="As on your commission"
          autoComplete="name"
          autoCapitalize="words"
          onSubmitEditing={() => (stateField.current ?? numberField.current)?.focus()}
        />
        {!sameState && (
          <StateField
            {...field('state')}
            required
            ref={stateField}
            onSubmitEditing={() => numberField.current?.focus()}
          />
        )}
        <TextField
          {...field('commissionNo')}
          ref={numberField}
          label="Commission number"
          placeholder="If you have one"
          autoCapitalize="characters"
          onSubmitEditing={() => (startField.current ?? expiryField.current)?.focus()}
        />
        {typed.startsOn !== undefined && (
          <DateField
            {...field('startsOn')}
            required
            ref={startField}
            label="First day"
            onSubmitEditing={() => expiryField.current?.focus()}
          />
        )}
        <DateField
          {...field('commissionExpiry')}
          ref={expiryField}
          label="Commission expiration date"
          hint={typed.startsOn === undefined ? 'Leave it empty for a lifetime commission' : undefined}
          enterKeyHint="go"
          onSubmitEditing={submission.submit}
        />
      </ListGroup>
      {!!expiry && expiry < today(clock) && (
        <Banner tone="warning" message="This date has passed. Check it against your commission." />
      )}
    </Form>
  );
}
