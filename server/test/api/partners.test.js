import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { dumpDatabase } from '../support/databaseDump.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const NEARBY = 'type=hospital&lat=37.5&lng=127';

async function getPartners(query) {
  return (await (await server.signIn()).get(`/partners?${query}`)).body;
}

async function listNames(query) {
  return (await getPartners(query)).partners.map(({ name }) => name);
}

describe('GET /partners', () => {
  test('sorts by distance, in metres', async () => {
    await server.seedPartners([
      { name: 'north', lat: 37.51, lng: 127 },
      { name: 'east', lat: 37.5, lng: 127.011 },
    ]);
    expect((await getPartners(NEARBY)).partners).toMatchObject([
      { name: 'east', distanceMeters: 970 },
      { name: 'north', distanceMeters: 1112 },
    ]);
  });

  test('lists a region in name order, with no distance', async () => {
    await server.seedPartners([{ name: '한울' }, { name: '가온', lat: null, lng: null }]);
    const { partners } = await getPartners('type=hospital&region=11440');
    expect(partners.map(({ name, distanceMeters }) => [name, distanceMeters])).toEqual([
      ['가온', undefined],
      ['한울', undefined],
    ]);
  });

  test.each([NEARBY, 'type=hospital&region=11'])('pages through %s', async (query) => {
    await server.seedPartners(
      ['a', 'b', 'c'].map((name, index) => ({ name, lat: 38 + index / 9 })),
    );
    const pages = [
      await getPartners(`${query}&limit=2`),
      await getPartners(`${query}&limit=1&offset=2`),
    ];
    expect(pages).toMatchObject([
      { partners: [{ name: 'a' }, { name: 'b' }], hasMore: true },
      { partners: [{ name: 'c' }], hasMore: false },
    ]);
  });

  test('passes on the care type and the search query', async () => {
    await server.seedPartners([
      { name: '가온병원' },
      { name: '가온의원', inpatient: false },
      { name: '한울병원' },
    ]);
    const query = `${NEARBY}&inpatient=true&outpatient=false&searchQuery=가온`;
    expect(await listNames(query)).toEqual(['가온병원']);
  });

  test('puts the coordinates in neither the log nor the database', async () => {
    await server.seedPartners([{}]);
    await getPartners('type=hospital&lat=37.123&lng=127.456');
    await expect.poll(server.readLog).toContain('"route":"/partners"');
    const storedText = server.readLog() + JSON.stringify(await dumpDatabase(server));
    expect(storedText).not.toMatch(/37\.123[^Z]|127\.456/);
  });

  test.each([
    ['type=hospital', { region: 'COORDINATES_OR_REGION_REQUIRED' }],
    ['type=hospital&lat=37.5', { region: 'COORDINATES_OR_REGION_REQUIRED' }],
    ['type=hospital&lat=&lng=', { lat: 'INVALID', lng: 'INVALID' }],
    ['type=hospital&lat=127&lng=37.5', { lat: 'OUT_OF_RANGE', lng: 'OUT_OF_RANGE' }],
    ['type=hospital&region=99', { region: 'UNKNOWN_REGION' }],
    [`${NEARBY}&limit=101`, { limit: 'OUT_OF_RANGE' }],
    [`${NEARBY}&searchQuery=%00`, { searchQuery: 'INVALID_CHARACTER' }],
  ])('refuses %s', async (query, fields) => {
    expect((await getPartners(query)).error.fields).toEqual(fields);
  });
});

describe('GET /partners/:id', () => {
  test('returns a partner, even a deactivated one', async () => {
    const [partner] = await server.seedPartners([{ isActive: false }]);
    expect((await (await server.signIn()).get(`/partners/${partner.id}`)).body).toEqual(partner);
  });

  test('answers 404 for an unknown id', async () => {
    expect((await (await server.signIn()).get(`/partners/${randomUUID()}`)).status).toBe(404);
  });
});
