import * as z from 'zod';

import { LIMITS } from '../limits';

// A value that was switched off or left empty is absent from a record, never an empty string.
export const fieldText = z.string().min(1).max(LIMITS.fieldCharacters);
export const noteText = z.string().min(1).max(LIMITS.noteCharacters);
export const id = z.uuid().lowercase();
export const digest = z.string().regex(/^[0-9a-f]{64}$/);
export const isoDate = z.iso.date();
/** As `Date.toISOString` writes it. */
export const instant = z.iso.datetime({ precision: 3 });
export const entryNumber = z.int32().positive();

/** `sha256` is of the plain image. */
export const imageRef = z.object({
  key: id,
  sha256: digest,
  type: z.enum(['image/svg+xml', 'image/png', 'image/jpeg']),
});

export type ImageRef = z.infer<typeof imageRef>;
