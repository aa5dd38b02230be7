import { expect, test } from './support/claimSteps';

test('a consultation with an adjuster of the chosen region appears in My requests', async ({
  page,
  server,
  account,
  steps,
}) => {
  const [adjuster] = await server.seedPartners([{ type: 'adjuster', name: '가온손해사정' }]);
  const accident = await account.createEstimatedAccident();
  await steps.openAdjuster();

  for (const name of ['Choose a region', 'Seoul', 'Mapo-gu']) await steps.pressButton(name);
  await page.getByRole('radio', { name: adjuster.name }).click();
  await page.getByRole('radio', { name: 'Evening' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('The offer seems low.');
  await page.getByRole('textbox', { name: 'Name' }).fill('김민지');
  await page.getByRole('textbox', { name: 'Callback number' }).fill('010 1234 5678');
  await steps.pressButton('Review and send');
  await page.getByRole('checkbox', { name: 'I agree to share these details' }).click();
  await steps.pressButton('Request consultation');
  await steps.pressButton('Go to My requests');

  await expect(page.getByRole('button', { name: /가온손해사정.*Pending/ })).toBeVisible();
  const [request] = await account.listRequests();
  expect(request.partnerId).toBe(adjuster.id);
  expect(request.details).toEqual({
    name: '김민지',
    phone: '+821012345678',
    accidentDate: accident.date,
    contactTime: 'evening',
    note: 'The offer seems low.',
  });
});
