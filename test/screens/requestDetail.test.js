import { screen } from '@testing-library/react-native';
import { formatDate } from '../../domain/dateText';
import { createTestAccount } from '../support/renderApp';
import { renderRequestsTab } from '../support/requestFlow';

const HOSPITAL = { name: '가온정형외과', phone: '+8223334444', address: '서울 마포구 양화로 1' };
const SCHEDULING_CHANGES = [
  { status: 'accepted' },
  { status: 'scheduled', scheduledAt: '2030-01-16T01:30:00.000Z', partnerNote: 'Bring your ID' },
];

async function renderDetail({ type = 'hospitalBooking', changes = [], ...fields } = {}) {
  const account = await createTestAccount();
  const accident = await account.createAccident({ date: '2026-03-02' });
  const [hospital] = await account.backend.seedPartners([HOSPITAL]);
  const partnerId = type === 'hospitalBooking' ? hospital.id : null;
  const request = await account.createRequest(accident, { type, partnerId, ...fields });
  for (const change of changes) await account.backend.moveRequest(request.id, change);

  const app = await renderRequestsTab(account);
  await app.user.press(await screen.findByRole('button', { name: /, (Sent today|Wed 16 Jan)/ }));
  await screen.findByRole('heading', { name: 'What was shared' });
  return { ...app, accident, request };
}

test('shows exactly what was shared and when', async () => {
  const { request } = await renderDetail({
    type: 'adjuster',
    details: { injuryGrade: 9, region: '11440' },
  });

  const expectedRows = [
    'Name김하늘',
    'Phone010-1234-5678',
    'Accident date2 Mar 2026',
    'Contact timeMorning',
    'Injury gradeGrade 9',
    'RegionSeoul · Mapo-gu',
  ];
  const consentText = `You agreed on ${formatDate(request.consentAt, 'en', 'dateTime')}`;
  const expectedText = `What was shared${expectedRows.join('')}${consentText}`;
  expect(screen.root).toHaveTextContent(expectedText, { exact: false });
});

test('says that the time of a pending booking is not confirmed', async () => {
  await renderDetail();

  expect(screen.getByText('The time is not confirmed until the hospital replies.')).toBeVisible();
});

test("shows the progress, the confirmed time and the partner's note as they arrive", async () => {
  const { backend, request } = await renderDetail();

  for (const change of SCHEDULING_CHANGES) await backend.moveRequest(request.id, change);

  expect(await screen.findByText('Bring your ID')).toBeVisible();
  expect(screen.getByText('Wed 16 Jan, 10:30')).toBeVisible();
  expect(screen.getByRole('img', { name: 'Step 3 of 4: Scheduled' })).toBeVisible();
});

test('Call dials the partner', async () => {
  const { user, adapters } = await renderDetail();

  await user.press(screen.getByRole('button', { name: 'Call' }));

  expect(adapters.linking.dialPhone).toHaveBeenCalledWith(HOSPITAL.phone);
});

test('offers no Call before a partner is assigned', async () => {
  await renderDetail({ type: 'repair' });

  expect(screen.queryByRole('button', { name: 'Call' })).toBeNull();
});

test('copies the address', async () => {
  const { user, adapters } = await renderDetail();

  await user.press(screen.getByRole('button', { name: 'Copy address' }));

  expect(adapters.clipboard.copyText).toHaveBeenCalledWith(HOSPITAL.address);
});

test('Add to calendar passes the confirmed time and the place', async () => {
  const { user, adapters } = await renderDetail({ changes: SCHEDULING_CHANGES });

  await user.press(screen.getByRole('button', { name: 'Add to calendar' }));

  expect(adapters.calendar.addEvent).toHaveBeenCalledWith({
    title: 'Hospital appointment: 가온정형외과',
    startAt: '2030-01-16T01:30:00.000Z',
    endAt: '2030-01-16T02:30:00.000Z',
    location: HOSPITAL.address,
    notes: '02-333-4444',
  });
});

test('cancels a pending request', async () => {
  const { user } = await renderDetail();

  await user.press(screen.getByRole('button', { name: 'Cancel request' }));
  await user.press(screen.getByRole('button', { name: 'Yes, cancel it' }));

  expect(await screen.findByText('You cancelled this request.')).toBeVisible();
});

test('Ask elsewhere reopens the form of a declined rental with its values', async () => {
  const { user } = await renderDetail({ type: 'rental', changes: [{ status: 'declined' }] });

  await user.press(screen.getByRole('button', { name: 'Ask elsewhere' }));

  expect(await screen.findByLabelText('Plate number')).toHaveDisplayValue('12가3456');
  expect(screen.getByRole('radio', { name: 'Rental' })).toBeChecked();
});

test('Ask elsewhere reopens the form of a declined consultation with its note', async () => {
  const { user } = await renderDetail({
    type: 'adjuster',
    details: { note: 'The offer seems low' },
    changes: [{ status: 'declined' }],
  });

  await user.press(screen.getByRole('button', { name: 'Ask elsewhere' }));

  expect(await screen.findByDisplayValue('The offer seems low')).toBeVisible();
});

test('says so when the request has been deleted with its accident', async () => {
  const { account, accident, setAppState } = await renderDetail();

  await account.callApi('DELETE', `/accidents/${accident.id}`);
  await setAppState('active');

  expect(await screen.findByText('This request no longer exists')).toBeVisible();
});
