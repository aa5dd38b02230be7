import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../domain/contact';
import { getKoreaDate } from '../../domain/koreaTime';
import { getSlotEndTime } from '../../domain/openingHours';
import { formatRegion } from '../../domain/regionLookup';
import { useFormat } from './useFormat';

/** The wording that names a request and its shared fields. */
export function useRequestText() {
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();

  const fieldFormatters = {
    phone: formatPhone,
    accidentDate: (date) => formatDate(date),
    injuryGrade: (grade) => t('common.grade', { grade }),
    careType: (careType) => t(`requests.careTypes.${careType}`),
    preferredDate: (date) => formatDate(date, 'weekdayDate'),
    timeSlot: (timeSlot) => `${timeSlot}–${getSlotEndTime(timeSlot)}`,
    contactTime: (contactTime) => t(`requests.contactTimes.${contactTime}`),
    region: (code) => formatRegion(code, language),
  };

  function formatTitle({ type, partner }) {
    return partner?.name ?? t(`requests.types.${type}`);
  }

  function formatSubtitle({ scheduledAt, createdAt }) {
    if (scheduledAt) return formatDate(scheduledAt, 'weekdayDateTime');
    return getKoreaDate(createdAt) === getKoreaDate()
      ? t('requests.sentToday', { time: formatDate(createdAt, 'time') })
      : t('requests.sentOn', { date: formatDate(createdAt, 'monthDay') });
  }

  return {
    formatTitle,
    formatSubtitle,
    formatStatus: ({ status }) => t(`requests.statuses.${status}`),
    formatFieldValue: (field, value) => fieldFormatters[field]?.(value) ?? value,
  };
}
