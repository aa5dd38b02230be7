import { StyleSheet } from 'react-native';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { TabList } from './TabList';
import { Touchable } from './Touchable';

// Four labels share one row, so they scale less than other text.
const MAX_FONT_SCALE = 1.1;

/** Tabs for the navy header. @param {{ options: { value: string, label: string }[] }} props */
export function SegmentedControl({ options, value, onChange }) {
  const isNarrow = useIsNarrowScreen();
  return (
    <TabList style={styles.control}>
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isNarrow && styles.equalSegment,
              isSelected && styles.selectedSegment,
            ]}
          >
            <AppText
              variant="captionStrong"
              color={isSelected ? colors.primary : colors.textSecondaryOnDark}
              isCentered
              maxFontSizeMultiplier={MAX_FONT_SCALE}
            >
              {option.label}
            </AppText>
          </Touchable>
        );
      })}
    </TabList>
  );
}

const styles = StyleSheet.create({
  control: {
    flexDirection: 'row',
    padding: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.surfaceOnDark,
  },
  segment: {
    flexGrow: 1,
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  // Equal widths make a long label wrap.
  equalSegment: { flexBasis: 0 },
  selectedSegment: { backgroundColor: colors.surface },
});
