import { screen, waitFor } from '@testing-library/react-native';
import { chooseGrade, fillNewAccident, renderAccident } from '../support/accidentSteps';
import { pressButton } from '../support/appSteps';
import { createTestAccount, renderApp } from '../support/renderApp';

async function waitForSavedEstimate({ account }, latestEstimate) {
  await waitFor(async () =>
    expect(await account.listAccidents()).toMatchObject([{ latestEstimate }]),
  );
}

async function publishRates(app, overrides) {
  await app.backend.publishRateTable({ version: '2027-01', ...overrides });
  await app.setAppState('active');
  await screen.findByText(/Rate table 2027-01/);
}

test('the reference-only notice names the rate table', async () => {
  await renderAccident({ injury: {} });
  expect(
    await screen.findByText('A reference only, not an absolute standard. Rate table 2026-01.'),
  ).toBeVisible();
});

test('an estimate made offline is saved after reconnecting', async () => {
  const app = await renderAccident({ faultPct: 0 });
  await app.setOnline(false);
  await chooseGrade(app, 11);
  await pressButton(app.user, 'Estimate');
  expect(await screen.findByText('₩200,000')).toBeVisible();

  await app.setOnline(true);

  await waitForSavedEstimate(app, { total: 200_000 });
});

test('without cached rates the estimate asks for one connection', async () => {
  const app = await renderApp({ account: await createTestAccount(), isOnline: false });
  await fillNewAccident(app);
  await pressButton(app.user, 'Save');
  await chooseGrade(app, 12);

  await pressButton(app.user, 'Estimate');

  expect(await screen.findByRole('heading', { name: 'Connect once to load rates.' })).toBeVisible();
});

test('new rates that change the amount are announced with both amounts', async () => {
  await publishRates(await renderAccident({ injury: {} }), { perVisitAllowance: 10_000 });
  expect(screen.getByText(/was ₩2,364,000. With the new rates it is ₩2,380,000/)).toBeVisible();
});

test('new rates that leave the amount unchanged are not announced', async () => {
  await publishRates(await renderAccident({ injury: {} }), { minMonthlyIncome: 3_400_000 });
  expect(screen.queryByText('New rates changed your estimate')).toBeNull();
});

test('the estimate can be saved with the new rates', async () => {
  const app = await renderAccident({ injury: {} });
  await publishRates(app, { perVisitAllowance: 10_000 });

  await pressButton(app.user, 'Save with the new rates');

  await waitForSavedEstimate(app, { total: 2_380_000, rateTableVersion: '2027-01' });
});

test.each([
  [11, 1],
  [12, 0],
])('grade %i shows %i notices that the claim may be higher', async (grade, expectedCount) => {
  await renderAccident({ injury: { grade } });
  await screen.findByText('Consolation money');
  expect(screen.queryAllByText('Your claim may be well above this')).toHaveLength(expectedCount);
});

test('the low figure stands beside the link to the offer check', async () => {
  await renderAccident({ injury: {} });
  expect(
    await screen.findByRole('button', { name: /Check the insurer's offer/ }),
  ).toHaveTextContent(/as low as ₩592,000/);
});

test('after an edit, the rate notice names no outdated amount', async () => {
  const app = await renderAccident({ injury: {} });
  await app.account.callApi('PATCH', `/accidents/${app.accident.id}`, { faultPct: 0 });

  await publishRates(app, { perVisitAllowance: 10_000 });

  expect(await screen.findByText(/uses the new rates and your latest details/)).toBeVisible();
});
