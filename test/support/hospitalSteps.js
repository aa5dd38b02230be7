import { screen } from '@testing-library/react-native';
import { formatDate } from '../../domain/dateText';
import { pressButton, selectTab } from './appSteps';
import { createTestAccount, renderApp } from './renderApp';

export const HOSPITAL_NAME = '가온정형외과의원';

const MAX_MONTH_STEPS = 3;

/** Needs the region picker on screen. */
export async function pickRegion(user, provinceName = 'Seoul', districtName = 'Mapo-gu') {
  await pressButton(user, provinceName);
  await pressButton(user, districtName);
}

/** `date` must not be before the calendar's month, nor more than 60 days ahead. */
export async function findCalendarDay(user, date) {
  const monthTitle = formatDate(date, 'en', 'yearMonth');
  for (let step = 0; step < MAX_MONTH_STEPS && !screen.queryByText(monthTitle); step += 1) {
    await pressButton(user, 'Next month');
  }
  return screen.getByRole('button', { name: formatDate(date, 'en', 'weekdayDate') });
}

export function findHospitalCard(name = HOSPITAL_NAME) {
  return screen.findByRole('button', { name: new RegExp(`^${name}`) });
}

export function listPartnerSearches(backend) {
  return backend.receivedRequests
    .filter(({ path }) => path === '/partners')
    .map(({ query }) => query);
}

/** Seeds `partners`, signs in and opens the Hospitals tab. Other options go to renderApp. */
export async function renderHospitalsTab({ account, profile, partners = [{}], ...options } = {}) {
  account ??= await createTestAccount(profile);
  const seededPartners = await account.backend.seedPartners(partners);
  const app = await renderApp({ account, ...options });
  await selectTab(app.user, options.languageCode === 'ko' ? '병원' : 'Hospitals');
  return { ...app, partners: seededPartners };
}

/** renderHospitalsTab for a user whose consent and permission are both on. */
export function renderNearbyHospitals({ profile, ...options } = {}) {
  return renderHospitalsTab({
    profile: { locationConsent: true, ...profile },
    locationPermission: 'granted',
    ...options,
  });
}
