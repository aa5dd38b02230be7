import { useNavigation } from '@react-navigation/native';
import FileMinus from 'lucide-react-native/icons/file-minus';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EstimateBreakdown } from '../../../components/EstimateBreakdown';
import { EstimateUnavailable } from '../../../components/EstimateUnavailable';
import { Footer } from '../../../components/Footer';
import { Footnote } from '../../../components/Footnote';
import { ScrollBody } from '../../../components/ScrollBody';
import { TopicCard } from '../../../components/TopicCard';
import { useAccidentActions, useAccidentStatus } from '../../../hooks/useAccidents';
import { useEstimate } from '../../../hooks/useEstimate';
import { useRateTable } from '../../../hooks/useRateTable';
import { MAX_BAR_FONT_SCALE } from '../../../styles/theme';
import { DeadlinesRow } from '../DeadlinesRow';
import { SyncNotice } from '../SyncNotice';
import { EstimateLinks } from './EstimateLinks';
import { RateChangeNotice } from './RateChangeNotice';

export function EstimateTab({ accident, onSelectTab }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const rateTable = useRateTable();
  const estimate = useEstimate(accident);
  const { nextStep } = useAccidentStatus(accident);
  const { requestEstimate } = useAccidentActions();
  const accidentId = accident.id;

  // The first estimate that the user sees is saved, however they reached this tab.
  useEffect(() => {
    if (nextStep === 'estimate') requestEstimate(accidentId);
  }, [nextStep, requestEstimate, accidentId]);

  if (!estimate) {
    return (
      <ScrollBody isRefreshable>
        <EstimateUnavailable accident={accident} onChooseGrade={() => onSelectTab('injury')} />
        <DeadlinesRow accident={accident} />
      </ScrollBody>
    );
  }

  return (
    <>
      <ScrollBody isRefreshable>
        <SyncNotice accident={accident} />
        <RateChangeNotice accident={accident} rateTable={rateTable} />
        <Card>
          <EstimateBreakdown estimate={estimate} rateTable={rateTable}>
            <EstimateLinks accident={accident} estimate={estimate} />
          </EstimateBreakdown>
        </Card>
        <Footnote>{t('estimate.referenceOnly', { version: rateTable.version })}</Footnote>
        <DeadlinesRow accident={accident} />
        <TopicCard
          icon={FileMinus}
          tone="neutral"
          title={t('estimate.exclusionsTitle')}
          items={t('estimate.exclusions', { returnObjects: true })}
        />
      </ScrollBody>
      <Footer style={styles.footer}>
        <Button
          label={t('estimate.compare')}
          variant="secondary"
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => onSelectTab('cases')}
          style={styles.compareButton}
        />
        <Button
          label={t('estimate.send')}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => navigation.navigate('SendToInsurer', { accidentId })}
          style={styles.sendButton}
        />
      </Footer>
    </>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  compareButton: { flexGrow: 1, flexShrink: 1 },
  sendButton: { flexGrow: 1, maxWidth: '50%' },
});
