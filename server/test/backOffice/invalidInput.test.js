import { expect, test } from 'vitest';
import { formatRateFields } from '../../src/services/rateTableFields.js';
import { createRequest } from '../support/factories.js';
import { createTemplateRow } from '../support/partnerFiles.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();

async function listValidForms() {
  const [{ id: partnerId }] = await server.seedPartners([{ type: 'repair' }]);
  const victim = await server.signIn();
  const pendingRequest = await createRequest(victim);
  const acceptedRequest = await createRequest(victim, { partnerId });
  await server.moveRequest(acceptedRequest.id, { status: 'accepted' });
  const rates = formatRateFields(await server.repositories.rateTables.findCurrent());
  return [
    ['/sign-in', { intent: 'verify', email: 'desk@example.com', code: '123456' }],
    ['/staff', { email: 'desk@example.com' }],
    [`/requests/${pendingRequest.id}/assign`, { partnerId }],
    [`/requests/${pendingRequest.id}`, { intent: 'decline', reason: '휴무' }],
    [
      `/requests/${acceptedRequest.id}`,
      { intent: 'schedule', date: '2020-01-01', time: '10:00', note: '' },
    ],
    [`/partners/${partnerId}`, createTemplateRow()],
    ['/rate-tables/new', { version: '2027-01', source: '약관', ...rates }],
  ];
}

test.each([
  ['an empty', ''],
  ['a NUL', 'a\0b'],
  ['a very long', '9'.repeat(5000)],
  ['an inherited property name as a', 'constructor'],
])('%s value in any form field never causes a server error', async (_, value) => {
  const operator = await signInStaff(server);
  for (const [path, fields] of await listValidForms()) {
    for (const field of Object.keys(fields)) {
      const { status } = await operator.post(path, { ...fields, [field]: value });
      expect(status, `${path} ${field}`).toBeLessThan(500);
    }
  }
});

test('an upload that is not a multipart form is a bad request', async () => {
  const operator = await signInStaff(server);
  const page = await operator.post('/imports', {}, { 'Content-Type': 'multipart/form-data' });
  expect(page.status).toBe(400);
});

test('a form above 64 KB is refused', async () => {
  const operator = await signInStaff(server);
  expect((await operator.post('/staff', { email: 'a'.repeat(70_000) })).status).toBe(413);
});
