import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { sendConcurrently } from '../support/concurrency.js';
import { buildShare, createEstimate, createShare } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer({ configuration: { publicUrl: 'https://jemok.example.com' } });

function postShare(client, { id, accidentId }, overrides) {
  return client.post(
    `/accidents/${accidentId}/share`,
    buildShare({ estimateId: id, ...overrides }),
  );
}

async function listStatuses(client, { accidentId }) {
  const { body } = await client.get(`/accidents/${accidentId}/shares`);
  return body.shares.map(({ status }) => status);
}

describe('POST /accidents/:id/share', () => {
  test('creates a link on the public URL with a 32-byte token', async () => {
    const { url } = await createShare(await server.signIn());
    const [baseUrl, token] = url.split('/r/');
    expect(baseUrl).toBe('https://jemok.example.com');
    expect(Buffer.from(token, 'base64url')).toHaveLength(32);
  });

  test('the link lasts 30 days', async () => {
    const { createdAt, expiresAt } = await createShare(await server.signIn());
    expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(30 * 86_400_000);
  });

  test('the snapshot holds the estimate and the rates it was computed with', async () => {
    const client = await server.signIn();
    const estimate = await createEstimate(client);
    await server.publishRateTable({ version: '2027-01' });
    const { snapshot } = await createShare(client, { estimate });
    expect(snapshot).toMatchObject({ estimate, rateTable: { version: '2026-01' } });
  });

  test('a replayed id returns the same link, still active', async () => {
    const client = await server.signIn();
    const estimate = await createEstimate(client);
    const id = randomUUID();
    const { body } = await postShare(client, estimate, { id });
    expect(await postShare(client, estimate, { id })).toMatchObject({ status: 200, body });
  });

  test('concurrent new links leave only the newest active', async () => {
    const client = await server.signIn();
    const estimate = await createEstimate(client);
    await sendConcurrently(3, () => postShare(client, estimate));
    expect(await listStatuses(client, estimate)).toEqual(['active', 'revoked', 'revoked']);
  });

  test('an expired link stays expired when it is replaced', async () => {
    const client = await server.signIn();
    const { snapshot } = await createShare(client);
    advanceClock({ days: 30 });
    await postShare(client, snapshot.estimate);
    expect(await listStatuses(client, snapshot.estimate)).toEqual(['active', 'expired']);
  });

  test('refuses an estimate whose inputs have changed', async () => {
    const client = await server.signIn();
    const estimate = await createEstimate(client);
    await client.patch(`/accidents/${estimate.accidentId}`, { faultPct: 30 });
    expect((await postShare(client, estimate)).body.error.code).toBe('ESTIMATE_OUTDATED');
  });

  test("refuses another accident's estimate", async () => {
    const client = await server.signIn();
    const [{ id }, { accidentId }] = [await createEstimate(client), await createEstimate(client)];
    expect((await postShare(client, { id, accidentId })).status).toBe(404);
  });

  test.each([
    ['consentAt', undefined, 'INVALID'],
    ['consentAt', '0000-01-01T00:00:00Z', 'OUT_OF_RANGE'],
    ['message', '가'.repeat(501), 'TOO_LONG'],
  ])('refuses a bad %s (%#)', async (field, value, code) => {
    const client = await server.signIn();
    const { body } = await postShare(client, await createEstimate(client), { [field]: value });
    expect(body.error.fields).toEqual({ [field]: code });
  });
});

describe('DELETE /share/:id', () => {
  test('revokes the link, and can be retried', async () => {
    const client = await server.signIn();
    const share = await createShare(client);
    expect(await sendConcurrently(2, () => client.delete(`/share/${share.id}`))).toEqual([
      204, 204,
    ]);
    expect(await listStatuses(client, share)).toEqual(['revoked']);
  });

  test("clears the accident's sharedAt", async () => {
    const client = await server.signIn();
    await client.delete(`/share/${(await createShare(client)).id}`);
    expect((await client.get('/accidents')).body.accidents).toMatchObject([{ sharedAt: null }]);
  });
});
