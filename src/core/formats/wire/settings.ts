import * as z from 'zod';

import { ciphertext } from './common';
import { LIMITS } from '../../limits';

/** The kind of item that a setting is. Its name is its id. */
export const SETTING = 'setting';

/** Those that `/settings` serves, for phones on release 1.0. */
export const settingName = z.enum(['profile', 'template', 'packages']);

/** `PUT /settings/:name`. The first has base 0. Any base but the current is `stale_revision`. */
export const settingChange = z.object({
  baseRevision: z.int32().min(0),
  sealed: ciphertext(LIMITS.recordBytes),
});
