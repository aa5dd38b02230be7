import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { API_ROUTES, createApiClient } from '../support/apiClient.js';
import { advanceClock } from '../support/clock.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

test('every route but health, sign-in and the public page needs a session', async () => {
  const openPaths = [];
  for (const { method, path } of API_ROUTES) {
    const { status } = await server.anonymous[method](path.replace(/{\w+}/, randomUUID()));
    if (status !== 401) openPaths.push(path);
  }
  expect(openPaths).toEqual(['/health', '/auth/request', '/auth/verify', '/r/{token}']);
});

test('an unknown token is refused', async () => {
  const { body } = await createApiClient(server.url, 'a'.repeat(43)).get('/me');
  expect(body.error.code).toBe('UNAUTHORIZED');
});

test('the token is stored only as a hash', async () => {
  const { token } = await server.signIn();
  const dump = await dumpDatabase(server);
  expect(dump.sessions).toHaveLength(1);
  expect(JSON.stringify(dump)).not.toContain(token);
});

test('sign-out revokes that session alone', async () => {
  const phone = await server.signIn({ email: 'haneul@example.com' });
  const tablet = await server.signIn({ email: 'haneul@example.com' });
  await phone.post('/auth/sign-out');
  expect([(await phone.get('/me')).status, (await tablet.get('/me')).status]).toEqual([401, 200]);
});

test('a session ends after 90 idle days', async () => {
  const client = await server.signIn();
  advanceClock({ days: 90 });
  expect((await client.get('/me')).status).toBe(401);
});

test('use renews a session', async () => {
  const client = await server.signIn();
  advanceClock({ days: 89 });
  await client.get('/me');
  advanceClock({ days: 89 });
  expect((await client.get('/me')).status).toBe(200);
});

test('a read within a day of the last renewal writes nothing', async () => {
  const client = await server.signIn();
  const readRowVersions = () => server.runSql('select xmin from sessions');
  const rowVersions = await readRowVersions();
  advanceClock({ hours: 23 });
  await client.get('/me');
  expect(await readRowVersions()).toEqual(rowVersions);
});

test("signed-in responses stay out of the phone's HTTP cache", async () => {
  const { headers } = await (await server.signIn()).get('/accidents');
  expect(headers.get('Cache-Control')).toBe('no-store');
});
