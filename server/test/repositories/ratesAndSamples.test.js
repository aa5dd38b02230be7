import { expect, test } from 'vitest';
import { buildDemoSamples } from '../../dev/demo/demoSamples.js';
import { buildSample } from '../../dev/factories.js';
import { INITIAL_RATE_TABLE } from '../../dev/fakeBackend/repositories/initialRateTable.js';
import { describeContract, LATER, NOW } from '../support/repositoryFixtures.js';

const band = { grade: 12, days: 5 };

describeContract((repositories) => {
  test('the initial rate table is installed', async () => {
    expect(await repositories.rateTables.findByVersion('2026-01')).toEqual(INITIAL_RATE_TABLE);
  });

  test('the current rate table is the one published last', async () => {
    await repositories.rateTables.insert({
      ...INITIAL_RATE_TABLE,
      version: 'a',
      publishedAt: LATER,
    });
    await repositories.rateTables.insert({ ...INITIAL_RATE_TABLE, version: 'b', publishedAt: NOW });
    expect((await repositories.rateTables.findCurrent()).version).toBe('a');
  });

  test('a rate table version is unique', async () => {
    expect(await repositories.rateTables.insert(INITIAL_RATE_TABLE)).toBeNull();
  });

  test("totals are counted across the band's days and across inserts", async () => {
    const { caseSamples } = repositories;
    await caseSamples.insertMany([{ total: 9000 }, { total: 1000 }].map(buildSample));
    await caseSamples.insertMany(
      [2, 5, 5, 8, 9].map((hospitalDays) => buildSample({ hospitalDays, total: 9000 })),
    );
    expect(await caseSamples.countTotals(band)).toEqual([
      { total: 1000, count: 1 },
      { total: 9000, count: 5 },
    ]);
  });

  test('concurrent inserts into overlapping bands are all counted', async () => {
    const insertSample = (hospitalDays) =>
      repositories.caseSamples.insertMany([buildSample({ hospitalDays })]);
    await Promise.all([8, 2, 7, 3, 6, 4, 5].map(insertSample));
    expect(await repositories.caseSamples.countTotals(band)).toMatchObject([{ count: 7 }]);
  });

  test('an empty band has no totals', async () => {
    expect(await repositories.caseSamples.countTotals(band)).toEqual([]);
  });

  test('a listed sample has no id or month', async () => {
    await repositories.caseSamples.insertMany([buildSample()]);
    const samples = await repositories.caseSamples.listClosest(band, {
      visits: 0,
      limit: 5,
    });
    expect(samples).toEqual([
      { grade: 12, hospitalDays: 5, outpatientVisits: 10, total: 1_000_000 },
    ]);
  });

  test.each([0, 10, 300])(
    'the closest samples to %i visits equal those of a sort',
    async (visits) => {
      const samples = buildDemoSamples(600, INITIAL_RATE_TABLE);
      await repositories.caseSamples.insertMany(samples);
      const getDistance = ({ hospitalDays, outpatientVisits }) =>
        Math.abs(hospitalDays - 5) * 1000 + Math.abs(outpatientVisits - visits);
      const expectedDistances = samples
        .filter(({ grade }) => grade === band.grade)
        .map(getDistance)
        .sort((first, second) => first - second)
        .slice(0, 50);

      const closest = await repositories.caseSamples.listClosest(band, {
        visits,
        limit: 50,
      });

      expect(closest.map(getDistance)).toEqual(expectedDistances);
    },
  );
});
