import { findNextDate } from '../../test/support/hospitalData';
import { expect, test } from '../support/hospitalSteps';

test.beforeEach(async ({ phone, server }) => {
  await server.seedDemoData();
  await phone.blockLocation();
});

test('a first booking', async ({ page, phone, account, steps, t, captureScreen }) => {
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await steps.pickRegion('11440');
  await steps.getHospitalCard('새봄신경외과의원').click();
  await steps.pressButton(t('hospitals.book'));
  await captureScreen('booking-start');
  await captureScreen('booking-first-full', { isFullLength: true });

  await steps.pressButton(t('requests.form.review'));
  await expect(page.getByText(t('booking.chooseTime'))).toBeVisible();
  await captureScreen('booking-invalid');
});

test('booking through to the result', async ({ page, phone, account, steps, t, captureScreen }) => {
  await account.callApi('PATCH', '/me', { name: '김민지', contactPhone: '+821012345678' });
  await account.createEstimatedAccident();
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await steps.pickRegion('11440');
  await steps.getHospitalCard('소담한방병원').click();
  await steps.pressButton(t('hospitals.book'));
  await steps.pickDate(findNextDate('sun'));
  await page.getByRole('radio', { name: '10:00–11:00' }).click();
  await steps.pressButton(t('common.back'));
  await steps.pressButton(t('common.back'));

  await steps.getHospitalCard('한울병원').click();
  await steps.pressButton(t('hospitals.book'));
  await expect(page.getByText(t('booking.draftPartlyKept'))).toBeVisible();
  await captureScreen('booking-draft-unavailable');
  await steps.pressButton(t('booking.startOver'));
  await steps.pickDate(findNextDate('wed'));
  await captureScreen('booking');
  await page.getByRole('radio', { name: '10:30–11:30' }).click();
  await captureScreen('booking-full', { isFullLength: true });

  await steps.pressButton(t('requests.form.review'));
  await page.getByRole('checkbox', { name: t('requests.consent.agree') }).click();
  await captureScreen('booking-consent');
  await steps.pressButton(t('requests.consent.submit.hospitalBooking'));
  await expect(page.getByRole('heading', { name: t('requests.result.sentTitle') })).toBeVisible();
  await captureScreen('booking-sent');
});
