import { TextField, type TextFieldProps } from '@/design';

export function EmailField(props: Partial<TextFieldProps>) {
  return (
    <TextField label="Email" inputMode="email" autoCapitalize="none" autoComplete="username" {...props} />
  );
}
