import { screen, waitFor } from '@testing-library/react-native';
import { createTestAccount } from '../support/renderApp';
import {
  agreeAndSend,
  openConsentSheet,
  openRepairForm,
  renderFilledRepairForm,
  renderRequestsTab,
} from '../support/requestFlow';

const PROFILE = { name: '김민지', contactPhone: '+821012345678' };

async function createAccountWithAccident(profile = PROFILE) {
  const account = await createTestAccount(profile);
  return { account, accident: await account.createAccident({ date: '2026-03-02' }) };
}

async function sendRepairRequest(user) {
  await agreeAndSend(user, 'Request repair');
  await screen.findByRole('heading', { name: 'Request sent' });
}

describe('the consent sheet', () => {
  test('names the recipient and who forwards the request', async () => {
    const { account } = await createAccountWithAccident();
    const { user } = await renderFilledRepairForm(account);

    await openConsentSheet(user);

    expect(screen.getByRole('heading', { name: 'Share these with a repair shop?' })).toBeVisible();
    expect(screen.getByText(/Jemok staff .* forward your request/)).toBeVisible();
  });

  test('shows each field with its value', async () => {
    const { account } = await createAccountWithAccident();
    const { user } = await renderFilledRepairForm(account);

    await openConsentSheet(user);

    for (const [label, value] of [
      ['Name', '김민지'],
      ['Phone', '010-1234-5678'],
      ['Accident date', '2 Mar 2026'],
      ['Vehicle model', 'Sonata'],
      ['Plate number', '123가 4567'],
      ['Pickup area', 'Hapjeong-dong'],
    ]) {
      expect(screen.root).toHaveTextContent(label + value, { exact: false });
    }
  });

  test('cannot send before the user agrees', async () => {
    const { account } = await createAccountWithAccident();
    const { user } = await renderFilledRepairForm(account);
    await openConsentSheet(user);

    await user.press(screen.getByRole('button', { name: 'Request repair' }));

    expect(screen.getByRole('alert')).toHaveTextContent('Tick the box to send your request.');
    expect(await account.listRequests()).toEqual([]);
  });

  test('sends exactly the fields that it showed', async () => {
    const { account } = await createAccountWithAccident();
    const { user } = await renderFilledRepairForm(account, { 'Damage notes': 'Rear bumper' });
    await openConsentSheet(user);

    await sendRepairRequest(user);

    const [{ details }] = await account.listRequests();
    expect(details).toEqual({
      name: '김민지',
      phone: '+821012345678',
      accidentDate: '2026-03-02',
      vehicleModel: 'Sonata',
      plateNumber: '123가 4567',
      pickupArea: 'Hapjeong-dong',
      damageNotes: 'Rear bumper',
    });
  });

  test('leaves out an optional field that the user unticks', async () => {
    const { account } = await createAccountWithAccident();
    const { user } = await renderFilledRepairForm(account, { 'Damage notes': 'Rear bumper' });
    await openConsentSheet(user);

    await user.press(screen.getByRole('checkbox', { name: /Damage notes/ }));
    await sendRepairRequest(user);

    const [{ details }] = await account.listRequests();
    expect(details).not.toHaveProperty('damageNotes');
  });

  test('sends the date that it showed when a sync changes the accident', async () => {
    const { account, accident } = await createAccountWithAccident();
    const { user, setAppState } = await renderFilledRepairForm(account);
    await openConsentSheet(user);
    await account.callApi('PATCH', `/accidents/${accident.id}`, { date: '2026-03-05' });
    await setAppState('active');
    await screen.findByLabelText('Accident, 5 Mar 2026', { includeHiddenElements: true });

    await sendRepairRequest(user);

    expect(await account.listRequests()).toMatchObject([
      { details: { accidentDate: '2026-03-02' } },
    ]);
  });
});

describe('the contact fields', () => {
  test('are asked once and then remembered', async () => {
    const { account } = await createAccountWithAccident({});
    const contact = { Name: '박서준', 'Callback number': '+82 010-9876-5432' };
    const { user } = await renderFilledRepairForm(account, contact);
    await openConsentSheet(user);
    await sendRepairRequest(user);

    await user.press(screen.getByRole('button', { name: 'Go to My requests' }));
    await openRepairForm(user);

    expect(screen.getByRole('button', { name: '박서준' })).toHaveTextContent(/010-9876-5432/);
    expect(screen.queryByLabelText('Callback number')).toBeNull();
  });

  test('can be changed from their summary', async () => {
    const { account } = await createAccountWithAccident();
    const { user } = await renderFilledRepairForm(account);

    await user.press(screen.getByRole('button', { name: 'Change' }));

    expect(screen.getByLabelText('Callback number')).toHaveDisplayValue('010-1234-5678');
  });

  test('refuse a number that cannot be called', async () => {
    const { account } = await createAccountWithAccident({});
    const contact = { Name: '박서준', 'Callback number': '010-12' };
    const { user } = await renderFilledRepairForm(account, contact);

    await user.press(screen.getByRole('button', { name: 'Review and send' }));

    expect(await screen.findByText('Enter a phone number such as 010-1234-5678.')).toBeVisible();
  });
});

describe('the accident field', () => {
  test('sends the request for the accident that the user picks', async () => {
    const { account, accident } = await createAccountWithAccident();
    await account.createAccident({ date: '2026-05-01' });
    const { user } = await renderFilledRepairForm(account);

    await user.press(screen.getByRole('button', { name: 'Accident, 1 May 2026' }));
    await user.press(screen.getByRole('radio', { name: /2 Mar 2026/ }));
    await openConsentSheet(user);
    await sendRepairRequest(user);

    expect(await account.listRequests()).toMatchObject([{ accidentId: accident.id }]);
  });

  test('asks for an accident when there is none', async () => {
    const { user } = await renderRequestsTab(await createTestAccount(PROFILE));
    await openRepairForm(user);

    await user.press(screen.getByRole('button', { name: 'Review and send' }));

    expect(await screen.findByText('Add your accident first.')).toBeVisible();
  });

  test('selects the first accident once there is one, and keeps the form', async () => {
    const account = await createTestAccount(PROFILE);
    const { user, setAppState } = await renderRequestsTab(account);
    await openRepairForm(user);
    await user.paste(screen.getByLabelText('Vehicle model'), 'Sonata');

    await account.createAccident({ date: '2026-03-02' });
    await setAppState('active');

    await waitFor(() => expect(screen.getByLabelText('Accident, 2 Mar 2026')).toBeVisible());
    expect(screen.getByLabelText('Vehicle model')).toHaveDisplayValue('Sonata');
  });
});
