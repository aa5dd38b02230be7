import { screen } from '@testing-library/react-native';
import { pressButton } from './appSteps';
import { findNextDate } from './hospitalData';
import { findCalendarDay, findHospitalCard } from './hospitalSteps';
import { agreeAndSend, openConsentSheet } from './requestFlow';

export const BOOKING_PROFILE = { name: '김민지', contactPhone: '+821012345678' };

/** Needs the hospital list on screen. */
export async function openBookingForm(user, hospitalName) {
  await user.press(await findHospitalCard(hospitalName));
  await pressButton(user, 'Book a visit');
  await screen.findByText('Type of care');
}

export async function pickWednesdayMorning(user) {
  await user.press(await findCalendarDay(user, findNextDate('wed')));
  await user.press(screen.getByRole('radio', { name: '10:00–11:00' }));
}

export async function submitBooking(user) {
  await openConsentSheet(user);
  await agreeAndSend(user, 'Request appointment');
}

export function findSentHeading() {
  return screen.findByRole('heading', { name: 'Request sent' });
}
