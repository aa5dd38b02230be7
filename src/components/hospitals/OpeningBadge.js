import { useTranslation } from 'react-i18next';
import { addToDate } from '../../../domain/koreaTime';
import { getOpeningStatus } from '../../../domain/openingHours';
import { useFormat } from '../../hooks/useFormat';
import { useNow } from '../../hooks/useNow';
import { Badge } from '../Badge';

const TONES = { openAllDay: 'success', open: 'success', opensLater: 'warning', closed: 'warning' };

/** Whether a hospital is open now, and until or from when. Renders nothing for unknown hours. */
export function OpeningBadge({ weeklyHours }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const now = useNow();
  const { type, time, date } = getOpeningStatus(weeklyHours, now);
  if (type === 'unknown') return null;

  function formatLabel() {
    if (!date) return t(`hospitals.opening.${type}`, { time });
    if (date === addToDate(now, { days: 1 })) return t('hospitals.opening.opensTomorrow', { time });
    return t('hospitals.opening.opensOnWeekday', { weekday: formatDate(date, 'weekday'), time });
  }

  return <Badge tone={TONES[type]} label={formatLabel()} />;
}
