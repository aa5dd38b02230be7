import { addToDate, getKoreaDate } from '@jemok/domain/koreaTime.js';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { PAGE_SIZE } from '../../src/repositories/paging.js';
import { createEstimate, createRequest } from '../support/factories.js';
import { connectHubClient } from '../support/hubClient.js';
import { findLinkPath, signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const date = addToDate(getKoreaDate(), { days: 2 });
let hospital, repairShop, victim, operator, hospitalStaff;

beforeEach(async () => {
  [hospital, repairShop] = await server.seedPartners([{}, { type: 'repair', name: '누리공업사' }]);
  victim = await server.signIn();
  operator = await signInStaff(server);
  hospitalStaff = await signInStaff(server, { email: 'desk@example.com', partnerId: hospital.id });
});

function createBooking(overrides) {
  return createRequest(victim, { type: 'hospitalBooking', partnerId: hospital.id, ...overrides });
}

async function answer(request, ...forms) {
  let page;
  for (const form of forms) page = await hospitalStaff.post(`/requests/${request.id}`, form);
  return page;
}

async function getAppRequest() {
  return (await victim.get('/requests')).body.requests[0];
}

const accept = { intent: 'accept' };
const schedule = { intent: 'schedule', date, time: '10:30', note: '신분증을 가져오세요' };

describe('the queue', () => {
  test('pages through pending requests, oldest first', async () => {
    const names = Array.from({ length: PAGE_SIZE + 2 }, (_, index) => `고객${index}`);
    for (const name of names) await createRequest(victim, { details: { name } });
    const firstPage = await operator.get('/requests');
    const secondPage = await operator.get(findLinkPath(firstPage, 'Next page'));
    expect(`${firstPage.text} ${secondPage.text}`.match(/고객\d+/g)).toEqual(names);
  });

  test.each([
    ['type=repair', ['고객2']],
    ['unassigned=1', ['고객2']],
    ['status=accepted', ['고객3']],
  ])('filters by %s', async (query, expectedNames) => {
    await createBooking({ details: { name: '고객1' } });
    await createRequest(victim, { details: { name: '고객2' } });
    await answer(await createBooking({ details: { name: '고객3' } }), accept);
    expect((await operator.get(`/requests?${query}`)).text.match(/고객\d/g)).toEqual(expectedNames);
  });

  test("shows partner staff only their own partner's requests", async () => {
    await createBooking({ details: { name: '고객1' } });
    await createRequest(victim, { partnerId: repairShop.id, details: { name: '고객2' } });
    await createRequest(victim, { details: { name: '고객3' } });
    expect((await hospitalStaff.get('/requests')).text.match(/고객\d/g)).toEqual(['고객1']);
  });
});

describe("a request's page", () => {
  test('shows the consented details and nothing of the accident or the account', async () => {
    const { accidentId } = await createEstimate(victim, { accident: { claimNo: 'CLAIM-77' } });
    const { html } = await operator.get(`/requests/${(await createBooking({ accidentId })).id}`);
    expect(html).toContain('010-1234-5678');
    for (const privateText of [
      'CLAIM-77',
      '한빛손해보험',
      'Grade 12',
      victim.user.email,
      accidentId,
    ]) {
      expect(html).not.toContain(privateText);
    }
  });

  test("shows a customer's markup as text", async () => {
    const request = await createRequest(victim, { details: { damageNotes: '<b>범퍼</b>' } });
    expect((await operator.get(`/requests/${request.id}`)).html).toContain('&lt;b&gt;범퍼');
  });

  test("does not exist for another partner's staff", async () => {
    const request = await createRequest(victim, { partnerId: repairShop.id });
    expect((await hospitalStaff.get(`/requests/${request.id}`)).status).toBe(404);
    expect((await answer(request, accept)).status).toBe(404);
  });

  test('opens for an id that has no UUID version digit', async () => {
    const request = await createBooking({ id: '12345678-1234-0234-0234-123456789abc' });
    expect((await operator.get(`/requests/${request.id}`)).status).toBe(200);
  });

  test('still names a deactivated partner', async () => {
    const request = await createBooking();
    await operator.post(`/partners/${hospital.id}`, { intent: 'deactivate' });
    expect((await operator.get(`/requests/${request.id}`)).text).toContain(hospital.name);
  });
});

describe('answering', () => {
  test('a scheduled time is Korean time, and reaches the app with its note', async () => {
    await answer(await createBooking(), accept, schedule);
    expect(await getAppRequest()).toMatchObject({
      status: 'scheduled',
      scheduledAt: `${date}T01:30:00.000Z`,
      partnerNote: schedule.note,
    });
  });

  test("each change reaches the customer's hub connection", async () => {
    const request = await createBooking();
    const { events } = await connectHubClient(server.url, victim.token);
    await answer(request, accept, schedule, { ...schedule, intent: 'reschedule', time: '15:00' });
    await expect
      .poll(() => events.map(({ status }) => status))
      .toEqual(['accepted', 'scheduled', 'scheduled']);
  });

  test('a scheduled time can be moved', async () => {
    const move = { intent: 'reschedule', date, time: '15:00' };
    await answer(await createBooking(), accept, schedule, move);
    expect((await getAppRequest()).scheduledAt).toBe(`${date}T06:00:00.000Z`);
  });

  test('a scheduled request can be completed', async () => {
    await answer(await createBooking(), accept, schedule, { intent: 'complete' });
    expect((await getAppRequest()).status).toBe('completed');
  });

  test('a decline reaches the app with its reason', async () => {
    await answer(await createBooking(), { intent: 'decline', reason: '병상이 없어요' });
    expect(await getAppRequest()).toMatchObject({
      status: 'declined',
      partnerNote: '병상이 없어요',
    });
  });

  test('a decline without a reason is refused', async () => {
    const page = await answer(await createBooking(), { intent: 'decline', reason: ' ' });
    expect(page.text).toContain('This is required');
    expect((await getAppRequest()).status).toBe('pending');
  });

  test('a past date is refused, and the note stays in the form', async () => {
    const page = await answer(await createBooking(), accept, { ...schedule, date: '2020-01-01' });
    expect(page.text).toContain('Choose today or a later date');
    expect(page.text).toContain(schedule.note);
  });

  test.each([
    ['11:59', 'accepted'],
    ['12:01', 'scheduled'],
  ])("at noon, confirming today's %s leaves the request %s", async (time, expectedStatus) => {
    const today = getKoreaDate();
    const request = await createBooking();
    vi.setSystemTime(`${today}T12:00+09:00`);
    const noonOperator = await signInStaff(server, { email: 'noon@example.com' });
    await noonOperator.post(`/requests/${request.id}`, accept);
    await noonOperator.post(`/requests/${request.id}`, { ...schedule, date: today, time });
    expect((await getAppRequest()).status).toBe(expectedStatus);
  });

  test.each([schedule, { intent: 'complete' }])(
    'a pending request cannot $intent',
    async (form) => {
      expect((await answer(await createBooking(), form)).status).toBe(422);
      expect((await getAppRequest()).status).toBe('pending');
    },
  );

  test('accepting after the customer cancelled shows the current state', async () => {
    const request = await createBooking();
    await victim.post(`/requests/${request.id}/cancel`);
    expect((await answer(request, accept)).text).toMatch(/changed in the meantime.*Cancelled/);
  });

  test('the history says who answered', async () => {
    const request = await createBooking();
    await answer(request, accept);
    const page = await operator.get(`/requests/${request.id}`);
    expect(page.text).toContain('Request accepted desk@example.com');
  });

  test('the audit trail outlives a deleted account and keeps nothing of it', async () => {
    await answer(await createBooking(), accept, schedule);
    await victim.delete('/me');
    expect(
      await server.runSql('select actor_email, subject, request_id from audit_events'),
    ).toEqual(Array(2).fill({ actor_email: 'desk@example.com', subject: null, request_id: null }));
  });
});

describe('a request without a partner', () => {
  test('is offered only active partners of its type', async () => {
    await server.seedPartners([{ type: 'repair', name: '폐업공업사', isActive: false }]);
    const { text } = await operator.get(`/requests/${(await createRequest(victim)).id}/assign`);
    expect(text).toContain(repairShop.name);
    expect(text).not.toMatch(new RegExp(`폐업공업사|${hospital.name}`));
  });

  test('can be assigned, then answered by the operator', async () => {
    const { id } = await createRequest(victim);
    await operator.post(`/requests/${id}/assign`, { partnerId: repairShop.id });
    await operator.post(`/requests/${id}`, accept);
    expect(await getAppRequest()).toMatchObject({
      status: 'accepted',
      partner: { id: repairShop.id },
    });
  });

  test('cannot be accepted', async () => {
    const page = await operator.post(`/requests/${(await createRequest(victim)).id}`, accept);
    expect(page.text).toContain('Assign a partner before accepting');
  });

  test('cannot go to a partner of another type', async () => {
    const { id } = await createRequest(victim);
    const page = await operator.post(`/requests/${id}/assign`, { partnerId: hospital.id });
    expect(page.text).toContain('can’t take this request');
  });

  test('cannot be claimed by partner staff', async () => {
    const { id } = await createRequest(victim);
    const page = await hospitalStaff.post(`/requests/${id}/assign`, { partnerId: repairShop.id });
    expect(page.status).toBe(403);
  });
});

test("a booking's partner cannot be replaced", async () => {
  const [otherHospital] = await server.seedPartners([{}]);
  const { id } = await createBooking();
  await operator.post(`/requests/${id}/assign`, { partnerId: otherHospital.id });
  expect((await getAppRequest()).partner.id).toBe(hospital.id);
});
