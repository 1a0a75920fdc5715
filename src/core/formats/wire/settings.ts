import * as z from 'zod';

import { ciphertext } from './common';
import { LIMITS } from '../../limits';

export const settingName = z.enum(['profile', 'template', 'packages']);

export const storedSetting = z.object({
  revision: z.int32().positive(),
  sealed: ciphertext(LIMITS.recordBytes),
});

/** `GET /settings`. One that was never saved is absent. */
export const storedSettings = z.partialRecord(settingName, storedSetting);

/** `PUT /settings/:name` → `savedSetting`. The first has base 0. Any base but the current is `stale_revision`. */
export const settingChange = z.object({ baseRevision: z.int32().min(0), sealed: storedSetting.shape.sealed });
export const savedSetting = storedSetting.pick({ revision: true });

export type StoredSetting = z.infer<typeof storedSetting>;
export type StoredSettings = z.infer<typeof storedSettings>;
