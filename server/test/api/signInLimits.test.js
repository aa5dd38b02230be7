import { describe, expect, test } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { sendConcurrently } from '../support/concurrency.js';
import { useServer } from '../support/useServer.js';

const server = useServer({ configuration: { smsDailyLimit: 3, trustedProxyCount: 1 } });
const email = 'haneul@example.com';

function requestCode(contact = { email }, forwardedFor = '203.0.113.1') {
  return server.anonymous.post('/auth/request', contact, { 'X-Forwarded-For': forwardedFor });
}

function verifyCode(code) {
  return server.anonymous.post('/auth/verify', { email, code, healthDataConsent: true });
}

async function verifyLatestCode() {
  return verifyCode(await server.getLatestCode(email));
}

async function verifyWrongCode() {
  return verifyCode((await server.getLatestCode(email)) === '000000' ? '000001' : '000000');
}

async function repeat(count, action) {
  for (let index = 0; index < count; index += 1) await action(index);
}

describe('sends', () => {
  test('the sixth in an hour gets 429 with the wait', async () => {
    advanceClock({ seconds: 0 });
    await repeat(5, () => requestCode());
    advanceClock({ minutes: 20 });
    const { status, headers } = await requestCode();
    expect([status, headers.get('Retry-After')]).toEqual([429, '2400']);
  });

  test('are allowed again after the hour', async () => {
    await repeat(6, () => requestCode());
    advanceClock({ hours: 1 });
    expect((await requestCode()).status).toBe(204);
  });

  test('are counted atomically', async () => {
    await sendConcurrently(20, () => requestCode());
    expect(await server.listMessages()).toHaveLength(5);
  });

  test('stop at 200 an hour for the address that the proxy saw', async () => {
    const sendFrom = (address, index) =>
      requestCode({ email: `user${index}@example.com` }, `198.51.100.${index}, ${address}`);
    const statuses = await sendConcurrently(201, (index) => sendFrom('203.0.113.1', index));
    expect(statuses).toEqual([...Array(200).fill(204), 429]);
    expect((await sendFrom('203.0.113.2', 201)).status).toBe(204);
  });

  test('by SMS stop at the daily cap, while e-mail goes on', async () => {
    await repeat(3, (index) => requestCode({ phone: `0101234567${index}` }));
    expect((await requestCode({ phone: '01098765432' })).status).toBe(429);
    expect((await requestCode()).status).toBe(204);
  });

  test('that are refused do not use up the SMS cap', async () => {
    await repeat(3, () => requestCode({ phone: '01012345678' }));
    await repeat(2, () => requestCode({ phone: '01012345678' }));
    const counters = await server.runSql("select points from rate_limits where key like 'sms%'");
    expect(counters).toEqual([{ points: 3 }]);
  });
});

describe('failed codes', () => {
  test('four do not block the right code', async () => {
    await requestCode();
    await repeat(4, verifyWrongCode);
    expect((await verifyLatestCode()).status).toBe(200);
  });

  test('five block even the right code, and a resend does not reset them', async () => {
    await requestCode();
    await repeat(5, verifyWrongCode);
    await requestCode();
    expect((await verifyLatestCode()).body.error.code).toBe('RATE_LIMITED');
  });

  test('are counted atomically', async () => {
    await requestCode();
    const statuses = await sendConcurrently(8, verifyWrongCode);
    expect(statuses).toEqual([...Array(5).fill(401), ...Array(3).fill(429)]);
  });

  test('ten block for the rest of the day', async () => {
    advanceClock({ seconds: 0 });
    await repeat(5, verifyWrongCode);
    advanceClock({ hours: 1 });
    await repeat(5, verifyWrongCode);
    const { headers } = await verifyWrongCode();
    expect(headers.get('Retry-After')).toBe(String(23 * 3600));
  });

  test('do not include successful sign-ins', async () => {
    await repeat(5, async () => {
      await requestCode();
      await verifyLatestCode();
    });
    expect((await verifyWrongCode()).status).toBe(401);
  });

  test('never end a session', async () => {
    const client = await server.signIn({ email });
    await repeat(6, verifyWrongCode);
    expect((await client.get('/me')).status).toBe(200);
  });
});
