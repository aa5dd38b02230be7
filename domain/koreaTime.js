import { DateTime } from 'luxon';

// Korea has no daylight saving time, and a fixed offset needs no time zone data on Hermes.
const KOREA_ZONE = 'UTC+9';

/** @param {Date | string} value A Date, an ISO instant, or an ISO date or time in Korea. */
export function toKoreaDateTime(value) {
  return value instanceof Date
    ? DateTime.fromJSDate(value, { zone: KOREA_ZONE })
    : DateTime.fromISO(value, { zone: KOREA_ZONE });
}

/** Returns the YYYY-MM-DD date in Korea at `instant`. */
export function getKoreaDate(instant = new Date()) {
  return toKoreaDateTime(instant).toISODate();
}

/** Adds a luxon duration, such as `{ days: 3 }`, to a YYYY-MM-DD date. */
export function addToDate(date, duration) {
  return toKoreaDateTime(date).plus(duration).toISODate();
}

export function countDaysBetween(startDate, endDate) {
  return toKoreaDateTime(endDate).diff(toKoreaDateTime(startDate), 'days').days;
}
