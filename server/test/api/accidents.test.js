import { randomUUID } from 'node:crypto';
import { describe, expect, test, vi } from 'vitest';
import { sendConcurrently } from '../support/concurrency.js';
import { dumpDatabase } from '../support/databaseDump.js';
import {
  buildAccident,
  buildInjury,
  createAccident,
  createRequest,
  createShare,
} from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

describe('POST /accidents', () => {
  test('creates an accident with empty optional fields', async () => {
    const { status, body } = await (await server.signIn()).post('/accidents', buildAccident());
    expect(status).toBe(201);
    expect(body).toMatchObject({
      ...buildAccident(),
      claimNo: null,
      description: '',
      offerAmount: null,
      excludedDeductions: [],
      injury: null,
      latestEstimate: null,
      sharedAt: null,
    });
  });

  test('returns the stored accident when its id is replayed', async () => {
    const client = await server.signIn();
    const accident = await createAccident(client, { id: randomUUID() });
    const replay = await client.post('/accidents', buildAccident({ id: accident.id, faultPct: 0 }));
    expect(replay).toMatchObject({ status: 200, body: accident });
  });

  test('creates one accident from concurrent replays', async () => {
    const client = await server.signIn();
    const body = buildAccident({ id: randomUUID() });
    const statuses = await sendConcurrently(3, () => client.post('/accidents', body));
    expect(statuses).toEqual([200, 200, 201]);
  });

  test('does not recreate a deleted accident', async () => {
    const client = await server.signIn();
    const { id } = await createAccident(client);
    await client.delete(`/accidents/${id}`);
    expect((await client.post('/accidents', buildAccident({ id }))).status).toBe(404);
  });

  test('stops at 100 accidents, even under concurrent calls', async () => {
    const client = await server.signIn();
    const statuses = await sendConcurrently(102, () => client.post('/accidents', buildAccident()));
    expect(statuses).toEqual([...Array(100).fill(201), 422, 422]);
  });

  test.each([
    ['2027-01-11', 201],
    ['2027-01-12', 400],
  ])('at 00:30 on 11 January in Korea, answers the date %s with %i', async (date, status) => {
    vi.setSystemTime('2027-01-10T15:30:00Z');
    const client = await server.signIn();
    expect((await client.post('/accidents', buildAccident({ date }))).status).toBe(status);
  });

  test('counts the description in characters, not UTF-16 units', async () => {
    const description = '🚗'.repeat(1000);
    const accident = await createAccident(await server.signIn(), { description });
    expect(accident.description).toBe(description);
  });

  test.each([
    ['faultPct', 101, 'OUT_OF_RANGE'],
    ['faultPct', 2.5, 'INVALID'],
    ['date', '2026-02-30', 'INVALID'],
    ['role', 'pilot', 'INVALID'],
    ['insurerName', '  ', 'REQUIRED'],
    ['claimNo', 'a\0b', 'INVALID_CHARACTER'],
    ['claimNo', 'a'.repeat(51), 'TOO_LONG'],
    ['offerAmount', -1, 'OUT_OF_RANGE'],
    ['id', '42', 'INVALID'],
  ])('refuses %s %j as %s', async (field, value, code) => {
    const client = await server.signIn();
    const { body } = await client.post('/accidents', buildAccident({ [field]: value }));
    expect(body.error.fields).toEqual({ [field]: code });
  });
});

describe('GET /accidents', () => {
  test('lists the latest date first', async () => {
    const client = await server.signIn();
    for (const date of ['2026-02-01', '2026-03-01', '2026-01-01']) {
      await createAccident(client, { date });
    }
    const dates = (await client.get('/accidents')).body.accidents.map(({ date }) => date);
    expect(dates).toEqual(['2026-03-01', '2026-02-01', '2026-01-01']);
  });

  test('includes the injury, the latest estimate and the time of sharing', async () => {
    const client = await server.signIn();
    const { snapshot, createdAt } = await createShare(client);
    expect((await client.get('/accidents')).body.accidents).toMatchObject([
      { injury: buildInjury(), latestEstimate: snapshot.estimate, sharedAt: createdAt },
    ]);
  });
});

describe('PATCH /accidents/:id', () => {
  test('changes only the given fields', async () => {
    const client = await server.signIn();
    const accident = await createAccident(client, { claimNo: 'C-1', description: '교차로' });
    const { body } = await client.patch(`/accidents/${accident.id}`, { claimNo: null });
    expect(body).toEqual({ ...accident, claimNo: null, updatedAt: body.updatedAt });
  });

  test("stores the offer check's inputs, beyond 32 bits", async () => {
    const client = await server.signIn();
    const changes = {
      offerAmount: 9_000_000_000,
      paidTreatmentAmount: 1_000_000,
      excludedDeductions: ['dailyAllowance'],
    };
    await client.patch(`/accidents/${(await createAccident(client)).id}`, changes);
    expect((await client.get('/accidents')).body.accidents).toMatchObject([changes]);
  });
});

describe('DELETE /accidents/:id', () => {
  test("removes the accident's records and keeps its sample", async () => {
    const client = await server.signIn();
    const { accidentId } = await createShare(client);
    await createRequest(client, { accidentId });
    await client.delete(`/accidents/${accidentId}`);
    expect(Object.keys(await dumpDatabase(server)).sort()).toEqual([
      'case_samples',
      'case_total_counts',
      'deleted_accidents',
      'rate_tables',
      'sessions',
      'users',
    ]);
  });
});

describe('PUT /accidents/:id/injury', () => {
  async function putInjury(client, overrides) {
    const { id } = await createAccident(client);
    return client.put(`/accidents/${id}/injury`, buildInjury(overrides));
  }

  test('saves an injury without a grade', async () => {
    const client = await server.signIn();
    await putInjury(client, { grade: null });
    const [{ injury }] = (await client.get('/accidents')).body.accidents;
    expect(injury).toMatchObject(buildInjury({ grade: null }));
  });

  test.each([
    ['grade', 15],
    ['hospitalDays', 366],
    ['outpatientVisits', 301],
    ['futureCostPerVisit', 10_000_001],
    ['monthlyIncome', 50_000_001],
  ])('refuses %s %i', async (field, value) => {
    const { body } = await putInjury(await server.signIn(), { [field]: value });
    expect(body.error.fields).toEqual({ [field]: 'OUT_OF_RANGE' });
  });
});
