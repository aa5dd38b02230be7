import Hospital from 'lucide-react-native/icons/hospital';
import SearchX from 'lucide-react-native/icons/search-x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { findRegion, formatRegion } from '../../../domain/regionLookup';
import { Button } from '../../components/Button';
import { EmptyState, ErrorState } from '../../components/EmptyState';
import { RegionPickerSheet } from '../../components/location/RegionPickerSheet';
import { WholeProvinceButton } from '../../components/location/WholeProvinceButton';
import { Skeleton, SkeletonBlock, SkeletonCard } from '../../components/Skeleton';
import { useFormat } from '../../hooks/useFormat';

export function HospitalSkeleton({ cardCount }) {
  return (
    <Skeleton>
      {Array.from({ length: cardCount }, (_, index) => (
        <SkeletonCard key={index}>
          <SkeletonBlock width="55%" />
        </SkeletonCard>
      ))}
    </Skeleton>
  );
}

function NoMatches({ searchArea, onClearFilters }) {
  const { t } = useTranslation();
  return (
    <EmptyState
      icon={SearchX}
      tone="neutral"
      title={t('hospitals.noMatchesTitle')}
      text={t('hospitals.noMatchesText')}
    >
      <WholeProvinceButton searchArea={searchArea} />
      <Button label={t('hospitals.clearFilters')} variant="secondary" onPress={onClearFilters} />
    </EmptyState>
  );
}

function EmptyArea({ searchArea }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { region } = searchArea.area;
  const isDistrict = Boolean(findRegion(region)?.district);
  return (
    <EmptyState
      icon={Hospital}
      tone="success"
      title={
        region
          ? t('hospitals.emptyRegionTitle', { region: formatRegion(region, language) })
          : t('hospitals.emptyNearbyTitle')
      }
      text={t(isDistrict ? 'hospitals.emptyDistrictText' : 'hospitals.emptyAreaText')}
    >
      <WholeProvinceButton searchArea={searchArea} />
      <Button
        label={t('hospitals.chooseAnotherRegion')}
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RegionPickerSheet searchArea={searchArea} onClose={() => setIsPickerOpen(false)} />
      )}
    </EmptyState>
  );
}

/** What the list shows while it has no hospitals: loading, an error, or why it is empty. */
export function HospitalListFallback({ search, searchArea }) {
  const { query } = search;
  if (query.isLoadingError) {
    return <ErrorState error={query.error} isRetrying={query.isFetching} onRetry={query.refetch} />;
  }
  if (query.isPending || query.isPlaceholderData) return <HospitalSkeleton cardCount={4} />;
  if (!search.isFiltered) return <EmptyArea searchArea={searchArea} />;
  return <NoMatches searchArea={searchArea} onClearFilters={search.clearFilters} />;
}
