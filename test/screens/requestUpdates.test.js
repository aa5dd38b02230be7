import { waitFor } from '@testing-library/react-native';
import { startRequestHub } from '../../src/services/requestHub';
import { createTestAccount, renderApp } from '../support/renderApp';

jest.mock('../../src/services/requestHub', () => ({ startRequestHub: jest.fn() }));

async function renderSignedInApp() {
  const stopHub = jest.fn();
  startRequestHub.mockReturnValue(stopHub);
  const app = await renderApp({ account: await createTestAccount() });
  await waitFor(() => expect(startRequestHub).toHaveBeenCalledTimes(1));
  return { ...app, stopHub };
}

test('the hub stops when the app unmounts', async () => {
  const { closeApp, stopHub } = await renderSignedInApp();

  closeApp();

  expect(stopHub).toHaveBeenCalledTimes(1);
});

test('the hub stops when the session ends', async () => {
  const { account, backend, setAppState, stopHub } = await renderSignedInApp();

  await backend.expireSessions(account.user.id);
  await setAppState('active');

  await waitFor(() => expect(stopHub).toHaveBeenCalledTimes(1));
  expect(startRequestHub).toHaveBeenCalledTimes(1);
});

test('the hub restarts without a backoff delay when the network returns', async () => {
  const { setOnline } = await renderSignedInApp();
  await setOnline(false);

  await setOnline(true);

  expect(startRequestHub).toHaveBeenCalledTimes(2);
});
