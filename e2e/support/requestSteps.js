import { getTextbox, selectTab } from './appSteps';

export async function openRequestsTab({ page, phone, account, t }) {
  await phone.openApp(account);
  await selectTab(page, t('common.tabs.Requests'));
}

export async function openRepairForm({ page, phone, account, t }) {
  await openRequestsTab({ page, phone, account, t });
  await page.getByRole('button', { name: t('requests.shortcuts.vehicle') }).click();
}

/** Fills the required fields, for an account that has no name or callback number yet. */
export async function fillRepairForm({ page, t }) {
  const valuesByLabelKey = {
    'requests.fields.vehicleModel': '현대 아반떼',
    'requests.fields.plateNumber': '123가 4567',
    'requests.fields.pickupArea': '마포구 합정동',
    'requests.contact.name': '김민지',
    'requests.contact.phone': '010 1234 5678',
  };
  for (const [labelKey, value] of Object.entries(valuesByLabelKey)) {
    await getTextbox(page, t(labelKey)).fill(value);
  }
}

/** `submitKey` names the consent sheet's button, such as 'repair' or 'hospitalBooking'. */
export async function sendRequestForm({ page, t }, submitKey) {
  await page.getByRole('button', { name: t('requests.form.review') }).click();
  await page.getByRole('checkbox', { name: t('requests.consent.agree') }).click();
  await page.getByRole('button', { name: t(`requests.consent.submit.${submitKey}`) }).click();
}
