import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { formatRegion, getShortProvinceName, searchRegions } from '../../../domain/regionLookup';
import { searchWhileComposing } from '../../../domain/text';
import { useFormat } from '../../hooks/useFormat';
import { spacing } from '../../styles/theme';
import { SecondaryText } from '../AppText';
import { DividedList } from '../Divider';
import { ListRow } from '../ListRow';
import { useFieldScroll } from '../ScrollArea';
import { SearchField } from '../SearchField';
import { RegionBrowser } from './RegionBrowser';

const MAX_RESULT_COUNT = 40;

function RegionResults({ query, onSelect }) {
  const { t } = useTranslation();
  const { language } = useFormat();
  const regions = searchWhileComposing(searchRegions, query);

  function formatTitle({ code, province, district }) {
    return district
      ? formatRegion(code, language)
      : t('location.wholeProvince', { province: getShortProvinceName(province, language) });
  }

  if (regions.length === 0) {
    return (
      <SecondaryText aria-live="polite" isCentered style={styles.message}>
        {t('location.noRegionMatches')}
      </SecondaryText>
    );
  }
  return (
    <DividedList>
      {regions.slice(0, MAX_RESULT_COUNT).map((region) => (
        <ListRow
          key={region.code}
          title={formatTitle(region)}
          onPress={() => onSelect(region.code)}
        />
      ))}
      {regions.length > MAX_RESULT_COUNT && (
        <SecondaryText isCentered style={styles.message}>
          {t('location.moreRegionMatches')}
        </SecondaryText>
      )}
    </DividedList>
  );
}

/** A search field above the two-level browser. `children` sit between them until the user types. */
export function RegionPicker({ selectedCode, onSelect, children }) {
  const { t } = useTranslation();
  const [searchText, setSearchText] = useState('');
  const fieldScroll = useFieldScroll();
  const containerRef = useRef(null);
  const query = searchText.trim();
  return (
    <View ref={containerRef} collapsable={false} style={styles.picker}>
      <SearchField
        label={t('location.searchRegions')}
        value={searchText}
        onChange={setSearchText}
      />
      {query ? (
        <RegionResults query={query} onSelect={onSelect} />
      ) : (
        <>
          {children}
          <RegionBrowser
            selectedCode={selectedCode}
            onSelect={onSelect}
            onLevelChange={() => fieldScroll?.scrollToField(containerRef)}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  picker: { gap: spacing.md },
  message: { paddingVertical: spacing.xxl },
});
