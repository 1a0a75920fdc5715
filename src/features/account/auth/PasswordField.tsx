import { useState } from 'react';

import { SHORTEST_PASSWORD } from '@/core/limits';
import { IconButton, TextField, type TextFieldProps } from '@/design';

const NEW_PASSWORD = {
  autoComplete: 'new-password',
  passwordRules: `minlength: ${SHORTEST_PASSWORD};`,
  hint: `At least ${SHORTEST_PASSWORD} characters. Four unrelated words work well.`,
} as const;

export function PasswordField({ isNew, ...field }: TextFieldProps & { isNew?: boolean }) {
  const [shown, setShown] = useState(false);
  return (
    <TextField
      secureTextEntry={!shown}
      autoCapitalize="none"
      spellCheck={false}
      autoComplete="current-password"
      enterKeyHint="go"
      trailing={
        <IconButton
          label={shown ? 'Hide what I typed' : 'Show what I typed'}
          icon={shown ? 'eye-off-outline' : 'eye-outline'}
          ink="secondary"
          onPress={() => setShown(!shown)}
        />
      }
      {...(isNew && NEW_PASSWORD)}
      {...field}
    />
  );
}
