import { describe, expect, test } from 'vitest';
import { startSmsGateway, startSmtpServer } from '../support/localSenders.js';
import { startProductionProcess } from '../support/productionProcess.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const email = 'haneul@example.com';
const phone = '+821012345678';

function verifyCode(client, contact, code) {
  return client.post('/auth/verify', { ...contact, code, healthDataConsent: true });
}

describe('mail', () => {
  async function startWithSmtp() {
    const smtp = await startSmtpServer();
    const { anonymous, readLog } = await startProductionProcess(server, { SMTP_URL: smtp.url });
    const requestCode = () =>
      anonymous.post('/auth/request', { email }, { 'Accept-Language': 'en' });
    const verifyFirstCode = () =>
      verifyCode(anonymous, { email }, /code is (\d{6})/.exec(smtp.messages[0].source)[1]);
    return { smtp, readLog, requestCode, verifyFirstCode };
  }

  test('a code sent by SMTP signs the user in', async () => {
    const { smtp, requestCode, verifyFirstCode } = await startWithSmtp();
    await requestCode();
    expect(smtp.messages).toMatchObject([{ from: 'no-reply@example.com', to: email }]);
    expect((await verifyFirstCode()).status).toBe(200);
  });

  test('a refusal gives MAIL_UNAVAILABLE, and the log omits the address', async () => {
    const { smtp, readLog, requestCode } = await startWithSmtp();
    smtp.isRefusing = true;
    expect((await requestCode()).body.error.code).toBe('MAIL_UNAVAILABLE');
    await expect.poll(readLog).toContain('EENVELOPE');
    expect(readLog()).not.toContain('haneul');
  });

  test('an outage costs the user neither sends nor their earlier code', async () => {
    const { smtp, requestCode, verifyFirstCode } = await startWithSmtp();
    await requestCode();
    smtp.isRefusing = true;
    for (let index = 0; index < 5; index += 1) expect((await requestCode()).status).toBe(503);
    expect((await verifyFirstCode()).status).toBe(200);
  });
});

describe('SMS', () => {
  async function startWithGateway() {
    const gateway = await startSmsGateway();
    const environment = { SMS_GATEWAY_URL: gateway.url, SMS_GATEWAY_TOKEN: 'gateway-token' };
    return { gateway, ...(await startProductionProcess(server, environment)) };
  }

  test('a code sent through the gateway signs the user in', async () => {
    const { gateway, anonymous } = await startWithGateway();
    await anonymous.post('/auth/request', { phone: '010-1234-5678' });
    expect(gateway.messages).toMatchObject([
      { path: '/messages', authorization: 'Bearer gateway-token', body: { to: phone } },
    ]);
    const [code] = /\d{6}/.exec(gateway.messages[0].body.text);
    expect((await verifyCode(anonymous, { phone }, code)).status).toBe(200);
  });

  test.each([302, 500])('a gateway that answers %i gives SMS_UNAVAILABLE', async (status) => {
    const { gateway, anonymous } = await startWithGateway();
    gateway.status = status;
    const { body } = await anonymous.post('/auth/request', { phone });
    expect(body.error.code).toBe('SMS_UNAVAILABLE');
  });

  test('without a gateway, phone sign-in gives SMS_UNAVAILABLE', async () => {
    const { anonymous } = await startProductionProcess(server);
    const { body } = await anonymous.post('/auth/request', { phone });
    expect(body.error.code).toBe('SMS_UNAVAILABLE');
  });
});
