/** AAMVA assigns issuer identification numbers in two unbroken runs. Each row here holds ten. */
// prettier-ignore
const RUNS: Record<number, string[]> = {
  636000: [
    'VA', 'NY', 'MA', 'MD', 'NC', 'SC', 'CT', 'LA', 'MT', 'NM',
    'FL', 'DE', 'ON', 'NS', 'CA', 'TX', 'NL', 'NB', 'IA', 'GU',
    'CO', 'AR', 'KS', 'OH', 'VT', 'PA', 'AZ', 'US Department of State', 'BC', 'OR',
    'MO', 'WI', 'MI', 'AL', 'ND', 'IL', 'NJ', 'IN', 'MN', 'NH',
    'UT', 'ME', 'SD', 'DC', 'SK', 'WA', 'KY', 'HI', 'MB', 'NV',
    'ID', 'MS', 'RI', 'TN', 'NE', 'GA', 'Coahuila', 'Hidalgo', 'OK', 'AK',
    'WY', 'WV', 'VI',
  ],
  604426: ['PE', 'AS', 'QC', 'YT', 'MP', 'PR', 'AB', 'NU', 'NT'],
};

/** Alberta's older cards, and Quebec's, carry a number that AAMVA never assigned. */
export const UNASSIGNED_IIN = 990876;

const ISSUERS = new Map<number, string>(
  Object.entries(RUNS).flatMap(([first, issuers]) =>
    issuers.map((issuer, index) => [Number(first) + index, issuer] as const),
  ),
);

/** `region` is that of the address, which counts only where two issuers share a number. */
export function issuerOf(iin: number, region = ''): string | undefined {
  if (iin === UNASSIGNED_IIN) return region.toUpperCase() === 'QC' ? 'QC' : 'AB';
  return ISSUERS.get(iin);
}
