import { expect, test } from '../support/claimSteps';
import { createHospitalSteps, MAPO_POSITION } from '../support/hospitalSteps';

test.beforeEach(async ({ server, account }) => {
  await server.seedDemoData();
  await account.createEstimatedAccident();
});

test('nearby, consent and success', async ({ page, phone, steps, t, captureScreen }) => {
  await phone.allowLocation(MAPO_POSITION);
  await steps.openAdjuster();
  await captureScreen('adjuster-first-use', { isFullLength: true });

  await steps.pressButton(t('location.useLocation'));
  await page.getByRole('radio', { name: '가온' }).click();
  await captureScreen('adjuster-nearby');

  await page
    .getByRole('textbox', { name: t('requests.fields.note') })
    .fill('합의금이 적은 것 같아요.');
  await page.getByRole('textbox', { name: t('requests.contact.name') }).fill('김민지');
  await page.getByRole('textbox', { name: t('requests.contact.phone') }).fill('010-1234-5678');
  await captureScreen('adjuster-form-full', { isFullLength: true });

  await steps.pressButton(t('requests.form.review'));
  await page.getByRole('checkbox', { name: t('requests.consent.agree') }).click();
  await captureScreen('adjuster-consent');
  await steps.pressButton(t('requests.consent.submit.adjuster'));
  await expect(page.getByRole('heading', { name: t('requests.result.sentTitle') })).toBeVisible();
  await captureScreen('adjuster-sent');
});

test('no location, none listed, loading and offline', async ({
  page,
  phone,
  server,
  steps,
  t,
  language,
  captureScreen,
}) => {
  await phone.blockLocation();
  await steps.openAdjuster();
  await expect(page.getByText(t('adjuster.needsRegion'))).toBeVisible();
  await captureScreen('adjuster-needs-region');

  await steps.pressButton(t('location.chooseRegion'));
  await createHospitalSteps({ page, t, language }).pickRegion('11680');
  await expect(page.getByText(t('adjuster.noneListed'))).toBeVisible();
  await captureScreen('adjuster-none-listed');

  await page.route(`${server.url}/partners*`, () => {});
  await steps.openAdjuster();
  await captureScreen('adjuster-loading');

  await page.unroute(`${server.url}/partners*`);
  await phone.setOnline(false);
  await steps.openAdjuster();
  await expect(page.getByText(t('adjuster.loadFailed'))).toBeVisible();
  await captureScreen('adjuster-offline');
});
