import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { sendConcurrently } from '../support/concurrency.js';
import { buildRequest, createAccident, createRequest } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

async function signInWithAccident() {
  const client = await server.signIn();
  const { id: accidentId } = await createAccident(client);
  const postRequest = (overrides) =>
    client.post('/requests', buildRequest({ accidentId, ...overrides }));
  return { client, postRequest };
}

describe('POST /requests', () => {
  test.each(['repair', 'rental', 'adjuster'])(
    'creates a %s request with no partner',
    async (type) => {
      const { postRequest } = await signInWithAccident();
      const { details, sharedFields } = buildRequest({ type });
      expect(await postRequest({ type })).toMatchObject({
        status: 201,
        body: { type, status: 'pending', partner: null, details, sharedFields },
      });
    },
  );

  test('accepts a plate of any pattern', async () => {
    const { postRequest } = await signInWithAccident();
    const { body } = await postRequest({ details: { plateNumber: '서울 강남 가 1234' } });
    expect(body.details.plateNumber).toBe('서울 강남 가 1234');
  });

  test.each([
    [{ details: { monthlyIncome: 1 } }, 'details.monthlyIncome', 'UNKNOWN_FIELD'],
    [{ details: { injuryGrade: 12 } }, 'details.injuryGrade', 'UNKNOWN_FIELD'],
    [{ type: 'adjuster', details: { lat: 37.5 } }, 'details.lat', 'UNKNOWN_FIELD'],
    [{ details: { name: undefined } }, 'details.name', 'REQUIRED'],
    [{ sharedFields: ['name', 'phone'] }, 'sharedFields', 'DETAILS_MISMATCH'],
    [{ consentAt: undefined }, 'consentAt', 'INVALID'],
    [{ type: 'hospitalBooking' }, 'partnerId', 'INVALID'],
    [{ type: 'towing' }, 'type', 'INVALID'],
  ])('refuses %j', async (overrides, field, code) => {
    const { postRequest } = await signInWithAccident();
    expect((await postRequest(overrides)).body.error.fields).toMatchObject({ [field]: code });
  });

  test('refuses a partner of another type', async () => {
    const { postRequest } = await signInWithAccident();
    const [{ id: partnerId }] = await server.seedPartners([{ type: 'rental' }]);
    expect((await postRequest({ partnerId })).body.error.code).toBe('PARTNER_UNAVAILABLE');
  });

  test('creates one request from concurrent replays of an id', async () => {
    const { postRequest } = await signInWithAccident();
    const id = randomUUID();
    expect(await sendConcurrently(3, () => postRequest({ id }))).toEqual([200, 200, 201]);
  });

  test('refuses a duplicate pending request, and names the existing one', async () => {
    const { postRequest } = await signInWithAccident();
    const { body: request } = await postRequest();
    expect((await postRequest()).body.error).toMatchObject({
      code: 'DUPLICATE_PENDING_REQUEST',
      fields: { requestId: request.id },
    });
  });

  test('lets one of several concurrent duplicates through', async () => {
    const { postRequest } = await signInWithAccident();
    expect(await sendConcurrently(3, () => postRequest())).toEqual([201, 409, 409]);
  });

  test('allows repair and rental side by side', async () => {
    const { postRequest } = await signInWithAccident();
    await postRequest({ type: 'repair' });
    expect((await postRequest({ type: 'rental' })).status).toBe(201);
  });

  test('allows a new request after a decline', async () => {
    const { postRequest } = await signInWithAccident();
    await server.moveRequest((await postRequest()).body.id, { status: 'declined' });
    expect((await postRequest()).status).toBe(201);
  });
});

describe('GET /requests', () => {
  test('lists the newest first', async () => {
    const client = await server.signIn();
    const [older, newer] = [await createRequest(client), await createRequest(client)];
    expect((await client.get('/requests')).body.requests).toEqual([newer, older]);
  });

  test('still names a partner that has been deactivated', async () => {
    const client = await server.signIn();
    const [{ id, name, phone, address }] = await server.seedPartners([{ type: 'repair' }]);
    await createRequest(client, { partnerId: id });
    await server.runSql('update partners set is_active = false');
    const [{ partner }] = (await client.get('/requests')).body.requests;
    expect(partner).toEqual({ id, name, phone, address });
  });
});

describe('POST /requests/:id/cancel', () => {
  test('cancels a pending request', async () => {
    const client = await server.signIn();
    const { id } = await createRequest(client);
    expect((await client.post(`/requests/${id}/cancel`)).body.status).toBe('cancelled');
  });

  test('refuses an accepted request', async () => {
    const client = await server.signIn();
    const { id } = await createRequest(client);
    await server.moveRequest(id, { status: 'accepted' });
    const { body } = await client.post(`/requests/${id}/cancel`);
    expect(body.error.code).toBe('REQUEST_NOT_PENDING');
  });
});
