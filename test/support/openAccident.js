import { screen } from '@testing-library/react-native';

/** Opens the only accident on Home, and selects its tab named `tabName`. */
export async function openAccidentTab(user, tabName) {
  await user.press(await screen.findByRole('button', { name: /your fault/ }));
  await user.press(await screen.findByRole('tab', { name: tabName }));
}
