import { formatDate } from '@jemok/domain/dateText.js';
import { formatSharedValue } from '@jemok/domain/sharedFieldText.js';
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
  injuryGrade: (grade, { texts }) => texts.rateTables.grade(grade),
  careType: (careType, { texts }) => texts.partnerFields[careType],
  contactTime: (contactTime, { texts }) => texts.contactTimes[contactTime],
};

/** Returns the text of one field of a request's `details`, or null when it was not shared. */
export function formatDetail(page, { details }, field) {
  if (!(field in details)) return null;
  const value = details[field];
  return DETAIL_FORMATTERS[field]?.(value, page) ?? formatSharedValue(field, value, page.language);
}

export function renderStatusChip({ texts }, status) {
  return renderChip(texts.statuses[status], STATUS_STYLES[status]);
}

export function formatReceivedTime({ texts, language }, request) {
  return texts.requests.received(formatDate(request.createdAt, language, 'dateTime'));
}
