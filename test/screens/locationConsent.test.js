import { screen, waitFor } from '@testing-library/react-native';
import { pressButton, selectTab } from '../support/appSteps';
import {
  findHospitalCard,
  listPartnerSearches,
  pickRegion,
  renderHospitalsTab,
  renderNearbyHospitals,
} from '../support/hospitalSteps';

const PRECISE_POSITION = { lat: 37.541234, lng: 126.911678 };

function findFirstUseChoice() {
  return screen.findByRole('heading', { name: 'Where should we look for hospitals?' });
}

function findLocationSwitch() {
  return screen.findByRole('switch', { name: /Use my location/ });
}

async function waitForServerConsent(account, expectedConsent) {
  await waitFor(async () => {
    expect((await account.callApi('GET', '/me')).locationConsent).toBe(expectedConsent);
  });
}

function dumpStorage({ adapters: { database }, secureItems }) {
  const tables = database.getAll("SELECT name FROM sqlite_master WHERE type = 'table'");
  const rows = tables.map(({ name }) => database.getAll(`SELECT * FROM ${name}`));
  return JSON.stringify([rows, [...secureItems]]);
}

describe('first use', () => {
  test('offers both choices before the system is asked', async () => {
    const { adapters } = await renderHospitalsTab();

    expect(await screen.findByRole('button', { name: 'Use my location' })).toBeEnabled();
    expect(screen.getByRole('button', { name: 'Choose a region' })).toBeEnabled();
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  test('"Use my location" records the consent and lists nearby hospitals', async () => {
    const { user, account } = await renderHospitalsTab();

    await pressButton(user, 'Use my location');

    expect(await findHospitalCard()).toHaveTextContent(/150 m/);
    await waitForServerConsent(account, true);
  });

  test('"Choose a region" never asks the system', async () => {
    const { user, adapters } = await renderHospitalsTab();

    await pressButton(user, 'Choose a region');
    await pickRegion(user);

    await findHospitalCard();
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });

  test('does not ask the system when the consent could not be recorded', async () => {
    const { user, adapters, backend } = await renderHospitalsTab();
    backend.setSwitch({ type: 'unreachable', method: 'PATCH', path: '/me' });

    await pressButton(user, 'Use my location');

    expect(await screen.findByRole('alert')).toHaveTextContent(/could not connect/);
    expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  });
});

describe('reading the position', () => {
  test('needs the consent as well as the permission', async () => {
    const { adapters } = await renderHospitalsTab({ locationPermission: 'granted' });

    await findFirstUseChoice();

    expect(adapters.location.getPosition).not.toHaveBeenCalled();
  });

  test('needs the permission as well as the consent', async () => {
    const { adapters } = await renderHospitalsTab({ profile: { locationConsent: true } });

    await findFirstUseChoice();

    expect(adapters.location.getPosition).not.toHaveBeenCalled();
  });

  test('does not happen while another tab is showing', async () => {
    const { user, adapters, setAppState } = await renderNearbyHospitals();
    await findHospitalCard();
    await selectTab(user, 'Home');
    adapters.location.getPosition.mockClear();

    await setAppState('active');

    expect(adapters.location.getPosition).not.toHaveBeenCalled();
  });

  test('stops when the permission is revoked in the system settings', async () => {
    const { adapters, device, setAppState } = await renderNearbyHospitals();
    await findHospitalCard();
    adapters.location.getPosition.mockClear();

    device.state.locationPermission = 'blocked';
    await setAppState('active');

    await screen.findByText(/Location is off for Jemok/);
    expect(adapters.location.getPosition).not.toHaveBeenCalled();
  });

  test('sends coordinates rounded to three decimals', async () => {
    const { backend } = await renderNearbyHospitals({ position: PRECISE_POSITION });

    await findHospitalCard();

    expect(listPartnerSearches(backend)[0]).toMatchObject({ lat: '37.541', lng: '126.912' });
  });

  test('leaves no coordinate in the phone’s storage', async () => {
    const { user, device } = await renderNearbyHospitals({ position: PRECISE_POSITION });
    await user.press(await findHospitalCard());
    await pressButton(user, 'Book a visit');
    await user.press(await screen.findByRole('radio', { name: 'Inpatient' }));

    const storage = dumpStorage(device);

    expect(storage).toContain('bookingDraft');
    expect(storage).not.toMatch(/37\.54|126\.91|distanceMeters/);
  });
});

describe('after a refusal', () => {
  async function refuseSystemPrompt() {
    const app = await renderHospitalsTab({ locationPromptResult: 'denied' });
    await pressButton(app.user, 'Use my location');
    await screen.findByText(/Location is off for Jemok/);
    return app;
  }

  test('the consent is withdrawn', async () => {
    const { account } = await refuseSystemPrompt();

    await waitForServerConsent(account, false);
  });

  test('the system is not asked again on foreground or after a restart', async () => {
    const { adapters, setAppState, restartApp } = await refuseSystemPrompt();

    await setAppState('active');
    await selectTab((await restartApp()).user, 'Hospitals');

    await screen.findByRole('heading', { name: 'Choose a region' });
    expect(adapters.location.requestPermission).toHaveBeenCalledTimes(1);
  });

  test('the Settings switch asks again', async () => {
    const { user, device } = await refuseSystemPrompt();
    device.state.locationPromptResult = 'granted';

    await selectTab(user, 'Settings');
    await user.press(await findLocationSwitch());
    await selectTab(user, 'Hospitals');

    expect(await screen.findByRole('button', { name: 'Search area, Near me' })).toBeVisible();
  });
});

describe('Settings', () => {
  test('switching location off ends the nearby search and the consent', async () => {
    const { user, account } = await renderNearbyHospitals();
    await findHospitalCard();

    await selectTab(user, 'Settings');
    await user.press(await findLocationSwitch());
    await selectTab(user, 'Hospitals');

    expect(await screen.findByRole('heading', { name: 'Choose a region' })).toBeVisible();
    await waitForServerConsent(account, false);
  });

  test('switching it off offline applies at once and reaches the server later', async () => {
    const { user, account, setOnline } = await renderNearbyHospitals();
    await selectTab(user, 'Settings');
    await setOnline(false);

    await user.press(await findLocationSwitch());
    expect(await findLocationSwitch()).not.toBeChecked();
    await setOnline(true);

    await waitForServerConsent(account, false);
  });

  test('links to the system settings when location is blocked there', async () => {
    const { user, adapters } = await renderHospitalsTab({ locationPermission: 'blocked' });

    await selectTab(user, 'Settings');
    await pressButton(user, /Open phone settings/);

    expect(adapters.linking.openSettings).toHaveBeenCalledTimes(1);
  });

  test('offers the system prompt when the consent came from another phone', async () => {
    const { user, adapters } = await renderHospitalsTab({ profile: { locationConsent: true } });

    await selectTab(user, 'Settings');
    await pressButton(user, /Allow on this phone/);

    await waitFor(() => expect(adapters.location.requestPermission).toHaveBeenCalledTimes(1));
  });
});
