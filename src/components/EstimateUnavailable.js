import CloudOff from 'lucide-react-native/icons/cloud-off';
import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useTranslation } from 'react-i18next';
import { useRefreshMutation } from '../hooks/useConnection';
import { Button } from './Button';
import { EmptyState } from './EmptyState';

/** Says why useEstimate returned null: the accident has no grade, or the phone has no rates. */
export function EstimateUnavailable({ accident, onChooseGrade }) {
  const { t } = useTranslation();
  const refresh = useRefreshMutation();

  if (!accident.injury?.grade) {
    return (
      <EmptyState
        icon={Stethoscope}
        title={t('errors.GRADE_REQUIRED')}
        text={t('estimate.noGradeText')}
      >
        <Button label={t('estimate.chooseGrade')} onPress={onChooseGrade} />
      </EmptyState>
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      tone="neutral"
      title={t('estimate.noRates')}
      text={t('estimate.noRatesText')}
    >
      <Button label={t('common.retry')} isBusy={refresh.isPending} onPress={refresh.mutate} />
    </EmptyState>
  );
}
