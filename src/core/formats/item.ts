import * as z from 'zod';

import { fromUtf8, toUtf8 } from '../bytes';

const ITEM_FORMAT = 1;

/** Who saved, and their count of saves so far. */
const edit = z.tuple([z.string(), z.int()]);

const versioned = z.object({
  /** Null once it is deleted. */
  value: z.unknown(),
  /** Each editor's last save that this copy has taken in. */
  seen: z.record(z.string(), z.int()),
  /** The save that last changed each part. */
  edits: z.record(z.string(), edit),
});

export type Edit = z.infer<typeof edit>;

/**
 * An item's value with its own history. The server's revision cannot tell which of two copies is newer,
 * because a server restored from a backup gives the same revisions out again.
 */
export type Versioned = z.infer<typeof versioned>;

export const encodeItem = (copy: Versioned): Uint8Array =>
  toUtf8(JSON.stringify({ format: ITEM_FORMAT, ...copy }));

/** For bytes that decrypted, which one of the notary's own phones therefore wrote. */
export function decodeItem(bytes: Uint8Array): Versioned | 'newer' {
  try {
    const stored = JSON.parse(fromUtf8(bytes)) as { format: unknown };
    return stored.format === ITEM_FORMAT ? versioned.parse(stored) : 'newer';
  } catch {
    return 'newer';
  }
}
