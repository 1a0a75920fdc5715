/** The fields that can be recorded in part, and what is then left of each. */
export const PARTIAL_FORMS: Partial<Record<string, string>> = {
  idNumber: 'Last four digits only',
  address: 'City and state only',
};
