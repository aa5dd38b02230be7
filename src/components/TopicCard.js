import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import { Heading } from './AppText';
import { BulletList } from './BulletList';
import { Card } from './Card';
import { IconTile } from './IconTile';

/** A titled list of facts. */
export function TopicCard({ icon, tone, title, items }) {
  return (
    <Card>
      <View style={styles.titleRow}>
        <IconTile icon={icon} tone={tone} />
        <Heading style={styles.title}>{title}</Heading>
      </View>
      <BulletList items={items} />
    </Card>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  title: { flex: 1 },
});
