import { ScrollView, StyleSheet } from 'react-native';
import { Chip } from '../../components/Chip';
import { SearchAreaButton } from '../../components/location/SearchAreaButton';
import { spacing } from '../../styles/theme';
import { CareTypeFilters } from './CareTypeFilters';

/** The area and the filters in one row, which leaves the rest of a small screen to the map. */
export function MapFilterBar({ search, searchArea }) {
  const searchText = search.searchText.trim();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.bar}
      contentContainerStyle={styles.content}
    >
      <SearchAreaButton searchArea={searchArea} isChip />
      {searchText !== '' && (
        <Chip
          role="checkbox"
          label={searchText}
          isSelected
          onPress={() => search.setSearchText('')}
        />
      )}
      <CareTypeFilters search={search} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  bar: { flexGrow: 0, flexShrink: 0 },
  content: { gap: spacing.sm, paddingHorizontal: spacing.xl, paddingVertical: spacing.sm },
});
