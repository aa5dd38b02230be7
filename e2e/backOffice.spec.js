import { formatDate } from '../domain/dateText';
import { addToDate, getKoreaDate } from '../domain/koreaTime';
import { getButton, getVisibleText, openFirstAccident } from './support/appSteps';
import { signInStaff } from './support/backOfficeSteps';
import { expect, test } from './support/hospitalSteps';
import { sendRequestForm } from './support/requestSteps';

test('a booking that the hospital schedules shows its confirmed time in the open app', async ({
  page,
  context,
  phone,
  server,
  account,
  steps,
  t,
}) => {
  const [hospital] = await server.seedPartners([{}]);
  const date = addToDate(getKoreaDate(), { days: 2 });
  await account.callApi('PATCH', '/me', { name: '김민지', contactPhone: '010-1234-5678' });
  await account.createAccident();
  await phone.blockLocation();
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await steps.pickRegion(hospital.region);
  await steps.getHospitalCard(hospital.name).click();
  await steps.pressButton('Book a visit');
  await page.getByRole('radio', { name: 'Outpatient' }).click();
  await steps.pickDate(date);
  await page.getByRole('radio', { name: '10:00–11:00' }).click();
  await sendRequestForm({ page, t }, 'hospitalBooking');
  await steps.pressButton('Go to My requests');

  const staffPage = await context.newPage();
  await signInStaff({ page: staffPage, server, partnerId: hospital.id });
  await staffPage.getByRole('link', { name: '김민지' }).click();
  await getButton(staffPage, 'Accept').click();
  await staffPage.getByLabel('Time (Korea)').fill('10:30');
  await getButton(staffPage, 'Confirm the time').click();

  const confirmedTime = formatDate(`${date}T10:30`, 'en', 'weekdayDateTime');
  await expect(page.getByRole('button', { name: confirmedTime })).toBeVisible();
});

test("the app's estimate follows rates that an operator publishes", async ({
  page,
  context,
  phone,
  server,
  account,
  t,
}) => {
  await account.createEstimatedAccident();
  await phone.openApp(account);
  await getVisibleText(page, '₩2,364,000').waitFor();

  const staffPage = await context.newPage();
  await signInStaff({ page: staffPage, server });
  await staffPage.goto(`${server.url}/back-office/rate-tables/new`);
  await staffPage.getByLabel('Version', { exact: true }).fill('2027-01');
  await staffPage.getByLabel('Allowance per outpatient visit').fill('10,000');
  await getButton(staffPage, 'Preview').click();
  await getButton(staffPage, 'Publish').click();
  await staffPage.getByRole('status').waitFor();

  await phone.openApp();
  await getVisibleText(page, '₩2,380,000').waitFor();
  await openFirstAccident(page, t);
  await expect(page.getByText('New rates changed your estimate')).toBeVisible();
});

test("an operator sees neither the insurer's offer nor the treatment paid", async ({
  page,
  server,
  account,
}) => {
  const accident = await account.createEstimatedAccident({
    offerAmount: 1_234_000,
    paidTreatmentAmount: 5_678_000,
  });
  const request = await account.createRequest(accident, { type: 'adjuster' });
  await signInStaff({ page, server });

  for (const path of ['requests', `requests/${request.id}`]) {
    await page.goto(`${server.url}/back-office/${path}`);
    await expect(page.getByText(request.details.name).first()).toBeVisible();
    expect(await page.content()).not.toMatch(/1,?234,?000|5,?678,?000/);
  }
});
