import { Children, useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useColumnWidth } from '../hooks/useColumnWidth';
import { colors, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

// The screen's margins and a card's padding, for the render before the grid has been measured.
const ESTIMATED_INSET = 2 * (spacing.xl + spacing.lg);

/** Equal columns, as many as fit at `minColumnWidth` and the current text size. */
export function OptionGrid({ minColumnWidth, children, ...props }) {
  const [width, setWidth] = useState(useWindowDimensions().width - ESTIMATED_INSET);
  const columnCount = Math.max(Math.floor(width / useColumnWidth(minColumnWidth)), 1);
  return (
    <View
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={styles.grid}
      {...props}
    >
      {Children.map(children, (child) => (
        <View style={[styles.cell, { width: `${Math.floor(10_000 / columnCount) / 100}%` }]}>
          {child}
        </View>
      ))}
    </View>
  );
}

export function OptionTile({ label, isSelected, ...props }) {
  return (
    <Touchable style={[styles.tile, isSelected && styles.selectedTile]} {...props}>
      <AppText
        variant="secondaryStrong"
        color={isSelected ? colors.textOnDark : colors.text}
        isCentered
      >
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -spacing.xs },
  cell: { padding: spacing.xs },
  tile: {
    minHeight: sizes.touchTarget + spacing.xs,
    flexGrow: 1,
    justifyContent: 'center',
    padding: spacing.xs,
    borderRadius: radii.tile,
    borderWidth: sizes.border,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.primary },
});
