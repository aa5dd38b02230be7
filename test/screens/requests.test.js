import { screen } from '@testing-library/react-native';
import { createTestAccount } from '../support/renderApp';
import { renderRequestsTab } from '../support/requestFlow';

const GET_REQUESTS = { method: 'GET', path: '/requests' };

async function createAccountWithRepair() {
  const account = await createTestAccount();
  const accident = await account.createAccident({ date: '2026-03-02' });
  return { account, accident, request: await account.createRequest(accident, { type: 'repair' }) };
}

function findRepairCard(status) {
  return screen.findByRole('button', { name: new RegExp(`^Vehicle repair.*${status}$`) });
}

async function renderPendingRepair() {
  const { account, request } = await createAccountWithRepair();
  const app = await renderRequestsTab(account);
  await findRepairCard('Pending');
  return { ...app, request };
}

async function cancelRequest(user) {
  await user.press(screen.getByRole('button', { name: 'Cancel request' }));
  await user.press(screen.getByRole('button', { name: 'Yes, cancel it' }));
}

describe('the list', () => {
  test('says so when there are no requests', async () => {
    await renderRequestsTab(await createTestAccount());

    expect(await screen.findByRole('heading', { name: 'No requests yet' })).toBeVisible();
  });

  test('shows a skeleton and not the empty state while loading', async () => {
    const account = await createTestAccount();
    account.backend.setSwitch({ type: 'slow', ...GET_REQUESTS });

    await renderRequestsTab(account);

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeOnTheScreen();
    expect(screen.queryByText('No requests yet')).toBeNull();
  });

  test('offers Retry after a failed load', async () => {
    const { account } = await createAccountWithRepair();
    account.backend.setSwitch({ type: 500, ...GET_REQUESTS });
    const { user, backend } = await renderRequestsTab(account);
    const retryButton = await screen.findByRole('button', { name: 'Retry' });

    backend.clearSwitches();
    await user.press(retryButton);

    expect(await findRepairCard('Pending')).toBeVisible();
  });

  test('marks cached requests as out of date when a refetch fails', async () => {
    const { backend, setAppState } = await renderPendingRepair();
    backend.setSwitch({ type: 500, ...GET_REQUESTS });

    await setAppState('active');

    expect(await screen.findByText('This may be out of date')).toBeVisible();
  });

  test('puts open requests above closed ones', async () => {
    const { account, accident } = await createAccountWithRepair();
    const rental = await account.createRequest(accident, { type: 'rental' });
    await account.backend.moveRequest(rental.id, { status: 'declined' });

    await renderRequestsTab(account);

    await findRepairCard('Pending');
    expect(screen.root).toHaveTextContent(/In progressVehicle repair.*EarlierRental car/);
  });

  test('names the accident when the user has several', async () => {
    const { account } = await createAccountWithRepair();
    await account.createAccident({ date: '2026-05-01' });

    await renderRequestsTab(account);

    expect(await findRepairCard('2 Mar 2026, Pending')).toBeVisible();
  });

  test('shows the banner and the stored requests after an offline restart', async () => {
    const { setOnline, restartApp } = await renderPendingRepair();
    await setOnline(false);

    const { user } = await restartApp();
    await user.press(await screen.findByRole('tab', { name: 'Requests' }));

    expect(await findRepairCard('Pending')).toBeVisible();
    expect(screen.getByText('No connection')).toBeVisible();
  });
});

describe('cancelling', () => {
  test('cancels a pending request after a confirmation', async () => {
    const { user, account } = await renderPendingRepair();

    await cancelRequest(user);

    await findRepairCard('Cancelled');
    expect(await account.listRequests()).toMatchObject([{ status: 'cancelled' }]);
  });

  test('is not offered once the request is accepted', async () => {
    const { backend, request } = await renderPendingRepair();

    await backend.moveRequest(request.id, { status: 'accepted' });

    await findRepairCard('Accepted');
    expect(screen.queryByRole('button', { name: 'Cancel request' })).toBeNull();
  });

  test('is withdrawn when the answer arrives while the confirmation is open', async () => {
    const { user, backend, request } = await renderPendingRepair();
    await user.press(screen.getByRole('button', { name: 'Cancel request' }));

    await backend.moveRequest(request.id, { status: 'accepted' });

    expect(await screen.findByText(/already been answered/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Yes, cancel it' })).toBeDisabled();
  });

  test('explains a refusal when the partner answered first', async () => {
    const { account, request } = await createAccountWithRepair();
    account.backend.setSwitch({ type: 'slow', path: '/requests/*/cancel', delayMs: 1000 });
    const { user, backend } = await renderRequestsTab(account);
    await findRepairCard('Pending');

    await cancelRequest(user);
    await backend.moveRequest(request.id, { status: 'accepted' });

    expect(await screen.findByRole('alert')).toHaveTextContent(/already been answered/);
  });

  test('shows the request as cancelled when only the response was lost', async () => {
    const { user, backend } = await renderPendingRepair();
    backend.setSwitch({ type: 'dropResponse', path: '/requests/*/cancel' });

    await cancelRequest(user);

    await findRepairCard('Cancelled');
    expect(screen.queryByText('Cancel this request?')).toBeNull();
  });
});

describe('live status', () => {
  test("announces the partner's answer", async () => {
    const { backend, request } = await renderPendingRepair();
    await backend.moveRequest(request.id, { status: 'accepted' });
    await findRepairCard('Accepted');

    await backend.moveRequest(request.id, {
      status: 'scheduled',
      scheduledAt: '2030-01-16T01:30:00.000Z',
    });

    expect(await screen.findByText('Vehicle repair: your time is confirmed')).toBeVisible();
  });

  test('shows a change that was made while the hub was disconnected', async () => {
    const { backend, request } = await renderPendingRepair();

    backend.disconnectHubClients();
    await backend.moveRequest(request.id, { status: 'declined' });

    expect(await findRepairCard('Declined')).toBeVisible();
  });

  test('signs the user out when the hub refuses an ended session', async () => {
    const { backend, account } = await renderPendingRepair();

    await backend.expireSessions(account.user.id);
    backend.disconnectHubClients();

    expect(await screen.findByLabelText('Phone number or e-mail')).toBeVisible();
  });
});
