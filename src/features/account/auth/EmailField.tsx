import { TextField, type TextFieldProps } from '@/design';

export function EmailField(props: Omit<TextFieldProps, 'label'>) {
  return (
    <TextField label="Email" inputMode="email" autoCapitalize="none" autoComplete="username" {...props} />
  );
}
