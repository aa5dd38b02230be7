// Steps that several tests take. `t` gives the app's texts in the test's language.

export function getButton(page, name) {
  return page.getByRole('button', { name, exact: true });
}

export function getTextbox(page, name) {
  return page.getByRole('textbox', { name, exact: true });
}

/** Screens beneath the top one stay in the DOM, so only visible text counts. */
export function getVisibleText(page, text) {
  return page.getByText(text, { exact: true }).filter({ visible: true });
}

export async function selectTab(page, name) {
  await page.getByRole('tab', { name, exact: true }).click();
}

export async function openFirstAccident(page, t) {
  await page
    .getByRole('button', { name: t('estimate.total') })
    .first()
    .click();
  await page.getByRole('tab', { name: t('accident.tabs.estimate'), exact: true }).waitFor();
}

/** Fills the accident form for today, as a driver with 20% of the fault. */
export async function fillAccidentForm(page, t) {
  await page.getByRole('button', { name: t('accident.date') }).click();
  await page.getByRole('radio', { name: t('accident.today') }).click();
  await page.getByRole('radio', { name: t('accident.roles.driver') }).click();
  await getTextbox(page, t('accident.fault')).fill('20');
  await getTextbox(page, t('accident.insurer')).fill('삼성화재');
}

export async function chooseGrade(page, t, grade) {
  await page.getByRole('button', { name: t('injury.grade') }).click();
  await page.getByRole('radio', { name: t('common.grade', { grade }), exact: true }).click();
}

export async function requestCode(page, t, contact) {
  await getTextbox(page, t('signIn.contactLabel')).fill(contact);
  await getButton(page, t('signIn.sendCode')).click();
  await getTextbox(page, t('signIn.codeLabel')).waitFor();
}
