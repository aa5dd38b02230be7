import { waitFor } from '@testing-library/react-native';
import { setTimeout as delay } from 'node:timers/promises';
import { getBackoffDelayMs } from '../../src/services/backoff';
import { startRequestHub } from '../../src/services/requestHub';
import { addCleanup } from '../support/cleanups';
import { createAccount } from '../support/createAccount';
import { startBackend } from '../support/startBackend';

jest.mock('../../src/services/backoff', () => ({ getBackoffDelayMs: jest.fn(() => 10) }));

const HUB_PATH = '/hub/requests';
// Many backoff delays, so that a reconnect or an event would have arrived.
const QUIET_PERIOD_MS = 200;

async function startClient({ failureCount = 0 } = {}) {
  const backend = await startBackend();
  const account = await createAccount(backend);
  const request = await account.createRequest(await account.createAccident(), { type: 'repair' });
  if (failureCount > 0) {
    backend.setSwitch({ type: 'unreachable', path: HUB_PATH, count: failureCount });
  }

  const handlers = { onStatusChange: jest.fn(), onAttemptEnd: jest.fn() };
  const stopHub = startRequestHub({ apiUrl: backend.url, token: account.token, ...handlers });
  addCleanup(stopHub);
  return {
    ...handlers,
    backend,
    stopHub,
    acceptRequest: () => backend.moveRequest(request.id, { status: 'accepted' }),
    listHubCalls: () => backend.receivedRequests.filter(({ path }) => path === HUB_PATH),
    waitForAttempts: (count) =>
      waitFor(() => expect(handlers.onAttemptEnd).toHaveBeenCalledTimes(count)),
  };
}

test('delivers a status change', async () => {
  const client = await startClient();
  await client.waitForAttempts(1);

  const { id, updatedAt } = await client.acceptRequest();

  const expectedChange = { id, status: 'accepted', updatedAt: updatedAt.toISOString() };
  await waitFor(() => expect(client.onStatusChange).toHaveBeenCalledWith(expectedChange));
});

test('keeps retrying a failed first start until it connects', async () => {
  const client = await startClient({ failureCount: 8 });
  await client.waitForAttempts(9);

  await client.acceptRequest();

  await waitFor(() => expect(client.onStatusChange).toHaveBeenCalled());
});

test('reconnects after the server closes the connection', async () => {
  const client = await startClient();
  await client.waitForAttempts(1);

  client.backend.disconnectHubClients();
  await client.waitForAttempts(2);
  await client.acceptRequest();

  await waitFor(() => expect(client.onStatusChange).toHaveBeenCalledTimes(1));
});

test('the backoff grows with each failure and restarts after a connection', async () => {
  const client = await startClient({ failureCount: 3 });
  await client.waitForAttempts(4);

  client.backend.disconnectHubClients();
  await client.waitForAttempts(5);

  expect(getBackoffDelayMs.mock.calls.flat()).toEqual([0, 1, 2, 0]);
});

test('delivers nothing after it is stopped', async () => {
  const client = await startClient();
  await client.waitForAttempts(1);

  client.stopHub();
  await client.acceptRequest();
  await delay(QUIET_PERIOD_MS);

  expect(client.onStatusChange).not.toHaveBeenCalled();
});

test('does not retry when stopped during the first start', async () => {
  const client = await startClient({ failureCount: 100 });

  client.stopHub();
  await delay(QUIET_PERIOD_MS);

  expect(client.listHubCalls().length).toBeLessThanOrEqual(1);
  expect(client.onAttemptEnd).not.toHaveBeenCalled();
});

test('does not retry when stopped during a backoff delay', async () => {
  getBackoffDelayMs.mockReturnValueOnce(QUIET_PERIOD_MS);
  const client = await startClient({ failureCount: 100 });
  await new Promise((resolve) => client.onAttemptEnd.mockImplementation(resolve));

  client.stopHub();
  await delay(QUIET_PERIOD_MS * 2);

  expect(client.listHubCalls()).toHaveLength(1);
});
