// The consent sheet and the back office show a shared value in the same form.
import { formatPhone } from './contact.js';
import { formatDate } from './dateText.js';
import { getSlotEndTime } from './openingHours.js';
import { formatRegion } from './regionLookup.js';

export function formatTimeSlot(timeSlot) {
  return `${timeSlot}–${getSlotEndTime(timeSlot)}`;
}

const FORMATTERS = {
  phone: formatPhone,
  accidentDate: (date, language) => formatDate(date, language),
  preferredDate: (date, language) => formatDate(date, language, 'weekdayDate'),
  timeSlot: formatTimeSlot,
  region: formatRegion,
};

/** Formats one value of a request's `details`. A field that has no format is returned as it is. */
export function formatSharedValue(field, value, language) {
  return FORMATTERS[field]?.(value, language) ?? value;
}
