import { useNavigation } from '@react-navigation/native';
import Hospital from 'lucide-react-native/icons/hospital';
import { useTranslation } from 'react-i18next';
import { useRefreshMutation } from '../../hooks/useConnection';
import { usePartnerQuery } from '../../hooks/usePartners';
import { sizes } from '../../styles/theme';
import { Button } from '../Button';
import { Card } from '../Card';
import { EmptyState, ErrorState } from '../EmptyState';
import { Screen } from '../Screen';
import { ScreenHeader } from '../ScreenHeader';
import { ScrollBody } from '../ScrollBody';
import { Skeleton, SkeletonBlock, SkeletonCard } from '../Skeleton';

function HospitalFallback({ query }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const refresh = useRefreshMutation();

  function findAnotherHospital() {
    // The cached list still holds this hospital.
    refresh.mutate();
    navigation.popTo('Main', { screen: 'Hospitals' });
  }

  if (query.data || query.error?.code === 'NOT_FOUND') {
    return (
      <EmptyState
        icon={Hospital}
        tone="neutral"
        title={t('hospitals.unavailableTitle')}
        text={query.data?.name}
      >
        <Button label={t('hospitals.findAnother')} onPress={findAnotherHospital} />
      </EmptyState>
    );
  }
  if (query.error) {
    return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  return (
    <Skeleton>
      <SkeletonCard>
        <SkeletonBlock width="55%" />
      </SkeletonCard>
      <Card>
        <SkeletonBlock width="40%" />
        <SkeletonBlock height={sizes.illustration * 2} />
      </Card>
    </Skeleton>
  );
}

/** Calls `children(hospital)` once it has loaded, unless it has left the directory since. */
export function HospitalGuard({ partnerId, title, children }) {
  const query = usePartnerQuery(partnerId);
  const hospital = query.data;
  if (hospital?.isActive && hospital.acceptsAutoInsurance) return children(hospital);

  return (
    <Screen header={<ScreenHeader title={title} />}>
      <ScrollBody>
        <HospitalFallback query={query} />
      </ScrollBody>
    </Screen>
  );
}
