import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EMPLOYMENT_TYPES } from '../../../../domain/accident';
import {
  MAX_DAYS,
  MAX_FUTURE_COST_PER_VISIT,
  MAX_MONTHLY_INCOME,
  MAX_VISITS,
} from '../../../../domain/limits';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/form/ChoiceField';
import { CountField } from '../../../components/form/CountField';
import { DraftNotice } from '../../../components/form/DraftNotice';
import { FormCard } from '../../../components/form/FormCard';
import { MoneyField } from '../../../components/form/MoneyField';
import { ScrollBody } from '../../../components/ScrollBody';
import { useAccidentActions } from '../../../hooks/useAccidents';
import { useToast } from '../../../hooks/useToast';
import { DeadlinesRow } from '../DeadlinesRow';
import { SyncNotice } from '../SyncNotice';
import { GradeField } from './GradeField';
import { RunningTotal } from './RunningTotal';

export function InjuryTab({ accident, injuryForm }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const showToast = useToast();
  const { requestEstimate } = useAccidentActions();
  const { form, saveChanges } = injuryForm;
  const getFieldProps = (name) => ({ control: form.control, name, label: t(`injury.${name}`) });
  const dayProps = { unit: t('common.units.days'), max: MAX_DAYS };
  const visitProps = { unit: t('common.units.visits'), max: MAX_VISITS };

  function saveInjury() {
    if (saveChanges()) showToast(t('common.saved'));
  }

  function saveEstimate() {
    if (!saveChanges()) return;
    if (form.getValues('grade') === null) {
      form.setError('grade', { message: 'GRADE_REQUIRED' }, { shouldFocus: true });
      return;
    }
    requestEstimate(accident.id);
    navigation.setParams({ tab: 'estimate' });
  }

  return (
    <>
      <ScrollBody>
        <SyncNotice accident={accident} />
        <DraftNotice draft={injuryForm} />
        <FormCard>
          <GradeField control={form.control} onSelected={() => form.clearErrors('grade')} />
        </FormCard>
        <FormCard title={t('injury.treatmentTitle')}>
          <CountField {...getFieldProps('hospitalDays')} {...dayProps} />
          <CountField {...getFieldProps('outpatientVisits')} {...visitProps} />
        </FormCard>
        <FormCard title={t('injury.futureTitle')}>
          <CountField {...getFieldProps('futureVisits')} {...visitProps} />
          <MoneyField
            {...getFieldProps('futureCostPerVisit')}
            max={MAX_FUTURE_COST_PER_VISIT}
            hint={t('injury.futureCostHint')}
          />
        </FormCard>
        <FormCard title={t('injury.workTitle')}>
          <ChoiceField
            {...getFieldProps('employment')}
            options={EMPLOYMENT_TYPES.map((value) => ({
              value,
              label: t(`injury.employmentTypes.${value}`),
            }))}
          />
          <CountField {...getFieldProps('daysOff')} {...dayProps} hint={t('injury.daysOffHint')} />
          <MoneyField
            {...getFieldProps('monthlyIncome')}
            max={MAX_MONTHLY_INCOME}
            hint={t('injury.incomeHint')}
          />
        </FormCard>
        <Button label={t('common.save')} variant="secondary" onPress={saveInjury} />
        <DeadlinesRow accident={accident} beforeOpen={saveChanges} />
      </ScrollBody>
      <RunningTotal control={form.control} faultPct={accident.faultPct} onEstimate={saveEstimate} />
    </>
  );
}
