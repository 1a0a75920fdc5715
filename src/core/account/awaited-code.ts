import { millisecondsInMinute } from 'date-fns/constants';
import * as z from 'zod';

import { CODE_MINUTES } from '../formats/wire/accounts';
import type { Clock } from '../ports/clock';

/** Remembered because the system may close the app while the notary reads their mail. */
export const awaitedCode = z.object({ email: z.string(), until: z.number() });
export type AwaitedCode = z.infer<typeof awaitedCode>;

export const codeSentTo = (email: string, clock: Clock): AwaitedCode => ({
  email,
  until: clock.now().getTime() + CODE_MINUTES * millisecondsInMinute,
});

/** The address, until the code has expired. */
export const stillAwaitedAt = (code: AwaitedCode | undefined, clock: Clock): string | null =>
  code && code.until > clock.now().getTime() ? code.email : null;
