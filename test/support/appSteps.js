import { fireEvent, screen } from '@testing-library/react-native';

export async function pressButton(user, name) {
  await user.press(await screen.findByRole('button', { name }));
}

export async function selectTab(user, name) {
  await user.press(await screen.findByRole('tab', { name }));
}

export function typeInto(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function openFirstAccident(user) {
  await pressButton(user, /Estimated settlement/);
}

export async function openAccidentTab(user, tabName) {
  await openFirstAccident(user);
  await selectTab(user, tabName);
}
