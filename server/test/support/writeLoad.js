import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import { MAX_ACCIDENTS_PER_ACCOUNT } from '@jemok/domain/limits.js';
import { onTestFinished } from 'vitest';
import { createApiClient } from './apiClient.js';
import { buildAccident, buildInjury, buildRequest, buildShare } from './factories.js';

const WRITE_INTERVAL_MS = 10;

/** Writes one accident and one of each of its records, and returns their ids. */
async function writeClaim(sendWrite) {
  const accident = await sendWrite('post', '/accidents', buildAccident({ id: randomUUID() }));
  const path = `/accidents/${accident.id}`;
  await sendWrite('put', `${path}/injury`, buildInjury());
  const estimate = await sendWrite('post', `${path}/estimates`, {});
  const shareBody = buildShare({ id: randomUUID(), estimateId: estimate.id });
  const share = await sendWrite('post', `${path}/share`, shareBody);
  const requestBody = buildRequest({ id: randomUUID(), accidentId: accident.id });
  const request = await sendWrite('post', '/requests', requestBody);
  return {
    userId: accident.userId,
    accidentId: accident.id,
    estimateId: estimate.id,
    shareId: share.id,
    requestId: request.id,
  };
}

/**
 * Starts one writer for each token. A writer sends one call at a time, to each of `urls` in turn,
 * and repeats a failed call as the app does. `urls` may change while it runs.
 * @returns `attempts`, each `{ url, status }` with a null status for a failed connection, and
 * `finish()`, which completes the claims in progress and returns all the acknowledged ones.
 */
export function startWriteLoad(urls, tokens) {
  const attempts = [];
  const claims = [];
  const abortController = new AbortController();
  let isFinishing = false;

  async function sendWrite(token, method, path, body) {
    for (;;) {
      await sleep(WRITE_INTERVAL_MS, undefined, { signal: abortController.signal });
      const url = urls[attempts.length % urls.length];
      const client = createApiClient(url, token);
      const response = await client[method](path, body).catch(ignoreConnectionError);
      attempts.push({ url, status: response?.status ?? null });
      if (response?.status < 300) return response.body;
    }
  }

  async function runWriter(token) {
    for (let count = 0; count < MAX_ACCIDENTS_PER_ACCOUNT && !isFinishing; count += 1) {
      claims.push(await writeClaim((...call) => sendWrite(token, ...call)));
    }
  }

  const writers = Promise.allSettled(tokens.map(runWriter));
  onTestFinished(() => abortController.abort());

  async function finish() {
    isFinishing = true;
    const failure = (await writers).find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
    return claims;
  }

  return { attempts, finish };
}

/** fetch reports a refused or dropped connection as a TypeError with a cause. */
function ignoreConnectionError(error) {
  if (error instanceof TypeError && error.cause) return null;
  throw error;
}
