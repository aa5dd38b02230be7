// Two production processes under a write load, on a PostgreSQL cluster that this file owns.
import { randomUUID } from 'node:crypto';
import { MAX_SAMPLES_PER_ACCOUNT } from '@jemok/domain/limits.js';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { openDatabase } from '../../src/db/database.js';
import { migrateDatabase } from '../../src/db/migrateDatabase.js';
import { signIn } from '../../src/services/accounts.js';
import { createApiClient } from '../support/apiClient.js';
import { createCapturedLogger } from '../support/capturedLogger.js';
import { createRequest } from '../support/factories.js';
import { connectHubClient } from '../support/hubClient.js';
import { startPostgresCluster } from '../support/postgresCluster.js';
import { startProductionProcess } from '../support/productionProcess.js';
import { startWriteLoad } from '../support/writeLoad.js';

const WRITER_COUNT = 8;
const RESPONSES_PER_PHASE = 20;
const PHASE_TIMEOUT_MS = 30_000;
const SHUTDOWN_MODES = ['fast', 'immediate'];

vi.setConfig({ testTimeout: 120_000 });

let cluster, database;

beforeAll(async () => {
  cluster = await startPostgresCluster();
  await migrateDatabase(cluster.databaseUrl);
  database = openDatabase(cluster.databaseUrl, createCapturedLogger().logger);
});

beforeEach(async () => {
  await cluster.start();
  await database.pool.query('delete from users; delete from case_samples');
});

afterAll(async () => {
  await database?.close();
  await cluster?.remove();
});

async function createToken() {
  const contact = { email: `${randomUUID()}@example.com` };
  return (await signIn(database.repositories, { contact, healthDataConsent: true })).token;
}

async function waitForResponses({ attempts }, { url }, status) {
  const startIndex = attempts.length;
  const countResponses = () =>
    attempts.slice(startIndex).filter((attempt) => attempt.url === url && attempt.status === status)
      .length;
  await expect
    .poll(countResponses, { timeout: PHASE_TIMEOUT_MS })
    .toBeGreaterThanOrEqual(RESPONSES_PER_PHASE);
}

/**
 * Kills a second process and restarts PostgreSQL under load. The killed process is replaced during
 * the outage, as a supervisor would do. Returns once both live processes accept writes again.
 */
async function injectFaults(survivor, shutdownMode) {
  const killed = await startProductionProcess(cluster);
  const urls = [survivor.url, killed.url];
  const tokens = await Promise.all(Array.from({ length: WRITER_COUNT }, createToken));
  const load = startWriteLoad(urls, tokens);
  await waitForResponses(load, killed, 201);

  killed.child.kill('SIGKILL');
  await waitForResponses(load, survivor, 201);

  await cluster.stop(shutdownMode);
  const replacement = await startProductionProcess(cluster);
  urls[1] = replacement.url;
  await waitForResponses(load, replacement, 503);

  await cluster.start();
  await Promise.all([survivor, replacement].map((server) => waitForResponses(load, server, 201)));
  return { killed, replacement, attempts: load.attempts, claims: await load.finish() };
}

async function listStoredClaims() {
  const { rows } = await database.pool.query(`
    select accidents.user_id as "userId", accidents.id as "accidentId", estimates.id as "estimateId",
      settlement_requests.id as "shareId", service_requests.id as "requestId"
    from accidents
    left join estimates on estimates.accident_id = accidents.id
    left join settlement_requests on settlement_requests.accident_id = accidents.id
    left join service_requests on service_requests.accident_id = accidents.id
    order by accidents.id`);
  return rows;
}

function countExpectedSamples(claims) {
  return [...new Set(claims.map(({ userId }) => userId))]
    .map((userId) => claims.filter((claim) => claim.userId === userId).length)
    .reduce((sum, claimCount) => sum + Math.min(claimCount, MAX_SAMPLES_PER_ACCOUNT), 0);
}

test.each(SHUTDOWN_MODES)('%s shutdown: each acknowledged write is stored once', async (mode) => {
  const { claims } = await injectFaults(await startProductionProcess(cluster), mode);

  claims.sort((first, second) => first.accidentId.localeCompare(second.accidentId));
  expect(await listStoredClaims()).toEqual(claims);
  const { rowCount: sampleCount } = await database.pool.query('select from case_samples');
  expect(sampleCount).toBe(countExpectedSamples(claims));
});

test.each(SHUTDOWN_MODES)('%s shutdown: the only error is 503', async (mode) => {
  const { attempts, killed } = await injectFaults(await startProductionProcess(cluster), mode);

  const statuses = attempts
    .filter(({ url, status }) => !(url === killed.url && status === null))
    .map(({ status }) => status);
  expect(new Set(statuses)).toEqual(new Set([200, 201, 503]));
});

test('after the faults, a hub client gets the events of the other process', async () => {
  const survivor = await startProductionProcess(cluster);
  const token = await createToken();
  const hub = await connectHubClient(survivor.url, token);
  const { replacement } = await injectFaults(survivor, 'immediate');
  await expect.poll(() => hub.reconnectCount).toBe(1);

  const client = createApiClient(replacement.url, token);
  const { id } = await createRequest(client);
  await client.post(`/requests/${id}/cancel`);

  await expect.poll(() => hub.events).toMatchObject([{ id, status: 'cancelled' }]);
});
