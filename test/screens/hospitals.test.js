import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Dimensions } from 'react-native';
import { pressButton } from '../support/appSteps';
import {
  findHospitalCard,
  pickRegion,
  renderHospitalsTab,
  renderNearbyHospitals,
} from '../support/hospitalSteps';
import { createTestAccount } from '../support/renderApp';

const NEAR_CLINIC = { name: '한울의원', inpatient: false, departments: ['신경외과'] };
const FAR_HOSPITAL = { name: '가온병원', lat: 37.58, outpatient: false, departments: ['정형외과'] };
const partners = [FAR_HOSPITAL, NEAR_CLINIC];

async function waitForListedNames(expectedNames) {
  await waitFor(() => {
    const names = screen.queryAllByText(/(병원|의원)$/).map((name) => name.props.children);
    expect(names).toEqual(expectedNames);
  });
}

function typeSearchText(text) {
  fireEvent.changeText(screen.getByRole('searchbox', { name: 'Name or department' }), text);
}

describe('the list', () => {
  test('is sorted by distance', async () => {
    await renderNearbyHospitals({ partners });

    await waitForListedNames(['한울의원', '가온병원']);
  });

  test('omits inactive hospitals and those without motor insurance', async () => {
    await renderNearbyHospitals({
      partners: [NEAR_CLINIC, { isActive: false }, { acceptsAutoInsurance: false }],
    });

    expect(await screen.findByText('1 hospital accepts motor insurance')).toBeVisible();
  });

  test.each([
    ['Outpatient', '한울의원'],
    ['Inpatient', '가온병원'],
  ])('is narrowed by the %s filter', async (filterName, expectedName) => {
    const { user } = await renderNearbyHospitals({ partners });
    await findHospitalCard('한울의원');

    await user.press(screen.getByRole('checkbox', { name: filterName }));

    await waitForListedNames([expectedName]);
  });

  test.each(['가온', '정형외과', 'ortho'])('is narrowed by a search for "%s"', async (text) => {
    await renderNearbyHospitals({ partners });
    await findHospitalCard('한울의원');

    typeSearchText(text);

    await waitForListedNames(['가온병원']);
  });

  test('offers to clear a search that matches nothing', async () => {
    const { user } = await renderNearbyHospitals({ partners });
    await findHospitalCard('한울의원');
    typeSearchText('없는 이름');

    await pressButton(user, 'Clear search and filters');

    await waitForListedNames(['한울의원', '가온병원']);
  });

  test('offers a retry after a failure', async () => {
    const account = await createTestAccount({ locationConsent: true });
    account.backend.setSwitch({ type: 429, path: '/partners' });
    const { user, backend } = await renderNearbyHospitals({ account });
    await screen.findByText('We could not load this');
    backend.clearSwitches();

    await pressButton(user, 'Retry');

    expect(await findHospitalCard()).toBeVisible();
  });

  test('stays on screen under the offline banner', async () => {
    const { setOnline, setAppState } = await renderNearbyHospitals();
    await findHospitalCard();

    await setOnline(false);
    await setAppState('active');

    expect(await screen.findByText('No connection')).toBeVisible();
    expect(await findHospitalCard()).toBeVisible();
  });
});

describe('paging', () => {
  async function renderFirstPage() {
    const app = await renderNearbyHospitals({ partners: Array(31).fill({}) });
    await screen.findByText('All accept motor insurance');
    return app;
  }

  test('loads the next page at the end of the list', async () => {
    await renderFirstPage();

    fireEvent(screen.getByTestId('hospital-list'), 'endReached');

    expect(await screen.findByText('31 hospitals accept motor insurance')).toBeVisible();
  });

  test('retries a page that failed', async () => {
    const { user, backend } = await renderFirstPage();
    backend.setSwitch({ type: 429, path: '/partners', count: 1 });
    fireEvent(screen.getByTestId('hospital-list'), 'endReached');

    await pressButton(user, 'Retry');

    expect(await screen.findByText('31 hospitals accept motor insurance')).toBeVisible();
  });
});

describe('the map', () => {
  async function renderMap() {
    const app = await renderNearbyHospitals({ partners });
    await pressButton(app.user, 'Map');
    return app;
  }

  test('selects the card of a pressed pin', async () => {
    const { user } = await renderMap();

    await pressButton(user, 'Pin: 가온병원');

    expect(await findHospitalCard('가온병원')).toBeSelected();
  });

  test('selects the pin of a pressed card', async () => {
    const { user } = await renderMap();

    await user.press(await findHospitalCard('가온병원'));

    expect(screen.getByRole('button', { name: 'Pin: 가온병원' })).toBeSelected();
  });

  test('selects the pin of the card that a swipe brings into view', async () => {
    await renderMap();

    fireEvent(screen.getByTestId('hospital-carousel'), 'momentumScrollEnd', {
      nativeEvent: { contentOffset: { x: Dimensions.get('window').width } },
    });

    expect(screen.getByRole('button', { name: 'Pin: 가온병원' })).toBeSelected();
  });

  test('opens the hospital of the selected card', async () => {
    const { user } = await renderMap();

    await user.press(await findHospitalCard('한울의원'));

    expect(await screen.findByRole('heading', { name: '한울의원' })).toBeVisible();
  });

  test('counts the hospitals that have no coordinates', async () => {
    const { user } = await renderHospitalsTab({
      locationPermission: 'denied',
      partners: [NEAR_CLINIC, { lat: null, lng: null }],
    });
    await pickRegion(user);

    await pressButton(user, 'Map');

    expect(screen.getByText('1 more in the list')).toBeVisible();
  });

  test('is not offered on a phone without one, whose list is complete', async () => {
    await renderNearbyHospitals({ partners, isMapAvailable: false });

    await waitForListedNames(['한울의원', '가온병원']);
    expect(screen.queryByRole('button', { name: 'Map' })).toBeNull();
  });
});
