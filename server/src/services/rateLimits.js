import { AppError } from '../errors.js';

// A counter is `{ limiter, key }`, where `limiter` comes from rateLimits.createLimiter.

export async function releaseAttempt(counters) {
  await Promise.all(counters.map(({ limiter, key }) => limiter.reward(key)));
}

/**
 * Counts an attempt on every counter, or on none: past any limit it throws RATE_LIMITED with the
 * longest wait. Counting before checking keeps concurrent attempts within the limit.
 */
export async function countAttempt(counters) {
  const waitsMs = await Promise.all(
    counters.map(async ({ limiter, key }) => {
      const { consumedPoints, msBeforeNext } = await limiter.penalty(key);
      return consumedPoints > limiter.points ? Math.max(msBeforeNext, 1) : 0;
    }),
  );
  const retryAfterSeconds = Math.ceil(Math.max(...waitsMs) / 1000);
  if (retryAfterSeconds === 0) return;

  await releaseAttempt(counters);
  throw new AppError('RATE_LIMITED', `Rate limit exceeded; retry in ${retryAfterSeconds} s`, {
    retryAfterSeconds,
  });
}
