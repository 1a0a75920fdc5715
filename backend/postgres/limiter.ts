import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';

import { rethrow, type Database } from './database';
import type { LimiterFactory } from '../accounts/throttle';

export const postgresLimiter =
  ({ pool }: Database): LimiterFactory =>
  (options) => {
    const table = { tableName: 'rate_limits', tableCreated: true };
    const limiter = new RateLimiterPostgres({ ...options, ...table, storeClient: pool, storeType: 'pool' });
    return {
      consume: (key) =>
        limiter
          .consume(key)
          .catch((outcome) =>
            outcome instanceof RateLimiterRes ? Promise.reject(outcome) : rethrow(outcome),
          ),
      delete: (key) => limiter.delete(key).catch(rethrow),
    };
  };
