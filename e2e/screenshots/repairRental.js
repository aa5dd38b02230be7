import { expect, test } from '../support/fixtures';
import { fillRepairForm, openRepairForm, sendRequestForm } from '../support/requestSteps';

function interceptRequestPosts({ page, server }, type, handleRoute) {
  return page.route(`${server.url}/requests`, (route) =>
    route.request().postDataJSON()?.type === type ? handleRoute(route) : route.fallback(),
  );
}

test('no accident', async ({ page, phone, account, t, captureScreen }) => {
  await openRepairForm({ page, phone, account, t });
  await captureScreen('repair-no-accident');
  await page.getByRole('button', { name: t('requests.form.review') }).click();
  await expect(page.getByText(t('requests.accident.addFirst'))).toBeVisible();
  await captureScreen('repair-invalid', { isFullLength: true });
});

test('form, consent and success', async ({ page, phone, account, t, captureScreen }) => {
  await account.createAccident({ date: '2026-03-02', role: 'passenger', faultPct: 0 });
  await account.createAccident();
  await openRepairForm({ page, phone, account, t });
  await page.getByRole('button', { name: new RegExp(`^${t('requests.accident.label')},`) }).click();
  await captureScreen('repair-accident-picker');
  await page.getByRole('dialog').getByRole('radio').first().click();

  await page.getByRole('radio', { name: t('vehicle.services.both') }).click();
  await captureScreen('repair-form');
  await fillRepairForm({ page, t });
  await page
    .getByRole('textbox', { name: t('requests.fields.damageNotes') })
    .fill('뒤 범퍼가 깨지고 트렁크가 닫히지 않아요. 운행은 가능합니다.');
  await page.getByRole('button', { name: t('requests.form.review') }).click();
  await captureScreen('repair-consent');
  const sendButton = page.getByRole('button', { name: t('requests.consent.submit.repair_rental') });
  await sendButton.click();
  await expect(page.getByText(t('requests.consent.agreementRequired'))).toBeInViewport();
  await captureScreen('repair-consent-required');

  await page.getByRole('checkbox', { name: t('requests.consent.agree') }).click();
  await sendButton.click();
  await expect(page.getByRole('heading', { name: t('requests.result.sentTitle') })).toBeVisible();
  await captureScreen('repair-sent');

  await page.getByRole('button', { name: t('requests.result.goToRequests') }).click();
  await page.getByRole('button', { name: t('requests.shortcuts.vehicle') }).click();
  await expect(page.getByText(t('requests.contact.label'))).toBeVisible();
  await captureScreen('repair-known-contact', { isFullLength: true });
});

test('failures', async ({ page, phone, server, account, t, captureScreen }) => {
  await account.createRequest(await account.createAccident(), { type: 'repair' });
  await openRepairForm({ page, phone, account, t });
  await fillRepairForm({ page, t });
  await sendRequestForm({ page, t }, 'repair');
  await expect(page.getByText(t('requests.failure.duplicateTitle'))).toBeVisible();
  await captureScreen('repair-duplicate');

  await page.getByRole('button', { name: t('requests.failure.backToForm') }).click();
  await page.getByRole('radio', { name: t('vehicle.services.rental'), exact: true }).click();
  await interceptRequestPosts({ page, server }, 'rental', (route) => route.abort());
  await sendRequestForm({ page, t }, 'rental');
  await expect(page.getByText(t('requests.failure.title'))).toBeVisible();
  await captureScreen('repair-failed');

  await page.getByRole('button', { name: t('requests.failure.backToForm') }).click();
  await interceptRequestPosts({ page, server }, 'rental', () => {});
  await sendRequestForm({ page, t }, 'rental');
  await captureScreen('repair-sending');
});

test('one of two sent', async ({ page, phone, server, account, t, captureScreen }) => {
  await account.createAccident();
  await interceptRequestPosts({ page, server }, 'rental', (route) => route.abort());
  await openRepairForm({ page, phone, account, t });
  await page.getByRole('radio', { name: t('vehicle.services.both') }).click();
  await fillRepairForm({ page, t });
  await sendRequestForm({ page, t }, 'repair_rental');
  await expect(page.getByText(t('requests.result.partialTitle'))).toBeVisible();
  await captureScreen('repair-partial');
});
