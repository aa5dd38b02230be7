import { screen, waitFor } from '@testing-library/react-native';
import { addToDate, getKoreaDate } from '../../domain/koreaTime';
import { fillNewAccident, renderEmptyHome } from '../support/accidentSteps';
import { pressButton } from '../support/appSteps';
import { createTestAccount, renderApp } from '../support/renderApp';

async function renderHomeWithAccident(fields) {
  const account = await createTestAccount();
  const accident = await account.createEstimatedAccident(fields);
  const app = await renderApp({ account });
  await screen.findByText('₩2,364,000');
  return { ...app, accident };
}

test('a failed first load does not claim that there are no accidents', async () => {
  const account = await createTestAccount();
  await renderApp({ account, isOnline: false });

  expect(await screen.findByText('We could not load this')).toBeVisible();
  expect(screen.queryByText('No accidents yet')).toBeNull();
});

test('the app opens to its estimates without a connection', async () => {
  const app = await renderHomeWithAccident();
  await app.setOnline(false);

  await app.restartApp();

  expect(screen.getByText('₩2,364,000')).toBeVisible();
});

test('a card shows the next step of the claim', async () => {
  await renderHomeWithAccident();
  expect(screen.getByLabelText('Step 4 of 4: Send')).toBeVisible();
});

test.each([
  [14, 1],
  [13, 0],
])('%i days after a minor injury, Home shows %i reminders', async (dayCount, expectedCount) => {
  await renderHomeWithAccident({ date: addToDate(getKoreaDate(), { days: -dayCount }) });
  expect(screen.queryAllByText(/Medical certificate due/)).toHaveLength(expectedCount);
});

test('a deadline is added to the calendar as an all-day event', async () => {
  const app = await renderHomeWithAccident();
  await pressButton(app.user, /Medical certificate due in 7 days/);

  await app.user.press((await screen.findAllByRole('button', { name: 'Add to calendar' }))[0]);

  expect(app.adapters.calendar.addEvent).toHaveBeenCalledWith(
    expect.objectContaining({ startAt: addToDate(getKoreaDate(), { days: 7 }), isAllDay: true }),
  );
});

test('returning to the foreground reports an accident deleted on another phone', async () => {
  const app = await renderHomeWithAccident();
  await app.account.callApi('DELETE', `/accidents/${app.accident.id}`);

  await app.setAppState('active');

  expect(await screen.findByText(/was deleted on another phone/)).toBeVisible();
});

test('closing the app during a sync stores the accident once', async () => {
  const app = await renderEmptyHome();
  app.backend.setSwitch({
    type: 'slow',
    method: 'POST',
    path: '/accidents',
    delayMs: 1000,
    count: 1,
  });
  await fillNewAccident(app);
  await pressButton(app.user, 'Save');
  await waitFor(() =>
    expect(app.backend.receivedRequests).toContainEqual(
      expect.objectContaining({ method: 'POST', path: '/accidents' }),
    ),
  );
  app.closeApp();
  await waitFor(async () => expect(await app.account.listAccidents()).toHaveLength(1));

  await app.restartApp();

  await waitFor(() => expect(screen.queryByText(/^Draft/)).toBeNull());
  expect(await app.account.listAccidents()).toMatchObject([{ insurerName: 'Samsung Fire' }]);
});

test('an expired session hides the records', async () => {
  const app = await renderHomeWithAccident();
  await app.backend.expireSessions(app.account.user.id);

  await app.setAppState('active');

  await screen.findByText(/You were signed out/);
  expect(screen.queryByText('₩2,364,000')).toBeNull();
});
