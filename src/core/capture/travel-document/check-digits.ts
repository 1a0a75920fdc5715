import { parse, type FieldName } from 'mrz';

/** Where each lies in a passport's second row. Cards compute their check digits in the same way. */
const STARTS = { documentNumber: 0, birthDate: 13, expirationDate: 21, personalNumber: 28 };

/** Whether a field ends in its check digit. It is tried alone, since junk elsewhere spoils a whole zone. */
export function checksOut(field: keyof typeof STARTS, text: string): boolean {
  const rows = ['P', '<'.repeat(STARTS[field]) + text].map((row) => row.padEnd(44, '<'));
  const checked: (FieldName | null)[] = [field, `${field}CheckDigit`];
  return parse(rows).details.every((detail) => detail.valid || !checked.includes(detail.field));
}
