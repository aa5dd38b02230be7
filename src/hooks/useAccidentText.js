import { useTranslation } from 'react-i18next';
import { useFormat } from './useFormat';

/** The wording that names an accident in headers, cards and pickers. */
export function useAccidentText() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  return {
    formatTitle: ({ date }) => t('accident.title', { date: formatDate(date) }),
    formatSummary: ({ role, faultPct }) =>
      t('accident.summary', { role: t(`accident.roles.${role}`), faultPct }),
  };
}
