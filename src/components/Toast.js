import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { useServices } from '../hooks/useServices';
import { colors, durations, radii, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';

export function Toast() {
  const { toast, hideToast } = useStore(useServices().toastStore);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return undefined;
    AccessibilityInfo.announceForAccessibility(toast.text);
    const timer = setTimeout(hideToast, durations.toast);
    return () => clearTimeout(timer);
  }, [toast, hideToast]);

  if (!toast) return null;
  return (
    <View role="status" style={[styles.toast, { marginBottom: insets.bottom }]}>
      <AppText variant="secondaryStrong" color={colors.textOnDark} isCentered>
        {toast.text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    // Clears the tab bar or a screen's footer.
    bottom: sizes.control + spacing.xxxl + spacing.sm,
    alignSelf: 'center',
    marginHorizontal: spacing.xl,
    paddingHorizontal: spacing.xl,
    paddingVertical: spacing.md,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
});
