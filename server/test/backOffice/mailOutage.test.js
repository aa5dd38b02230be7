import { beforeEach, expect, test } from 'vitest';
import { createStaffClient } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const email = 'operator@example.com';
const sendMail = () => Promise.reject(new Error(`Could not reach ${email}`));
const server = useServer({ senders: { sendMail } });

beforeEach(() => server.repositories.staff.insert({ email, partnerId: null }));

/** Requests one code more than the hourly limit allows. */
async function listSignInPages(address) {
  const pages = [];
  for (let count = 0; count < 6; count += 1) {
    const { status, text } = await createStaffClient(server).post('/sign-in', { email: address });
    pages.push({ status, text: text.replaceAll(address, '') });
  }
  return pages;
}

test('a failed sign-in mail is logged without its address', async () => {
  await createStaffClient(server).post('/sign-in', { email });
  await expect.poll(server.readLog).toContain('MAIL_UNAVAILABLE');
  expect(server.readLog()).not.toContain(email);
});

test('a staff address gets the same pages as an unknown one', async () => {
  expect(await listSignInPages(email)).toEqual(await listSignInPages('unknown@example.com'));
});
