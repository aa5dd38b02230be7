import { useTranslation } from 'react-i18next';
import { MAX_DAYS, SIMILAR_CASE_DAY_RADIUS } from '../../../../domain/limits';
import { formatNumber } from '../../../../domain/money';
import { useFormat } from '../../../hooks/useFormat';

/** The wording that several parts of the tab share. */
export function useCaseText() {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  return {
    formatDayBand: (days) =>
      t('cases.dayBand', {
        minDays: Math.max(days - SIMILAR_CASE_DAY_RADIUS, 0),
        maxDays: Math.min(days + SIMILAR_CASE_DAY_RADIUS, MAX_DAYS),
      }),
    formatRange: (from, to) =>
      from === to
        ? formatWon(from)
        : t('cases.range', { from: formatWon(from), to: formatWon(to) }),
    formatCount: (count) => t('cases.caseCount', { count, countText: formatNumber(count) }),
  };
}
