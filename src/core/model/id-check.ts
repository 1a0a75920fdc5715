import type { Person } from './entry';

/** The issue date is not among them. */
export const SIGNED_BY_THE_DMV = [
  ...(['firstName', 'middleName', 'lastName', 'street', 'city', 'region', 'postal'] as const),
  ...(['dob', 'idNumber', 'idIssuer', 'idExpires'] as const),
];

/** A good signature must not vouch for a value that was changed after the scan. A bad one stays bad. */
export const outdatedCheck = (
  { idCheck }: Pick<Person, 'idCheck'>,
  changedKey: string,
): Pick<Person, 'idCheck'> =>
  idCheck === 'signed' && SIGNED_BY_THE_DMV.some((key) => key === changedKey) ? { idCheck: undefined } : {};
