import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test, vi } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { buildRequest, createAccident } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

const OPEN = { open: '09:00', close: '18:00' };
const weeklyHours = { mon: OPEN, tue: OPEN, wed: OPEN, thu: OPEN, fri: OPEN, sat: OPEN, sun: null };

beforeEach(() => {
  // A Monday.
  vi.setSystemTime('2027-01-11T10:30:00+09:00');
});

async function prepareBooking({ hospital, details } = {}) {
  const client = await server.signIn();
  const [partner] = await server.seedPartners([{ weeklyHours, ...hospital }]);
  const booking = buildRequest({
    id: randomUUID(),
    type: 'hospitalBooking',
    accidentId: (await createAccident(client)).id,
    partnerId: partner.id,
    details,
  });
  return { client, booking };
}

async function bookHospital(options) {
  const { client, booking } = await prepareBooking(options);
  return client.post('/requests', booking);
}

test('a booking without a grade is listed as pending, with what it shared', async () => {
  const { client, booking } = await prepareBooking();
  await client.post('/requests', booking);
  expect((await client.get('/requests')).body.requests).toMatchObject([
    { ...booking, status: 'pending', partner: { name: '가온정형외과의원' } },
  ]);
});

test.each([
  [{ isActive: false }, 'PARTNER_UNAVAILABLE'],
  [{ acceptsAutoInsurance: false }, 'PARTNER_UNAVAILABLE'],
  [{ outpatient: false }, 'CARE_TYPE_NOT_OFFERED'],
])('a hospital with %j gives %s', async (hospital, code) => {
  expect((await bookHospital({ hospital })).body.error.code).toBe(code);
});

test.each([
  ['the next slot today', '2027-01-11', '11:00'],
  ['the last slot of a day', '2027-01-12', '17:00'],
  ['the 60th day', '2027-03-12', '09:00'],
])('accepts %s', async (name, preferredDate, timeSlot) => {
  expect((await bookHospital({ details: { preferredDate, timeSlot } })).status).toBe(201);
});

test.each([
  ['a slot that has begun', '2027-01-11', '10:00'],
  ['closing time', '2027-01-12', '18:00'],
  ['a time between slots', '2027-01-12', '10:30'],
  ['a closed day', '2027-01-17', '10:00'],
  ['the 61st day', '2027-03-13', '09:00'],
])('refuses %s', async (name, preferredDate, timeSlot) => {
  const { body } = await bookHospital({ details: { preferredDate, timeSlot } });
  expect(body.error.code).toBe('TIME_SLOT_UNAVAILABLE');
});

test.each([
  ['14:00', 201],
  ['03:00', 422],
])('with unknown hours, answers %s with %i', async (timeSlot, status) => {
  const response = await bookHospital({ hospital: { weeklyHours: null }, details: { timeSlot } });
  expect(response.status).toBe(status);
});

test('a retry succeeds even after its slot has passed', async () => {
  const { client, booking } = await prepareBooking();
  await client.post('/requests', booking);
  advanceClock({ days: 2 });
  expect((await client.post('/requests', booking)).status).toBe(200);
});
