import { expect, test } from '../support/claimSteps';

const A4_VIEWPORT = { width: 794, height: 1123 };
const MESSAGES = {
  en: 'Please review this estimate. I am still in treatment twice a week.',
  ko: '산정 내역 검토 부탁드립니다. 지금도 주 2회 통원 치료를 받고 있습니다.',
};

test('form, failure and new link', async ({
  page,
  phone,
  account,
  steps,
  t,
  language,
  captureScreen,
}) => {
  await account.createEstimatedAccident();
  await steps.openSendToInsurer();
  await expect(page.getByText(t('share.privacyTitle'))).toBeVisible();
  await captureScreen('share-form');
  await captureScreen('share-form-full', { isFullLength: true });

  await steps.pressButton(t('share.createAndShare'));
  await expect(page.getByText(t('share.consentRequired'))).toBeInViewport();
  await captureScreen('share-consent-required');

  await page.getByRole('textbox', { name: t('share.message') }).fill(MESSAGES[language]);
  await steps.tickShareConsent();
  await phone.setOnline(false);
  await steps.pressButton(t('share.createAndShare'));
  await expect(page.getByText(t('errors.NETWORK_ERROR'))).toBeVisible();
  await captureScreen('share-offline-failure');

  await phone.setOnline(true);
  await steps.pressButton(t('common.retry'));
  await expect(page.getByText(t('share.states.created.title'))).toBeVisible();
  await captureScreen('share-created');

  await steps.pressButton(t('share.revoke'));
  await captureScreen('share-revoke');
  await steps.pressButton(t('share.confirmRevoke'));
  await expect(page.getByText(t('share.states.revoked.title'))).toBeVisible();
  await captureScreen('share-revoked');
});

test('opened, out of date and expired', async ({
  page,
  server,
  account,
  steps,
  t,
  language,
  captureScreen,
}) => {
  const accident = await account.createEstimatedAccident();
  await account.createShare(accident);
  await fetch((await account.createShare(accident, { message: MESSAGES[language] })).url);
  await steps.openSendToInsurer();
  await expect(page.getByText(t('share.states.opened.title'))).toBeVisible();
  await captureScreen('share-opened-full', { isFullLength: true });

  await account.callApi('PATCH', `/accidents/${accident.id}`, { faultPct: 10 });
  await steps.openSendToInsurer();
  await expect(page.getByText(t('share.outdatedTitle'))).toBeVisible();
  await captureScreen('share-outdated');
  await steps.pressButton(t('share.reviewNewEstimate'));
  await captureScreen('share-replace');

  await server.runSql('UPDATE settlement_requests SET expires_at = now()');
  await steps.openSendToInsurer();
  await expect(page.getByText(t('share.states.expired.title'))).toBeVisible();
  await captureScreen('share-expired');
});

test('loading and error', async ({ page, server, account, steps, t, captureScreen }) => {
  await account.createEstimatedAccident();
  await page.route(`${server.url}/accidents/*/shares`, () => {});
  await steps.openSendToInsurer();
  await captureScreen('share-loading');

  await page.route(`${server.url}/accidents/*/shares`, (route) => route.abort());
  await steps.openSendToInsurer();
  await expect(page.getByText(t('common.loadFailed'))).toBeVisible();
  await captureScreen('share-error');
});

test('public page', async ({ page, account, language, captureScreen }) => {
  const accident = await account.createEstimatedAccident();
  const { id, url } = await account.createShare(accident, { message: MESSAGES[language] });
  const viewport = page.viewportSize();
  await page.goto(url);
  const height = await page.evaluate(() => document.documentElement.scrollHeight);
  await page.setViewportSize({ ...viewport, height });
  await captureScreen('public-page');

  await page.emulateMedia({ media: 'print' });
  await page.setViewportSize(A4_VIEWPORT);
  await captureScreen('public-page-print');

  await page.emulateMedia({ media: 'screen' });
  await page.setViewportSize(viewport);
  await account.callApi('DELETE', `/share/${id}`);
  await page.reload();
  await captureScreen('public-page-unavailable');
});
