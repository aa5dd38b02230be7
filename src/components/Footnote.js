import Info from 'lucide-react-native/icons/info';
import { StyleSheet, View } from 'react-native';
import { colors, sizes, spacing } from '../styles/theme';
import { SecondaryText } from './AppText';

/** Small print with an icon, outside a card. */
export function Footnote({ icon: Icon = Info, children }) {
  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon size={sizes.iconSmall} color={colors.textSecondary} />
      </View>
      <SecondaryText variant="caption" style={styles.text}>
        {children}
      </SecondaryText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.sm },
  icon: { paddingTop: sizes.border },
  text: { flex: 1 },
});
