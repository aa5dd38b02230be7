import { expect, MAPO_POSITION, test } from '../support/hospitalSteps';

const TOKYO_POSITION = { lat: 35.681, lng: 139.767 };

test('first use and the region picker', async ({
  page,
  phone,
  account,
  t,
  language,
  steps,
  captureScreen,
}) => {
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await expect(page.getByText(t('location.promptText'))).toBeVisible();
  await captureScreen('location-first-use');

  await steps.pressButton(t('location.chooseRegion'));
  await captureScreen('location-provinces');
  await steps.pressButton(language === 'ko' ? '서울' : 'Seoul');
  await captureScreen('location-districts');
  await page.getByRole('searchbox').fill(language === 'ko' ? '중구' : 'jung-gu');
  await captureScreen('location-region-search');
  await page.getByRole('searchbox').fill('zzz');
  await captureScreen('location-region-search-empty');
  await steps.pressButton(t('common.close'));

  await phone.setOnline(false);
  await steps.pressButton(t('location.useLocation'));
  await expect(page.getByRole('alert')).toBeVisible();
  await captureScreen('location-first-use-offline');
});

test('location blocked', async ({ page, phone, account, t, steps, captureScreen }) => {
  await phone.blockLocation();
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await expect(page.getByText(t('location.fallbackReasons.denied'))).toBeVisible();
  await captureScreen('location-denied');

  await steps.openTab('Settings');
  await page.getByRole('button', { name: t('location.openSettings') }).scrollIntoViewIfNeeded();
  await captureScreen('location-settings-blocked');
});

test('outside Korea', async ({ page, phone, server, account, t, steps, captureScreen }) => {
  await server.seedDemoData();
  await phone.allowLocation(TOKYO_POSITION);
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await steps.pressButton(t('location.useLocation'));
  await expect(page.getByText(t('location.fallbackReasons.outsideKorea'))).toBeVisible();
  await captureScreen('location-outside-korea');

  await steps.pickRegion('11440');
  await steps.pressButton(new RegExp(t('location.searchArea')));
  await captureScreen('location-change-area');
  await steps.pressButton(new RegExp(t('location.useLocation')));
  await expect(page.getByText(t('location.showingRegion'))).toBeVisible();
  await captureScreen('location-remembered-region');
});

test('waiting for a fix', async ({ page, phone, account, t, steps, captureScreen }) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await phone.allowLocation(MAPO_POSITION);
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await steps.pressButton(t('location.useLocation'));
  await expect(page.getByText(t('location.locating'))).toBeVisible();
  await captureScreen('location-locating');

  const timeoutText = page.getByText(t('location.fallbackReasons.timeout'));
  await expect(timeoutText).toBeVisible({ timeout: 15_000 });
  await captureScreen('location-timeout');
});
