import Lock from 'lucide-react-native/icons/lock';
import { useTranslation } from 'react-i18next';
import { MAX_CLAIM_AMOUNT } from '../../../domain/limits';
import { AccidentGuard } from '../../components/AccidentGuard';
import { EstimateUnavailable } from '../../components/EstimateUnavailable';
import { Footnote } from '../../components/Footnote';
import { FormCard } from '../../components/form/FormCard';
import { MoneyField } from '../../components/form/MoneyField';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccidentText } from '../../hooks/useAccidentText';
import { useEstimate } from '../../hooks/useEstimate';
import { useOfferCheck } from '../../hooks/useOfferCheck';
import { DeductionList } from './DeductionList';
import { NextSteps } from './NextSteps';
import { OfferScale } from './OfferScale';
import { useOfferForm } from './useOfferForm';

function OfferCheck({ accident, navigation }) {
  const { t } = useTranslation();
  const { control, amounts } = useOfferForm(accident);
  const estimate = useEstimate(accident);
  const offerCheck = useOfferCheck({ ...accident, ...amounts });
  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`offerCheck.${name}`),
    hint: t(`offerCheck.${name}Hint`),
    max: MAX_CLAIM_AMOUNT,
    placeholder: '',
    isOptional: true,
  });

  if (!estimate) {
    const openInjury = () =>
      navigation.popTo('AccidentDetail', { accidentId: accident.id, tab: 'injury' });
    return <EstimateUnavailable accident={accident} onChooseGrade={openInjury} />;
  }
  return (
    <>
      <OfferScale
        lowerBoundTotal={offerCheck.lowerBoundTotal}
        estimateTotal={estimate.total}
        offerAmount={amounts.offerAmount}
      />
      <FormCard>
        <MoneyField {...getFieldProps('offerAmount')} />
        <MoneyField {...getFieldProps('paidTreatmentAmount')} />
      </FormCard>
      <Footnote icon={Lock}>{t('offerCheck.privateNote')}</Footnote>
      <DeductionList accident={accident} deductions={offerCheck.deductions} />
      <Notice tone="warning" title={t('offerCheck.finalTitle')} text={t('offerCheck.finalText')} />
      <NextSteps accidentId={accident.id} />
    </>
  );
}

export function OfferCheckScreen({ navigation, route }) {
  const { t } = useTranslation();
  const { formatTitle } = useAccidentText();
  return (
    <AccidentGuard accidentId={route.params.accidentId}>
      {(accident) => (
        <Screen
          header={<ScreenHeader title={t('offerCheck.title')} subtitle={formatTitle(accident)} />}
        >
          <ScrollBody>
            <OfferCheck accident={accident} navigation={navigation} />
          </ScrollBody>
        </Screen>
      )}
    </AccidentGuard>
  );
}
