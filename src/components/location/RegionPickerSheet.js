import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { BottomSheet } from '../BottomSheet';
import { ScrollArea } from '../ScrollArea';
import { RegionPicker } from './RegionPicker';
import { UseLocationRow } from './UseLocationRow';

export function RegionPickerSheet({ searchArea, onClose }) {
  const { t } = useTranslation();

  function selectRegion(code) {
    onClose();
    searchArea.selectRegion(code);
  }

  function selectLocation() {
    onClose();
    searchArea.enableLocation.mutate();
  }

  return (
    <BottomSheet title={t('location.chooseRegion')} isList onClose={onClose}>
      <ScrollArea style={styles.body} contentContainerStyle={styles.content}>
        <RegionPicker selectedCode={searchArea.area?.region} onSelect={selectRegion}>
          {/* On first use, the user has just turned that choice down. */}
          {searchArea.status !== 'firstUse' && (
            <UseLocationRow searchArea={searchArea} onPress={selectLocation} />
          )}
        </RegionPicker>
      </ScrollArea>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  body: { marginHorizontal: -spacing.xl },
  content: {
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xs,
    paddingBottom: spacing.lg,
  },
});
