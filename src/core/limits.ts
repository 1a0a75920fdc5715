const MEGABYTE = 1_000_000;

export const LIMITS = {
  signers: 20,
  /** Everyone in an entry besides its signers. */
  witnesses: 10,
  /** Those for whom one signer signs, besides themselves. */
  capacities: 4,
  documents: 200,
  customFields: 30,
  fieldCharacters: 200,
  noteCharacters: 10_000,
  feeCents: 100_000,
  /** A payment, a later charge or an expense. */
  businessCents: 10_000_000,
  mileageTenths: 99_999,
  stamps: 99,
  pages: 9_999,
  recordBytes: MEGABYTE,
  itemBytes: 3 * MEGABYTE,
  imageBytes: 5 * MEGABYTE,
  importRows: 20_000,
  importColumns: 200,
  importRowCharacters: 20_000,
  importBytes: 10 * MEGABYTE,
  entriesPerRequest: 100,
  requestBytes: 5 * MEGABYTE,
} as const;

export const SHORTEST_PASSWORD = 12;
