import { screen } from '@testing-library/react-native';
import { pressButton, typeInto } from '../support/appSteps';
import { renderApp } from '../support/renderApp';

const PHONE = '+821012345678';

async function tickConsent({ user }) {
  await user.press(await screen.findByRole('checkbox', { name: /health data/ }));
}

async function submitContact(app, contact) {
  typeInto('Phone number or e-mail', contact);
  await pressButton(app.user, 'Send me a code');
}

async function openCodeStep({ hasConsent = true } = {}) {
  const app = await renderApp();
  if (hasConsent) await tickConsent(app);
  await submitContact(app, '010 1234 5678');
  await screen.findByLabelText('6-digit code');
  return { ...app, code: await app.backend.getLatestCode(PHONE) };
}

test('entering the code signs in', async () => {
  const { code } = await openCodeStep();
  typeInto('6-digit code', code);
  expect(await screen.findByText('No accidents yet')).toBeVisible();
});

test('pasting the whole message signs in', async () => {
  const { code } = await openCodeStep();
  typeInto('6-digit code', `[Jemok] Valid for 10 minutes: ${code}`);
  expect(await screen.findByText('No accidents yet')).toBeVisible();
});

test('a wrong code is named and stays in the field', async () => {
  const { code } = await openCodeStep();
  const wrongCode = code === '111111' ? '222222' : '111111';

  typeInto('6-digit code', wrongCode);

  expect(await screen.findByText('That code is wrong or has expired.')).toBeVisible();
  expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue(wrongCode);
});

test('a new user who skipped the consent gives it on the code step', async () => {
  const app = await openCodeStep({ hasConsent: false });
  typeInto('6-digit code', app.code);
  await screen.findByText(/To create an account/);

  await tickConsent(app);
  await pressButton(app.user, 'Sign in');

  expect(await screen.findByText('No accidents yet')).toBeVisible();
});

test('a new code cannot be requested during the countdown', async () => {
  await openCodeStep();
  expect(screen.getByRole('button', { name: /Send a new code in \d+ s/ })).toBeDisabled();
});

test('going back from the code step keeps the typed contact', async () => {
  const app = await openCodeStep();
  await pressButton(app.user, 'Use another number or e-mail');
  expect(await screen.findByLabelText('Phone number or e-mail')).toHaveDisplayValue(
    '010 1234 5678',
  );
});

test.each([
  ['minji@', /Enter an e-mail address/],
  ['02-312-3456', /Korean mobile numbers only/],
])('the contact %j is refused with its cause', async (contact, expectedText) => {
  await submitContact(await renderApp(), contact);
  expect(await screen.findByText(expectedText)).toBeVisible();
});

test('a rate limit shows the wait', async () => {
  const app = await renderApp();
  app.backend.setSwitch({ type: 429 });

  await submitContact(app, 'minji@example.com');

  expect(await screen.findByText('Too many tries. Try again in 1 minute.')).toBeVisible();
});

test('a failed connection can be retried', async () => {
  const app = await renderApp();
  app.backend.setSwitch({ type: 'unreachable', count: 1 });
  await submitContact(app, 'minji@example.com');

  await pressButton(app.user, 'Retry');

  expect(await screen.findByLabelText('6-digit code')).toBeVisible();
});

test('a Korean phone starts in Korean', async () => {
  await renderApp({ languageCode: 'ko' });
  expect(screen.getByRole('button', { name: '인증번호 받기' })).toBeVisible();
});

test('a code autofilled after a wrong one replaces it', async () => {
  const { code } = await openCodeStep();
  const wrongCode = code === '111111' ? '222222' : '111111';
  typeInto('6-digit code', wrongCode);
  await screen.findByRole('alert');

  typeInto('6-digit code', wrongCode + code);

  expect(await screen.findByText('No accidents yet')).toBeVisible();
});
