import { screen } from '@testing-library/react-native';
import { pressButton, selectTab } from '../support/appSteps';
import {
  BOOKING_PROFILE,
  findSentHeading,
  openBookingForm,
  pickWednesdayMorning,
  submitBooking,
} from '../support/bookingSteps';
import { findNextDate } from '../support/hospitalData';
import { findHospitalCard, pickRegion, renderNearbyHospitals } from '../support/hospitalSteps';
import { createTestAccount, renderApp } from '../support/renderApp';
import { agreeAndSend, openConsentSheet } from '../support/requestFlow';

function createBookingAccount() {
  return createTestAccount({ ...BOOKING_PROFILE, locationConsent: true });
}

async function renderFilledForm(account, options) {
  const app = await renderNearbyHospitals({ account, ...options });
  await openBookingForm(app.user);
  await pickWednesdayMorning(app.user);
  return app;
}

async function addAccidentFromForm(user) {
  await pressButton(user, 'Add accident');
  await pressButton(user, /^Accident date/);
  await user.press(screen.getByRole('radio', { name: 'Yesterday' }));
  await user.press(screen.getByRole('radio', { name: 'Driver' }));
  await user.paste(screen.getByLabelText("Other party's insurer"), 'Meritz');
  await pressButton(user, 'Save');
  await screen.findByRole('button', { name: /^Accident, / });
}

test('sends the chosen care type, date and slot to that hospital, with no grade', async () => {
  const account = await createBookingAccount();
  const accident = await account.createAccident();
  const { user, partners } = await renderFilledForm(account);
  await user.press(screen.getByRole('radio', { name: 'Inpatient' }));

  await submitBooking(user);

  await findSentHeading();
  const [request] = await account.listRequests();
  expect(request).toMatchObject({ accidentId: accident.id, partnerId: partners[0].id });
  expect(request.details).toEqual({
    name: '김민지',
    phone: '+821012345678',
    accidentDate: accident.date,
    careType: 'inpatient',
    preferredDate: findNextDate('wed'),
    timeSlot: '10:00',
  });
});

test('shares the injury grade when its own box is ticked', async () => {
  const account = await createBookingAccount();
  await account.createAccident({ injury: { grade: 12 } });
  const { user } = await renderFilledForm(account);

  await openConsentSheet(user);
  await user.press(screen.getByRole('checkbox', { name: /Injury grade/ }));
  await agreeAndSend(user, 'Request appointment');

  await findSentHeading();
  expect((await account.listRequests())[0].details.injuryGrade).toBe(12);
});

test('with no accident, the user adds one and returns to the filled form', async () => {
  const { user } = await renderFilledForm(await createBookingAccount());

  await addAccidentFromForm(user);

  expect(screen.getByRole('radio', { name: '10:00–11:00' })).toBeChecked();
});

test('an unsynced accident is synced before the request', async () => {
  const account = await createBookingAccount();
  const { user, backend } = await renderFilledForm(account);
  // A background sync starts with the rates, so this stops it before it sends the accident.
  backend.setSwitch({ type: 500, path: '/rate-tables/current' });
  await addAccidentFromForm(user);
  expect(await account.listAccidents()).toEqual([]);

  await submitBooking(user);

  await findSentHeading();
  expect(await account.listAccidents()).toHaveLength(1);
});

test('a retry after a lost response books once', async () => {
  const account = await createBookingAccount();
  await account.createAccident();
  const { user, backend } = await renderFilledForm(account);
  backend.setSwitch({ type: 'dropResponse', method: 'POST', path: '/requests', count: 1 });
  await submitBooking(user);

  await pressButton(user, 'Retry');

  await findSentHeading();
  expect(await account.listRequests()).toHaveLength(1);
});

test('"Book elsewhere" fills the next hospital’s form from the declined booking', async () => {
  const account = await createBookingAccount();
  await account.createAccident();
  const { user, backend } = await renderFilledForm(account, {
    partners: [{}, { name: '한울병원' }],
  });
  await submitBooking(user);
  await pressButton(user, 'Go to My requests');
  await backend.moveRequest((await account.listRequests())[0].id, { status: 'declined' });

  await pressButton(user, /Declined/);
  await pressButton(user, 'Book elsewhere');
  await openBookingForm(user, '한울병원');

  expect(screen.getByRole('radio', { name: '10:00–11:00' })).toBeChecked();
});

test('with location denied, the whole journey works and no position is read or sent', async () => {
  const account = await createTestAccount(BOOKING_PROFILE);
  await account.createEstimatedAccident();
  await account.backend.seedPartners([{}]);
  await account.backend.seedSamples([{}, {}, {}]);
  const { user, adapters, backend } = await renderApp({ account, locationPermission: 'denied' });

  await pressButton(user, /₩2,364,000/);
  await pressButton(user, 'Compare similar cases');
  await screen.findByText(/^Median of \d similar estimates/);
  await pressButton(user, 'Back');
  await selectTab(user, 'Hospitals');
  await pickRegion(user);
  await findHospitalCard();
  await openBookingForm(user);
  await pickWednesdayMorning(user);
  await submitBooking(user);
  await findSentHeading();

  expect(adapters.location.getPosition).not.toHaveBeenCalled();
  expect(adapters.location.requestPermission).not.toHaveBeenCalled();
  const queryKeys = backend.receivedRequests.flatMap(({ query }) => Object.keys(query));
  expect(queryKeys).toContain('region');
  expect(queryKeys.filter((key) => ['lat', 'lng'].includes(key))).toEqual([]);
});
