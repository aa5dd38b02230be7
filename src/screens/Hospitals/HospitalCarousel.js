import { useEffect, useRef } from 'react';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { spacing } from '../../styles/theme';
import { MapCard } from './MapCard';

const SIDE_MARGIN = spacing.xl;
const CARD_INSET = spacing.xs;

/** One card at a time. Swiping or pressing selects a card, and pressing the selected one opens it. */
export function HospitalCarousel({ hospitals, selectedIndex, onSelect, onOpen, onEndReached }) {
  const isMotionReduced = useReducedMotion();
  const listRef = useRef(null);
  const pageWidth = useWindowDimensions().width - 2 * SIDE_MARGIN;

  useEffect(() => {
    const offset = selectedIndex * pageWidth;
    listRef.current.scrollToOffset({ offset, animated: !isMotionReduced });
  }, [selectedIndex, pageWidth, isMotionReduced]);

  function selectCentredCard({ nativeEvent }) {
    const hospital = hospitals[Math.round(nativeEvent.contentOffset.x / pageWidth)];
    if (hospital) onSelect(hospital.id);
  }

  function renderCard({ item, index }) {
    const isSelected = index === selectedIndex;
    return (
      <View style={[styles.page, { width: pageWidth }]}>
        <MapCard
          hospital={item}
          isSelected={isSelected}
          onPress={() => (isSelected ? onOpen(item) : onSelect(item.id))}
        />
      </View>
    );
  }

  return (
    <FlatList
      ref={listRef}
      testID="hospital-carousel"
      horizontal
      data={hospitals}
      renderItem={renderCard}
      getItemLayout={(_, index) => ({
        length: pageWidth,
        offset: SIDE_MARGIN + index * pageWidth,
        index,
      })}
      snapToInterval={pageWidth}
      decelerationRate="fast"
      disableIntervalMomentum
      showsHorizontalScrollIndicator={false}
      onMomentumScrollEnd={selectCentredCard}
      onEndReached={onEndReached}
      style={styles.list}
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, flexShrink: 0 },
  content: { paddingHorizontal: SIDE_MARGIN, paddingVertical: spacing.sm },
  page: { paddingHorizontal: CARD_INSET },
});
