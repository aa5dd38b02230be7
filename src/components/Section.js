import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';
import { Heading } from './AppText';

/** A heading on the screen's background, above its cards. */
export function Section({ title, children }) {
  return (
    <View style={styles.section}>
      <Heading>{title}</Heading>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md, marginTop: spacing.sm },
});
