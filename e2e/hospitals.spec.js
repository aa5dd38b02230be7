import { findNextDate } from '../test/support/hospitalData';
import { getTextbox, getVisibleText } from './support/appSteps';
import { expect, MAPO_POSITION, test } from './support/hospitalSteps';

const HOSPITAL_NAME = '가온정형외과의원';

test('acceptance check 8: with location denied, the region picker shows and the estimate works', async ({
  page,
  phone,
  server,
  account,
  steps,
}) => {
  await server.seedPartners([{ name: HOSPITAL_NAME }]);
  await account.createEstimatedAccident();
  await phone.blockLocation();
  await phone.openApp(account);

  await steps.openTab('Hospitals');
  await expect(page.getByRole('heading', { name: 'Choose a region' })).toBeVisible();
  await steps.pickRegion('11440');
  await expect(steps.getHospitalCard(HOSPITAL_NAME)).toBeVisible();

  await steps.openTab('Home');
  await steps.pressButton(/₩2,364,000/);
  await expect(page.getByText('Consolation money', { exact: true })).toBeVisible();
  expect(phone.listDeviceCalls('getPosition')).toEqual([]);
});

test('acceptance check 9: an outpatient booking appears as pending, with its shared fields', async ({
  page,
  phone,
  server,
  account,
  steps,
}) => {
  await server.seedPartners([{ name: HOSPITAL_NAME }]);
  await account.createAccident();
  await phone.allowLocation(MAPO_POSITION);
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await steps.pressButton('Use my location');
  await steps.getHospitalCard(HOSPITAL_NAME).click();

  await steps.pressButton('Book a visit');
  await page.getByRole('radio', { name: 'Outpatient' }).click();
  await steps.pickDate(findNextDate('wed'));
  await page.getByRole('radio', { name: '10:00–11:00' }).click();
  await getTextbox(page, 'Name').fill('김민지');
  await getTextbox(page, 'Callback number').fill('010 1234 5678');
  await steps.pressButton('Review and send');
  await page.getByRole('checkbox', { name: 'I agree to share these details' }).click();
  await steps.pressButton('Request appointment');
  await steps.pressButton('Go to My requests');

  await steps.pressButton(new RegExp(`${HOSPITAL_NAME}.*Pending`));
  await expect(page.getByRole('heading', { name: 'What was shared' })).toBeVisible();
  await expect(getVisibleText(page, '010-1234-5678')).toBeVisible();
  expect(await server.runSql('SELECT status, shared_fields FROM service_requests')).toEqual([
    {
      status: 'pending',
      shared_fields: ['name', 'phone', 'accidentDate', 'careType', 'preferredDate', 'timeSlot'],
    },
  ]);
});

test('a nearby search leaves no coordinate in the server’s log or the user’s row', async ({
  phone,
  server,
  account,
  steps,
}) => {
  await server.seedPartners([{ name: HOSPITAL_NAME }]);
  await phone.allowLocation({ lat: 37.541234, lng: 126.911678 });
  await phone.openApp(account);
  await steps.openTab('Hospitals');

  await steps.pressButton('Use my location');
  await expect(steps.getHospitalCard(HOSPITAL_NAME)).toBeVisible();

  await expect.poll(() => server.readLog()).toContain('/partners');
  const userRows = JSON.stringify(await server.runSql('SELECT * FROM users'));
  // The look-behind skips the seconds of a timestamp.
  expect((await server.readLog()) + userRows).not.toMatch(/(?<!:)37\.541|126\.91/);
});

test('a pin brings its card into view on the map', async ({
  page,
  phone,
  server,
  account,
  steps,
}) => {
  await server.seedPartners([{ name: HOSPITAL_NAME }, { name: '한울병원', lat: 37.58 }]);
  await phone.blockLocation();
  await phone.openApp(account);
  await steps.openTab('Hospitals');
  await steps.pickRegion('11440');
  await steps.pressButton('Map');

  await steps.pressButton('Pin: 한울병원');

  await expect(steps.getHospitalCard('한울병원')).toBeInViewport({ ratio: 1 });
});
