import { expect, test } from '../support/claimSteps';

// In units of 1,000 won. The user's estimate is 2,364.
const TOTALS_BY_SCENARIO = {
  three: [1240, 1980, 3150],
  equal: [2364, 2364, 2364, 2364],
  'equal-below-user': [980, 980, 980],
  outlier: [1420, 1610, 1750, 1830, 1900, 1980, 2050, 2210, 2380, 2510, 2700, 148_500],
  'user-above': [310, 620, 700, 840, 910, 1050, 1320],
  'user-below': [3100, 12_400, 13_900, 14_200, 15_800, 16_100, 17_500],
};

const getChart = (page, t) => page.getByRole('img').filter({ hasText: t('cases.you') });

for (const [scenario, totals] of Object.entries(TOTALS_BY_SCENARIO)) {
  test(`chart: ${scenario}`, async ({ page, steps, t, captureScreen }) => {
    await steps.seedComparison(totals.map((total) => total * 1000));
    await steps.openAccidentTab('cases');
    await expect(getChart(page, t)).toBeVisible();
    await captureScreen(`cases-chart-${scenario}`, { isFullLength: true });
  });
}

test('many cases, what-if and offline', async ({
  page,
  phone,
  server,
  account,
  steps,
  t,
  captureScreen,
}) => {
  await server.seedDemoData();
  await account.createEstimatedAccident();
  await steps.openAccidentTab('cases');
  await expect(getChart(page, t)).toBeVisible();
  await captureScreen('cases-many');
  await steps.pressButton(t('cases.binTable'));
  await captureScreen('cases-many-full', { isFullLength: true });

  await page.getByRole('button', { name: t('cases.whatIf') }).click();
  await steps.pressButton(t('common.decrease', { label: t('cases.grade') }));
  await captureScreen('cases-what-if');

  await phone.setOnline(false);
  await steps.openAccidentTab('cases');
  await expect(getChart(page, t)).toBeVisible();
  await captureScreen('cases-offline');
});

test('not enough, loading and error', async ({ page, server, steps, t, captureScreen }) => {
  await steps.seedComparison([1_000_000]);
  await page.route(`${server.url}/cases*`, () => {});
  await steps.openAccidentTab('cases');
  await captureScreen('cases-loading');

  await page.route(`${server.url}/cases*`, (route) => route.abort());
  await steps.openAccidentTab('cases');
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('cases-error');

  await page.unroute(`${server.url}/cases*`);
  await steps.openAccidentTab('cases');
  await expect(page.getByText(t('cases.notEnoughTitle'))).toBeVisible();
  await captureScreen('cases-not-enough');
});

test('no grade', async ({ account, steps, captureScreen }) => {
  await account.createAccident();
  await steps.openAccidentTab('cases');
  await captureScreen('cases-no-grade');
});
