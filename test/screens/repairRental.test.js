import { screen } from '@testing-library/react-native';
import { pressButton } from '../support/appSteps';
import { createTestAccount } from '../support/renderApp';
import {
  agreeAndSend,
  openConsentSheet,
  openRepairForm,
  renderFilledRepairForm,
} from '../support/requestFlow';

const POST_REQUESTS = { method: 'POST', path: '/requests' };

async function renderForm({ service = 'Repair', pendingType, valuesByLabel } = {}) {
  const account = await createTestAccount({ name: '김민지', contactPhone: '+821012345678' });
  const accident = await account.createAccident({ faultPct: 30 });
  if (pendingType) await account.createRequest(accident, { type: pendingType });
  const app = await renderFilledRepairForm(account, valuesByLabel);
  await app.user.press(screen.getByRole('radio', { name: service }));
  return app;
}

async function sendForm(user, buttonName = 'Request repair') {
  await openConsentSheet(user);
  await agreeAndSend(user, buttonName);
}

function findHeading(name) {
  return screen.findByRole('heading', { name });
}

describe('the form', () => {
  test('tells a user who is not renting about the 35% cash alternative', async () => {
    await renderForm({ service: 'Repair' });

    expect(screen.getByText(/insurer pays you 35% of the usual rental rate/)).toBeVisible();
  });

  test("tells a user who is renting the day limits and the accident's fault share", async () => {
    await renderForm({ service: 'Rental' });

    expect(screen.getByText(/up to 25 days: 30 for a very long repair, 10 for/)).toBeVisible();
    expect(screen.getByText(/30% for this accident/)).toBeVisible();
  });

  test('requires the plate number', async () => {
    const { user } = await renderForm({ valuesByLabel: { 'Plate number': ' ' } });

    await user.press(screen.getByRole('button', { name: 'Review and send' }));

    expect(await screen.findByText('Please fill this in.')).toBeVisible();
  });

  test('keeps what was typed when the user leaves and returns', async () => {
    const { user } = await renderForm();

    await user.press(screen.getByRole('button', { name: 'Back' }));
    await openRepairForm(user);

    expect(screen.getByLabelText('Vehicle model')).toHaveDisplayValue('Sonata');
  });

  test('starts empty after a request was sent', async () => {
    const { user } = await renderForm();
    await sendForm(user);

    await user.press(await screen.findByRole('button', { name: 'Go to My requests' }));
    await openRepairForm(user);

    expect(screen.getByLabelText('Vehicle model')).toHaveDisplayValue('');
  });
});

describe('a failure', () => {
  test('keeps the form', async () => {
    const { user, backend } = await renderForm();
    backend.setSwitch({ type: 500, ...POST_REQUESTS });
    await sendForm(user);

    await user.press(await screen.findByRole('button', { name: 'Back to the form' }));

    expect(screen.getByLabelText('Plate number')).toHaveDisplayValue('123가 4567');
  });

  test.each(['dropResponse', 'captivePortal', 500, 429])(
    'of type %s can be retried, and stores one request',
    async (type) => {
      const { user, backend, account } = await renderForm();
      backend.setSwitch({ type, ...POST_REQUESTS, count: 1 });
      await sendForm(user);

      await user.press(await screen.findByRole('button', { name: 'Retry' }));

      await findHeading('Request sent');
      expect(await account.listRequests()).toHaveLength(1);
    },
  );

  test('while offline is reported and never queued', async () => {
    const { user, account, setOnline } = await renderForm();
    await setOnline(false);
    await sendForm(user);
    await findHeading('Not sent yet');

    await setOnline(true);

    expect(await account.listRequests()).toEqual([]);
  });
});

describe('a duplicate', () => {
  test('is refused with a message and no Retry', async () => {
    const { user } = await renderForm({ pendingType: 'repair' });

    await sendForm(user);

    expect(await screen.findByText(/already have a pending request of this type/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
  });

  test('links to the existing request', async () => {
    const { user } = await renderForm({ pendingType: 'repair' });
    await sendForm(user);

    await user.press(await screen.findByRole('button', { name: 'View that request' }));

    await findHeading('What was shared');
    expect(screen.getByText('12가3456')).toBeVisible();
  });
});

describe('"Both"', () => {
  test('makes two requests under one consent', async () => {
    const { user, account } = await renderForm({ service: 'Both' });

    await sendForm(user, 'Request both');

    await findHeading('Request sent');
    const [rental, repair] = await account.listRequests();
    expect([repair.type, rental.type]).toEqual(['repair', 'rental']);
    expect(rental.consentAt).toBe(repair.consentAt);
  });

  test('says which request is a duplicate and sends the other', async () => {
    const { user, account } = await renderForm({ service: 'Both', pendingType: 'rental' });

    await sendForm(user, 'Request both');

    await findHeading('One of two requests was sent');
    expect(screen.root).toHaveTextContent(/Rental carYou already have a pending request/);
    expect(await account.listRequests()).toMatchObject([{ type: 'repair' }, { type: 'rental' }]);
  });

  test('says which request failed', async () => {
    const { user, backend } = await renderForm({ service: 'Both' });
    backend.setSwitch({ type: 500, ...POST_REQUESTS, count: 1 });

    await sendForm(user, 'Request both');

    expect(await screen.findByRole('alert')).toHaveTextContent(/^Vehicle repair/);
  });

  test('sends only the failed request on Retry', async () => {
    const { user, backend } = await renderForm({ service: 'Both' });
    backend.setSwitch({ type: 500, ...POST_REQUESTS, count: 1 });
    await sendForm(user, 'Request both');

    await user.press(await screen.findByRole('button', { name: 'Retry' }));

    await findHeading('Request sent');
    const posts = backend.receivedRequests.filter(
      ({ method, path }) => method === 'POST' && path === '/requests',
    );
    expect(posts).toHaveLength(3);
  });
});

test('a draft stays with its accident when a newer one is added', async () => {
  const account = await createTestAccount();
  await account.createAccident({ date: '2026-03-02' });
  const app = await renderFilledRepairForm(account);
  await account.createAccident({ date: '2026-06-01' });

  const { user } = await app.restartApp();
  await screen.findByText('1 Jun 2026');
  await pressButton(user, 'Repair & rental');

  expect(await screen.findByRole('button', { name: 'Accident, 2 Mar 2026' })).toBeVisible();
});
