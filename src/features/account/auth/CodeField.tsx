import { CODE_DIGITS } from '@/core/formats/wire/accounts';
import { TextField, type TextFieldProps } from '@/design';

export function CodeField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField
      label="Code"
      hint={`The ${CODE_DIGITS} digits in our email. Check your spam folder too.`}
      inputMode="numeric"
      autoComplete="one-time-code"
      {...props}
    />
  );
}
