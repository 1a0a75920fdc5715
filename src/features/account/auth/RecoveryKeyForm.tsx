import { useState } from 'react';

import { Form } from '@/components/fields/Form';
import { useSubmission } from '@/components/fields/useSubmission';
import { TextField, type TextFieldProps } from '@/design';

interface RecoveryKeyFormProps {
  submitLabel: string;
  onSubmit(typed: string): Promise<void>;
}

export function RecoveryKeyForm({ submitLabel, onSubmit }: RecoveryKeyFormProps) {
  const [typed, setTyped] = useState('');
  const { failure, ...submission } = useSubmission(() => onSubmit(typed), [typed]);
  return (
    <Form submitLabel={submitLabel} submission={submission}>
      <RecoveryKeyField
        value={typed}
        error={failure}
        onChangeText={setTyped}
        onSubmitEditing={submission.submit}
      />
    </Form>
  );
}

export function RecoveryKeyField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Recovery key"
      hint="Eight groups of four. Capitals, spaces and dashes don’t matter."
      autoCapitalize="characters"
      spellCheck={false}
      // It wraps, so that the whole key can be checked at a glance, and Enter still submits.
      multiline
      blurOnSubmit
      enterKeyHint="go"
      {...props}
    />
  );
}
