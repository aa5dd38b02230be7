import { screen } from '@testing-library/react-native';
import { openFirstAccident, pressButton } from './appSteps';
import { createTestAccount, renderApp } from './renderApp';

/** Renders the app on one accident's detail screen. Without `injury` that is the injury form. */
export async function renderAccident(fields) {
  const account = await createTestAccount();
  const accident = await (fields?.injury
    ? account.createEstimatedAccident(fields)
    : account.createAccident(fields));
  const app = await renderApp({ account });
  await openFirstAccident(app.user);
  return { ...app, accident };
}

/** Renders a new account's Home, once the first sync has finished. */
export async function renderEmptyHome() {
  const app = await renderApp({ account: await createTestAccount() });
  await screen.findByText('No accidents yet');
  return app;
}

/** Opens the accident form and fills it for today, as a driver. */
export async function fillNewAccident(app) {
  await pressButton(app.user, 'Add accident');
  await pressButton(app.user, /^Accident date/);
  for (const name of ['Today', 'Driver', 'Samsung Fire']) {
    await app.user.press(screen.getByRole('radio', { name }));
  }
}

export async function chooseGrade(app, grade) {
  await pressButton(app.user, /^Injury grade/);
  await app.user.press(screen.getByRole('radio', { name: `Grade ${grade}` }));
}
