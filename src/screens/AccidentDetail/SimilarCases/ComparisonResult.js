import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import History from 'lucide-react-native/icons/history';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MIN_SIMILAR_CASE_COUNT } from '../../../../domain/limits';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { EmptyState, ErrorState } from '../../../components/EmptyState';
import { Footnote } from '../../../components/Footnote';
import { Notice } from '../../../components/Notice';
import { Skeleton, SkeletonBlock } from '../../../components/Skeleton';
import { useIsOnline } from '../../../hooks/useConnection';
import { useFormat } from '../../../hooks/useFormat';
import { opacities, sizes, spacing } from '../../../styles/theme';
import { ClosestCases } from './ClosestCases';
import { MAX_BAR_HEIGHT } from './HistogramBar';
import { SummaryCard } from './SummaryCard';
import { useCaseText } from './useCaseText';

const SKELETON_BAR_FRACTIONS = [0.15, 0.35, 0.7, 1, 0.85, 0.6, 0.35, 0.2, 0.1];

function ComparisonSkeleton() {
  return (
    <Skeleton>
      <Card>
        <SkeletonBlock width="55%" />
        <SkeletonBlock width="65%" height={sizes.iconHero} />
        <View style={styles.skeletonBars}>
          {SKELETON_BAR_FRACTIONS.map((fraction, index) => (
            <SkeletonBlock key={index} width="10%" height={fraction * MAX_BAR_HEIGHT} />
          ))}
        </View>
        <SkeletonBlock />
        <SkeletonBlock width="80%" />
      </Card>
    </Skeleton>
  );
}

function LastResultNotice({ query: { comparison, refetch }, criteria }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { formatDayBand } = useCaseText();
  // Offline, the screen's banner already offers to reconnect.
  const isOnline = useIsOnline();

  // The injury may have been edited since the result was stored.
  const { grade, days } = comparison.criteria;
  const hasOtherCriteria = grade !== criteria.grade || days !== criteria.days;
  const lines = [
    t('cases.lastResult', { date: formatDate(comparison.fetchedAt, 'dateTime') }),
    hasOtherCriteria && t('cases.earlierCriteria', { grade, dayBand: formatDayBand(days) }),
  ];
  return (
    <Notice
      icon={History}
      text={lines.filter(Boolean).join('\n')}
      actionLabel={isOnline ? t('common.retry') : undefined}
      onAction={refetch}
    />
  );
}

function NotEnoughCases({ accidentId, onOpenWhatIf }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <EmptyState
      icon={ChartColumn}
      title={t('cases.notEnoughTitle')}
      text={t('cases.notEnoughText', { minCount: MIN_SIMILAR_CASE_COUNT })}
    >
      {onOpenWhatIf && <Button label={t('cases.tryOtherCriteria')} onPress={onOpenWhatIf} />}
      <Button
        label={t('estimate.askAdjuster')}
        variant="secondary"
        onPress={() => navigation.navigate('Adjuster', { accidentId })}
      />
    </EmptyState>
  );
}

/** Every state of useSimilarCasesQuery. The previous result fades while the next one loads. */
export function ComparisonResult({ query, criteria, accidentId, onOpenWhatIf }) {
  const { t } = useTranslation();
  const { comparison, error, isPlaceholderData } = query;
  if (!comparison && error) {
    return <ErrorState error={error} onRetry={query.refetch} isRetrying={query.isFetching} />;
  }
  if (!comparison) return <ComparisonSkeleton />;

  return (
    <View aria-busy={isPlaceholderData} style={[styles.result, isPlaceholderData && styles.faded]}>
      {error && <LastResultNotice query={query} criteria={criteria} />}
      {comparison.summary ? (
        <>
          <SummaryCard comparison={comparison} userTotal={criteria.total} />
          <Footnote>{t('cases.explanation')}</Footnote>
          <ClosestCases samples={comparison.samples} />
        </>
      ) : (
        <NotEnoughCases accidentId={accidentId} onOpenWhatIf={onOpenWhatIf} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  result: { gap: spacing.md },
  faded: { opacity: opacities.disabled },
  skeletonBars: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    marginVertical: spacing.lg,
  },
});
