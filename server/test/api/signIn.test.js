import { describe, expect, test } from 'vitest';
import { createApiClient } from '../support/apiClient.js';
import { advanceClock } from '../support/clock.js';
import { sendConcurrently } from '../support/concurrency.js';
import { dumpDatabase } from '../support/databaseDump.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const email = 'haneul@example.com';

async function requestCode(contact = { email }, identifier = email) {
  await server.anonymous.post('/auth/request', contact);
  return server.getLatestCode(identifier);
}

function verifyCode(code, overrides) {
  return server.anonymous.post('/auth/verify', {
    email,
    code,
    healthDataConsent: true,
    ...overrides,
  });
}

describe('POST /auth/request', () => {
  test('answers a known and an unknown account alike', async () => {
    await server.signIn({ email });
    const known = await server.anonymous.post('/auth/request', { email });
    const unknown = await server.anonymous.post('/auth/request', { email: 'new@example.com' });
    expect([known, unknown]).toMatchObject(Array(2).fill({ status: 204, body: '' }));
  });

  test.each([
    '010-1234-5678',
    '01012345678',
    '010 1234 5678',
    '010.1234.5678',
    '+82 10-1234-5678',
    '+82 010-1234-5678',
  ])('sends an SMS to the E.164 form of %s', async (phone) => {
    await server.anonymous.post('/auth/request', { phone });
    expect(await server.listMessages()).toMatchObject([{ channel: 'sms', to: '+821012345678' }]);
  });

  test.each([
    [{ phone: '02-312-3456' }, { phone: 'NOT_KOREAN_MOBILE' }],
    [{ phone: '+1 213 373 4253' }, { phone: 'NOT_KOREAN_MOBILE' }],
    [{ email: 'a@example.com, b@example.com' }, { email: 'INVALID_EMAIL' }],
    [{}, { email: 'PHONE_OR_EMAIL_REQUIRED' }],
    [{ email, phone: '01012345678' }, { email: 'PHONE_OR_EMAIL_REQUIRED' }],
  ])('refuses %j', async (contact, fields) => {
    const { body } = await server.anonymous.post('/auth/request', contact);
    expect(body.error).toMatchObject({ code: 'INVALID_INPUT', fields });
  });

  test.each([
    ['en-GB,en;q=0.9', 'Your Jemok sign-in code'],
    ['fr', '[제몫] 로그인 인증번호'],
  ])('writes the mail for Accept-Language %s', async (language, subject) => {
    await server.anonymous.post('/auth/request', { email }, { 'Accept-Language': language });
    expect(await server.listMessages()).toMatchObject([{ subject }]);
  });

  test('stores neither the code, the identifier nor the IP address', async () => {
    const code = await requestCode();
    const dumpText = JSON.stringify(await dumpDatabase(server));
    expect(dumpText).toContain('code_hash');
    expect(dumpText).not.toMatch(new RegExp(`\\b${code}\\b|haneul|127\\.0\\.0\\.1`));
  });

  test('does not repeat one code', async () => {
    const codes = [await requestCode(), await requestCode(), await requestCode()];
    expect(new Set(codes).size).toBeGreaterThan(1);
  });
});

describe('POST /auth/verify', () => {
  test('creates the account and returns a working token', async () => {
    const { body } = await verifyCode(await requestCode());
    expect(body.user).toMatchObject({ authId: email, email, phone: null, locationConsent: false });
    expect((await createApiClient(server.url, body.token).get('/me')).body).toEqual(body.user);
  });

  test('finds the same account however the address is typed', async () => {
    const { user } = await server.signIn({ email });
    const code = await requestCode({ email: ' Haneul@Example.com ' });
    expect((await verifyCode(code, { email: 'HANEUL@example.com' })).body.user.id).toBe(user.id);
  });

  test('signs in by phone', async () => {
    const code = await requestCode({ phone: '010-1234-5678' }, '+821012345678');
    const { body } = await verifyCode(code, { email: undefined, phone: '01012345678' });
    expect(body.user).toMatchObject({ phone: '+821012345678', email: null });
  });

  test("refuses another identifier's code", async () => {
    const { body } = await verifyCode(await requestCode(), { email: 'other@example.com' });
    expect(body.error.code).toBe('INVALID_CODE');
  });

  test('accepts a code once, even from concurrent calls', async () => {
    const code = await requestCode();
    expect(await sendConcurrently(4, () => verifyCode(code))).toEqual([200, 401, 401, 401]);
  });

  test('refuses a code that a resend has replaced', async () => {
    const firstCode = await requestCode();
    await requestCode();
    expect((await verifyCode(firstCode)).status).toBe(401);
  });

  test.each([
    [{ minutes: 9, seconds: 50 }, 200],
    [{ minutes: 10 }, 401],
  ])('after %j answers %i', async (duration, status) => {
    const code = await requestCode();
    advanceClock(duration);
    expect((await verifyCode(code)).status).toBe(status);
  });

  test('refuses a new account without consent, and keeps its code usable', async () => {
    const code = await requestCode();
    const { body } = await verifyCode(code, { healthDataConsent: false });
    expect(body.error.code).toBe('HEALTH_DATA_CONSENT_REQUIRED');
    expect((await verifyCode(code)).status).toBe(200);
  });

  test('does not ask an existing account for consent again', async () => {
    await server.signIn({ email });
    const { status } = await verifyCode(await requestCode(), { healthDataConsent: undefined });
    expect(status).toBe(200);
  });
});
