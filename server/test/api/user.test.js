import { describe, expect, test } from 'vitest';
import { createDevConfiguration } from '../../dev/devConfiguration.js';
import { signIn } from '../../src/services/accounts.js';
import { createSignInCodeService } from '../../src/services/signInCodeService.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { buildAccident, createAccident, createRequest, createShare } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const email = 'haneul@example.com';

function listBlockedQueries() {
  return server.runSql(
    "select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'",
  );
}

describe('PATCH /me', () => {
  test('changes only the given fields', async () => {
    const client = await server.signIn();
    await client.patch('/me', { name: ' 김하늘 ', contactPhone: '010-1234-5678' });
    const { body } = await client.patch('/me', { locationConsent: true });
    expect(body).toEqual({
      ...client.user,
      name: '김하늘',
      contactPhone: '+821012345678',
      locationConsent: true,
    });
  });

  test('cannot change the sign-in identity', async () => {
    const client = await server.signIn();
    const { body } = await client.patch('/me', { email, authId: email, phone: '+821012345678' });
    expect(body).toEqual(client.user);
  });

  test('a callback number does not become a way to sign in', async () => {
    const client = await server.signIn();
    await client.patch('/me', { contactPhone: '01012345678' });
    expect((await server.signIn({ phone: '+821012345678' })).user.id).not.toBe(client.user.id);
  });

  test('names an invalid callback number', async () => {
    const { body } = await (await server.signIn()).patch('/me', { contactPhone: '010-12' });
    expect(body.error.fields).toEqual({ contactPhone: 'INVALID_PHONE' });
  });
});

describe('DELETE /me', () => {
  test('leaves only anonymous samples and keyed rate-limit hashes', async () => {
    const client = await server.signIn({ email });
    const { accidentId } = await createShare(client);
    await createRequest(client, { accidentId });
    await client.delete(`/accidents/${(await createAccident(client)).id}`);
    await server.anonymous.post('/auth/request', { email });

    await client.delete('/me');

    const dump = await dumpDatabase(server);
    expect(Object.keys(dump).sort()).toEqual([
      'case_samples',
      'case_total_counts',
      'rate_limits',
      'rate_tables',
    ]);
    expect(JSON.stringify(dump)).not.toMatch(new RegExp(`haneul|${client.user.id}|${accidentId}`));
  });

  test('makes its links unavailable', async () => {
    const client = await server.signIn();
    const { path } = await createShare(client);
    await client.delete('/me');
    expect((await server.anonymous.get(path)).status).toBe(410);
  });

  test('stops a second phone from uploading the records again', async () => {
    const firstPhone = await server.signIn({ email });
    const secondPhone = await server.signIn({ email });
    await firstPhone.delete('/me');
    expect((await secondPhone.post('/accidents', buildAccident())).status).toBe(401);
  });

  test('gives a later sign-in a new id, by which the app drops its local records', async () => {
    const client = await server.signIn({ email });
    await client.delete('/me');
    expect((await server.signIn({ email })).user.id).not.toBe(client.user.id);
  });

  test('leaves no record from writes that race it', async () => {
    const client = await server.signIn();
    const upload = () => client.post('/accidents', buildAccident());
    const responses = await Promise.all([upload(), client.delete('/me'), upload(), upload()]);
    expect(responses.filter(({ status }) => status >= 500)).toEqual([]);
    expect(Object.keys(await dumpDatabase(server))).toEqual(['rate_tables']);
  });

  test('waits for a concurrent sign-in instead of deadlocking with it', async () => {
    const client = await server.signIn({ email });
    await server.anonymous.post('/auth/request', { email });
    const credentials = { contact: { email }, code: await server.getLatestCode(email) };
    const { redeemCode } = createSignInCodeService({
      repositories: server.repositories,
      configuration: createDevConfiguration(),
      audience: 'app',
    });

    let deletion;
    await redeemCode(credentials, async (transaction) => {
      deletion = client.delete('/me');
      await expect.poll(listBlockedQueries).toHaveLength(1);
      await signIn(transaction, credentials);
    });

    expect((await deletion).status).toBe(204);
  });

  test("keeps other users' records", async () => {
    const [client, otherClient] = [await server.signIn(), await server.signIn()];
    const accident = await createAccident(otherClient);
    await client.delete('/me');
    expect((await otherClient.get('/accidents')).body.accidents).toEqual([accident]);
  });
});
