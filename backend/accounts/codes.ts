import { randomInt } from 'node:crypto';

import { addMinutes } from 'date-fns/addMinutes';

import { CODE_DIGITS, CODE_MINUTES, LONG_CODE_DIGITS } from '../../src/core/formats/wire/accounts';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { quickHash } from './hashes';
import type { MailedCode } from './store';
import { createThrottle } from './throttle';

/** A code is good for one purpose, at the address it went to. */
interface Use {
  purpose: 'reset' | 'address';
  email: string;
}

/** The short one is for typing. The long one cannot be guessed, so no stranger's wrong tries ever block it. */
export interface Code {
  short: string;
  long: string;
  expiresAt: Date;
}

export const wrongCode = () =>
  new Refusal('wrong_code', 'That code is wrong or has expired. Check the email, or ask for a new code.');

/** For a limit that leaves the notary something better to do than wait. */
export const sayingInstead = (message: string) => (error: unknown) => {
  const isLimit = error instanceof Refusal && error.code === 'rate_limited';
  throw isLimit ? new Refusal(error.code, message, error.details) : error;
};

const digits = (length: number) => Array.from({ length }, () => randomInt(10)).join('');

// A slow hash would guard nothing: a code earns only the wrapped keys, which lie in the same database.
const hashOf = ({ purpose, email }: Use, code: string) => quickHash(`${purpose} ${email} ${code}`);

export function createCodes({ store, rateLimits, now }: Services) {
  const byCaller = createThrottle(store.limiter, rateLimits, 'shortCodesByCallerAtEmail');
  const byAnyone = createThrottle(store.limiter, rateLimits, 'shortCodesAtEmail');

  const countTry = ({ purpose, email }: Use, caller: string) =>
    byCaller
      .count(`${caller} ${purpose} ${email}`)
      .then(() => byAnyone.count(`${purpose} ${email}`))
      .catch(sayingInstead('Too many codes were tried. Enter the long code from the same email instead.'));

  return {
    /** Earlier codes go on working. */
    async issue(notaryId: string, use: Use): Promise<Code> {
      const [short, long] = [digits(CODE_DIGITS), digits(LONG_CODE_DIGITS)];
      const expiresAt = addMinutes(now(), CODE_MINUTES);
      await store.codes.add(
        { notaryId, shortHash: hashOf(use, short), longHash: hashOf(use, long), expiresAt },
        now(),
      );
      return { short, long, expiresAt };
    },

    /** Refuses alike when there is no account. */
    async check(notaryId: string | undefined, use: Use, code: string, caller: string): Promise<MailedCode> {
      if (code.length === CODE_DIGITS) await countTry(use, caller);
      const sent = notaryId && (await store.codes.find(notaryId, hashOf(use, code)));
      if (!sent || sent.expiresAt <= now()) throw wrongCode();
      return sent;
    },
  };
}

export type Codes = ReturnType<typeof createCodes>;
