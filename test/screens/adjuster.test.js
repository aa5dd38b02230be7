import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { createTestAccount, renderApp } from '../support/renderApp';
import { agreeAndSend, openConsentSheet } from '../support/requestFlow';

const MAPO_ADJUSTER = { type: 'adjuster', name: '가온손해사정' };
const GANGNAM_ADJUSTER = {
  type: 'adjuster',
  name: '누리손해사정',
  region: '11680',
  lat: 37.498,
  lng: 127.028,
};

async function openAdjuster({ partners = [GANGNAM_ADJUSTER, MAPO_ADJUSTER], isNearby } = {}) {
  const account = await createTestAccount({
    name: '김민지',
    contactPhone: '+821012345678',
    locationConsent: Boolean(isNearby),
  });
  await account.createAccident({ injury: {} });
  const seededPartners = await account.backend.seedPartners(partners);
  const app = await renderApp({ account, locationPermission: isNearby ? 'granted' : 'denied' });
  await app.user.press(await screen.findByRole('button', { name: /^Adjuster/ }));
  return { ...app, seededPartners };
}

async function chooseMapo(user) {
  for (const name of ['Choose a region', 'Seoul', 'Mapo-gu']) {
    await user.press(await screen.findByRole('button', { name }));
  }
}

async function sendRequest({ user, account }) {
  await openConsentSheet(user);
  await agreeAndSend(user, 'Request consultation');
  await screen.findByRole('heading', { name: 'Request sent' });
  return (await account.listRequests())[0];
}

test('says that the consultation is free and hiring is not', async () => {
  await openAdjuster();
  expect(await screen.findByText('The consultation is free')).toBeVisible();
  expect(screen.getByText(/Hiring one afterwards is not free/)).toBeVisible();
});

describe('the list', () => {
  test('is nearest first, with distances', async () => {
    await openAdjuster({ isNearby: true });
    const options = await screen.findAllByRole('radio', { name: /손해사정/ });
    expect(options[0]).toHaveTextContent(/가온손해사정\d+ m/);
    expect(options[1]).toHaveTextContent(/누리손해사정[\d.]+ km/);
  });

  test("holds only the chosen region's adjusters, without a distance", async () => {
    const { user } = await openAdjuster();
    await chooseMapo(user);
    expect(await screen.findByRole('radio', { name: /손해사정/ })).toHaveTextContent(
      '가온손해사정서울특별시 마포구 가온로 12',
    );
  });

  test('loads a further page', async () => {
    const { user } = await openAdjuster({ partners: Array(4).fill(MAPO_ADJUSTER), isNearby: true });
    await user.press(await screen.findByRole('button', { name: 'Show more adjusters' }));
    await waitFor(() => expect(screen.getAllByRole('radio', { name: /손해사정/ })).toHaveLength(4));
  });

  test('offers the whole province when the district has no adjuster', async () => {
    const { user } = await openAdjuster({ partners: [GANGNAM_ADJUSTER] });
    await chooseMapo(user);
    await user.press(await screen.findByRole('button', { name: 'Search all of Seoul' }));
    expect(await screen.findByRole('radio', { name: /누리손해사정/ })).toBeVisible();
  });

  test('can be retried after a failed load', async () => {
    const { user, backend } = await openAdjuster();
    backend.setSwitch({ type: 429, path: '/partners', count: 1 });
    await chooseMapo(user);
    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    expect(await screen.findByRole('radio', { name: /가온손해사정/ })).toBeVisible();
  });

  test('selects "any" again when the chosen adjuster leaves it', async () => {
    const { user } = await openAdjuster({ isNearby: true });
    await user.press(await screen.findByRole('radio', { name: /누리손해사정/ }));
    for (const name of [/^Search area/, 'Seoul', 'Mapo-gu']) {
      await user.press(await screen.findByRole('button', { name }));
    }
    expect(screen.getByRole('radio', { name: /Any adjuster/ })).toBeChecked();
  });
});

describe('the request', () => {
  test('goes to the chosen adjuster with the contact time and note', async () => {
    const app = await openAdjuster({ isNearby: true });
    await app.user.press(await screen.findByRole('radio', { name: /누리손해사정/ }));
    await app.user.press(screen.getByRole('radio', { name: 'Evening' }));
    fireEvent.changeText(screen.getByLabelText('Note'), '합의금이 적은 것 같아요');
    expect(await sendRequest(app)).toMatchObject({
      type: 'adjuster',
      partnerId: app.seededPartners[0].id,
      details: { contactTime: 'evening', note: '합의금이 적은 것 같아요' },
    });
  });

  test('for any adjuster needs no search area, and shares only the required fields', async () => {
    expect(await sendRequest(await openAdjuster())).toMatchObject({
      partnerId: null,
      sharedFields: ['name', 'phone', 'accidentDate', 'contactTime'],
    });
  });

  test('for any adjuster works when none is listed, and shares the picked region', async () => {
    const app = await openAdjuster({ partners: [GANGNAM_ADJUSTER] });
    await chooseMapo(app.user);
    await screen.findByText(/No adjuster is listed in this area yet/);
    expect(await sendRequest(app)).toMatchObject({ partnerId: null, details: { region: '11440' } });
  });

  test('shares no region with an adjuster whom the user chose', async () => {
    const app = await openAdjuster();
    await chooseMapo(app.user);
    await app.user.press(await screen.findByRole('radio', { name: /가온손해사정/ }));
    expect((await sendRequest(app)).details).not.toHaveProperty('region');
  });

  test('never derives a region from the location', async () => {
    const app = await openAdjuster({ isNearby: true });
    await screen.findByRole('radio', { name: /가온손해사정/ });
    expect((await sendRequest(app)).details).not.toHaveProperty('region');
  });

  test('refuses a note of more than 500 characters', async () => {
    const { user } = await openAdjuster();
    fireEvent.changeText(await screen.findByLabelText('Note'), '가'.repeat(501));
    await user.press(screen.getByRole('button', { name: 'Review and send' }));
    expect(await screen.findByText('Use at most 500 characters.')).toBeVisible();
  });
});
