import { useTranslation } from 'react-i18next';
import { getKoreaDate } from '../../domain/koreaTime';
import { formatSharedValue } from '../../domain/sharedFieldText';
import { useFormat } from './useFormat';

/** The wording that names a request and its shared fields. */
export function useRequestText() {
  const { t } = useTranslation();
  const { language, formatDate } = useFormat();

  const fieldFormatters = {
    injuryGrade: (grade) => t('common.grade', { grade }),
    careType: (careType) => t(`requests.careTypes.${careType}`),
    contactTime: (contactTime) => t(`requests.contactTimes.${contactTime}`),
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
    formatFieldValue: (field, value) =>
      fieldFormatters[field]?.(value) ?? formatSharedValue(field, value, language),
  };
}
