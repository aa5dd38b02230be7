import { PROVINCES } from '@jemok/domain/regions.js';
import { PARTNER_TYPES } from '@jemok/domain/sharedFields.js';
import { expect, test } from 'vitest';
import { DEMO_EMAIL } from '../../dev/demo/demoAccount.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

test('seeding twice adds nothing', async () => {
  await server.seedDemoData();
  const dump = await dumpDatabase(server);
  await server.seedDemoData();
  expect(await dumpDatabase(server)).toEqual(dump);
});

test('every province has partners of every type', async () => {
  await server.seedDemoData();
  const pairs = await server.runSql('select distinct type, left(region, 2) from partners');
  expect(pairs).toHaveLength(PROVINCES.length * PARTNER_TYPES.length);
});

test('the test login has an estimate, a scheduled booking and a pending request', async () => {
  await server.seedDemoData();
  const client = await server.signIn({ email: DEMO_EMAIL });
  const { accidents } = (await client.get('/accidents')).body;
  const { requests } = (await client.get('/requests')).body;
  expect(accidents).toMatchObject([{ latestEstimate: { total: 2_364_000 } }]);
  expect(requests).toMatchObject([{ status: 'scheduled' }, { status: 'pending' }]);
});
