import * as Calendar from 'expo-calendar/legacy';
import { Platform } from 'react-native';
import { calendar } from '../../src/adapters/calendar';

jest.mock('expo-calendar/legacy', () => ({
  createEventInCalendarAsync: jest.fn(),
  requestCalendarPermissionsAsync: jest.fn(),
}));

const APPOINTMENT = {
  title: '가온정형외과의원',
  startAt: '2027-01-13T10:30:00+09:00',
  endAt: '2027-01-13T11:30:00+09:00',
  isAllDay: false,
  location: '서울 마포구',
  notes: '통원',
};

function setPlatform(os, version) {
  jest.replaceProperty(Platform, 'OS', os);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
}

function getOpenedEvent() {
  return Calendar.createEventInCalendarAsync.mock.lastCall[0];
}

beforeEach(() => setPlatform('ios', '18.1'));

test("opens the system's dialog with the event", async () => {
  await calendar.addEvent(APPOINTMENT);

  expect(getOpenedEvent()).toEqual({
    title: '가온정형외과의원',
    allDay: false,
    startDate: new Date('2027-01-13T01:30:00Z'),
    endDate: new Date('2027-01-13T02:30:00Z'),
    location: '서울 마포구',
    notes: '통원',
  });
});

test('an all-day event starts and ends at local noon on its date', async () => {
  await calendar.addEvent({ title: '진단서 제출', startAt: '2027-01-18', isAllDay: true });

  const noon = new Date(2027, 0, 18, 12);
  expect(getOpenedEvent()).toMatchObject({ allDay: true, startDate: noon, endDate: noon });
});

test('a missing location and missing notes become empty strings', async () => {
  await calendar.addEvent({ ...APPOINTMENT, location: null, notes: undefined });

  expect(getOpenedEvent()).toMatchObject({ location: '', notes: '' });
});

test.each([
  ['ios', '17.0'],
  ['android', 16],
])('%s %s requests no permission', async (os, version) => {
  setPlatform(os, version);

  await calendar.addEvent(APPOINTMENT);

  expect(Calendar.requestCalendarPermissionsAsync).not.toHaveBeenCalled();
});

test('iOS 16 opens the dialog once the permission is granted', async () => {
  setPlatform('ios', '16.7.2');
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: true });

  await calendar.addEvent(APPOINTMENT);

  expect(Calendar.requestCalendarPermissionsAsync).toHaveBeenCalled();
  expect(getOpenedEvent().title).toBe(APPOINTMENT.title);
});

test('iOS 16 rejects when the permission is denied', async () => {
  setPlatform('ios', '16.7.2');
  Calendar.requestCalendarPermissionsAsync.mockResolvedValue({ granted: false });

  await expect(calendar.addEvent(APPOINTMENT)).rejects.toThrow('permission was denied');
});

test('rejects when no calendar app can open', async () => {
  Calendar.createEventInCalendarAsync.mockRejectedValueOnce(new Error('No Activity found'));

  await expect(calendar.addEvent(APPOINTMENT)).rejects.toThrow('No Activity found');
});
