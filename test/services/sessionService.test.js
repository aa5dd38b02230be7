import { waitFor } from '@testing-library/react-native';
import { buildAccident } from '../../server/test/support/factories';
import { createAccount } from '../support/createAccount';
import { createTestDevice } from '../support/createTestDevice';
import { startBackend } from '../support/startBackend';
import { startServices } from '../support/startServices';

let backend;
let account;

beforeEach(async () => {
  backend = await startBackend();
  account = await createAccount(backend);
});

async function signIn({ api, session, sync }, email) {
  await api.post('/auth/request', { body: { email } });
  await session.signIn({
    email,
    code: await backend.getLatestCode(email),
    healthDataConsent: true,
  });
  await sync.syncRecords();
}

async function expireSessionWithDraft(services) {
  await backend.expireSessions(account.user.id);
  const id = services.localAccidents.createAccident(buildAccident());
  await services.sync.syncRecords();
  return id;
}

function listStoredRows({ database }) {
  return database.getAll('SELECT key FROM accidents UNION ALL SELECT key FROM user_values');
}

test('a 401 ends the session', async () => {
  const services = await startServices(account);

  await expireSessionWithDraft(services);

  expect(services.sessionStore.getState()).toEqual({
    status: 'signedOut',
    token: null,
    isExpired: true,
  });
});

test('drafts from an expired session are uploaded when the same user signs in', async () => {
  const services = await startServices(account);
  const id = await expireSessionWithDraft(services);

  await signIn(services, account.user.email);

  expect((await services.api.get('/accidents')).accidents).toMatchObject([{ id }]);
});

test('drafts from an expired session are neither shown to another user nor uploaded', async () => {
  const services = await startServices(account);
  await expireSessionWithDraft(services);

  await signIn(services, 'other@example.com');

  expect(services.localAccidents.store.getState()).toEqual({});
  expect((await services.api.get('/accidents')).accidents).toEqual([]);
});

test('signing out offline wipes the phone', async () => {
  await account.createAccident();
  const { session, adapters, device } = await startServices(account);
  backend.setSwitch({ type: 'unreachable' });

  await session.signOut();

  expect(listStoredRows(adapters)).toEqual([]);
  expect(device.secureItems.size).toBe(0);
});

test('signing out revokes the token', async () => {
  const { session } = await startServices(account);

  await session.signOut();

  await waitFor(() => expect(account.listAccidents()).rejects.toThrow('401'));
});

test('a pull that answers after sign-out stores nothing', async () => {
  await account.createAccident();
  const { session, sync, adapters } = await startServices(account);
  backend.setSwitch({ type: 'unreachable', path: '/auth/sign-out' });
  backend.setSwitch({ type: 'slow', method: 'GET', path: '/accidents', delayMs: 300 });
  const slowSync = sync.syncRecords();
  await waitFor(() => expect(backend.receivedRequests.at(-1).path).toBe('/accidents'));

  await session.signOut();
  await slowSync;

  expect(listStoredRows(adapters)).toEqual([]);
});

test('a token that survived a reinstall does not sign in', async () => {
  const device = await createTestDevice();
  await device.adapters.secureStore.setItem('sessionToken', account.token);

  const { sessionStore } = await startServices(account, device);

  expect(sessionStore.getState().status).toBe('signedOut');
});

test('an account deletion whose response was lost still wipes the phone', async () => {
  await account.createAccident();
  const { session, sync, adapters } = await startServices(account);
  backend.setSwitch({ type: 'dropResponse', method: 'DELETE', path: '/me', count: 1 });
  await expect(session.deleteAccount()).rejects.toMatchObject({ code: 'NETWORK_ERROR' });

  await sync.syncRecords();

  expect(listStoredRows(adapters)).toEqual([]);
});

test("a second phone cannot upload a deleted account's records to its successor", async () => {
  const { id } = await account.createAccident();
  const secondPhone = await startServices(account);
  await account.callApi('DELETE', '/me');
  secondPhone.localAccidents.saveFields(id, { faultPct: 40 });
  await secondPhone.sync.syncRecords();

  await signIn(secondPhone, account.user.email);

  expect((await secondPhone.api.get('/accidents')).accidents).toEqual([]);
});

test('an account deletion that failed offline does not cost the drafts at the next 401', async () => {
  const services = await startServices(account);
  services.connectionStore.setState({ isConnected: false });
  backend.setSwitch({ type: 'unreachable', method: 'DELETE', count: 1 });
  await expect(services.session.deleteAccount()).rejects.toMatchObject({ code: 'NETWORK_ERROR' });
  services.connectionStore.setState({ isConnected: true });

  const id = await expireSessionWithDraft(services);

  expect(services.localAccidents.listDrafts()).toMatchObject([{ id }]);
});

test('an unreadable keychain asks for a new sign-in', async () => {
  const device = await createTestDevice();
  device.adapters.secureStore.getItem.mockRejectedValue(new Error('Could not decrypt the value'));

  const { sessionStore } = await startServices(account, device);

  expect(sessionStore.getState().status).toBe('signedOut');
});
