import type { ReactNode } from 'react';

import { ErrorText } from './ErrorText';
import { Column } from './Layout';
import { Text } from './Text';

export interface FieldFrameProps {
  label?: string;
  required?: boolean;
  hint?: string;
  error?: string;
  fill?: boolean;
}

/** A control with its label above, and its error or hint beneath. */
export function FieldFrame({
  label,
  required,
  hint,
  error,
  fill,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  return (
    <Column gap="xs" fill={fill}>
      {!!label && (
        <Text aria-hidden variant="label" ink={error ? 'danger' : 'secondary'}>
          {required ? `${label} *` : label}
        </Text>
      )}
      {children}
      {!!error && <ErrorText about={label}>{error}</ErrorText>}
      {!error && !!hint && (
        <Text variant="supporting" ink="secondary">
          {hint}
        </Text>
      )}
    </Column>
  );
}
