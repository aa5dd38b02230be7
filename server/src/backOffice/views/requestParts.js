import { formatPhone } from '@jemok/domain/contact.js';
import { formatDate } from '@jemok/domain/dateText.js';
import { getSlotEndTime } from '@jemok/domain/openingHours.js';
import { formatRegion } from '@jemok/domain/regionLookup.js';
import { renderChip } from './components.js';

const STATUS_STYLES = {
  pending: { tone: 'warning', icon: 'clock' },
  accepted: { tone: 'info', icon: 'circle-check' },
  scheduled: { tone: 'success', icon: 'calendar-check' },
  completed: { tone: 'neutral', icon: 'check' },
  declined: { tone: 'danger', icon: 'circle-x' },
  cancelled: { tone: 'neutral', icon: 'ban' },
};

const DETAIL_FORMATTERS = {
  phone: (phone) => formatPhone(phone),
  accidentDate: (date, { language }) => formatDate(date, language),
  injuryGrade: (grade, { texts }) => texts.rateTables.grade(grade),
  careType: (careType, { texts }) => texts.partnerFields[careType],
  preferredDate: (date, { language }) => formatDate(date, language, 'weekdayDate'),
  timeSlot: (timeSlot) => `${timeSlot}–${getSlotEndTime(timeSlot)}`,
  contactTime: (contactTime, { texts }) => texts.contactTimes[contactTime],
  region: (code, { language }) => formatRegion(code, language),
};

/** Returns the text of one field of a request's `details`, or null when it was not shared. */
export function formatDetail(page, { details }, field) {
  if (!(field in details)) return null;
  return DETAIL_FORMATTERS[field]?.(details[field], page) ?? details[field];
}

export function renderStatusChip({ texts }, status) {
  return renderChip(texts.statuses[status], STATUS_STYLES[status]);
}

export function formatReceivedTime({ texts, language }, request) {
  return texts.requests.received(formatDate(request.createdAt, language, 'dateTime'));
}
