// The `server` fixture also searches the log after every other end-to-end test.
import { findPersonalData } from './support/findPersonalData';
import { expect, test } from './support/fixtures';

test('the log search recognizes each kind of personal data', async ({ account }) => {
  const values = [
    'user@example.com',
    '+821012345678',
    '37.555',
    account.token,
    '3600000',
    '김민지',
  ];
  expect(findPersonalData(values.join(' '))).toEqual(values);
});

test('a database error is logged without the values of its query', async ({ server, account }) => {
  await server.runSql('ALTER TABLE injuries ADD CHECK (monthly_income = 0)');

  await expect(account.createAccident({ injury: {} })).rejects.toThrow('500');

  const log = await server.readLog();
  expect(log).toContain('Request failed');
  expect(findPersonalData(log)).toEqual([]);
});
