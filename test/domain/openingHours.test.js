import {
  findFirstBookableDate,
  getBookingWindow,
  getOpeningStatus,
  getSlotEndTime,
  listTimeSlots,
} from '../../domain/openingHours';
import { buildWeeklyHours } from '../support/hospitalData';

const MONDAY = '2027-01-11';
const TUESDAY = '2027-01-12';
const FRIDAY = '2027-01-15';
const SUNDAY = '2027-01-17';
const NEXT_MONDAY = '2027-01-18';
const ALL_DAY = { open: '00:00', close: '24:00' };
const NEVER_OPEN = buildWeeklyHours({ mon: null, tue: null, wed: null, thu: null, fri: null });

function createKoreaInstant(date, time) {
  return new Date(`${date}T${time}:00+09:00`);
}

const MONDAY_NOON = createKoreaInstant(MONDAY, '12:00');

test('getBookingWindow runs for 60 days from the date in Korea', () => {
  expect(getBookingWindow(new Date('2027-01-10T15:00:00Z'))).toEqual({
    minDate: MONDAY,
    maxDate: '2027-03-12',
  });
});

test('getSlotEndTime ends the last slot of a day at 24:00', () => {
  expect(getSlotEndTime('23:00')).toBe('24:00');
});

describe('listTimeSlots', () => {
  test('lists the whole hours that fit between opening and closing', () => {
    const weeklyHours = buildWeeklyHours({ tue: { open: '08:30', close: '12:00' } });
    expect(listTimeSlots(weeklyHours, TUESDAY, MONDAY_NOON)).toEqual(['08:30', '09:30', '10:30']);
  });

  test('lists 24 slots for a day that is open throughout', () => {
    expect(listTimeSlots(buildWeeklyHours({ tue: ALL_DAY }), TUESDAY, MONDAY_NOON)).toHaveLength(
      24,
    );
  });

  test('lists daytime slots when the hours are unknown', () => {
    const slots = listTimeSlots(null, TUESDAY, MONDAY_NOON);
    expect([slots[0], slots.at(-1)]).toEqual(['09:00', '16:00']);
  });

  test('omits the slots that have started today', () => {
    expect(listTimeSlots(buildWeeklyHours(), MONDAY, MONDAY_NOON)[0]).toBe('13:00');
  });

  test('lists slots on the 60th day', () => {
    expect(listTimeSlots(null, '2027-03-12', MONDAY_NOON)).not.toEqual([]);
  });

  test.each([
    ['a closed day', SUNDAY],
    ['a past date', '2027-01-08'],
    ['a date beyond 60 days', '2027-03-15'],
    ['an empty date', ''],
  ])('lists none for %s', (_, date) => {
    expect(listTimeSlots(buildWeeklyHours(), date, MONDAY_NOON)).toEqual([]);
  });
});

describe('findFirstBookableDate', () => {
  test('is today while a slot is left', () => {
    expect(findFirstBookableDate(buildWeeklyHours(), MONDAY_NOON)).toBe(MONDAY);
  });

  test('skips the rest of today and the closed days', () => {
    const now = createKoreaInstant(FRIDAY, '17:00');
    expect(findFirstBookableDate(buildWeeklyHours(), now)).toBe(NEXT_MONDAY);
  });

  test('is null when no day has a slot', () => {
    expect(findFirstBookableDate(NEVER_OPEN, MONDAY_NOON)).toBeNull();
  });
});

describe('getOpeningStatus', () => {
  test.each([
    [MONDAY, '08:59', { type: 'opensLater', time: '09:00' }],
    [MONDAY, '09:00', { type: 'open', time: '18:00' }],
    [MONDAY, '17:59', { type: 'open', time: '18:00' }],
    [MONDAY, '18:00', { type: 'closed', date: TUESDAY, time: '09:00' }],
    [FRIDAY, '20:00', { type: 'closed', date: NEXT_MONDAY, time: '09:00' }],
    [SUNDAY, '12:00', { type: 'closed', date: NEXT_MONDAY, time: '09:00' }],
  ])('on %s at %s is %j', (date, time, expected) => {
    expect(getOpeningStatus(buildWeeklyHours(), createKoreaInstant(date, time))).toEqual(expected);
  });

  test('reports a day that is open throughout', () => {
    const weeklyHours = buildWeeklyHours({ mon: ALL_DAY });
    expect(getOpeningStatus(weeklyHours, MONDAY_NOON)).toEqual({ type: 'openAllDay' });
  });

  test('has no next opening when every day is closed', () => {
    expect(getOpeningStatus(NEVER_OPEN, MONDAY_NOON)).toEqual({ type: 'closed' });
  });

  test('is unknown without weekly hours', () => {
    expect(getOpeningStatus(null, MONDAY_NOON)).toEqual({ type: 'unknown' });
  });
});
