import { screen } from '@testing-library/react-native';
import { openAccidentTab } from './appSteps';
import { createTestAccount, renderApp } from './renderApp';

/** Seeds an accident estimated at 2,364,000, runs `prepare({ account, accident })`, opens the screen. */
export async function openSendToInsurer(prepare = () => {}) {
  const account = await createTestAccount({ name: '김민지' });
  const accident = await account.createEstimatedAccident();
  await prepare({ account, accident });
  const app = await renderApp({ account });
  await openAccidentTab(app.user, 'Estimate');
  await app.user.press(await screen.findByRole('button', { name: 'Send to insurer' }));

  async function listShares() {
    return (await account.callApi('GET', `/accidents/${accident.id}/shares`)).shares;
  }
  return { ...app, accident, listShares };
}

export const findConsentCheckbox = () =>
  screen.findByRole('checkbox', { name: /I agree to share this page/ });

export async function consentAndShare(user, buttonName = 'Create link and share') {
  await user.press(await findConsentCheckbox());
  await user.press(screen.getByRole('button', { name: buttonName }));
}
