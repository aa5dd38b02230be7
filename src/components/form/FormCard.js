import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Heading } from '../AppText';
import { Card } from '../Card';

/** A card of related fields. */
export function FormCard({ title, children }) {
  return (
    <Card style={styles.card}>
      {title && <Heading>{title}</Heading>}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.xl },
});
