import * as z from 'zod';

import { id } from '../values';

export const identified = z.object({ id });

export const WITHOUT_NUL = /^[^\0]*$/;

/** A version, an IV and a tag. */
export const EMPTY_ENVELOPE_BYTES = 29;
/** The most that a ciphertext adds to its plaintext: those, and the id of its key. */
export const ENVELOPE_OVERHEAD = 33;

/** A ciphertext in base64. */
export const ciphertext = (plainBytes: number) =>
  z
    .base64()
    .min(4 * Math.ceil(EMPTY_ENVELOPE_BYTES / 3))
    .max(4 * Math.ceil((plainBytes + ENVELOPE_OVERHEAD) / 3));

export const REFUSAL_STATUS = {
  invalid: 400,
  wrong_code: 400,
  wrong_credentials: 401,
  session_ended: 401,
  purchase_refused: 402,
  read_only: 403,
  proof_needed: 403,
  immutable: 403,
  not_found: 404,
  email_taken: 409,
  seq_taken: 409,
  stale_revision: 409,
  forked: 409,
  too_large: 413,
  media_missing: 422,
  rate_limited: 429,
  busy: 429,
  server_fault: 500,
  no_store: 501,
  unavailable: 503,
  over_quota: 507,
} as const;

export type RefusalCode = keyof typeof REFUSAL_STATUS;

/** The body of every reply that is not a success. `message` is fit to show. Some codes add fields. */
export const refusal = z.looseObject({ code: z.string(), message: z.string() });
