import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import { AppText, SecondaryText } from './AppText';

export function BulletList({ items }) {
  return (
    <View role="list" style={styles.list}>
      {items.map((item, index) => (
        <View key={index} role="listitem" style={styles.item}>
          <SecondaryText aria-hidden>•</SecondaryText>
          <AppText variant="secondary" style={styles.text}>
            {item}
          </AppText>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
