import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createRandom } from '../../dev/demo/random.js';
import { buildPartner } from '../../dev/factories.js';
import { calculateDistanceMeters } from '../../dev/haversine.js';
import { describeContract } from '../support/repositoryFixtures.js';

const PAGE = { limit: 50, offset: 0 };
const SEOUL = { lat: 37.5, lng: 127 };

describeContract((repositories) => {
  const insertPartners = (partners) => repositories.partners.insertMany(partners.map(buildPartner));

  async function listNames(filter, region = '11') {
    const fullFilter = { type: 'hospital', ...filter };
    const partners = await repositories.partners.listByRegion(region, fullFilter, PAGE);
    return partners.map(({ name }) => name);
  }

  test('a partner is found with all its fields', async () => {
    const [{ id }] = await insertPartners([{}]);
    expect(await repositories.partners.findById(id)).toEqual(buildPartner({ id }));
  });

  test('a known externalId is skipped', async () => {
    await insertPartners([{ externalId: 'a' }]);
    const inserted = await insertPartners([{ externalId: 'a' }, { externalId: 'b' }]);
    expect(inserted).toMatchObject([{ externalId: 'b' }]);
  });

  test('only active hospitals that accept motor insurance are listed', async () => {
    await insertPartners([
      { name: 'listed' },
      { isActive: false },
      { acceptsAutoInsurance: false },
      { type: 'repair' },
    ]);
    expect(await listNames()).toEqual(['listed']);
  });

  test('an adjuster need not accept motor insurance', async () => {
    await insertPartners([{ name: 'listed', type: 'adjuster', acceptsAutoInsurance: false }]);
    expect(await listNames({ type: 'adjuster' })).toEqual(['listed']);
  });

  test.each([
    [{ inpatient: true }, ['both', 'inpatient']],
    [{ outpatient: true }, ['both', 'outpatient']],
    [{ inpatient: true, outpatient: true }, ['both']],
  ])('the filter %j lists %j', async (filter, expectedNames) => {
    await insertPartners([
      { name: 'both' },
      { name: 'inpatient', outpatient: false },
      { name: 'outpatient', inpatient: false },
    ]);
    expect(await listNames(filter)).toEqual(expectedNames);
  });

  test.each([
    ['11', ['가', '나', '다']],
    ['11440', ['나']],
  ])('region %s lists %j', async (region, expectedNames) => {
    await insertPartners([
      { name: '다', region: '11' },
      { name: '나', region: '11440' },
      { name: '가', region: '11110' },
      { name: '라', region: '26110' },
    ]);
    expect(await listNames({}, region)).toEqual(expectedNames);
  });

  test.each([
    ['가온정형', true],
    ['재활', true],
    ['온', true],
    ['재활 가온', true],
    ['ＡＢＣ', true],
    ['가온'.normalize('NFD'), true],
    ['-', true],
    ['가온 치과', false],
    ['외과재활', false],
    ['%', false],
    ["가온'", false],
    ['가온\\', false],
    ['!치과', false],
    ['가온:*', false],
  ])('the search %j matches: %s', async (searchQuery, isMatch) => {
    await insertPartners([{ name: 'Abc 가온 정형외과', departments: ['재활의학과'] }]);
    expect(await listNames({ searchQuery })).toHaveLength(isMatch ? 1 : 0);
  });

  test('punctuation in a name can be searched for', async () => {
    await insertPartners([{ name: "(의)Kim's A&B 의원" }]);
    expect(await listNames({ searchQuery: "(의) kim's a&b" })).toHaveLength(1);
  });

  test('a partner without coordinates is never the nearest', async () => {
    await insertPartners([{ lat: null, lng: null }]);
    expect(await repositories.partners.listNearest(SEOUL, { type: 'hospital' }, PAGE)).toEqual([]);
  });

  test('any page of the nearest partners equals that of a full haversine sort', async () => {
    const { nextFraction } = createRandom(7);
    const partners = await insertPartners(
      Array.from({ length: 600 }, (_, index) => {
        const spreadDegrees = index % 2 === 0 ? 0.1 : 3;
        const getOffset = () => nextFraction() * spreadDegrees;
        return { lat: 37.6 - getOffset(), lng: 126.9 + getOffset(), inpatient: index % 5 === 0 };
      }),
    );
    const createDegrees = (min, max) => fc.integer({ min, max }).map((value) => value / 1000);
    const originArbitrary = fc.oneof(
      fc.record({ lat: createDegrees(33_000, 38_700), lng: createDegrees(124_500, 132_000) }),
      fc.record({ lat: createDegrees(37_500, 37_600), lng: createDegrees(126_900, 127_000) }),
    );
    const pageArbitrary = fc.record({
      limit: fc.integer({ min: 1, max: 60 }),
      offset: fc.nat(130),
    });

    await fc.assert(
      fc.asyncProperty(
        originArbitrary,
        pageArbitrary,
        fc.boolean(),
        async (origin, page, inpatient) => {
          const getDistance = (partner) => calculateDistanceMeters(origin, partner);
          const expectedIds = partners
            .filter((partner) => !inpatient || partner.inpatient)
            .sort((first, second) => getDistance(first) - getDistance(second))
            .slice(page.offset, page.offset + page.limit)
            .map(({ id }) => id);
          const filter = { type: 'hospital', inpatient };
          const nearest = await repositories.partners.listNearest(origin, filter, page);
          expect(nearest.map(({ id }) => id)).toEqual(expectedIds);
        },
      ),
    );
  });
});
