import { hash, randomBytes, scrypt, timingSafeEqual } from 'node:crypto';
import { availableParallelism } from 'node:os';

import { Semaphore } from 'async-mutex';

/** 16 MiB. A login secret has been through Argon2id on the device already. */
const SCRYPT_COST = 2 ** 14;

/** Receipts are signed on the same four threads, so half of those, and of the processors, are kept free. */
const threads = new Semaphore(availableParallelism() < 4 ? 1 : 2);

const stretch = (secret: string, salt: string, cost: number) =>
  threads.runExclusive(
    () =>
      new Promise<Buffer>((resolve, reject) =>
        scrypt(secret, salt, 32, { cost }, (error, key) => (error ? reject(error) : resolve(key))),
      ),
  );

/** For 256 random bits, which cannot be guessed at any speed. */
export const quickHash = (secret: string): string => hash('sha256', secret);

export const createSlowHasher = (cost = SCRYPT_COST) => ({
  async hash(secret: string): Promise<string> {
    const salt = randomBytes(16).toString('hex');
    const key = await stretch(secret, salt, cost);
    return ['scrypt', cost, salt, key.toString('hex')].join(':');
  },

  /** Takes as long with no hash to compare, so that timing does not tell which addresses have accounts. */
  async matches(secret: string, stored = ''): Promise<boolean> {
    const [, storedCost = cost, salt = '', expected] = stored.split(':');
    const key = await stretch(secret, salt, Number(storedCost));
    return expected !== undefined && timingSafeEqual(key, Buffer.from(expected, 'hex'));
  },
});

export type SlowHasher = ReturnType<typeof createSlowHasher>;
