import { getButton, getTextbox, requestCode } from '../support/appSteps';
import { test } from '../support/fixtures';

test('welcome', async ({ page, phone, t, captureScreen }) => {
  await phone.openApp();
  await getButton(page, t('signIn.sendCode')).waitFor();
  await captureScreen('sign-in-welcome');

  await getTextbox(page, t('signIn.contactLabel')).fill('02-123-4567');
  await getButton(page, t('signIn.sendCode')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in-invalid');

  await getButton(page, t('signIn.privacyLink')).click();
  await page.getByRole('heading', { name: t('privacy.title') }).waitFor();
  await captureScreen('sign-in-privacy', { isFullLength: true });
});

test('code', async ({ page, phone, server, t, captureScreen }) => {
  await phone.openApp();
  await requestCode(page, t, '010-1234-5678');
  await captureScreen('sign-in-code');

  await getTextbox(page, t('signIn.codeLabel')).fill(await server.getLatestCode('+821012345678'));
  await page.getByRole('alert').waitFor();
  await captureScreen('sign-in-consent-required');
});

test('expired session', async ({ page, phone, server, account, t, captureScreen }) => {
  await server.expireSessions(account.user.id);
  await phone.openApp(account);
  await page.getByText(t('signIn.expired')).waitFor();
  await captureScreen('sign-in-expired');
});
