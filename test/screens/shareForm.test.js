import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { openAccidentTab } from '../support/appSteps';
import { DEFAULT_INJURY } from '../support/createAccount';
import { consentAndShare, findConsentCheckbox, openSendToInsurer } from '../support/sendToInsurer';

const SHARE_PATH = '/accidents/*/share';

async function typeMessage(text) {
  fireEvent.changeText(await screen.findByLabelText('Message'), text);
}

describe('the preview', () => {
  test('shows each line with its arithmetic', async () => {
    await openSendToInsurer();
    await findConsentCheckbox();
    expect(screen.getByText('3,600,000 ÷ 30 × 20 days × 85%')).toBeVisible();
  });

  test('calls the fault share an assumption', async () => {
    await openSendToInsurer();
    expect(await screen.findByText(/An assumption for this calculation/)).toBeVisible();
  });

  test('says that income shows in the basis', async () => {
    await openSendToInsurer();
    expect(await screen.findByText(/Your income does show/)).toBeVisible();
  });

  test('gives way to the grade message when another phone clears the grade', async () => {
    const { account, accident, setAppState } = await openSendToInsurer();
    await findConsentCheckbox();
    const injury = { ...DEFAULT_INJURY, grade: null };
    await account.callApi('PUT', `/accidents/${accident.id}/injury`, injury);
    await setAppState('active');
    expect(await screen.findByRole('heading', { name: 'Choose an injury grade.' })).toBeVisible();
  });

  test('saves a current estimate when it opens', async () => {
    const { account } = await openSendToInsurer(({ account, accident }) =>
      account.callApi('PATCH', `/accidents/${accident.id}`, { faultPct: 50 }),
    );
    await waitFor(async () => {
      expect((await account.listAccidents())[0].latestEstimate.inputs.faultPct).toBe(50);
    });
  });
});

describe('sharing', () => {
  test('without consent, asks for the tick and creates nothing', async () => {
    const { user, listShares } = await openSendToInsurer();
    await user.press(await screen.findByRole('button', { name: 'Create link and share' }));
    expect(await screen.findByText('Tick the box to create the link.')).toBeVisible();
    expect(await listShares()).toEqual([]);
  });

  test('the tick alone creates nothing', async () => {
    const { user, listShares } = await openSendToInsurer();
    await user.press(await findConsentCheckbox());
    expect(await listShares()).toEqual([]);
  });

  test('opens the share sheet with the new link and no personal detail', async () => {
    const { user, adapters, listShares } = await openSendToInsurer();
    await consentAndShare(user);
    await screen.findByText('Link created');
    const [{ url }] = await listShares();
    expect(adapters.share.shareText.mock.calls).toEqual([
      [`Here is my settlement request and how it was calculated.\n${url}`],
    ]);
  });

  test('stores the message and shows it in the frozen page', async () => {
    const { user, listShares } = await openSendToInsurer();
    await typeMessage('  <b>검토 부탁드립니다</b> ');
    await consentAndShare(user);
    expect(await screen.findByText('<b>검토 부탁드립니다</b>')).toBeVisible();
    expect((await listShares())[0].message).toBe('<b>검토 부탁드립니다</b>');
  });

  test('refuses a message of more than 500 characters', async () => {
    const { user, listShares } = await openSendToInsurer();
    await typeMessage('가'.repeat(501));
    await consentAndShare(user);
    expect(await screen.findByText('Use at most 500 characters.')).toBeVisible();
    expect(await listShares()).toEqual([]);
  });

  test("updates the accident's sharedAt on the phone", async () => {
    const { user, device } = await openSendToInsurer();
    await consentAndShare(user);
    await waitFor(() => {
      const [row] = device.adapters.database.getAll('SELECT value FROM accidents');
      expect(JSON.parse(row.value).sharedAt).toEqual(expect.any(String));
    });
  });

  test('points to copying when the share sheet fails', async () => {
    const { user, adapters } = await openSendToInsurer();
    adapters.share.shareText.mockRejectedValue(new Error('No activity found'));
    await consentAndShare(user);
    expect(await screen.findByText(/Copy the link instead/)).toBeVisible();
  });

  test('a restart keeps the message but not the consent', async () => {
    const app = await openSendToInsurer();
    await typeMessage('검토 부탁드립니다');
    await app.user.press(await findConsentCheckbox());
    const { user } = await app.restartApp();
    await openAccidentTab(user, 'Estimate');
    await user.press(await screen.findByRole('button', { name: 'Send to insurer' }));
    expect(await findConsentCheckbox()).not.toBeChecked();
    expect(screen.getByLabelText('Message')).toHaveDisplayValue('검토 부탁드립니다');
  });
});

describe('a failure', () => {
  test('keeps the message, and a retry succeeds', async () => {
    const { user, backend, listShares } = await openSendToInsurer();
    backend.setSwitch({ type: 500, path: SHARE_PATH, count: 1 });
    await typeMessage('검토 부탁드립니다');
    await consentAndShare(user);
    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    await screen.findByText('Link created');
    expect(await listShares()).toMatchObject([{ message: '검토 부탁드립니다' }]);
  });

  test('a retry after a lost response creates no second link', async () => {
    const { user, backend, listShares } = await openSendToInsurer();
    await findConsentCheckbox();
    backend.setSwitch({ type: 'dropResponse', path: SHARE_PATH, count: 1 });
    backend.setSwitch({ type: 429, path: '/accidents/*/shares' });
    await consentAndShare(user);
    await user.press(await screen.findByRole('button', { name: 'Retry' }));
    await screen.findByText('Link created');
    backend.clearSwitches();
    expect(await listShares()).toHaveLength(1);
  });

  test('a link whose response was lost appears once the list loads', async () => {
    const { user, backend } = await openSendToInsurer();
    backend.setSwitch({ type: 'dropResponse', path: SHARE_PATH, count: 1 });
    await consentAndShare(user);
    expect(await screen.findByRole('button', { name: 'Share this link' })).toBeVisible();
  });

  test('offline, the link is refused and not queued', async () => {
    const { user, setOnline, listShares } = await openSendToInsurer();
    await findConsentCheckbox();
    await setOnline(false);
    await consentAndShare(user);
    await screen.findByText(/We could not connect/);
    await setOnline(true);
    await waitFor(() => expect(screen.queryByText('No connection')).toBeNull());
    expect(await listShares()).toEqual([]);
  });

  test('an edit on another phone needs a new consent to the new estimate', async () => {
    const { user, account, accident, listShares } = await openSendToInsurer();
    await user.press(await findConsentCheckbox());
    await account.callApi('PATCH', `/accidents/${accident.id}`, { faultPct: 50 });
    await user.press(screen.getByRole('button', { name: 'Create link and share' }));
    await screen.findByText('Sender 50 : other party 50');
    expect(await findConsentCheckbox()).not.toBeChecked();
    expect(await listShares()).toEqual([]);
  });

  test('a failed load of the links can be retried', async () => {
    const { user, backend } = await openSendToInsurer(({ account }) =>
      account.backend.setSwitch({ type: 429, path: '/accidents/*/shares' }),
    );
    const retryButton = await screen.findByRole('button', { name: 'Retry' });
    backend.clearSwitches();
    await user.press(retryButton);
    expect(await findConsentCheckbox()).toBeVisible();
  });
});
