import { expect, test } from './support/claimSteps';

test('acceptance check 4: two matching samples are not enough', async ({ page, steps }) => {
  await steps.seedComparison([1_000_000, 2_000_000]);
  await steps.openAccidentTab('cases');

  await expect(page.getByRole('heading', { name: 'Not enough similar cases yet' })).toBeVisible();
  await expect(page.getByText('₩1,000,000')).toHaveCount(0);
});

test('acceptance check 5: five matching samples show the median and the range', async ({
  page,
  server,
  steps,
}) => {
  await steps.seedComparison([1_000_000, 1_500_000, 1_980_000, 2_500_000, 4_000_000]);
  await server.seedSamples([
    { grade: 11, total: 9_000_000 },
    { hospitalDays: 9, total: 9_000_000 },
  ]);
  await steps.openAccidentTab('cases');

  await expect(page.getByText('Median of 5 similar estimates₩1,980,000')).toBeVisible();
  await expect(page.getByRole('img', { name: 'Chart of similar estimates' })).toContainText(
    'Lowest₩1,000,000Highest₩4,000,000',
  );
});
