import { getButton, selectTab } from '../support/appSteps';
import { test } from '../support/fixtures';

test('settings', async ({ page, phone, account, t, captureScreen }) => {
  await account.callApi('PATCH', '/me', { name: '김민지', contactPhone: '010-1234-5678' });
  await phone.openApp(account);
  await selectTab(page, t('common.tabs.Settings'));
  await page.getByText('김민지').waitFor();
  await captureScreen('settings');

  const sheets = {
    language: 'settings.language',
    'sign-out': 'settings.signOut',
    delete: 'settings.deleteAccount',
  };
  for (const [name, labelKey] of Object.entries(sheets)) {
    await page.getByRole('button', { name: t(labelKey) }).click();
    await captureScreen(`settings-${name}`);
    await getButton(page, t('common.close')).click();
  }

  for (const name of ['profile', 'credits']) {
    await page.getByRole('button', { name: t(`settings.${name}`) }).click();
    await getButton(page, t('common.back')).waitFor();
    await captureScreen(`settings-${name}`);
    await getButton(page, t('common.back')).click();
  }
});
