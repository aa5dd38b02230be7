import { setTimeout as sleep } from 'node:timers/promises';
import { afterEach, beforeEach, describe, expect, test } from 'vitest';
import { startFakeBackend } from '../../dev/fakeBackend/startFakeBackend.js';
import { createApiClient } from '../support/apiClient.js';
import { buildAccident, createRequest, createShare } from '../support/factories.js';
import { connectHubClient } from '../support/hubClient.js';

let backend, session, client;

beforeEach(async () => {
  backend = await startFakeBackend();
  session = await backend.createSession({ email: 'haneul@example.com' });
  client = createApiClient(backend.url, session.token);
});

afterEach(() => backend.close());

async function getStatus(path) {
  return (await fetch(backend.url + path)).status;
}

function countAccidents() {
  return backend.repositories.accidents.countByUser(session.user.id);
}

test('signs in with a recorded code', async () => {
  const phone = '+821012345678';
  await client.post('/auth/request', { phone });
  const code = await backend.getLatestCode(phone);
  const { status } = await client.post('/auth/verify', { phone, code, healthDataConsent: true });
  expect(status).toBe(200);
});

test('serves a link that opens', async () => {
  expect(await getStatus((await createShare(client)).path)).toBe(200);
});

test("moveRequest reaches the owner's hub connection", async () => {
  const { id } = await createRequest(client);
  const hub = await connectHubClient(backend.url, session.token);
  await backend.moveRequest(id, { status: 'accepted' });
  await expect.poll(() => hub.events).toMatchObject([{ id, status: 'accepted' }]);
});

test('expireSessions makes the token answer 401', async () => {
  await backend.expireSessions(session.user.id);
  expect((await client.get('/me')).status).toBe(401);
});

describe('switches', () => {
  test.each([401, 409, 429, 500])('%i refuses with that status', async (type) => {
    backend.setSwitch({ type });
    expect(await getStatus('/health')).toBe(type);
  });

  test('unreachable fails before anything is stored', async () => {
    backend.setSwitch({ type: 'unreachable' });
    await expect(client.post('/accidents', buildAccident())).rejects.toThrow('fetch failed');
    expect(await countAccidents()).toBe(0);
  });

  test('dropResponse fails after the commit', async () => {
    backend.setSwitch({ type: 'dropResponse' });
    await expect(client.post('/accidents', buildAccident())).rejects.toThrow('fetch failed');
    expect(await countAccidents()).toBe(1);
  });

  test('captivePortal answers 200 with HTML', async () => {
    backend.setSwitch({ type: 'captivePortal' });
    const { status, headers } = await fetch(`${backend.url}/accidents`);
    expect([status, headers.get('Content-Type')]).toEqual([200, 'text/html; charset=UTF-8']);
  });

  test('slow holds a request until the switches are cleared', async () => {
    backend.setSwitch({ type: 'slow', delayMs: 600_000 });
    const status = getStatus('/health');
    await expect.poll(() => backend.receivedRequests).toHaveLength(1);
    expect(await Promise.race([status, sleep(50, 'held')])).toBe('held');
    backend.clearSwitches();
    expect(await status).toBe(200);
  });

  test('one can be limited to a count', async () => {
    backend.setSwitch({ type: 500, count: 1 });
    expect([await getStatus('/health'), await getStatus('/health')]).toEqual([500, 200]);
  });

  test('one can be limited to a method and a path', async () => {
    backend.setSwitch({ type: 429, method: 'POST' });
    backend.setSwitch({ type: 500, path: '/r/*' });
    expect([await getStatus('/r/token'), await getStatus('/health')]).toEqual([500, 200]);
  });
});
