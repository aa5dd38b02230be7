import { addToDate, getKoreaDate } from '../../domain/koreaTime.js';
import { getWeekday, WEEKDAYS } from '../../domain/openingHours.js';

/** Open 09:00-18:00 from Monday to Friday, and closed at the weekend, unless overridden. */
export function buildWeeklyHours(overrides) {
  const entries = WEEKDAYS.map((weekday) => [weekday, { open: '09:00', close: '18:00' }]);
  return { ...Object.fromEntries(entries), sat: null, sun: null, ...overrides };
}

/** The first date after today that falls on `weekday`, such as 'wed'. */
export function findNextDate(weekday) {
  const dates = WEEKDAYS.map((_, index) => addToDate(getKoreaDate(), { days: index + 1 }));
  return dates.find((date) => getWeekday(date) === weekday);
}
