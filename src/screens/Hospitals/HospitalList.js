import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { findRegion } from '../../../domain/regionLookup';
import { SecondaryText } from '../../components/AppText';
import { ChipRow } from '../../components/Chip';
import { SearchAreaNotice } from '../../components/location/SearchAreaNotice';
import { ErrorNotice } from '../../components/Notice';
import { ListBody } from '../../components/ScrollBody';
import { SearchField } from '../../components/SearchField';
import { colors, spacing } from '../../styles/theme';
import { CareTypeFilters } from './CareTypeFilters';
import { HospitalCard } from './HospitalCard';
import { HospitalListFallback, HospitalSkeleton } from './HospitalListFallback';

function ResultSummary({ query, area }) {
  const { t } = useTranslation();
  // The API reports no total, so the count is known only after the last page.
  const summary = query.hasNextPage
    ? t('hospitals.allAcceptInsurance')
    : t('hospitals.resultCount', { count: query.data.length });
  return (
    <View accessible aria-live="polite" style={styles.summary}>
      <SecondaryText variant="caption">{summary}</SecondaryText>
      <SecondaryText variant="captionStrong">
        {t(area.region ? 'hospitals.sortedByName' : 'hospitals.sortedByDistance')}
      </SecondaryText>
    </View>
  );
}

function ListHeader({ search, searchArea }) {
  const { t } = useTranslation();
  const { query, searchText, isFiltered } = search;
  const hasNoResults =
    query.isLoadingError || (query.data?.length === 0 && !query.isPlaceholderData);
  // With no results to filter, the controls are hidden so that the next action is visible.
  if (hasNoResults && !isFiltered && searchText === '')
    return <SearchAreaNotice searchArea={searchArea} />;

  return (
    <View style={styles.header}>
      <SearchAreaNotice searchArea={searchArea} />
      <SearchField
        label={t('hospitals.searchLabel')}
        value={searchText}
        onChange={search.setSearchText}
      />
      <ChipRow>
        <CareTypeFilters search={search} />
        {query.isPlaceholderData && (
          <ActivityIndicator aria-label={t('common.loading')} color={colors.primary} />
        )}
      </ChipRow>
      {query.data?.length > 0 && <ResultSummary query={query} area={searchArea.area} />}
    </View>
  );
}

function NextPageStatus({ query }) {
  const { t } = useTranslation();
  if (query.isFetchingNextPage) return <HospitalSkeleton cardCount={1} />;
  if (!query.isFetchNextPageError) return null;
  return (
    <ErrorNotice
      error={query.error}
      actionLabel={t('common.retry')}
      onAction={query.fetchNextPage}
    />
  );
}

export function HospitalList({ search, searchArea, onOpen }) {
  const isProvince = findRegion(searchArea.area?.region)?.district === null;
  return (
    <ListBody
      testID="hospital-list"
      data={search.query.data}
      renderItem={({ item }) => (
        <HospitalCard hospital={item} isDistrictShown={isProvince} onPress={() => onOpen(item)} />
      )}
      onEndReached={search.loadNextPage}
      ListHeaderComponent={<ListHeader search={search} searchArea={searchArea} />}
      ListEmptyComponent={<HospitalListFallback search={search} searchArea={searchArea} />}
      ListFooterComponent={<NextPageStatus query={search.query} />}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.md },
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});
