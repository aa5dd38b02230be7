import { expect, test } from 'vitest';
import { seedDemoStaff } from '../../dev/demoStaff.js';
import { removeStaff } from '../../src/services/staffAccounts.js';
import { runCli } from '../support/runCli.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

test('an operator adds another operator, and the activity page says who did', async () => {
  const operator = await signInStaff(server);
  await operator.post('/staff', { email: 'Second@Example.com' });
  expect(await server.repositories.staff.findByEmail('second@example.com')).toMatchObject({
    partnerId: null,
  });
  expect((await operator.get('/activity')).text).toContain(
    'Staff account added · second@example.com operator@example.com',
  );
});

test("an account added on a partner's page belongs to that partner", async () => {
  const [partner] = await server.seedPartners([{}]);
  const operator = await signInStaff(server);
  await operator.post(`/partners/${partner.id}`, { intent: 'addStaff', email: 'desk@example.com' });
  expect(await server.repositories.staff.listByPartner(partner.id)).toMatchObject([
    { email: 'desk@example.com' },
  ]);
});

test('an address that has an account is refused and stays in the form', async () => {
  const operator = await signInStaff(server);
  const page = await operator.post('/staff', { email: 'OPERATOR@example.com' });
  expect(page.text).toContain('already has an account');
  expect(page.html).toContain('value="OPERATOR@example.com"');
});

test('a removed member is signed out at once', async () => {
  const operator = await signInStaff(server);
  const colleague = await signInStaff(server, { email: 'second@example.com' });
  await operator.post(`/staff/${colleague.member.id}/remove`);
  expect((await colleague.get('/requests')).location).toBe('/sign-in');
});

test('the last operator cannot be removed', async () => {
  const operator = await signInStaff(server);
  const page = await operator.post(`/staff/${operator.member.id}/remove`);
  expect(page.text).toContain('The last operator can’t be removed');
  expect(await server.repositories.staff.listOperators()).toHaveLength(1);
});

test('one operator remains when two remove each other at the same time', async () => {
  const { repositories } = server;
  const first = await repositories.staff.insert({ email: 'first@example.com' });
  const second = await repositories.staff.insert({ email: 'second@example.com' });
  await Promise.all([
    removeStaff(repositories, first, second),
    removeStaff(repositories, second, first),
  ]);
  expect(await repositories.staff.listOperators()).toHaveLength(1);
});

test('staff:add creates an operator', async () => {
  const { exitCode } = await runCli(server, 'addStaff', ['first@example.com']);
  expect(exitCode).toBe(0);
  expect(await server.repositories.staff.listOperators()).toMatchObject([
    { email: 'first@example.com' },
  ]);
});

test('staff:add refuses an invalid address', async () => {
  const { exitCode, stderr } = await runCli(server, 'addStaff', ['first']);
  expect(exitCode).toBe(1);
  expect(stderr).toContain('Enter an e-mail address');
});

test('seeding the demo staff twice adds each account once', async () => {
  await server.seedPartners([{ externalId: 'demo-hospital-1' }]);
  await seedDemoStaff(server.repositories);
  await seedDemoStaff(server.repositories);
  expect(await server.runSql('select from staff')).toHaveLength(2);
});
