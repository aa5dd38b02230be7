import { getButton, selectTab } from './support/appSteps';
import { expect, test } from './support/fixtures';

test('acceptance 12: deleting the account leaves only the anonymous sample', async ({
  page,
  phone,
  server,
  account,
}) => {
  await account.createRequest(await account.createEstimatedAccident(), { type: 'repair' });
  await phone.openApp(account);
  await selectTab(page, 'Settings');
  await getButton(page, 'Delete account').click();
  await page.getByRole('checkbox').click();

  await getButton(page, 'Delete my account').click();

  await expect(page.getByText('Your account has been deleted')).toBeVisible();
  const rowCounts = {};
  for (const table of ['users', 'accidents', 'estimates', 'service_requests', 'case_samples']) {
    rowCounts[table] = (await server.runSql(`SELECT id FROM ${table}`)).length;
  }
  expect(rowCounts).toEqual({
    users: 0,
    accidents: 0,
    estimates: 0,
    service_requests: 0,
    case_samples: 1,
  });
});
