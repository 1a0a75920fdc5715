import { TextField } from '@/design';

import type { TypedFieldProps } from '../fields/ParsedField';

export const OrderNumberField = (field: Omit<TypedFieldProps, 'label'>) => (
  <TextField row label="Order number" placeholder="Optional" autoCapitalize="characters" {...field} />
);
