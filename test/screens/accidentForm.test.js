import { screen, waitFor } from '@testing-library/react-native';
import { addToDate, getKoreaDate } from '../../domain/koreaTime';
import { formatDate } from '../../domain/dateText';
import { fillNewAccident, renderAccident, renderEmptyHome } from '../support/accidentSteps';
import { pressButton, typeInto } from '../support/appSteps';

async function openDeleteSheet(app) {
  await pressButton(app.user, 'Edit accident');
  await pressButton(app.user, 'Delete accident');
}

test('saving an empty form names each missing field', async () => {
  const app = await renderEmptyHome();
  await pressButton(app.user, 'Add accident');

  await pressButton(app.user, 'Save');

  expect(await screen.findAllByRole('alert')).toHaveLength(3);
});

test("the fault share is echoed with the other party's", async () => {
  const { user } = await renderEmptyHome();
  await pressButton(user, 'Add accident');
  typeInto('Your share of fault', '20');
  expect(await screen.findByText('You 20 : other party 80')).toBeVisible();
});

test('the calendar offers no day after today', async () => {
  const app = await renderEmptyHome();
  await pressButton(app.user, 'Add accident');
  await pressButton(app.user, /^Accident date/);

  const name = formatDate(addToDate(getKoreaDate(), { days: 1 }), 'en', 'weekdayDate');
  expect(screen.queryByRole('button', { name, disabled: false })).toBeNull();
});

test('a description over the limit is refused without being cut', async () => {
  const app = await renderEmptyHome();
  await fillNewAccident(app);
  typeInto('What happened', '가'.repeat(1001));

  await pressButton(app.user, 'Save');

  expect(await screen.findByText('Use at most 1,000 characters.')).toBeVisible();
  expect(screen.getByLabelText('What happened')).toHaveDisplayValue('가'.repeat(1001));
});

test('typed values survive closing the app', async () => {
  const app = await renderEmptyHome();
  await pressButton(app.user, 'Add accident');
  typeInto('What happened', 'Hit from behind');

  const { user } = await app.restartApp();
  await pressButton(user, 'Add accident');

  expect(screen.getByLabelText('What happened')).toHaveDisplayValue('Hit from behind');
});

test('restored values can be discarded', async () => {
  const app = await renderEmptyHome();
  await pressButton(app.user, 'Add accident');
  typeInto('What happened', 'Hit from behind');
  const restartedApp = await app.restartApp();
  await pressButton(restartedApp.user, 'Add accident');

  await pressButton(restartedApp.user, 'Discard what I typed');

  expect(screen.getByLabelText('What happened')).toHaveDisplayValue('');
});

test('an edit reaches the server', async () => {
  const app = await renderAccident();
  await pressButton(app.user, 'Edit accident');
  typeInto('Claim number', ' 2027-001 ');

  await pressButton(app.user, 'Save');

  await waitFor(async () =>
    expect(await app.account.listAccidents()).toMatchObject([{ claimNo: '2027-001' }]),
  );
});

test('deleting lists the live link and the open request', async () => {
  const app = await renderAccident({ injury: {} });
  await app.account.createShare(app.accident);
  await app.account.createRequest(app.accident, { type: 'repair' });

  await openDeleteSheet(app);

  expect(await screen.findByText(/The live insurer link/)).toBeVisible();
  expect(screen.getByText(/Your open request/)).toBeVisible();
});

test('deleting says to call about a confirmed appointment', async () => {
  const app = await renderAccident();
  const [hospital] = await app.backend.seedPartners([{}]);
  const { id } = await app.account.createRequest(app.accident, {
    type: 'hospitalBooking',
    partnerId: hospital.id,
  });
  await app.backend.moveRequest(id, { status: 'accepted' });
  await app.backend.moveRequest(id, { status: 'scheduled', scheduledAt: '2099-01-01T01:00:00Z' });

  await openDeleteSheet(app);

  expect(await screen.findByText(/Call them if you want to cancel it/)).toBeVisible();
});

test('a confirmed deletion returns to an empty Home', async () => {
  const app = await renderAccident();
  await openDeleteSheet(app);

  await app.user.press(await screen.findByRole('button', { name: 'Delete', disabled: false }));

  expect(await screen.findByText('No accidents yet')).toBeVisible();
  expect(await app.account.listAccidents()).toEqual([]);
});
