import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import { AppText, SecondaryText } from './AppText';

/** A label and its value. A value that does not fit beside the label moves below it. */
export function DetailRow({ label, value, valueColor }) {
  return (
    <View accessible style={styles.row}>
      <SecondaryText>{label}</SecondaryText>
      <AppText variant="bodyStrong" color={valueColor} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingVertical: spacing.md,
  },
  value: { flexShrink: 1 },
});
