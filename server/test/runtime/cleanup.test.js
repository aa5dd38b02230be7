import { expect, onTestFinished, test, vi } from 'vitest';
import { startDevServer } from '../../dev/startDevServer.js';
import { deleteExpiredRecords } from '../../src/services/cleanup.js';
import { createCapturedLogger } from '../support/capturedLogger.js';
import { advanceClock } from '../support/clock.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { createCsv, createTemplateRow } from '../support/partnerFiles.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

test.each([
  [{ minutes: 9 }, ['rate_limits', 'sessions', 'sign_in_codes']],
  [{ minutes: 10 }, ['rate_limits', 'sessions']],
  [{ days: 1 }, ['sessions']],
  [{ days: 90 }, []],
])('after %j, the cleanup leaves %j', async (duration, expectedTables) => {
  await server.signIn();
  await server.anonymous.post('/auth/request', { email: 'haneul@example.com' });
  await server.anonymous.post('/auth/verify', { email: 'other@example.com', code: '123456' });
  advanceClock(duration);
  await deleteExpiredRecords(server.repositories);
  const { users, rate_tables, ...expiringTables } = await dumpDatabase(server);
  expect(Object.keys(expiringTables).sort()).toEqual(expectedTables);
});

test.each([
  [{ hours: 11 }, ['partner_import_rows', 'partner_imports', 'staff_sessions']],
  [{ hours: 12 }, ['partner_import_rows', 'partner_imports']],
  [{ days: 1 }, []],
])('after %j, the cleanup leaves %j of the back office', async (duration, expectedTables) => {
  await (await signInStaff(server)).upload(createCsv([createTemplateRow()]));
  advanceClock(duration);
  await deleteExpiredRecords(server.repositories);
  const { staff, rate_tables, ...expiringTables } = await dumpDatabase(server);
  expect(Object.keys(expiringTables).sort()).toEqual(expectedTables);
});

test('a running server cleans up every five minutes', async () => {
  await server.signIn();
  await server.runSql("update sessions set expires_at = now() - interval '1 second'");
  vi.useFakeTimers({ toFake: ['setInterval', 'clearInterval'] });
  const { close } = await startDevServer({
    configuration: { databaseUrl: server.databaseUrl },
    hostname: '127.0.0.1',
    logger: createCapturedLogger().logger,
  });
  onTestFinished(close);

  vi.advanceTimersByTime(5 * 60_000);
  vi.useRealTimers();

  await expect.poll(() => server.runSql('select from sessions')).toEqual([]);
});
