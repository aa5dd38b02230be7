import { buildAccident, buildRequest } from '../../server/test/support/factories';
import { submitRequests } from '../../src/services/requestSubmission';
import { createAccount } from '../support/createAccount';
import { startBackend } from '../support/startBackend';
import { startServices } from '../support/startServices';

const { details: DETAILS } = buildRequest({ type: 'repair' });

async function setUpSubmission() {
  const backend = await startBackend();
  const account = await createAccount(backend);
  const services = await startServices(account);
  const submission = {
    accidentId: services.localAccidents.createAccident(buildAccident()),
    types: ['repair'],
    partner: null,
    details: DETAILS,
    consentAt: new Date().toISOString(),
  };
  const failNextPost = (type) =>
    backend.setSwitch({ type, method: 'POST', path: '/requests', count: 1 });
  return { backend, account, services, submission, failNextPost };
}

test('syncs an unsynced accident before sending its request', async () => {
  const { account, services, submission } = await setUpSubmission();

  await submitRequests(services, submission);

  expect(await account.listRequests()).toMatchObject([{ accidentId: submission.accidentId }]);
});

test('sends no request when the accident cannot be synced', async () => {
  const { backend, services, submission } = await setUpSubmission();
  backend.setSwitch({ type: 500, path: '/accidents' });

  const [{ error }] = await submitRequests(services, submission);

  expect(error.status).toBe(500);
  expect(backend.receivedRequests.map(({ path }) => path)).not.toContain('/requests');
});

test('saves the name and callback number to the account', async () => {
  const { account, services, submission } = await setUpSubmission();

  await submitRequests(services, submission);

  const expectedProfile = { name: DETAILS.name, contactPhone: DETAILS.phone };
  expect(await account.callApi('GET', '/me')).toMatchObject(expectedProfile);
});

test('a retry after a lost response succeeds with the stored request', async () => {
  const { account, services, submission, failNextPost } = await setUpSubmission();
  failNextPost('dropResponse');
  const outcomes = await submitRequests(services, submission);

  const [{ request }] = await submitRequests(services, submission, outcomes);

  expect(outcomes[0].error.code).toBe('NETWORK_ERROR');
  expect(await account.listRequests()).toEqual([request]);
});

test('a retry after a restart does not repeat a request that was accepted meanwhile', async () => {
  const { backend, account, services, submission, failNextPost } = await setUpSubmission();
  failNextPost('dropResponse');
  await submitRequests(services, submission);
  const [storedRequest] = await account.listRequests();
  await backend.moveRequest(storedRequest.id, { status: 'accepted' });

  const restartedServices = await startServices(account, services.device);
  const [{ request }] = await submitRequests(restartedServices, submission);

  expect(request.id).toBe(storedRequest.id);
});

test('changed details after a lost response are refused as a duplicate, not reported as sent', async () => {
  const { services, submission, failNextPost } = await setUpSubmission();
  failNextPost('dropResponse');
  await submitRequests(services, submission);

  const details = { ...DETAILS, plateNumber: '99하9999' };
  const [{ error }] = await submitRequests(services, { ...submission, details });

  expect(error.code).toBe('DUPLICATE_PENDING_REQUEST');
});

test('the same details make a new request once the one whose response was lost is cancelled', async () => {
  const { account, services, submission, failNextPost } = await setUpSubmission();
  failNextPost('dropResponse');
  await submitRequests(services, submission);
  const [storedRequest] = await account.listRequests();
  await account.callApi('POST', `/requests/${storedRequest.id}/cancel`);

  const [{ request }] = await submitRequests(services, submission);

  expect(request.status).toBe('pending');
});

test('a retry of two types sends only the one that failed', async () => {
  const { backend, services, submission, failNextPost } = await setUpSubmission();
  const bothSubmission = { ...submission, types: ['repair', 'rental'] };
  failNextPost(500);
  const outcomes = await submitRequests(services, bothSubmission);
  const previousCallCount = backend.receivedRequests.length;

  const retryOutcomes = await submitRequests(services, bothSubmission, outcomes);

  expect(retryOutcomes.map(({ request }) => request.type)).toEqual(['repair', 'rental']);
  expect(backend.receivedRequests.slice(previousCallCount)).toMatchObject([{ path: '/requests' }]);
});
