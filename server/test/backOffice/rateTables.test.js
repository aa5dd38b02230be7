import { beforeEach, expect, test } from 'vitest';
import { formatRateFields } from '../../src/services/rateTableFields.js';
import { createEstimate } from '../support/factories.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
let operator, initialTable;

beforeEach(async () => {
  operator = await signInStaff(server);
  initialTable = await server.repositories.rateTables.findCurrent();
});

function submitRates(intent, overrides) {
  const fields = { ...formatRateFields(initialTable), version: '2027-01', source: '약관' };
  return operator.post('/rate-tables/new', { intent, ...fields, ...overrides });
}

test('the form is prefilled from the current table', async () => {
  const { html } = await operator.get('/rate-tables/new');
  for (const value of ['3,284,525', '0.85', '1,760,000'])
    expect(html).toContain(`value="${value}"`);
});

test('the preview shows typical estimates before and after, and publishes nothing', async () => {
  const { text } = await submitRates('preview', { perVisitAllowance: '10,000' });
  expect(text).toMatch(/Whiplash.*₩536,000 → ₩556,000 \+₩20,000/);
  expect(await server.repositories.rateTables.findCurrent()).toEqual(initialTable);
});

test('a new estimate uses the published version', async () => {
  await submitRates('publish', { consolation12: '18만 원' });
  expect(await createEstimate(await server.signIn())).toMatchObject({
    rateTableVersion: '2027-01',
    consolation: 180_000,
  });
});

test('an earlier version stays in the history with its own amounts', async () => {
  await submitRates('publish', { minMonthlyIncome: '3355800' });
  expect((await operator.get('/rate-tables')).text).toContain('₩3,355,800');
  expect((await operator.get('/rate-tables?version=2026-01')).text).toContain('₩3,284,525');
});

test('a large change is offered a confirmation', async () => {
  const { html } = await submitRates('preview', { perVisitAllowance: '80,000' });
  expect(html).toContain('type="checkbox" name="isLargeChangeConfirmed"');
});

test('a large change is published once it is confirmed', async () => {
  await submitRates('publish', { perVisitAllowance: '80,000', isLargeChangeConfirmed: 'Y' });
  expect((await server.repositories.rateTables.findCurrent()).perVisitAllowance).toBe(80_000);
});

test('publishing is audited', async () => {
  await submitRates('publish');
  expect((await operator.get('/activity')).text).toContain('Rate table published · 2027-01');
});

test.each([
  ['lostIncomeRate', '85', 'For 85%, enter 0.85'],
  ['lostIncomeRate', '0', 'above 0'],
  ['consolation13', '160,000', 'Can’t be more than grade 12'],
  ['minMonthlyIncome', '335', 'Enter 100,000 to 50,000,000 won'],
  ['minMonthlyIncome', '335,580', 'Far from the current 3,284,525'],
  ['minMonthlyIncome', '33,558,000', 'Far from the current 3,284,525'],
  ['lostIncomeRate', '0.085', 'Far from the current 0.85'],
  ['consolation14', '15,000', 'Far from the current 150,000'],
  ['dailyAllowance', '12090.5', 'Enter whole won'],
  ['perVisitAllowance', '-8000', 'Enter whole won'],
  ['version', '2026-01', 'already published'],
])('%s = %s is refused, and stays in the form', async (field, value, message) => {
  const page = await submitRates('publish', { [field]: value });
  expect(page.text).toContain(message);
  expect(page.html).toContain(`value="${value}"`);
  expect(await server.repositories.rateTableHistory.list()).toEqual([initialTable]);
});
