import { KeyboardAvoidingView, StyleSheet } from 'react-native';
import { colors } from '../styles/theme';
import { OfflineBanner } from './OfflineBanner';

/** A ScreenHeader, the offline banner, then children: a ScrollBody or ListBody, and a Footer. */
export function Screen({ header, hasOfflineBanner = true, children }) {
  // Android draws edge to edge and does not resize for the keyboard, so both platforms need padding.
  return (
    <KeyboardAvoidingView behavior="padding" style={styles.screen}>
      {header}
      {hasOfflineBanner && <OfflineBanner />}
      {children}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});
