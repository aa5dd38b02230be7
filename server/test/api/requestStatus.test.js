import { REQUEST_STATUSES } from '@jemok/domain/requestStatus.js';
import { expect, test } from 'vitest';
import { advanceClock } from '../support/clock.js';
import { createRequest } from '../support/factories.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
const scheduledAt = '2027-01-13T01:30:00.000Z';

async function createAcceptedRequest(partnerNote) {
  const { id } = await createRequest(await server.signIn());
  return server.moveRequest(id, { status: 'accepted', partnerNote });
}

test.each([
  ['pending', ['accepted', 'cancelled', 'declined']],
  ['accepted', ['scheduled']],
  ['scheduled', ['completed', 'scheduled']],
  ['completed', []],
  ['declined', []],
  ['cancelled', []],
])('status %s can move only to %j', async (fromStatus, expectedStatuses) => {
  const { id } = await createRequest(await server.signIn());
  const reachedStatuses = [];
  for (const status of REQUEST_STATUSES) {
    await server.runSql('update service_requests set status = $1', [fromStatus]);
    await server.moveRequest(id, { status, scheduledAt }).then(
      (request) => reachedStatuses.push(request.status),
      (error) => expect(error.code).toBe('INVALID_TRANSITION'),
    );
  }
  expect(reachedStatuses.sort()).toEqual(expectedStatuses);
});

test('scheduling needs a time', async () => {
  const { id } = await createAcceptedRequest();
  await expect(server.moveRequest(id, { status: 'scheduled' })).rejects.toMatchObject({
    fields: { scheduledAt: 'REQUIRED' },
  });
});

test('the confirmed time and the note outlast later transitions', async () => {
  const { id } = await createAcceptedRequest('신분증 지참');
  await server.moveRequest(id, { status: 'scheduled', scheduledAt });
  expect(await server.moveRequest(id, { status: 'completed' })).toMatchObject({
    scheduledAt: new Date(scheduledAt),
    partnerNote: '신분증 지참',
  });
});

test('updatedAt advances even when the clock goes back', async () => {
  const accepted = await createAcceptedRequest();
  advanceClock({ minutes: -1 });
  const scheduled = await server.moveRequest(accepted.id, { status: 'scheduled', scheduledAt });
  expect(scheduled.updatedAt.getTime()).toBeGreaterThan(accepted.updatedAt.getTime());
});

test('a cancel that races an accept has exactly one winner', async () => {
  const client = await server.signIn();
  for (let delayMs = 0; delayMs < 12; delayMs += 1) {
    const { id } = await createRequest(client);
    const [cancellation, acceptance] = await Promise.all([
      client.post(`/requests/${id}/cancel`),
      new Promise((resolve) => setTimeout(resolve, delayMs))
        .then(() => server.moveRequest(id, { status: 'accepted' }))
        .catch((error) => ({ status: error.code })),
    ]);
    const { status } = await server.repositories.serviceRequests.findById(id);
    expect([
      [200, 'INVALID_TRANSITION', 'cancelled'],
      [409, 'accepted', 'accepted'],
    ]).toContainEqual([cancellation.status, acceptance.status, status]);
  }
});
