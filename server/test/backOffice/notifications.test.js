import { beforeEach, expect, test, vi } from 'vitest';
import { createRequest } from '../support/factories.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const sendMail = vi.fn();
const server = useServer({ senders: { sendMail } });
let partnerId, victim;

beforeEach(async () => {
  sendMail.mockReset().mockResolvedValue();
  [{ id: partnerId }] = await server.seedPartners([{ type: 'repair' }]);
  await server.repositories.staff.insert({ email: 'desk@example.com', partnerId });
  victim = await server.signIn();
});

function waitForMail(subject, to = 'desk@example.com') {
  const mail = expect.objectContaining({ to, subject: expect.stringContaining(subject) });
  return expect.poll(() => sendMail.mock.calls.flat()).toContainEqual(mail);
}

test('a new request mails the staff a link and no personal data', async () => {
  await createRequest(victim, { partnerId });
  await waitForMail('New request');
  const [[{ subject, text }]] = sendMail.mock.calls;
  expect(text).toContain(`${server.url}/back-office/requests`);
  expect(subject + text).not.toMatch(/김하늘|12345678|12가3456|2026-03-02/);
});

test('a cancellation mails the staff', async () => {
  const { id } = await createRequest(victim, { partnerId });
  await victim.post(`/requests/${id}/cancel`);
  await waitForMail('Request cancelled');
});

test('deleting the accident of an open request mails the staff', async () => {
  const { accidentId } = await createRequest(victim, { partnerId });
  await victim.delete(`/accidents/${accidentId}`);
  await waitForMail('Request withdrawn');
});

test('deleting the account of an open request mails the staff', async () => {
  await createRequest(victim, { partnerId });
  await victim.delete('/me');
  await waitForMail('Request withdrawn');
});

test('an assignment mails the staff', async () => {
  const { id } = await createRequest(victim);
  const operator = await signInStaff(server);
  await operator.post(`/requests/${id}/assign`, { partnerId });
  await waitForMail('New request');
});

test("a mail failure loses neither the request nor a colleague's mail", async () => {
  await server.repositories.staff.insert({ email: 'second@example.com', partnerId });
  sendMail.mockRejectedValueOnce(new Error('Mailbox unavailable'));
  await createRequest(victim, { partnerId });
  await waitForMail('New request', 'second@example.com');
  expect((await victim.get('/requests')).body.requests).toHaveLength(1);
});
