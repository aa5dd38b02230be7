// `weeklyHours` is null when unknown, or maps each of WEEKDAYS to `{ open, close }` or to null when
// closed. Times are HH:mm in Korea, `open` is before `close`, and `close` may be 24:00.
import { addToDate, getKoreaDate, toKoreaDateTime } from './koreaTime.js';
import { MAX_BOOKING_DAYS_AHEAD } from './limits.js';

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri', 'sat', 'sun'];

const SLOT_MINUTES = 60;
const ASSUMED_DAY_HOURS = { open: '09:00', close: '17:00' };

function addMinutes(time, minuteCount) {
  const [hour, minute] = time.split(':').map(Number);
  const totalMinutes = hour * 60 + minute + minuteCount;
  return [Math.floor(totalMinutes / 60), totalMinutes % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}

function getClockTime(instant) {
  return toKoreaDateTime(instant).toISOTime().slice(0, 'HH:mm'.length);
}

export function getWeekday(date) {
  return WEEKDAYS[toKoreaDateTime(date).weekday - 1];
}

/** Lists the seven dates after the one at `now`. */
function listNextWeekDates(now) {
  return WEEKDAYS.map((_, index) => addToDate(now, { days: index + 1 }));
}

function findNextOpening(weeklyHours, now) {
  const date = listNextWeekDates(now).find((nextDate) => weeklyHours[getWeekday(nextDate)]);
  return date && { date, time: weeklyHours[getWeekday(date)].open };
}

export function getSlotEndTime(timeSlot) {
  return addMinutes(timeSlot, SLOT_MINUTES);
}

export function getBookingWindow(now = new Date()) {
  const minDate = getKoreaDate(now);
  return { minDate, maxDate: addToDate(minDate, { days: MAX_BOOKING_DAYS_AHEAD }) };
}

/** Lists the start times of the one-hour slots that can still be requested on `date`. */
export function listTimeSlots(weeklyHours, date, now = new Date()) {
  const { minDate, maxDate } = getBookingWindow(now);
  if (date < minDate || date > maxDate) return [];
  const dayHours = weeklyHours ? weeklyHours[getWeekday(date)] : ASSUMED_DAY_HOURS;
  if (!dayHours) return [];

  const slots = [];
  for (let slot = dayHours.open; getSlotEndTime(slot) <= dayHours.close;) {
    slots.push(slot);
    slot = getSlotEndTime(slot);
  }
  return date === minDate ? slots.filter((slot) => slot > getClockTime(now)) : slots;
}

/** Returns the first date that has a slot to request, or null when there is none. */
export function findFirstBookableDate(weeklyHours, now = new Date()) {
  const dates = [getKoreaDate(now), ...listNextWeekDates(now)];
  return dates.find((date) => listTimeSlots(weeklyHours, date, now).length > 0) ?? null;
}

export function isOpenAllDay(dayHours) {
  return dayHours.open === '00:00' && dayHours.close === '24:00';
}

/**
 * @returns {{ type: 'unknown' | 'openAllDay' | 'open' | 'opensLater' | 'closed', time?: string,
 * date?: string }} `time` is today's closing time when open, and otherwise the next opening time.
 * `date` is the next opening date when closed for the rest of today.
 */
export function getOpeningStatus(weeklyHours, now = new Date()) {
  if (!weeklyHours) return { type: 'unknown' };
  const dayHours = weeklyHours[getWeekday(now)];
  const currentTime = getClockTime(now);
  if (!dayHours || currentTime >= dayHours.close) {
    return { type: 'closed', ...findNextOpening(weeklyHours, now) };
  }
  if (currentTime < dayHours.open) return { type: 'opensLater', time: dayHours.open };
  return isOpenAllDay(dayHours) ? { type: 'openAllDay' } : { type: 'open', time: dayHours.close };
}
