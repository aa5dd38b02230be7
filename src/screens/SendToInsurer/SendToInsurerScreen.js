import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccidentGuard } from '../../components/AccidentGuard';
import { ErrorState } from '../../components/EmptyState';
import { EstimateUnavailable } from '../../components/EstimateUnavailable';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { ScrollBody } from '../../components/ScrollBody';
import { Skeleton, SkeletonBlock, SkeletonCard } from '../../components/Skeleton';
import { useAccidentActions } from '../../hooks/useAccidents';
import { useAccidentText } from '../../hooks/useAccidentText';
import { useEstimate } from '../../hooks/useEstimate';
import { useRateTable } from '../../hooks/useRateTable';
import { useSharesQuery } from '../../hooks/useShares';
import { sizes } from '../../styles/theme';
import { ShareForm } from './ShareForm';
import { ShareStatus } from './ShareStatus';

function SharesPlaceholder({ query }) {
  return (
    <ScrollBody>
      {query.error ? (
        <ErrorState error={query.error} onRetry={query.refetch} isRetrying={query.isFetching} />
      ) : (
        <Skeleton>
          <SkeletonCard />
          <SkeletonCard>
            <SkeletonBlock height={sizes.iconHero} width="60%" />
            <SkeletonBlock height={sizes.textArea} />
          </SkeletonCard>
        </Skeleton>
      )}
    </ScrollBody>
  );
}

function NoEstimate({ accident }) {
  const navigation = useNavigation();
  const openInjuryTab = () =>
    navigation.popTo('AccidentDetail', { accidentId: accident.id, tab: 'injury' });
  return (
    <ScrollBody>
      <EstimateUnavailable accident={accident} onChooseGrade={openInjuryTab} />
    </ScrollBody>
  );
}

/** Returns what a new link would freeze, or null without a grade or rates. */
function useCurrentSnapshot(accident) {
  const rateTable = useRateTable();
  const estimate = useEstimate(accident);
  return estimate && { estimate: { ...estimate, rateTableVersion: rateTable.version }, rateTable };
}

function SendToInsurerBody({ accident }) {
  const { requestEstimate } = useAccidentActions();
  const sharesQuery = useSharesQuery(accident.id);
  const snapshot = useCurrentSnapshot(accident);
  // The form stays open for as long as this link is the newest one.
  const [replacedShareId, setReplacedShareId] = useState(null);

  useEffect(() => {
    requestEstimate(accident.id);
  }, [requestEstimate, accident.id]);

  const shares = sharesQuery.data;
  if (!shares) return <SharesPlaceholder query={sharesQuery} />;

  const [newestShare] = shares;
  if (newestShare && newestShare.id !== replacedShareId) {
    return (
      <ShareStatus
        shares={shares}
        currentEstimate={snapshot?.estimate}
        onReplace={() => setReplacedShareId(newestShare.id)}
      />
    );
  }
  if (!snapshot) return <NoEstimate accident={accident} />;
  return (
    <ShareForm
      accidentId={accident.id}
      snapshot={snapshot}
      previousShare={newestShare}
      onCancel={() => setReplacedShareId(null)}
    />
  );
}

export function SendToInsurerScreen({ route }) {
  const { t } = useTranslation();
  const { formatTitle } = useAccidentText();
  return (
    <AccidentGuard accidentId={route.params.accidentId}>
      {(accident) => (
        <Screen header={<ScreenHeader title={t('share.title')} subtitle={formatTitle(accident)} />}>
          <SendToInsurerBody accident={accident} />
        </Screen>
      )}
    </AccidentGuard>
  );
}
