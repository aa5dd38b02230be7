import { describe, expect, test, vi } from 'vitest';
import { sendConcurrently } from '../support/concurrency.js';
import { buildInjury, createAccident, createEstimate } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

function postEstimate(client, accidentId, body) {
  return client.post(`/accidents/${accidentId}/estimates`, body);
}

function listSamples() {
  return server.runSql('select * from case_samples');
}

describe('POST /accidents/:id/estimates', () => {
  test('calculates every line from the stored records', async () => {
    await server.publishRateTable({
      version: 'test',
      dailyAllowance: 12_000,
      minMonthlyIncome: 2_000_000,
    });
    const injury = buildInjury({ monthlyIncome: 3_000_000 });
    const estimate = await createEstimate(await server.signIn(), { injury });
    expect(estimate).toMatchObject({
      consolation: 150_000,
      lostIncome: 1_700_000,
      otherDamages: 140_000,
      futureTreatment: 0,
      faultDeduction: 368_000,
      consolationDeduction: 30_000,
      roundingDeduction: 0,
      total: 1_592_000,
      inputs: { injury, faultPct: 20 },
      rateTableVersion: 'test',
    });
  });

  test('stores a total beyond 32 bits', async () => {
    const injury = { futureVisits: 300, futureCostPerVisit: 10_000_000 };
    const { total } = await createEstimate(await server.signIn(), { injury });
    expect(total).toBe(3_001_864_000);
  });

  test.each([
    ['no injury', null],
    ['no grade', buildInjury({ grade: null })],
  ])('saves nothing with %s', async (name, injury) => {
    const client = await server.signIn();
    const { id } = await createAccident(client);
    if (injury) await client.put(`/accidents/${id}/injury`, injury);
    expect((await postEstimate(client, id)).body.error.code).toBe('GRADE_REQUIRED');
    expect(await server.runSql('select id from estimates')).toEqual([]);
  });

  test('returns the latest estimate when nothing has changed', async () => {
    const client = await server.signIn();
    const estimate = await createEstimate(client);
    const response = await postEstimate(client, estimate.accidentId);
    expect(response).toMatchObject({ status: 200, body: estimate });
  });

  test('saves one estimate from concurrent calls after a change', async () => {
    const client = await server.signIn();
    const { accidentId } = await createEstimate(client);
    await client.patch(`/accidents/${accidentId}`, { faultPct: 0 });
    const statuses = await sendConcurrently(3, () => postEstimate(client, accidentId));
    expect(statuses).toEqual([200, 200, 201]);
  });

  test.each([
    [{}, '2027-01'],
    [{ rateTableVersion: '2026-01' }, '2026-01'],
  ])('after new rates, answers %j on table %s', async (body, version) => {
    const client = await server.signIn();
    const { accidentId } = await createEstimate(client);
    await server.publishRateTable({ version: '2027-01' });
    expect((await postEstimate(client, accidentId, body)).body.rateTableVersion).toBe(version);
  });

  test('tells an unknown rate table from a deleted accident', async () => {
    const client = await server.signIn();
    const { accidentId } = await createEstimate(client);
    const { status, body } = await postEstimate(client, accidentId, { rateTableVersion: '1999' });
    expect([status, body.error.code]).toEqual([422, 'UNKNOWN_RATE_TABLE']);
  });
});

describe('the anonymous sample', () => {
  test('holds only grade, days, visits, total, the month in Korea and a random id', async () => {
    vi.setSystemTime('2026-12-31T15:30:00Z');
    const estimate = await createEstimate(await server.signIn());
    expect(await listSamples()).toEqual([
      {
        id: expect.not.stringMatching(`${estimate.id}|${estimate.accidentId}`),
        grade: 12,
        hospital_days: 5,
        outpatient_visits: 10,
        total: String(estimate.total),
        created_month: '2027-01',
      },
    ]);
  });

  test('is added once for an accident, however often it is recalculated', async () => {
    const client = await server.signIn();
    const { accidentId } = await createEstimate(client);
    for (const daysOff of [1, 2]) await createEstimate(client, { accidentId, injury: { daysOff } });
    expect(await listSamples()).toHaveLength(1);
  });

  test('waits for the first estimate that has hospital days or visits', async () => {
    const client = await server.signIn();
    const injury = { hospitalDays: 0, outpatientVisits: 0 };
    const { accidentId } = await createEstimate(client, { injury });
    await createEstimate(client, { accidentId, injury: { ...injury, outpatientVisits: 2 } });
    expect(await listSamples()).toMatchObject([{ outpatient_visits: 2 }]);
  });

  test('stops at 10 for an account, even when it deletes its accidents', async () => {
    const client = await server.signIn();
    await sendConcurrently(12, async () => {
      const { accidentId } = await createEstimate(client);
      return client.delete(`/accidents/${accidentId}`);
    });
    expect(await listSamples()).toHaveLength(10);
  });

  test("shares the estimate's transaction", async ({ onTestFinished }) => {
    await server.runSql('alter table case_samples add constraint refuse_all check (false)');
    onTestFinished(() => server.runSql('alter table case_samples drop constraint refuse_all'));
    await expect(createEstimate(await server.signIn())).rejects.toThrow('INTERNAL_ERROR');
    expect(await server.runSql('select id from estimates')).toEqual([]);
  });
});
