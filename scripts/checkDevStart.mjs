// Starts `npm run dev`, waits until its three processes serve their content, then stops it.
import assert from 'node:assert/strict';
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';

const TIMEOUT_MS = 900_000;
const POLL_INTERVAL_MS = 1000;
const URLS = [
  'http://localhost:3000/health',
  'http://localhost:8082/index.bundle?platform=web',
  'http://localhost:8081/index.bundle?platform=android',
];

/** Resolves to null while nothing listens at `url`. */
function tryFetch(url) {
  return fetch(url, { signal: AbortSignal.timeout(TIMEOUT_MS) }).catch(() => null);
}

async function waitForResponse(url, devProcess) {
  const deadline = Date.now() + TIMEOUT_MS;
  while (Date.now() < deadline) {
    assert.equal(devProcess.exitCode, null, `npm run dev exited before ${url} answered`);
    const response = await tryFetch(url);
    if (response) return response;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not answer within ${TIMEOUT_MS} ms`);
}

// detached starts a process group, so one signal reaches all the descendants.
const devProcess = spawn('npm', ['run', 'dev'], {
  detached: true,
  stdio: ['ignore', 'inherit', 'inherit'],
});
try {
  for (const url of URLS) {
    const response = await waitForResponse(url, devProcess);
    const body = await response.text();
    assert(response.ok, `${url} returned ${response.status}: ${body.slice(0, 1000)}`);
    console.log(`${url} is up`);
  }
} finally {
  if (devProcess.exitCode === null) {
    process.kill(-devProcess.pid, 'SIGTERM');
    await once(devProcess, 'exit');
  }
}
