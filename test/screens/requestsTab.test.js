import { screen } from '@testing-library/react-native';
import { createTestAccount, renderApp } from '../support/renderApp';

/** Opens the Requests tab of the older of two accidents. The newer one has a rental request. */
async function renderOlderAccidentTab({ requestType } = {}) {
  const account = await createTestAccount();
  const olderAccident = await account.createAccident({ date: '2026-03-02' });
  const newerAccident = await account.createAccident({ date: '2026-05-01' });
  await account.createRequest(newerAccident, { type: 'rental' });
  if (requestType) await account.createRequest(olderAccident, { type: requestType });

  const app = await renderApp({ account });
  await app.user.press(await screen.findByRole('button', { name: /2 Mar 2026/ }));
  await screen.findByRole('tab', { name: 'Estimate' });
  await app.user.press(screen.getByRole('tab', { name: 'Requests' }));
  return app;
}

test("lists only the accident's own requests", async () => {
  await renderOlderAccidentTab({ requestType: 'repair' });

  expect(await screen.findByRole('button', { name: /^Vehicle repair/ })).toBeVisible();
  expect(screen.queryAllByText('Rental car')).toHaveLength(0);
});

test('says so when the accident has no requests', async () => {
  await renderOlderAccidentTab();

  expect(await screen.findByText('No requests for this accident')).toBeVisible();
});

test('opens a form with this accident selected', async () => {
  const { user } = await renderOlderAccidentTab();

  await user.press(await screen.findByRole('button', { name: 'Repair & rental' }));

  expect(await screen.findByRole('button', { name: 'Accident, 2 Mar 2026' })).toBeVisible();
});
