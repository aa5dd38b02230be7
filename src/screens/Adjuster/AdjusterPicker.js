import MapPin from 'lucide-react-native/icons/map-pin';
import Scale from 'lucide-react-native/icons/scale';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatDistance } from '../../../domain/coordinates';
import { SecondaryText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Divider';
import { RegionPickerSheet } from '../../components/location/RegionPickerSheet';
import { SearchAreaNotice } from '../../components/location/SearchAreaNotice';
import { SearchAreaPrompt } from '../../components/location/SearchAreaPrompt';
import { WholeProvinceButton } from '../../components/location/WholeProvinceButton';
import { ErrorNotice } from '../../components/Notice';
import { RadioRow } from '../../components/RadioRow';
import { Section } from '../../components/Section';
import { Skeleton, SkeletonCard } from '../../components/Skeleton';
import { spacing } from '../../styles/theme';

function formatAdjusterSubtitle({ distanceMeters, address, hours }) {
  const distance = distanceMeters !== undefined && formatDistance(distanceMeters);
  const location = [distance, address].filter(Boolean).join(' · ');
  return [location, hours].filter(Boolean).join('\n');
}

/** Opens the region picker in a sheet, because inline it would push the form out of reach. */
function RegionRequest({ searchArea }) {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { fallbackReason } = searchArea;
  const reasonText = fallbackReason ? `${t(`location.fallbackReasons.${fallbackReason}`)} ` : '';
  return (
    <Card>
      <SecondaryText>{reasonText + t('adjuster.needsRegion')}</SecondaryText>
      <Button
        label={t('location.chooseRegion')}
        icon={MapPin}
        variant="secondary"
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <RegionPickerSheet searchArea={searchArea} onClose={() => setIsPickerOpen(false)} />
      )}
    </Card>
  );
}

/** Says why no adjuster is listed. Renders nothing when some are. */
function SearchStatus({ searchArea, query }) {
  const { t } = useTranslation();
  if (searchArea.status === 'firstUse') {
    return <SearchAreaPrompt searchArea={searchArea} partnerType="adjuster" />;
  }
  if (searchArea.status === 'needsRegion') return <RegionRequest searchArea={searchArea} />;
  if (query.error) {
    return (
      <ErrorNotice
        error={query.error}
        title={t('adjuster.loadFailed')}
        actionLabel={t('common.retry')}
        onAction={query.refetch}
      />
    );
  }
  if (!query.data) {
    return (
      <Skeleton>
        <SkeletonCard />
        <SkeletonCard />
      </Skeleton>
    );
  }
  if (query.data.length > 0) return null;
  return (
    <Card>
      <SecondaryText>{t('adjuster.noneListed')}</SecondaryText>
      <WholeProvinceButton searchArea={searchArea} />
    </Card>
  );
}

/** `selectedAdjuster` is null for "any adjuster", which needs neither a search area nor a list. */
export function AdjusterPicker({ searchArea, query, selectedAdjuster, onSelect }) {
  const { t } = useTranslation();
  return (
    <Section title={t('adjuster.choose')}>
      <SearchAreaNotice searchArea={searchArea} />
      <Card isList role="radiogroup" aria-label={t('adjuster.choose')}>
        <DividedList>
          <RadioRow
            icon={Users}
            tone="warning"
            title={t('adjuster.any')}
            subtitle={t('adjuster.anyText')}
            isSelected={selectedAdjuster === null}
            onPress={() => onSelect(null)}
          />
          {query.data?.map((adjuster) => (
            <RadioRow
              key={adjuster.id}
              icon={Scale}
              title={adjuster.name}
              subtitle={formatAdjusterSubtitle(adjuster)}
              isSelected={adjuster.id === selectedAdjuster?.id}
              onPress={() => onSelect(adjuster.id)}
            />
          ))}
          {query.hasNextPage && (
            <View style={styles.more}>
              <Button
                label={t('adjuster.showMore')}
                variant="text"
                isCompact
                isBusy={query.isFetchingNextPage}
                onPress={query.fetchNextPage}
              />
            </View>
          )}
        </DividedList>
      </Card>
      <SearchStatus searchArea={searchArea} query={query} />
    </Section>
  );
}

const styles = StyleSheet.create({
  more: { paddingTop: spacing.xs },
});
