import { useTranslation } from 'react-i18next';
import { listDeadlines } from '../../../domain/deadlines';
import { AccidentGuard } from '../../components/AccidentGuard';
import { Footnote } from '../../components/Footnote';
import { Notice } from '../../components/Notice';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { useAccidentText } from '../../hooks/useAccidentText';
import { DeadlineCard } from './DeadlineCard';

export function DeadlinesScreen({ route }) {
  const { t } = useTranslation();
  const { formatTitle } = useAccidentText();
  return (
    <AccidentGuard accidentId={route.params.accidentId}>
      {(accident) => (
        <Screen
          header={
            <ScreenHeader title={t('claim.deadlinesTitle')} subtitle={formatTitle(accident)} />
          }
          hasOfflineBanner={false}
        >
          <ScrollBody>
            {!accident.injury?.grade && <Notice text={t('claim.noGrade')} />}
            {listDeadlines(accident).map((deadline) => (
              <DeadlineCard key={deadline.type} deadline={deadline} />
            ))}
            <Footnote>{t('claim.countingNote')}</Footnote>
          </ScrollBody>
        </Screen>
      )}
    </AccidentGuard>
  );
}
