import { expect, test } from 'vitest';
import { useServer } from '../support/useServer.js';

const server = useServer();

async function getCases(query = 'grade=12&days=5') {
  return (await (await server.signIn()).get(`/cases?${query}`)).body;
}

function seedTotals(totals) {
  return server.seedSamples(totals.map((total) => ({ total })));
}

function seedDays(hospitalDayCounts) {
  return server.seedSamples(hospitalDayCounts.map((hospitalDays) => ({ hospitalDays })));
}

function listDays({ samples }) {
  return samples.map(({ hospitalDays }) => hospitalDays).sort();
}

test('reveals no total below 3 matches', async () => {
  await seedTotals([1_000_000, 2_000_000]);
  expect(await getCases()).toEqual({ sampleCount: 2, summary: null, samples: [] });
});

test('gives the median, the range and the middle half of 5 matches', async () => {
  await seedTotals([900_000, 100_000, 500_000, 200_000, 300_000]);
  expect((await getCases()).summary).toMatchObject({
    median: 300_000,
    min: 100_000,
    max: 900_000,
    lowerQuartile: 200_000,
    upperQuartile: 500_000,
    rank: null,
  });
});

test('the median of an even count is the mean of the middle two', async () => {
  await seedTotals([1000, 2000, 3000, 9000]);
  expect((await getCases()).summary.median).toBe(2500);
});

test("ranks the user's total", async () => {
  await seedTotals([1000, 2000, 2000, 3000]);
  const { summary } = await getCases('grade=12&days=5&total=2000');
  expect(summary.rank).toEqual({ lowerCount: 1, equalCount: 2 });
});

test('the band includes 3 days either side, and no more', async () => {
  await seedDays([1, 2, 5, 8, 9]);
  const cases = await getCases();
  expect([cases.sampleCount, listDays(cases)]).toEqual([3, [2, 5, 8]]);
});

test('the band of 0 days is 0 to 3', async () => {
  await seedDays([0, 0, 3, 4]);
  expect(listDays(await getCases('grade=12&days=0'))).toEqual([0, 0, 3]);
});

test('other grades do not match', async () => {
  await server.seedSamples([{ grade: 11 }, { grade: 12 }, { grade: 13 }]);
  expect((await getCases()).sampleCount).toBe(1);
});

test('lists the nearest in hospital days first, then in visits', async () => {
  const expectedOrder = [
    { hospitalDays: 5, outpatientVisits: 9 },
    { hospitalDays: 5, outpatientVisits: 40 },
    { hospitalDays: 4, outpatientVisits: 10 },
    { hospitalDays: 6, outpatientVisits: 12 },
  ];
  await server.seedSamples(expectedOrder.toReversed());
  expect((await getCases('grade=12&days=5&visits=10')).samples).toMatchObject(expectedOrder);
});

test('lists 50 cases, and summarizes every match', async () => {
  await server.seedSamples([...Array(50).fill({ total: 1000 }), { hospitalDays: 8, total: 9000 }]);
  const { sampleCount, summary, samples } = await getCases();
  expect([sampleCount, summary.max, samples.length]).toEqual([51, 9000, 50]);
});

test('does not list equally near cases in insertion order', async () => {
  const totals = Array.from({ length: 30 }, (_, index) => (index + 1) * 1000);
  await seedTotals(totals);
  const listedTotals = (await getCases()).samples.map(({ total }) => total);
  expect(listedTotals).toHaveLength(30);
  expect([totals, totals.toReversed()]).not.toContainEqual(listedTotals);
});

test.each([
  ['days=5', { grade: 'REQUIRED' }],
  ['grade=12&days=', { days: 'REQUIRED' }],
  ['grade=12&days=1.5', { days: 'INVALID' }],
  ['grade=15&days=5', { grade: 'OUT_OF_RANGE' }],
])('refuses the query %s', async (query, fields) => {
  expect((await getCases(query)).error.fields).toEqual(fields);
});
