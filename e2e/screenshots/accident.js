import {
  fillAccidentForm,
  getButton,
  getTextbox,
  openFirstAccident,
  selectTab,
} from '../support/appSteps';
import { expect, test } from '../support/fixtures';

test('accident form', async ({ page, phone, account, t, captureScreen }) => {
  await phone.openApp(account);
  await page.getByText(t('home.emptyTitle')).waitFor();
  await getButton(page, t('home.addAccident')).click();
  await getButton(page, t('common.save')).click();
  await page.getByText(t('validation.DATE_REQUIRED')).waitFor();
  await captureScreen('accident-form-errors');

  await page.getByRole('button', { name: t('accident.date') }).click();
  await captureScreen('accident-date');
  await getButton(page, t('common.close')).click();

  await fillAccidentForm(page, t);
  await captureScreen('accident-form', { isFullLength: true });
});

test('injury form', async ({ page, phone, account, t, language, captureScreen }) => {
  await account.createAccident();
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await getButton(page, t('injury.estimate')).click();
  await page.getByRole('alert').waitFor();
  await captureScreen('injury-no-grade');

  await selectTab(page, t('accident.tabs.estimate'));
  await captureScreen('estimate-no-grade');
  await getButton(page, t('estimate.chooseGrade')).click();

  await page.getByRole('button', { name: t('injury.grade') }).click();
  await captureScreen('injury-grade-picker');
  await page.getByRole('searchbox').fill(language === 'ko' ? '목' : 'ankle');
  await captureScreen('injury-grade-search');
  await page
    .getByRole('button', { name: t('common.grade', { grade: 12 }) })
    .first()
    .click();

  await getTextbox(page, t('injury.hospitalDays')).fill('5');
  await getTextbox(page, t('injury.monthlyIncome')).fill('300');
  await getTextbox(page, t('injury.futureCostPerVisit')).fill('50000');
  await page.getByRole('alert').waitFor();
  await captureScreen('injury-form', { isFullLength: true });
});

test('estimate', async ({ page, phone, account, t, captureScreen }) => {
  await account.createEstimatedAccident();
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await captureScreen('estimate');
  await captureScreen('estimate-full', { isFullLength: true });

  await page.getByRole('button', { name: t('claim.deadlinesTitle') }).click();
  await page.getByText(t('claim.countingNote')).waitFor();
  await captureScreen('deadlines', { isFullLength: true });
});

test('estimate with notices', async ({ page, phone, server, account, t, captureScreen }) => {
  await account.createEstimatedAccident({ injury: { grade: 7, monthlyIncome: 2_000_000 } });
  await server.publishRateTable({ version: '2027-01', minMonthlyIncome: 3_400_000 });
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await captureScreen('estimate-notices', { isFullLength: true });
});

test('offer check', async ({ page, phone, account, t, captureScreen }) => {
  await account.createEstimatedAccident({ paidTreatmentAmount: 800_000 });
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await page.getByRole('button', { name: t('offerCheck.title') }).click();
  await getTextbox(page, t('offerCheck.offerAmount')).waitFor();
  await captureScreen('offer-none', { isFullLength: true });

  for (const [position, amount] of Object.entries({
    below: 200_000,
    inside: 1_500_000,
    above: 3_000_000,
  })) {
    await getTextbox(page, t('offerCheck.offerAmount')).fill(String(amount));
    await page.getByText(t('offerCheck.estimate'), { exact: true }).scrollIntoViewIfNeeded();
    await captureScreen(`offer-${position}`);
  }
  await page.getByRole('switch').first().click();
  await captureScreen('offer-ground-off');
});

test('deleting an accident', async ({ page, phone, server, account, t, captureScreen }) => {
  const [hospital] = await server.seedPartners([{ phone: '02-000-0000' }]);
  const accident = await account.createEstimatedAccident();
  await account.createShare(accident);
  const { id } = await account.createRequest(accident, {
    type: 'hospitalBooking',
    partnerId: hospital.id,
  });
  await server.moveRequest(id, { status: 'accepted' });
  await server.moveRequest(id, {
    status: 'scheduled',
    scheduledAt: new Date(Date.now() + 86_400_000).toISOString(),
  });
  await phone.openApp(account);
  await openFirstAccident(page, t);
  await getButton(page, t('accident.editTitle')).click();
  await getButton(page, t('accident.delete')).click();
  await expect(getButton(page, t('accident.deleteConfirm'))).toBeEnabled();
  await captureScreen('accident-delete');
});
