import { beforeEach, expect, test } from 'vitest';
import { PAGE_SIZE } from '../../src/repositories/paging.js';
import { createTemplateRow } from '../support/partnerFiles.js';
import { findLinkPath, signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
let operator;

beforeEach(async () => {
  operator = await signInStaff(server);
});

async function listAppHospitals() {
  const victim = await server.signIn();
  return (await victim.get('/partners?type=hospital&region=11440')).body.partners;
}

test('an empty directory leads to the import', async () => {
  expect(findLinkPath(await operator.get('/partners'), 'Import partners')).toBe('/imports');
});

test('an added partner is listed in the app under the region of its address', async () => {
  await operator.post('/partners/new', createTemplateRow());
  expect(await listAppHospitals()).toMatchObject([
    {
      name: '가온정형외과의원',
      weeklyHours: { mon: { open: '09:00', close: '18:00' }, sun: null },
    },
  ]);
});

test('seven empty days mean unknown hours', async () => {
  await operator.post('/partners/new', createTemplateRow({ mon: '', tue: '', sat: '' }));
  expect(await listAppHospitals()).toMatchObject([{ weeklyHours: null }]);
});

test('the edit form is prefilled', async () => {
  const { location } = await operator.post('/partners/new', createTemplateRow());
  const { html } = await operator.get(location);
  expect(html).toContain('value="정형외과, 재활의학과"');
  expect(html).toContain('value="09:00-13:00"');
  expect(html).toMatch(/value="11440"\s+selected/);
});

test('an edit changes the partner and is audited', async () => {
  const [{ id }] = await server.seedPartners([{ externalId: 'h-1' }]);
  await operator.post(`/partners/${id}`, createTemplateRow({ name: '새이름의원' }));
  expect(await listAppHospitals()).toMatchObject([{ id, name: '새이름의원' }]);
  expect((await operator.get('/activity')).text).toContain('Partner edited · 새이름의원');
});

test('a refused form names the problem and keeps what was typed', async () => {
  const page = await operator.post('/partners/new', createTemplateRow({ lat: 126.9, lng: 37.5 }));
  expect(page.text).toContain('Latitude and longitude are swapped');
  expect(page.html).toContain('value="가온정형외과의원"');
});

test('an address edited into another province names its conflict with the region', async () => {
  const [{ id }] = await server.seedPartners([{ region: '11440' }]);
  const fields = createTemplateRow({ region: '11440', address: '부산광역시 서구 누리로 26' });
  expect((await operator.post(`/partners/${id}`, fields)).text).toContain(
    'The region is Seoul · Mapo-gu, but the address is in Busan · Seo-gu',
  );
});

test.each([
  ['11', '서울특별시 마포구 가온로 1'],
  ['28290', '인천광역시 서구 가온로 1'],
])('the region %s agrees with the address %s', async (region, address) => {
  const page = await operator.post('/partners/new', createTemplateRow({ region, address }));
  expect(page.status).toBe(303);
});

test("another partner's external ID is refused", async () => {
  await server.seedPartners([{ externalId: 'h-1' }]);
  const page = await operator.post('/partners/new', createTemplateRow());
  expect(page.text).toContain('Another partner has this ID');
});

test('a deactivated partner leaves the app but stays in the directory', async () => {
  const [{ id, name }] = await server.seedPartners([{}]);
  await operator.post(`/partners/${id}`, { intent: 'deactivate' });
  expect(await listAppHospitals()).toEqual([]);
  expect((await operator.get('/partners')).text).toMatch(new RegExp(`${name}.*Deactivated`));
});

test('a reactivated partner returns to the app', async () => {
  const [{ id }] = await server.seedPartners([{ isActive: false }]);
  await operator.post(`/partners/${id}`, { intent: 'activate' });
  expect(await listAppHospitals()).toHaveLength(1);
});

test.each([
  ['searchQuery=누리', ['누리2']],
  ['type=repair', ['다솜3']],
  ['region=26', ['누리2']],
])('the directory filters by %s', async (query, expectedNames) => {
  await server.seedPartners([
    { name: '가온1' },
    { name: '누리2', region: '26140' },
    { name: '다솜3', type: 'repair' },
  ]);
  const { text } = await operator.get(`/partners?${query}`);
  expect(text.match(/(가온|누리|다솜)\d/g)).toEqual(expectedNames);
});

test('paging lists partners of the same name once each', async () => {
  const partners = await server.seedPartners(Array(PAGE_SIZE + 5).fill({ name: '중앙의원' }));
  const firstPage = await operator.get('/partners');
  const secondPage = await operator.get(findLinkPath(firstPage, 'Next page'));
  const listedIds = (firstPage.html + secondPage.html).match(/(?<=partners\/)[\w-]{36}/g);
  expect(listedIds).toEqual(partners.map(({ id }) => id).sort());
});
