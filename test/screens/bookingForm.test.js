import { screen } from '@testing-library/react-native';
import { addToDate, getKoreaDate } from '../../domain/koreaTime';
import { pressButton } from '../support/appSteps';
import { BOOKING_PROFILE, openBookingForm, pickWednesdayMorning } from '../support/bookingSteps';
import { buildWeeklyHours, findNextDate } from '../support/hospitalData';
import { findCalendarDay, renderNearbyHospitals } from '../support/hospitalSteps';

async function renderBookingForm(hospital = {}, otherHospital) {
  const partners = [hospital, otherHospital].filter(Boolean);
  const app = await renderNearbyHospitals({ profile: BOOKING_PROFILE, partners });
  await openBookingForm(app.user);
  return app;
}

function listSlotLabels() {
  return screen.getAllByRole('radio', { name: /–/ }).map(({ props }) => props.accessibilityLabel);
}

test('offers only the care types that the hospital has', async () => {
  await renderBookingForm({ outpatient: false });

  expect(screen.getByRole('radio', { name: 'Inpatient' })).toBeChecked();
  expect(screen.queryByRole('radio', { name: 'Outpatient' })).toBeNull();
});

test('disables the days on which the hospital is closed', async () => {
  const { user } = await renderBookingForm({ weeklyHours: buildWeeklyHours({ sun: null }) });

  expect(await findCalendarDay(user, addToDate(findNextDate('sun'), { days: 7 }))).toBeDisabled();
});

test('ends the calendar in the month of the 60th day', async () => {
  const { user } = await renderBookingForm();

  const lastDay = await findCalendarDay(user, addToDate(getKoreaDate(), { days: 60 }));

  expect(lastDay).toBeEnabled();
  expect(screen.getByRole('button', { name: 'Next month' })).toBeDisabled();
});

test('offers one-hour slots within that day’s hours', async () => {
  const weeklyHours = buildWeeklyHours({ wed: { open: '08:30', close: '11:00' } });
  const { user } = await renderBookingForm({ weeklyHours });

  await user.press(await findCalendarDay(user, findNextDate('wed')));

  expect(listSlotLabels()).toEqual(['08:30–09:30', '09:30–10:30']);
});

test('offers daytime slots when the hours are unknown, and says so', async () => {
  const { user } = await renderBookingForm({ weeklyHours: null });

  await user.press(await findCalendarDay(user, findNextDate('wed')));

  expect(listSlotLabels()).toHaveLength(8);
  expect(screen.getByText(/usual daytime slots/)).toBeVisible();
});

test('says that the time is not confirmed until the hospital replies', async () => {
  await renderBookingForm();

  expect(screen.getByText('Your time is not confirmed until the hospital replies.')).toBeVisible();
});

test('asks for a time before the consent sheet opens', async () => {
  const { user } = await renderBookingForm();

  await pressButton(user, 'Review and send');

  expect(await screen.findByText('Choose a time.')).toBeVisible();
});

test('asks again for a time that the newly chosen date does not have', async () => {
  const weeklyHours = buildWeeklyHours({ thu: { open: '14:00', close: '18:00' } });
  const { user } = await renderBookingForm({ weeklyHours });
  await pickWednesdayMorning(user);

  await user.press(await findCalendarDay(user, addToDate(findNextDate('wed'), { days: 1 })));
  await pressButton(user, 'Review and send');

  expect(await screen.findByText('Choose a time.')).toBeVisible();
});

describe('at another hospital', () => {
  async function chooseThenSwitchHospital(otherHospital) {
    const { user } = await renderBookingForm({}, { name: '한울병원', ...otherHospital });
    await pickWednesdayMorning(user);
    await pressButton(user, 'Back');
    await pressButton(user, 'Back');
    await openBookingForm(user, '한울병원');
  }

  test('the choices are kept', async () => {
    await chooseThenSwitchHospital({});

    expect(screen.getByRole('radio', { name: '10:00–11:00' })).toBeChecked();
  });

  test('a choice that it does not offer is pointed out', async () => {
    await chooseThenSwitchHospital({ weeklyHours: buildWeeklyHours({ wed: null }) });

    expect(screen.getByText(/Some of your earlier choices are not available here/)).toBeVisible();
  });
});
