import { screen } from '@testing-library/react-native';

const AGREEMENT_LABEL = 'I agree to share these details';

export async function openConsentSheet(user) {
  await user.press(await screen.findByRole('button', { name: 'Review and send' }));
  await screen.findByRole('checkbox', { name: AGREEMENT_LABEL });
}

export async function agreeAndSend(user, buttonName) {
  await user.press(screen.getByRole('checkbox', { name: AGREEMENT_LABEL }));
  await user.press(screen.getByRole('button', { name: buttonName }));
}
