import { useTranslation } from 'react-i18next';
import { Notice } from '../../components/Notice';
import { useFormat } from '../../hooks/useFormat';
import { useUserValue } from '../../hooks/useUserValue';

/** Reports the accidents that a sync removed because another phone deleted them. */
export function DeletedAccidentsNotice() {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [dates, setDates] = useUserValue('deletedAccidentDates');
  if (!dates?.length) return null;

  return (
    <Notice
      text={t('home.deletedElsewhere', {
        count: dates.length,
        dates: dates.map((date) => formatDate(date)).join(', '),
      })}
      actionLabel={t('common.close')}
      onAction={() => setDates(null)}
    />
  );
}
