import { useTranslation } from 'react-i18next';
import { isDeadlineNear } from '../../domain/deadlines';
import { useFormat } from './useFormat';

/** Names a deadline that has not passed: by the days left when it is near, otherwise by its date. */
export function useDeadlineText(deadline) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  if (!deadline) return null;

  const key = `claim.deadlines.${deadline.type}`;
  if (!isDeadlineNear(deadline)) return t(`${key}.dueOn`, { date: formatDate(deadline.dueDate) });
  return deadline.daysLeft === 0
    ? t(`${key}.dueToday`)
    : t(`${key}.dueIn`, { count: deadline.daysLeft });
}
