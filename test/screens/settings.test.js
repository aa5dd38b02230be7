import { screen } from '@testing-library/react-native';
import { fillNewAccident, renderEmptyHome } from '../support/accidentSteps';
import { pressButton, selectTab, typeInto } from '../support/appSteps';

async function openSettings() {
  const app = await renderEmptyHome();
  await selectTab(app.user, 'Settings');
  return app;
}

test('the chosen language survives a restart', async () => {
  const app = await openSettings();
  await pressButton(app.user, /^Language/);
  await app.user.press(screen.getByRole('radio', { name: '한국어' }));

  await app.restartApp();

  expect(screen.getByRole('heading', { name: '내 사고' })).toBeVisible();
});

test('the name and callback number are saved to the account', async () => {
  const app = await openSettings();
  await pressButton(app.user, /^Name and callback number/);
  typeInto('Name', '김민지');
  typeInto('Callback number', '010.1234.5678');

  await pressButton(app.user, 'Save');

  await screen.findByText('김민지 · 010-1234-5678');
  expect(await app.account.callApi('GET', '/me')).toMatchObject({
    name: '김민지',
    contactPhone: '+821012345678',
  });
});

test('a failed profile save keeps the typed name', async () => {
  const app = await openSettings();
  await pressButton(app.user, /^Name and callback number/);
  app.backend.setSwitch({ type: 500, method: 'PATCH' });
  typeInto('Name', '김민지');

  await pressButton(app.user, 'Save');

  await screen.findByRole('alert');
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('김민지');
});

test('signing out warns about an unsynced accident', async () => {
  const app = await renderEmptyHome();
  await app.setOnline(false);
  await fillNewAccident(app);
  await pressButton(app.user, 'Save');
  await screen.findByText('Running total');
  await pressButton(app.user, 'Back');
  await selectTab(app.user, 'Settings');

  await pressButton(app.user, 'Sign out');

  expect(await screen.findByText('Some work is only on this phone')).toBeVisible();
});

test('account deletion is disabled until it is acknowledged', async () => {
  const { user } = await openSettings();
  await pressButton(user, 'Delete account');
  expect(screen.getByRole('button', { name: 'Delete my account' })).toBeDisabled();
});
