import {RateLimiterPostgres, RateLimiterRes} from 'rate-limiter-flexible';
import {tooMany} from './errors.js';
import {digest} from './secrets.js';

export const HOUR = 3600;
export const DAY = 24 * HOUR;

/**
 * Returns a function that counts one use by a key, across all processes, and
 * refuses past the limit. Call it outside any transaction.
 */
export function createRateLimit(db, {name, uses, seconds, message}) {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    keyPrefix: name,
    points: uses,
    duration: seconds,
  });
  // Keys are hashed because they are email and network addresses.
  return key =>
    limiter.consume(digest(key)).catch(reason => {
      throw reason instanceof RateLimiterRes ? tooMany(message) : reason;
    });
}
