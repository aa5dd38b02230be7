import X from 'lucide-react-native/icons/x';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useReducedMotion } from '../hooks/useReducedMotion';
import { colors, durations, radii, sizes, spacing } from '../styles/theme';
import { AppText, SecondaryText } from './AppText';
import { Footer } from './Footer';
import { IconButton } from './IconButton';
import { IconTile } from './IconTile';
import { ScrollArea } from './ScrollArea';

function useSlideIn() {
  const isMotionReduced = useReducedMotion();
  const [translateY] = useState(() => new Animated.Value(isMotionReduced ? 0 : sizes.illustration));
  useEffect(() => {
    const options = { toValue: 0, duration: durations.transition, useNativeDriver: true };
    const slide = Animated.timing(translateY, options);
    slide.start();
    return () => slide.stop();
  }, [translateY]);
  return { transform: [{ translateY }] };
}

/**
 * A modal sheet that is open while it is mounted. Android Back and the backdrop call `onClose`.
 * The title scrolls with the children, and `footer` stays pinned. With `isList` the sheet takes
 * the full height and the children bring their own list.
 */
export function BottomSheet({ title, subtitle, icon, tone, isList, footer, onClose, children }) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const slideStyle = useSlideIn();

  const content = (
    <>
      {icon && <IconTile icon={icon} tone={tone} />}
      <View style={[styles.titles, !icon && styles.titlesBesideClose]}>
        <AppText role="heading" variant="subtitle">
          {title}
        </AppText>
        {subtitle && <SecondaryText>{subtitle}</SecondaryText>}
      </View>
      <IconButton
        icon={X}
        label={t('common.close')}
        color={colors.textSecondary}
        onPress={onClose}
        style={styles.closeButton}
      />
      {children}
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="none"
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView behavior="padding" style={styles.backdrop}>
        <Pressable
          aria-hidden
          focusable={false}
          onPress={onClose}
          style={[!isList && styles.fill, { minHeight: insets.top + spacing.sm }]}
        />
        <Animated.View style={[styles.sheet, isList && styles.fill, slideStyle]}>
          {isList ? (
            <View style={[styles.content, styles.listContent]}>{content}</View>
          ) : (
            <ScrollArea contentContainerStyle={styles.content}>{content}</ScrollArea>
          )}
          {footer ? (
            <Footer style={styles.footer}>{footer}</Footer>
          ) : (
            <View style={{ height: insets.bottom }} />
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { flex: 1, backgroundColor: colors.backdrop },
  fill: { flex: 1 },
  sheet: {
    flexShrink: 1,
    overflow: 'hidden',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    backgroundColor: colors.surface,
  },
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.xl,
    paddingTop: spacing.xxl,
    paddingBottom: spacing.lg,
  },
  listContent: { flex: 1, paddingBottom: 0 },
  titles: { gap: spacing.xs },
  titlesBesideClose: { paddingRight: sizes.touchTarget },
  footer: { borderTopColor: colors.divider },
  closeButton: { position: 'absolute', top: spacing.lg, right: spacing.md },
});
