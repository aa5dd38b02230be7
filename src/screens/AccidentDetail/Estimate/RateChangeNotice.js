import { useTranslation } from 'react-i18next';
import { areEstimateInputsEqual, calculateEstimate } from '../../../../domain/estimate';
import { Notice } from '../../../components/Notice';
import { useAccidentActions } from '../../../hooks/useAccidents';
import { useFormat } from '../../../hooks/useFormat';

/** Shown when the current rates give the last saved estimate's inputs another total. */
export function RateChangeNotice({ accident, rateTable }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const { requestEstimate } = useAccidentActions();
  const { latestEstimate, sync } = accident;
  if (!latestEstimate || sync.isEstimateRequested) return null;

  const { total } = calculateEstimate({ ...latestEstimate.inputs, rateTable });
  if (total === latestEstimate.total) return null;

  // After an edit, neither amount is the one on screen.
  const textKey = areEstimateInputsEqual(latestEstimate.inputs, accident)
    ? 'estimate.ratesChangedText'
    : 'estimate.ratesChangedAfterEdit';
  return (
    <Notice
      title={t('estimate.ratesChangedTitle')}
      text={t(textKey, {
        previous: formatWon(latestEstimate.total),
        current: formatWon(total),
      })}
      actionLabel={t('estimate.saveWithNewRates')}
      onAction={() => requestEstimate(accident.id)}
    />
  );
}
