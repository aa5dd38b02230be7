import { getTableName, lte } from 'drizzle-orm';
import { RateLimiterPostgres } from 'rate-limiter-flexible';
import { rateLimits } from '../db/schema/signIn.js';

export function createRateLimitRepository(database) {
  return {
    /** Returns a rate-limiter-flexible limiter whose counters all server processes share. */
    createLimiter: ({ name, maxCount, windowSeconds }) =>
      new RateLimiterPostgres({
        keyPrefix: name,
        points: maxCount,
        duration: windowSeconds,
        storeClient: database.$client,
        tableName: getTableName(rateLimits),
        tableCreated: true,
        clearExpiredByTimeout: false,
      }),

    async deleteExpired(now) {
      await database.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
    },
  };
}
