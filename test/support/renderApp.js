import { act, render, userEvent } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { storeSession } from '../../dev/storeSession';
import { App } from '../../src/App';
import { addCleanup } from './cleanups';
import { createAccount } from './createAccount';
import { createTestDevice } from './createTestDevice';
import { startBackend } from './startBackend';

const { fetch: nodeFetch } = global.nodeGlobals;

/**
 * The app's fetch. It fails while the device is offline. Once the app closes it hangs, as in a killed
 * process, until the end of the test lets the app's timeout timers clear.
 */
function createAppFetch(device, launch) {
  const testEnd = new Promise((resolve) => addCleanup(resolve));
  async function waitWhileClosed() {
    if (!launch.isClosed) return;
    await testEnd;
    throw new TypeError('The app is closed');
  }
  return async (...parameters) => {
    await waitWhileClosed();
    if (!device.state.isOnline) throw new TypeError('Network request failed');
    return nodeFetch(...parameters).finally(waitWhileClosed);
  };
}

/** Replaces the AppState mock's listener registry, and returns a function that emits a state. */
function mockAppState() {
  const listeners = new Set();
  AppState.currentState = 'active';
  AppState.addEventListener.mockImplementation((type, listener) => {
    if (type === 'change') listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (state) => {
    AppState.currentState = state;
    listeners.forEach((listener) => listener(state));
  };
}

/**
 * Renders <App> against a fake backend. It starts signed in when `account` is given, and on a new
 * backend and device unless those are given. Other options go to `createTestDevice`.
 */
export async function renderApp({ account, backend, device, ...deviceOptions } = {}) {
  backend ??= account?.backend ?? (await startBackend());
  device ??= await createTestDevice(deviceOptions);
  if (account) await storeSession(device.adapters, account);

  const launch = { isClosed: false };
  global.fetch = createAppFetch(device, launch);
  const emitAppState = mockAppState();
  const adapters = { ...device.adapters, apiUrl: backend.url };
  const { unmount } = render(<App adapters={adapters} />);
  // Lets the fonts and the stored session load.
  await act(async () => {});

  function closeApp() {
    if (launch.isClosed) return;
    launch.isClosed = true;
    unmount();
  }
  addCleanup(closeApp);

  return {
    account,
    adapters,
    backend,
    device,
    user: userEvent.setup(),
    setOnline: (isOnline) => act(async () => device.setOnline(isOnline)),
    setAppState: (state) => act(async () => emitAppState(state)),
    closeApp,
    /** Closes the app and starts it again with the same storage. Returns the new launch. */
    async restartApp() {
      closeApp();
      return { ...(await renderApp({ backend, device })), account };
    },
  };
}

/** Starts a fake backend and creates an account on it, to seed before `renderApp({ account })`. */
export async function createTestAccount(profile) {
  return createAccount(await startBackend(), profile);
}
