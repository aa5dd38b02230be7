import estimateCases from '../test/support/estimateCases.json';
import {
  chooseGrade,
  fillAccidentForm,
  getButton,
  getTextbox,
  getVisibleText,
  openFirstAccident,
  requestCode,
} from './support/appSteps';
import { expect, test } from './support/fixtures';

test('acceptance 1: a new user signs in to an empty Home', async ({ page, phone, server, t }) => {
  await phone.openApp();
  await page.getByRole('checkbox').click();
  await requestCode(page, t, '010-1234-5678');

  await getTextbox(page, '6-digit code').fill(await server.getLatestCode('+821012345678'));

  await expect(page.getByText('No accidents yet')).toBeVisible();
  await expect(getButton(page, 'Add accident')).toBeVisible();
});

test('acceptance 2: every line of the estimate matches the formula', async ({
  page,
  phone,
  server,
  account,
  t,
}) => {
  const { injury, expected } = estimateCases.cases[0];
  await server.publishRateTable(estimateCases.rateTable);
  await phone.openApp(account);
  await page.getByText('No accidents yet').waitFor();
  await getButton(page, 'Add accident').click();
  await fillAccidentForm(page, t);
  await getButton(page, 'Save').click();
  await chooseGrade(page, t, injury.grade);
  for (const field of ['hospitalDays', 'outpatientVisits', 'daysOff', 'monthlyIncome']) {
    await getTextbox(page, t(`injury.${field}`)).pressSequentially(String(injury[field]));
  }

  await getButton(page, 'Estimate').click();

  for (const text of ['150,000', '1,700,000', '140,000', '−368,000', '−30,000']) {
    await expect(getVisibleText(page, text)).toBeVisible();
  }
  await expect(getVisibleText(page, '₩1,592,000').last()).toBeVisible();
  await expect
    .poll(account.listAccidents)
    .toMatchObject([{ latestEstimate: { ...expected, rateTableVersion: 'test' } }]);
});

test('acceptance 3: an empty grade blocks the estimate', async ({
  page,
  phone,
  server,
  account,
  t,
}) => {
  await account.createAccident();
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await getTextbox(page, 'Days in hospital').fill('5');

  await getButton(page, 'Estimate').click();

  await expect(page.getByRole('alert')).toHaveText('Choose an injury grade.');
  await expect.poll(account.listAccidents).toMatchObject([{ injury: { hospitalDays: 5 } }]);
  expect(await server.runSql('SELECT id FROM estimates')).toEqual([]);
});

test('acceptance 11: an accident created offline is a draft until it syncs', async ({
  page,
  phone,
  account,
  t,
}) => {
  await phone.openApp(account);
  await page.getByText('No accidents yet').waitFor();
  await phone.setOnline(false);
  await getButton(page, 'Add accident').click();
  await fillAccidentForm(page, t);
  await getButton(page, 'Save').click();
  await page.getByText(t('accident.draftNote')).waitFor();
  await phone.openApp();
  await expect(page.getByText('Draft · not synced yet')).toBeVisible();

  await phone.setOnline(true);

  await expect(page.getByText('Draft · not synced yet')).toBeHidden();
  expect(await account.listAccidents()).toMatchObject([{ role: 'driver', faultPct: 20 }]);
});

test('the first invalid field scrolls into view', async ({ page, phone, account, t }) => {
  await account.createAccident();
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await getTextbox(page, 'Monthly income after tax').fill('50000001');
  await page.getByRole('button', { name: 'Injury grade' }).scrollIntoViewIfNeeded();

  await getButton(page, 'Estimate').click();

  await expect(page.getByText('Enter a number from 0 to 50,000,000.')).toBeInViewport();
});
