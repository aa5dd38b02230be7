import { screen } from '@testing-library/react-native';
import { WEEKDAYS } from '../../domain/openingHours';
import { pressButton } from '../support/appSteps';
import { buildWeeklyHours } from '../support/hospitalData';
import { findHospitalCard, renderNearbyHospitals } from '../support/hospitalSteps';

async function renderDetail(partner = {}, options = {}) {
  const app = await renderNearbyHospitals({ partners: [partner], ...options });
  await app.user.press(await findHospitalCard());
  await screen.findByRole('heading', { name: 'Hospital details' });
  return app;
}

test('shows the departments and the distance', async () => {
  await renderDetail();

  expect(screen.getByText('Orthopedics · Rehabilitation')).toBeVisible();
  expect(screen.getByText('150 m away · Seoul · Mapo-gu')).toBeVisible();
});

test('lists the hours of each weekday', async () => {
  await renderDetail({ weeklyHours: buildWeeklyHours({ sat: { open: '09:00', close: '13:00' } }) });

  expect(screen.getAllByText('09:00–18:00')).toHaveLength(5);
  expect(screen.getByText('09:00–13:00')).toBeVisible();
  expect(screen.getByText('Closed')).toBeVisible();
});

test('says whether the hospital is open now', async () => {
  const entries = WEEKDAYS.map((weekday) => [weekday, { open: '00:01', close: '24:00' }]);

  await renderDetail({ weeklyHours: Object.fromEntries(entries) });

  expect(screen.getByText(/^(Open until 24:00|Opens 00:01)$/)).toBeVisible();
});

test('says when the hours are unknown', async () => {
  await renderDetail({ weeklyHours: null });

  expect(screen.getByText(/We do not have this hospital’s weekly hours/)).toBeVisible();
});

test('copies the address', async () => {
  const { user, adapters } = await renderDetail({ address: '서울특별시 마포구 가온로 12' });

  await pressButton(user, 'Copy address');

  expect(adapters.clipboard.copyText).toHaveBeenCalledWith('서울특별시 마포구 가온로 12');
});

test('calls the hospital', async () => {
  const { user, adapters } = await renderDetail({ phone: '02-000-0001' });

  await pressButton(user, 'Call');

  expect(adapters.linking.dialPhone).toHaveBeenCalledWith('02-000-0001');
});

test('dials 119 from the emergency line', async () => {
  const { user, adapters } = await renderDetail();

  await pressButton(user, 'In an emergency, call 119');

  expect(adapters.linking.dialPhone).toHaveBeenCalledWith('119');
});

test('offers no booking at a hospital that lists no care type', async () => {
  await renderDetail({ inpatient: false, outpatient: false });

  expect(screen.getByText(/cannot be booked in the app/)).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Book a visit' })).toBeNull();
});

test('mounts no map on a phone without one', async () => {
  await renderDetail({}, { isMapAvailable: false });

  expect(screen.queryByLabelText(/^Pin/, { includeHiddenElements: true })).toBeNull();
});

test('opens offline from the listed data', async () => {
  const { user, setOnline } = await renderNearbyHospitals();
  const card = await findHospitalCard();
  await setOnline(false);

  await user.press(card);

  expect(await screen.findByText('서울특별시 마포구 가온로 12')).toBeVisible();
});
