import { text } from 'node:stream/consumers';
import { expect, test } from 'vitest';
import { readConfiguration } from '../../src/configuration.js';
import { spawnProductionEntry, VALID_ENVIRONMENT } from '../support/productionProcess.js';

test('the production entry names every missing variable and exits', async () => {
  const { child, exitCode } = spawnProductionEntry({ MAIL_FROM: 'a@example.com', SMTP_URL: '' });
  const output = await text(child.stderr);
  const missingNames = output.match(/\w+(?= is missing)/g);
  expect(missingNames).toEqual(['DATABASE_URL', 'PUBLIC_URL', 'AUTH_SECRET', 'SMTP_URL']);
  expect(await exitCode).toBe(1);
});

test.each([
  [{ AUTH_SECRET: 'short' }, 'AUTH_SECRET must have at least 32 characters'],
  [{ PUBLIC_URL: 'jemok.example.com' }, 'PUBLIC_URL must be a URL'],
  [{ PORT: 'eighty' }, 'PORT must be a whole number'],
  [{ SMS_GATEWAY_URL: 'https://sms.example.com' }, 'SMS_GATEWAY_TOKEN is missing'],
])('refuses %j', (variables, message) => {
  expect(() => readConfiguration({ ...VALID_ENVIRONMENT, ...variables })).toThrow(message);
});

test('names a missing SMS_GATEWAY_TOKEN while other variables are missing too', () => {
  const environment = { SMS_GATEWAY_URL: 'https://sms.example.com' };
  expect(() => readConfiguration(environment)).toThrow('SMS_GATEWAY_TOKEN is missing');
});

test('trusts no proxy by default', () => {
  expect(readConfiguration(VALID_ENVIRONMENT).trustedProxyCount).toBe(0);
});

test('drops a trailing slash from PUBLIC_URL', () => {
  const environment = { ...VALID_ENVIRONMENT, PUBLIC_URL: 'https://jemok.example.com/' };
  expect(readConfiguration(environment).publicUrl).toBe('https://jemok.example.com');
});
