import { waitFor } from '@testing-library/react-native';
import { buildAccident } from '../../server/test/support/factories';
import { createAccount, DEFAULT_INJURY } from '../support/createAccount';
import { startBackend } from '../support/startBackend';
import { startServices } from '../support/startServices';

const CREATE_CALL = { method: 'POST', path: '/accidents' };

let backend;
let account;

beforeEach(async () => {
  backend = await startBackend();
  account = await createAccount(backend);
});

function countCalls({ method, path }) {
  return backend.receivedRequests.filter((call) => call.method === method && call.path === path)
    .length;
}

test('a draft reaches the server with its injury and requested estimate', async () => {
  const { localAccidents, sync } = await startServices(account);
  const id = localAccidents.createAccident(buildAccident());
  localAccidents.saveInjury(id, DEFAULT_INJURY);
  localAccidents.requestEstimate(id);

  await sync.syncRecords();

  const { latestEstimate } = localAccidents.findAccident(id);
  expect(await account.listAccidents()).toMatchObject([
    { id, injury: DEFAULT_INJURY, latestEstimate },
  ]);
  expect(latestEstimate.total).toBe(2_364_000);
});

test('an edit after a lost create response is stored once', async () => {
  const { localAccidents, sync } = await startServices(account);
  backend.setSwitch({ type: 'dropResponse', ...CREATE_CALL, count: 1 });
  const id = localAccidents.createAccident(buildAccident({ faultPct: 10 }));
  await sync.syncRecords();

  localAccidents.saveFields(id, { faultPct: 40 });
  await sync.syncRecords();

  expect(await account.listAccidents()).toMatchObject([{ id, faultPct: 40 }]);
});

test('an edit during a slow save is not overwritten by it', async () => {
  const { localAccidents, sync } = await startServices(account);
  backend.setSwitch({ type: 'slow', ...CREATE_CALL, delayMs: 300 });
  const id = localAccidents.createAccident(buildAccident({ faultPct: 10 }));
  const slowSync = sync.syncRecords();
  await waitFor(() => expect(countCalls(CREATE_CALL)).toBe(1));

  localAccidents.saveFields(id, { faultPct: 40 });
  await slowSync;
  await sync.syncRecords();

  expect(await account.listAccidents()).toMatchObject([{ id, faultPct: 40 }]);
});

test('a captive portal does not count as a successful save', async () => {
  const { localAccidents, sync } = await startServices(account);
  backend.setSwitch({ type: 'captivePortal', ...CREATE_CALL, count: 1 });
  const id = localAccidents.createAccident(buildAccident());

  await sync.syncRecords();
  expect(localAccidents.listDrafts()).toMatchObject([{ id }]);

  await sync.syncRecords();
  expect(await account.listAccidents()).toMatchObject([{ id }]);
});

test.each([409, 500])('a draft that gets %i does not hold back the next one', async (type) => {
  const { localAccidents, sync } = await startServices(account);
  backend.setSwitch({ type, ...CREATE_CALL, count: 1 });
  const failingId = localAccidents.createAccident(buildAccident());
  const passingId = localAccidents.createAccident(buildAccident());

  await sync.syncRecords();

  expect(await account.listAccidents()).toMatchObject([{ id: passingId }]);
  expect(localAccidents.listDrafts()).toMatchObject([{ id: failingId }]);
});

test('a refused draft is stored once it is corrected', async () => {
  const { localAccidents, sync } = await startServices(account);
  const id = localAccidents.createAccident(buildAccident({ date: '2999-01-01' }));
  await sync.syncRecords();
  expect(localAccidents.findAccident(id).sync.errorCode).toBe('INVALID_INPUT');

  localAccidents.saveFields(id, { date: '2026-12-21' });
  await sync.syncRecords();

  expect(await account.listAccidents()).toMatchObject([{ id, date: '2026-12-21' }]);
});

test('a failed sync is retried without being asked', async () => {
  const { localAccidents, sync } = await startServices(account);
  backend.setSwitch({ type: 'unreachable', ...CREATE_CALL, count: 1 });
  const id = localAccidents.createAccident(buildAccident());

  await sync.syncRecords();

  await waitFor(async () => expect(await account.listAccidents()).toMatchObject([{ id }]));
});

test('edits to different fields on two phones are both kept', async () => {
  const { id } = await account.createAccident();
  const { localAccidents, sync } = await startServices(account);
  await account.callApi('PATCH', `/accidents/${id}`, { claimNo: 'A-1' });

  localAccidents.saveFields(id, { faultPct: 40, claimNo: null });
  await sync.syncRecords();

  expect(localAccidents.findAccident(id)).toMatchObject({ faultPct: 40, claimNo: 'A-1' });
});

test('an accident deleted on another phone stays deleted despite a local edit', async () => {
  const { id } = await account.createAccident();
  const { localAccidents, sync } = await startServices(account);
  await account.callApi('DELETE', `/accidents/${id}`);

  localAccidents.saveFields(id, { faultPct: 40 });
  await sync.syncRecords();

  expect(localAccidents.findAccident(id)).toBeNull();
  expect(await account.listAccidents()).toEqual([]);
});

test('a replayed create does not restore an accident deleted on another phone', async () => {
  const { localAccidents, sync } = await startServices(account);
  backend.setSwitch({ type: 'dropResponse', ...CREATE_CALL, count: 1 });
  const id = localAccidents.createAccident(buildAccident());
  await sync.syncRecords();
  await account.callApi('DELETE', `/accidents/${id}`);

  await sync.syncRecords();

  expect(localAccidents.findAccident(id)).toBeNull();
  expect(await account.listAccidents()).toEqual([]);
});

describe('deleteAccident', () => {
  test('deletes a draft that was never sent without the network', async () => {
    const { localAccidents, sync } = await startServices(account);
    backend.setSwitch({ type: 'unreachable' });
    const id = localAccidents.createAccident(buildAccident());

    await sync.deleteAccident(id);

    expect(localAccidents.findAccident(id)).toBeNull();
  });

  test('keeps a synced accident when the server is unreachable', async () => {
    const { id } = await account.createAccident();
    const { localAccidents, sync } = await startServices(account);
    backend.setSwitch({ type: 'unreachable' });

    await expect(sync.deleteAccident(id)).rejects.toMatchObject({ code: 'NETWORK_ERROR' });

    expect(localAccidents.findAccident(id)).toMatchObject({ id });
  });

  test('also deletes the server copy of a draft whose create response was lost', async () => {
    const { localAccidents, sync } = await startServices(account);
    backend.setSwitch({ type: 'dropResponse', ...CREATE_CALL, count: 1 });
    const id = localAccidents.createAccident(buildAccident());
    await sync.syncRecords();

    await sync.deleteAccident(id);

    expect(await account.listAccidents()).toEqual([]);
  });

  test("deletes the accident's typed form values", async () => {
    const { id } = await account.createAccident();
    const { userValues, sync } = await startServices(account);
    userValues.setValue(`injuryDraft:${id}`, { monthlyIncome: '3,000,000' });

    await sync.deleteAccident(id);

    expect(userValues.getValue(`injuryDraft:${id}`)).toBeNull();
  });
});
