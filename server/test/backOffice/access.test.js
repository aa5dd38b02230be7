import { describe, expect, test, vi } from 'vitest';
import { createStaffClient, signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const email = 'operator@example.com';

async function requestOperatorCode() {
  await server.repositories.staff.insert({ email, partnerId: null });
  const client = createStaffClient(server);
  await client.post('/sign-in', { email: ' Operator@Example.com ' });
  return { client, code: await server.getLatestCode(email) };
}

describe('signing in', () => {
  test('a mailed code opens the back office', async () => {
    const { client, code } = await requestOperatorCode();
    await client.post('/sign-in', { intent: 'verify', email, code: ` ${code} ` });
    expect((await client.get('/requests')).status).toBe(200);
  });

  test('the session cookie is hidden from scripts and limited to the back office', async () => {
    const { client, code } = await requestOperatorCode();
    const { headers } = await client.post('/sign-in', { intent: 'verify', email, code });
    const cookie = headers.getSetCookie().find((header) => header.startsWith('staff_session='));
    expect(cookie).toMatch(/Path=\/back-office;.*HttpOnly; SameSite=Lax/);
  });

  test('a wrong code is named and opens nothing', async () => {
    const { client, code } = await requestOperatorCode();
    const wrongCode = code === '000000' ? '111111' : '000000';
    const page = await client.post('/sign-in', { intent: 'verify', email, code: wrongCode });
    expect(page.text).toContain('That code is wrong');
    expect((await client.get('/requests')).location).toBe('/sign-in');
  });

  test('an address without an account gets the code step but no mail', async () => {
    const page = await createStaffClient(server).post('/sign-in', { email });
    expect(page.text).toContain('6-digit code');
    expect(await server.listMessages()).toEqual([]);
  });

  test('too many code requests show the wait', async () => {
    const client = createStaffClient(server);
    for (let count = 0; count < 5; count += 1) await client.post('/sign-in', { email });
    expect((await client.post('/sign-in', { email })).text).toMatch(/Try again in \d+ min/);
  });

  test("the app's code for the same address is refused", async () => {
    await server.repositories.staff.insert({ email, partnerId: null });
    await server.anonymous.post('/auth/request', { email });
    const fields = { intent: 'verify', email, code: await server.getLatestCode(email) };
    expect((await createStaffClient(server).post('/sign-in', fields)).status).toBe(422);
  });
});

describe('a session', () => {
  test('ends on the server at sign-out', async () => {
    const operator = await signInStaff(server);
    const cookie = operator.cookies.get('staff_session');
    await operator.post('/sign-out');
    expect((await operator.get('/requests', { Cookie: cookie })).location).toBe('/sign-in');
  });

  test('ends after 12 hours', async () => {
    const operator = await signInStaff(server);
    vi.useFakeTimers({ toFake: ['Date'], now: Date.now() + 12 * 60 * 60 * 1000 });
    expect((await operator.get('/requests')).location).toBe('/sign-in');
  });

  test('is not an app token, as a header or as the cookie', async () => {
    await server.repositories.staff.insert({ email, partnerId: null });
    const { token } = await server.signIn({ email });
    const headers = { Authorization: `Bearer ${token}`, Cookie: `staff_session=${token}` };
    expect((await createStaffClient(server).get('/requests', headers)).location).toBe('/sign-in');
  });
});

test('a form posted from another site changes nothing', async () => {
  const operator = await signInStaff(server);
  const headers = { 'Sec-Fetch-Site': 'cross-site', Origin: 'https://other.example.com' };
  const page = await operator.post('/staff', { email: 'new@example.com' }, headers);
  expect(page.status).toBe(403);
  expect(await server.repositories.staff.findByEmail('new@example.com')).toBeNull();
});

test.each(['/partners', '/partners/new', '/imports', '/rate-tables/new', '/staff', '/activity'])(
  'partner staff can neither open nor post to %s',
  async (path) => {
    const [partner] = await server.seedPartners([{}]);
    const member = await signInStaff(server, { partnerId: partner.id });
    expect((await member.get(path)).status).toBe(403);
    expect((await member.post(path)).status).toBe(403);
  },
);

test.each(['/missing', '/requests/not-an-id', '/rate-tables?version=%00'])(
  '%s is a not-found page',
  async (path) => {
    const page = await (await signInStaff(server)).get(path);
    expect(page).toMatchObject({ status: 404, text: expect.stringContaining('Nothing here') });
  },
);

test.each([
  '/requests?status=x&type=x&after=1e99',
  '/partners?searchQuery=%00&region=x&after=x',
  '/staff?after=%00',
  '/activity?after=-1&notice=constructor',
])('invalid filters in %s are ignored', async (path) => {
  expect((await (await signInStaff(server)).get(path)).status).toBe(200);
});

describe('the language', () => {
  test('is Korean when the browser asks for neither', async () => {
    const page = await createStaffClient(server).get('/sign-in', { 'Accept-Language': 'fr' });
    expect(page.text).toContain('인증번호 받기');
  });

  test('stays as chosen', async () => {
    const client = createStaffClient(server);
    await client.get('/sign-in?lang=ko');
    expect((await client.get('/sign-in')).text).toContain('인증번호 받기');
  });
});
