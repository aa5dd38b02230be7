import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import { Heading } from './AppText';
import { IconTile } from './IconTile';

export function CardTitle({ icon, tone, title }) {
  return (
    <View style={styles.row}>
      <IconTile icon={icon} tone={tone} />
      <Heading style={styles.title}>{title}</Heading>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
