import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { pressButton, selectTab } from '../support/appSteps';
import { addCleanup } from '../support/cleanups';
import {
  findHospitalCard,
  listPartnerSearches,
  pickRegion,
  renderHospitalsTab,
  renderNearbyHospitals,
} from '../support/hospitalSteps';

const TOKYO_POSITION = { lat: 35.681, lng: 139.767 };

function findRegionSearch() {
  return screen.findByRole('searchbox', { name: 'Search city or district' });
}

describe('the region picker takes over', () => {
  test.each(['denied', 'blocked'])('when the permission is %s', async (locationPermission) => {
    await renderHospitalsTab({ locationPermission });

    expect(await findRegionSearch()).toBeVisible();
    expect(screen.getByText(/Location is off for Jemok/)).toBeVisible();
  });

  test('when location services are off', async () => {
    await renderNearbyHospitals({ position: null });

    expect(await findRegionSearch()).toBeVisible();
    expect(screen.getByText(/location may be switched off/)).toBeVisible();
  });

  test('outside Korea, without sending the position', async () => {
    const { backend } = await renderNearbyHospitals({ position: TOKYO_POSITION });

    expect(await screen.findByText(/outside Korea/)).toBeVisible();
    expect(listPartnerSearches(backend)).toEqual([]);
  });

  test('when there is no fix within 8 seconds', async () => {
    const { user, adapters } = await renderHospitalsTab();
    adapters.location.getPosition.mockReturnValue(new Promise(() => {}));
    jest.useFakeTimers({ advanceTimers: true, doNotFake: ['nextTick', 'setImmediate'] });
    addCleanup(() => jest.useRealTimers());
    await pressButton(user, 'Use my location');
    await screen.findByText('Locating you…');
    await waitFor(() => expect(adapters.location.getPosition).toHaveBeenCalled());

    await act(() => jest.advanceTimersByTimeAsync(8100));

    expect(screen.getByText(/took too long/)).toBeVisible();
  });

  test('with the remembered region, saying why', async () => {
    const { user } = await renderNearbyHospitals({ position: null });
    await pickRegion(user);

    await pressButton(user, /^Search area/);
    await pressButton(user, /^Use my location/);

    expect(await screen.findByText(/the region you chose last/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Search area, Seoul · Mapo-gu' })).toBeVisible();
  });
});

test('"Use my location" tries again after a failure', async () => {
  const { user, device } = await renderNearbyHospitals({ position: null });
  await findRegionSearch();
  device.state.position = { lat: 37.555, lng: 126.924 };

  await pressButton(user, /^Use my location/);

  expect(await screen.findByRole('button', { name: 'Search area, Near me' })).toBeVisible();
});

test('a region can be chosen while location is on', async () => {
  const { user, backend } = await renderNearbyHospitals();

  await pressButton(user, 'Search area, Near me');
  await pickRegion(user, 'Busan', 'All of Busan');

  await screen.findByText('No hospitals listed in Busan yet');
  expect(listPartnerSearches(backend).at(-1)).toEqual({
    type: 'hospital',
    region: '26',
    limit: '30',
    offset: '0',
  });
});

test.each(['마포', 'mapo'])('searching for "%s" finds Mapo-gu', async (query) => {
  const { user } = await renderHospitalsTab({ locationPermission: 'denied' });

  fireEvent.changeText(await findRegionSearch(), query);
  await pressButton(user, 'Seoul · Mapo-gu');

  expect(await findHospitalCard()).toBeVisible();
});

test('the chosen region is remembered after a restart', async () => {
  const { user, restartApp } = await renderHospitalsTab({ locationPermission: 'denied' });
  await pickRegion(user);
  await findHospitalCard();

  await selectTab((await restartApp()).user, 'Hospitals');

  expect(await screen.findByRole('button', { name: 'Search area, Seoul · Mapo-gu' })).toBeVisible();
});

test('a region’s list is in name order and shows no distance', async () => {
  const partners = [{ name: '한울병원' }, { name: '가온병원' }];
  const { user } = await renderHospitalsTab({ locationPermission: 'denied', partners });

  await pickRegion(user);

  const names = await screen.findAllByText(/병원$/);
  expect(names.map((name) => name.props.children)).toEqual(['가온병원', '한울병원']);
  expect(screen.queryByText(/\d k?m$/)).toBeNull();
});

test('an empty district offers its whole province', async () => {
  const { user } = await renderHospitalsTab({ locationPermission: 'denied' });
  await pickRegion(user, 'Seoul', 'Gangnam-gu');

  await pressButton(user, 'Search all of Seoul');

  expect(await findHospitalCard()).toHaveTextContent(/Mapo-gu/);
});
