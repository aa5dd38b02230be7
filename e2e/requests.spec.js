import { expect, test } from './support/fixtures';
import {
  fillRepairForm,
  openRepairForm,
  openRequestsTab,
  sendRequestForm,
} from './support/requestSteps';

test('acceptance 10: a second repair request for an accident is refused with a message', async ({
  page,
  phone,
  account,
  t,
}) => {
  const pendingRequest = await account.createRequest(await account.createAccident(), {
    type: 'repair',
  });
  await openRepairForm({ page, phone, account, t });
  await fillRepairForm({ page, t });

  await sendRequestForm({ page, t }, 'repair');

  await expect(page.getByText(t('errors.DUPLICATE_PENDING_REQUEST'))).toBeVisible();
  expect(await account.listRequests()).toEqual([pendingRequest]);

  await page.getByRole('button', { name: 'View that request' }).click();
  await expect(page.getByText(pendingRequest.details.plateNumber)).toBeVisible();
});

test('"Both" stores a repair and a rental request under one consent', async ({
  page,
  phone,
  account,
  t,
}) => {
  await account.createAccident();
  await openRepairForm({ page, phone, account, t });
  await page.getByRole('radio', { name: 'Both' }).click();
  await fillRepairForm({ page, t });

  await sendRequestForm({ page, t }, 'repair_rental');
  await page.getByRole('button', { name: 'Go to My requests' }).click();

  await expect(page.getByRole('button', { name: /Vehicle repair.*Pending/ })).toBeVisible();
  await expect(page.getByRole('button', { name: /Rental car.*Pending/ })).toBeVisible();
  const [rental, repair] = await account.listRequests();
  expect(rental.consentAt).toBe(repair.consentAt);
});

test('a status change appears in the open app unprompted', async ({
  page,
  phone,
  server,
  account,
  t,
}) => {
  const request = await account.createRequest(await account.createAccident(), { type: 'repair' });
  await openRequestsTab({ page, phone, account, t });
  await expect(page.getByRole('button', { name: /Vehicle repair.*Pending/ })).toBeVisible();

  await server.moveRequest(request.id, { status: 'accepted' });
  await expect(page.getByRole('button', { name: /Vehicle repair.*Accepted/ })).toBeVisible();

  // The refetch on connecting could explain the first change, but only an event explains this one.
  await server.moveRequest(request.id, {
    status: 'scheduled',
    scheduledAt: '2030-01-16T01:30:00.000Z',
  });
  await expect(page.getByRole('button', { name: /Wed 16 Jan, 10:30, Scheduled/ })).toBeVisible();
});

test('a status change made while offline appears after reconnecting', async ({
  page,
  phone,
  server,
  account,
  t,
}) => {
  const request = await account.createRequest(await account.createAccident(), { type: 'repair' });
  await openRequestsTab({ page, phone, account, t });
  await expect(page.getByRole('button', { name: /Vehicle repair.*Pending/ })).toBeVisible();
  await phone.setOnline(false);
  await server.moveRequest(request.id, { status: 'declined' });

  await phone.setOnline(true);

  await expect(page.getByRole('button', { name: /Vehicle repair.*Declined/ })).toBeVisible();
});
