import { createBookingSchema, isBookable } from '../../domain/booking';
import { buildWeeklyHours, findNextDate } from '../support/hospitalData';

const CLINIC = { outpatient: true, inpatient: false, weeklyHours: buildWeeklyHours() };

function listInvalidFields(overrides) {
  const choices = { careType: 'outpatient', preferredDate: findNextDate('wed'), timeSlot: '10:00' };
  const { error } = createBookingSchema(CLINIC).safeParse({ ...choices, ...overrides });
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

test('a hospital with a care type and an open day is bookable', () => {
  expect(isBookable(CLINIC)).toBe(true);
});

test('a hospital with no care type is not bookable', () => {
  expect(isBookable({ ...CLINIC, outpatient: false })).toBe(false);
});

test('the booking schema accepts what the hospital offers', () => {
  expect(listInvalidFields({})).toEqual([]);
});

test.each([
  ['a care type that is not offered', { careType: 'inpatient' }, ['careType']],
  ['a slot outside the hours', { timeSlot: '18:00' }, ['timeSlot']],
  ['a closed day', { preferredDate: findNextDate('sun') }, ['preferredDate', 'timeSlot']],
])('the booking schema refuses %s', (_, overrides, expectedFields) => {
  expect(listInvalidFields(overrides)).toEqual(expectedFields);
});
