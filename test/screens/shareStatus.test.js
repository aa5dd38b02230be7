import { screen } from '@testing-library/react-native';
import { getLinkState } from '../../src/screens/SendToInsurer/linkState';
import { consentAndShare, openSendToInsurer } from '../support/sendToInsurer';

/** Opens the screen on an accident with one link. `prepare` also receives that `share`. */
function openSharedAccident(prepare = () => {}) {
  return openSendToInsurer(async ({ account, accident }) => {
    const share = await account.createShare(accident, { message: '검토 부탁드립니다' });
    await prepare({ account, accident, share });
  });
}

const changeFault = ({ account, accident }) =>
  account.callApi('PATCH', `/accidents/${accident.id}`, { faultPct: 50 });

async function confirmRevoke(user) {
  await user.press(await screen.findByRole('button', { name: 'Revoke link' }));
  await user.press(screen.getByRole('button', { name: 'Revoke' }));
}

describe('the status', () => {
  test('a new link is created, not opened and not out of date', async () => {
    await openSharedAccident();
    await screen.findByText('Link created');
    expect(screen.getByText('Not opened')).toBeVisible();
    expect(screen.queryByText('This link is out of date')).toBeNull();
  });

  test('shows when the link was opened, on returning to the app', async () => {
    const { backend, listShares, setAppState } = await openSharedAccident();
    await screen.findByText('Link created');
    const [{ id }] = await listShares();
    await backend.repositories.shares.markViewed(id, new Date('2027-01-12T01:30:00Z'));
    await setAppState('active');
    await screen.findByText('Link opened');
    expect(screen.getByText('12 Jan 2027, 10:30')).toBeVisible();
  });

  test('a cached active link counts as expired from expiresAt', () => {
    const share = { status: 'active', viewedAt: null, expiresAt: '2020-01-01T00:00:00Z' };
    expect(getLinkState(share)).toBe('expired');
  });
});

describe('an active link', () => {
  test('can be copied', async () => {
    const { user, adapters, listShares } = await openSharedAccident();
    await user.press(await screen.findByRole('button', { name: 'Copy link' }));
    expect(adapters.clipboard.copyText).toHaveBeenCalledWith((await listShares())[0].url);
  });

  test('is shared again without creating another', async () => {
    const { user, adapters, listShares } = await openSharedAccident();
    await user.press(await screen.findByRole('button', { name: 'Share this link' }));
    const shares = await listShares();
    expect(shares).toHaveLength(1);
    expect(adapters.share.shareText).toHaveBeenCalledWith(expect.stringContaining(shares[0].url));
  });
});

describe('revoking', () => {
  test('ends the link and removes its actions', async () => {
    const { user, listShares } = await openSharedAccident();
    await confirmRevoke(user);
    await screen.findByText('Link revoked');
    expect(await listShares()).toMatchObject([{ status: 'revoked' }]);
    expect(screen.queryByRole('button', { name: /Copy link|Share this link/ })).toBeNull();
  });

  test('can be declined in the confirmation', async () => {
    const { user, listShares } = await openSharedAccident();
    await user.press(await screen.findByRole('button', { name: 'Revoke link' }));
    await user.press(screen.getByRole('button', { name: 'Keep the current link' }));
    expect(await listShares()).toMatchObject([{ status: 'active' }]);
  });

  test('is not shown as done when the server fails', async () => {
    const { user, backend } = await openSharedAccident();
    backend.setSwitch({ type: 500, method: 'DELETE' });
    await confirmRevoke(user);
    await screen.findByText(/Something went wrong on our side/);
    expect(screen.queryByText('Link revoked')).toBeNull();
  });

  test('is followed by a new link, with the old one listed as earlier', async () => {
    const { user, listShares } = await openSharedAccident(({ account, share }) =>
      account.callApi('DELETE', `/share/${share.id}`),
    );
    await user.press(await screen.findByRole('button', { name: 'Create a new link' }));
    await consentAndShare(user);
    await screen.findByRole('heading', { name: 'Earlier links' });
    expect(screen.getByText('Link revoked')).toBeVisible();
    expect(await listShares()).toMatchObject([{ status: 'active' }, { status: 'revoked' }]);
  });
});

describe('an out-of-date link', () => {
  test('is marked after an edit, and keeps its frozen contents', async () => {
    await openSharedAccident(changeFault);
    await screen.findByText('It still shows ₩2,364,000. Your estimate is now ₩1,665,000.');
    expect(screen.getByText('Sender 20 : other party 80')).toBeVisible();
  });

  test('is marked after new rates are published', async () => {
    await openSharedAccident(({ account }) =>
      account.backend.publishRateTable({ version: '2027-01' }),
    );
    expect(await screen.findByText(/the rates have changed since/)).toBeVisible();
  });

  test('stays active while the form says that it will be replaced', async () => {
    const { user, listShares } = await openSharedAccident(changeFault);
    await user.press(await screen.findByRole('button', { name: 'Send the current estimate' }));
    expect(screen.getByText('This replaces your link')).toBeVisible();
    expect(await listShares()).toMatchObject([{ status: 'active' }]);
  });

  test('is replaced by a link to the current estimate, with the same message', async () => {
    const { user, listShares } = await openSharedAccident(changeFault);
    await user.press(await screen.findByRole('button', { name: 'Send the current estimate' }));
    await consentAndShare(user, 'Replace link and share');
    await screen.findByText('Link created');
    expect(await listShares()).toMatchObject([
      {
        status: 'active',
        message: '검토 부탁드립니다',
        snapshot: { estimate: { total: 1_665_000 } },
      },
      { status: 'revoked' },
    ]);
  });

  test('can be kept after opening the form', async () => {
    const { user } = await openSharedAccident(changeFault);
    await user.press(await screen.findByRole('button', { name: 'Replace link' }));
    await user.press(screen.getByRole('button', { name: 'Keep the current link' }));
    expect(screen.getByText('Link created')).toBeVisible();
  });
});
