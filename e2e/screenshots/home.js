import { addToDate, getKoreaDate } from '../../domain/koreaTime';
import { fillAccidentForm, getButton } from '../support/appSteps';
import { test } from '../support/fixtures';

test('loading', async ({ page, phone, server, account, captureScreen }) => {
  await page.route(`${server.url}/accidents`, () => {});
  await phone.openApp(account);
  await page.getByRole('progressbar').waitFor();
  await captureScreen('home-loading');
});

test('failed first load', async ({ page, phone, server, account, t, captureScreen }) => {
  await page.route(`${server.url}/rate-tables/current`, (route) => route.abort());
  await phone.openApp(account);
  await page.getByText(t('common.loadFailed')).waitFor();
  await captureScreen('home-error');
});

test('empty, then an offline draft', async ({ page, phone, account, t, captureScreen }) => {
  await phone.openApp(account);
  await page.getByText(t('home.emptyTitle')).waitFor();
  await captureScreen('home-empty');

  await phone.setOnline(false);
  await getButton(page, t('home.addAccident')).click();
  await fillAccidentForm(page, t);
  await getButton(page, t('common.save')).click();
  await page.getByText(t('accident.draftNote')).waitFor();
  await getButton(page, t('common.back')).click();
  await page.getByText(t('home.draft')).waitFor();
  await captureScreen('home-offline-draft');
});

test('accidents', async ({ page, phone, account, t, captureScreen }) => {
  await account.createEstimatedAccident();
  await phone.openApp(account);
  await page.getByText(t('estimate.total')).waitFor();
  await captureScreen('home');

  const date = addToDate(getKoreaDate(), { days: -200 });
  const injury = { grade: 1, futureVisits: 300, futureCostPerVisit: 10_000_000 };
  await account.createShare(
    await account.createEstimatedAccident({ date, role: 'pedestrian', injury }),
  );
  await phone.openApp();
  await page.getByText(t('common.grade', { grade: 1 }), { exact: true }).waitFor();
  await captureScreen('home-several', { isFullLength: true });
});
