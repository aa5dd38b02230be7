import { beforeEach, expect, onTestFinished, test, vi } from 'vitest';
import { createDevConfiguration } from '../../dev/devConfiguration.js';
import { createApi } from '../../src/api.js';
import { startHttpServer } from '../../src/httpServer.js';
import { createApiClient } from '../support/apiClient.js';
import { createCapturedLogger } from '../support/capturedLogger.js';
import { createRequest } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
let notifyPartner, client, partnerId;

beforeEach(async () => {
  notifyPartner = vi.fn();
  const api = createApi({
    repositories: server.repositories,
    configuration: createDevConfiguration(),
    logger: createCapturedLogger().logger,
    notifyPartner,
  });
  const { url, close } = await startHttpServer({
    port: 0,
    hostname: '127.0.0.1',
    createApp: () => api,
  });
  onTestFinished(close);
  client = createApiClient(url, (await server.signIn()).token);
  [{ id: partnerId }] = await server.seedPartners([{ type: 'repair' }]);
});

function listEvents() {
  return notifyPartner.mock.calls.map(([{ event }]) => event);
}

test('a new request notifies its partner once, despite a replay', async () => {
  const { id, accidentId } = await createRequest(client, { partnerId });
  await createRequest(client, { id, accidentId, partnerId });
  expect(notifyPartner.mock.calls).toEqual([[{ event: 'created', partnerId }]]);
});

test('a request without a partner notifies nobody', async () => {
  await createRequest(client);
  expect(listEvents()).toEqual([]);
});

test('a cancellation notifies the partner', async () => {
  const { id } = await createRequest(client, { partnerId });
  await client.post(`/requests/${id}/cancel`);
  expect(listEvents()).toEqual(['created', 'cancelled']);
});

test("deleting an accident notifies the partner of that accident's request alone", async () => {
  const { accidentId } = await createRequest(client, { partnerId });
  await createRequest(client, { partnerId });
  await client.delete(`/accidents/${accidentId}`);
  expect(listEvents()).toEqual(['created', 'created', 'deleted']);
});

test('deleting the account notifies the partners of open requests alone', async () => {
  for (const status of ['accepted', 'declined']) {
    await server.moveRequest((await createRequest(client, { partnerId })).id, { status });
  }
  await client.delete('/me');
  expect(listEvents()).toEqual(['created', 'created', 'deleted']);
});
