// From 자동차손해배상 보장법 and its 시행령 as of 2026-12-31. Every period counts from the accident date.
import { isMinorInjury } from './accident.js';
import { addToDate, countDaysBetween, getKoreaDate } from './koreaTime.js';

const TREATMENT_REVIEW_START_DATE = '2026-09-10';
const REMINDER_DAYS = 14;

const DEADLINE_RULES = [
  {
    type: 'medicalCertificate',
    period: { weeks: 4 },
    isApplicable: ({ injury }) => isMinorInjury(injury?.grade),
  },
  {
    type: 'treatmentRecords',
    period: { weeks: 7 },
    isApplicable: ({ injury, date }) =>
      isMinorInjury(injury?.grade) && date >= TREATMENT_REVIEW_START_DATE,
  },
  { type: 'claimExpiry', period: { years: 3 }, isApplicable: () => true },
];

/** Lists an accident's deadlines, earliest first. `daysLeft` is 0 on the due date, then negative. */
export function listDeadlines(accident, today = getKoreaDate()) {
  return DEADLINE_RULES.filter((rule) => rule.isApplicable(accident)).map(({ type, period }) => {
    const dueDate = addToDate(accident.date, period);
    return { type, accidentId: accident.id, dueDate, daysLeft: countDaysBetween(today, dueDate) };
  });
}

/** Returns the earliest deadline of any accident that has not passed, or null. */
export function findNextDeadline(accidents, today = getKoreaDate()) {
  const upcomingDeadlines = accidents
    .flatMap((accident) => listDeadlines(accident, today))
    .filter(({ daysLeft }) => daysLeft >= 0);
  return upcomingDeadlines.sort((first, second) => first.daysLeft - second.daysLeft)[0] ?? null;
}

export function isDeadlineNear({ daysLeft }) {
  return daysLeft >= 0 && daysLeft <= REMINDER_DAYS;
}
