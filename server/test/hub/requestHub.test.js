import { once } from 'node:events';
import { describe, expect, onTestFinished, test } from 'vitest';
import WebSocket from 'ws';
import { changeRequestStatus } from '../../src/services/requestStatus.js';
import { createRequest } from '../support/factories.js';
import { connectHubClient } from '../support/hubClient.js';
import { startProductionProcess } from '../support/productionProcess.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const email = 'haneul@example.com';

async function signInAndConnect(contact, baseUrl = server.url) {
  const client = await server.signIn(contact);
  const request = await createRequest(client);
  return { client, request, hub: await connectHubClient(baseUrl, client.token) };
}

describe('events', () => {
  test('carry the id, the status and updatedAt', async () => {
    const { request, hub } = await signInAndConnect();
    const { updatedAt } = await server.moveRequest(request.id, { status: 'accepted' });
    await expect
      .poll(() => hub.events)
      .toEqual([{ id: request.id, status: 'accepted', updatedAt: updatedAt.toISOString() }]);
  });

  test('reach only the owner', async () => {
    const [first, second] = [await signInAndConnect(), await signInAndConnect()];
    await server.moveRequest(first.request.id, { status: 'accepted' });
    await server.moveRequest(second.request.id, { status: 'declined' });
    await expect.poll(() => second.hub.events).toMatchObject([{ id: second.request.id }]);
  });

  test('reach a client of another server process', async () => {
    const otherProcess = await startProductionProcess(server);
    const { client, request, hub } = await signInAndConnect(undefined, otherProcess.url);
    await client.post(`/requests/${request.id}/cancel`);
    await expect.poll(() => hub.events).toMatchObject([{ id: request.id, status: 'cancelled' }]);
  });

  test('are not sent for a change that rolls back', async () => {
    const { request, hub } = await signInAndConnect();
    const failedChange = server.repositories.runTransaction(async (transaction) => {
      await changeRequestStatus(transaction, request.id, { status: 'accepted' });
      throw new Error('Rolled back');
    });
    await expect(failedChange).rejects.toThrow('Rolled back');
    await server.moveRequest(request.id, { status: 'declined' });
    await expect.poll(() => hub.events).toMatchObject([{ status: 'declined' }]);
  });
});

describe('a connection', () => {
  test('needs a valid token', async () => {
    await expect(connectHubClient(server.url, 'unknown')).rejects.toThrow('failed to connect');
  });

  test('ends on its own sign-out, and not on that of another phone', async () => {
    const [phone, tablet] = [await signInAndConnect({ email }), await signInAndConnect({ email })];
    await phone.client.post('/auth/sign-out');
    await expect.poll(() => phone.hub.connection.state).toBe('Disconnected');
    await server.moveRequest(phone.request.id, { status: 'accepted' });
    await expect.poll(() => tablet.hub.events).toHaveLength(1);
  });

  test('ends when the account is deleted through another process', async () => {
    const otherProcess = await startProductionProcess(server);
    const { hub } = await signInAndConnect({ email }, otherProcess.url);
    await (await server.signIn({ email })).delete('/me');
    await expect.poll(() => hub.connection.state).toBe('Disconnected');
  });

  test('is told to reconnect after events may have been lost, and then gets new ones', async () => {
    const { request, hub } = await signInAndConnect();
    await server.runSql(`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and query like 'listen %'`);
    await expect.poll(() => hub.reconnectCount).toBe(1);
    await server.moveRequest(request.id, { status: 'accepted' });
    await expect.poll(() => hub.events).toHaveLength(1);
  });
});

describe('a raw WebSocket', () => {
  function openSocket(query, headers) {
    const socket = new WebSocket(`${server.url}/hub/requests${query}`, { headers });
    onTestFinished(() => socket.terminate());
    return socket;
  }

  async function openSignedInSocket() {
    const socket = openSocket('', { Authorization: `Bearer ${(await server.signIn()).token}` });
    await once(socket, 'open');
    return socket;
  }

  test('cannot pass its token in the query', async () => {
    const socket = openSocket(`?access_token=${(await server.signIn()).token}`);
    await expect(once(socket, 'open')).rejects.toThrow('401');
  });

  test.each(['{', 'null\u001e', '{"protocol":"messagepack","version":1}\u001e'])(
    'gets an error for the handshake %j',
    async (handshake) => {
      const socket = await openSignedInSocket();
      socket.send(handshake);
      const [[data]] = await Promise.all([once(socket, 'message'), once(socket, 'close')]);
      expect(String(data)).toContain('"error"');
    },
  );

  test('is closed for an oversized message, and the server goes on', async () => {
    const socket = await openSignedInSocket();
    socket.send('a'.repeat(5000));
    const [closeCode] = await once(socket, 'close');
    expect([closeCode, (await server.anonymous.get('/health')).status]).toEqual([1009, 200]);
  });
});
