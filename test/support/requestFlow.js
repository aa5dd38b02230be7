import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from './renderApp';

const AGREEMENT_LABEL = 'I agree to share these details';

export async function openConsentSheet(user) {
  await user.press(await screen.findByRole('button', { name: 'Review and send' }));
  await screen.findByRole('checkbox', { name: AGREEMENT_LABEL });
}

export async function agreeAndSend(user, buttonName) {
  await user.press(screen.getByRole('checkbox', { name: AGREEMENT_LABEL }));
  await user.press(screen.getByRole('button', { name: buttonName }));
}

export async function renderRequestsTab(account) {
  const app = await renderApp({ account });
  await app.user.press(await screen.findByRole('tab', { name: 'Requests' }));
  return app;
}

export async function openRepairForm(user) {
  await user.press(await screen.findByRole('button', { name: 'A shop, a car or both' }));
  await screen.findByLabelText('Vehicle model');
}

/** Fills the required vehicle fields, and any others in `valuesByLabel`. */
export function fillRepairForm(valuesByLabel) {
  Object.entries({
    'Vehicle model': 'Sonata',
    'Plate number': '123가 4567',
    'Pickup area': 'Hapjeong-dong',
    ...valuesByLabel,
  }).forEach(([label, value]) => fireEvent.changeText(screen.getByLabelText(label), value));
}

/** Opens Repair & rental for an account that has an accident, and fills the form. */
export async function renderFilledRepairForm(account, valuesByLabel) {
  const app = await renderRequestsTab(account);
  await openRepairForm(app.user);
  await screen.findByRole('button', { name: /^Accident, / });
  fillRepairForm(valuesByLabel);
  return app;
}
