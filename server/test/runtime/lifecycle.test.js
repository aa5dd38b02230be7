import { once } from 'node:events';
import { connect } from 'node:net';
import pg from 'pg';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { createTemporaryDatabase, runAdminStatement } from '../../dev/localDatabase.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { createApiClient } from '../support/apiClient.js';
import { buildAccident, createRequest, createShare } from '../support/factories.js';
import { connectHubClient } from '../support/hubClient.js';
import { NPM_START_COMMAND, startProductionProcess } from '../support/productionProcess.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

function findWaitingQueries() {
  return server.runSql(`select pid from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`);
}

/** Sends a write that waits on the user's row lock, and runs `action` while it waits. */
async function runDuringWrite(baseUrl, action) {
  const { token, user } = await server.signIn();
  const { response } = await server.repositories.runTransaction(async ({ users }) => {
    await users.lockById(user.id);
    const pendingResponse = createApiClient(baseUrl, token).post('/accidents', buildAccident());
    await expect.poll(findWaitingQueries).toHaveLength(1);
    await action((await findWaitingQueries())[0].pid);
    return { response: pendingResponse };
  });
  return response;
}

describe('a database outage', () => {
  function allowConnections(isAllowed) {
    return runAdminStatement(
      `alter database ${server.databaseName} allow_connections ${isAllowed}`,
    );
  }

  async function startOutage() {
    onTestFinished(() => allowConnections(true));
    await allowConnections(false);
    await runAdminStatement(
      'select pg_terminate_backend(pid, 5000) from pg_stat_activity where datname = $1',
      [server.databaseName],
    );
  }

  test('gives 503 until the database is back', async () => {
    const client = await server.signIn();
    await startOutage();
    const responses = [await client.get('/health'), await client.get('/accidents')];
    expect(responses).toMatchObject(
      Array(2).fill({ body: { error: { code: 'SERVICE_UNAVAILABLE' } } }),
    );
    await allowConnections(true);
    expect((await client.post('/accidents', buildAccident())).status).toBe(201);
  });

  test('does not tell the insurer that the link is gone', async () => {
    const { url } = await createShare(await server.signIn());
    await startOutage();
    const response = await fetch(url);
    expect(response.status).toBe(503);
    expect(await response.text()).toContain('Please try again');
  });

  test('in the middle of a transaction gives 503', async () => {
    const terminate = (pid) => server.runSql('select pg_terminate_backend($1)', [pid]);
    expect((await runDuringWrite(server.url, terminate)).status).toBe(503);
  });

  test('at start-up delays the hub without disabling it', async () => {
    const client = await server.signIn();
    const { id } = await createRequest(client);
    await server.moveRequest(id, { status: 'accepted' });
    await startOutage();
    const { url, anonymous } = await startProductionProcess(server);
    expect((await anonymous.get('/health')).status).toBe(503);
    await allowConnections(true);

    const hub = await connectHubClient(url, client.token);
    await vi.waitFor(async () => {
      await server.moveRequest(id, { status: 'scheduled', scheduledAt: '2027-01-13T01:00:00Z' });
      expect(hub.events).not.toEqual([]);
    }, 10_000);
  });
});

describe('SIGTERM', () => {
  async function stopListening({ url, child }) {
    child.kill('SIGTERM');
    const isListening = () => fetch(`${url}/health`).then(Boolean, () => false);
    await expect.poll(isListening).toBe(false);
  }

  test('to npm start lets a request in flight finish, then exits cleanly', async () => {
    const { url, child, exitCode } = await startProductionProcess(server, {}, NPM_START_COMMAND);
    const response = await runDuringWrite(url, () => stopListening({ url, child }));
    expect([response.status, await exitCode]).toEqual([201, 0]);
  });

  test('does not wait for a connection that has sent nothing', async () => {
    const { url, child, anonymous } = await startProductionProcess(server);
    const { hostname, port } = new URL(url);
    await once(connect(port, hostname), 'connect');
    await anonymous.get('/health');
    child.kill('SIGTERM');
    await expect.poll(() => child.exitCode).toBe(0);
  });

  test('tells hub clients to reconnect', async () => {
    const { url, child, exitCode } = await startProductionProcess(server);
    const { connection } = await connectHubClient(url, (await server.signIn()).token);
    child.kill('SIGTERM');
    expect(await exitCode).toBe(0);
    expect(connection.state).toBe('Reconnecting');
  });

  test('does not keep a hub connection that was still being authenticated', async () => {
    const { url, child } = await startProductionProcess(server);
    const { token } = await server.signIn();
    const lockClient = new pg.Client(server.databaseUrl);
    await lockClient.connect();
    onTestFinished(() => lockClient.end());
    await lockClient.query('begin; lock table sessions');
    const connecting = connectHubClient(url, token);
    await expect.poll(findWaitingQueries).toHaveLength(1);

    await stopListening({ url, child });
    await lockClient.query('commit');

    await expect(connecting).rejects.toThrow();
    await expect.poll(() => child.exitCode).toBe(0);
  });
});

test('two processes can migrate at once', async () => {
  const database = await createTemporaryDatabase();
  onTestFinished(database.drop);
  const migrations = [migrateDatabase(database.url), migrateDatabase(database.url)];
  await expect(Promise.all(migrations)).resolves.toHaveLength(2);
});

test('the production entry sends no CORS headers', async () => {
  const { anonymous } = await startProductionProcess(server);
  const { headers } = await anonymous.get('/health', undefined, { Origin: 'https://example.com' });
  expect(headers.has('Access-Control-Allow-Origin')).toBe(false);
});
