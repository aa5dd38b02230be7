import { useNavigation } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsKeyboardVisible } from '../hooks/useIsKeyboardVisible';
import { useIsNarrowScreen } from '../hooks/useIsNarrowScreen';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { NavyGradient } from './NavyGradient';

/**
 * The navy header. A tab's screen sets `isRoot` for a large title and no Back button. `children`
 * sit below the title, and collapse while the keyboard is open.
 */
export function ScreenHeader({ title, subtitle, isRoot, overline, action, children }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const isKeyboardVisible = useIsKeyboardVisible();
  const rootVariant = useIsNarrowScreen() ? 'subtitle' : 'title';

  return (
    <NavyGradient
      style={[styles.header, { paddingTop: insets.top + (isRoot ? spacing.md : spacing.sm) }]}
    >
      {overline}
      <View style={styles.titleRow}>
        {!isRoot && (
          <IconButton
            icon={ChevronLeft}
            label={t('common.back')}
            color={colors.textOnDark}
            onPress={() => navigation.goBack()}
            style={styles.backButton}
          />
        )}
        <View style={styles.titles}>
          <AppText
            role="heading"
            variant={isRoot ? rootVariant : 'heading'}
            color={colors.textOnDark}
            numberOfLines={2}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          >
            {title}
          </AppText>
          {subtitle && (
            <AppText
              variant="caption"
              color={colors.textSecondaryOnDark}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {action}
      </View>
      {children && <View style={isKeyboardVisible && styles.collapsed}>{children}</View>}
    </NavyGradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xl,
    paddingBottom: spacing.md,
    borderBottomWidth: sizes.borderStrong,
    borderBottomColor: colors.accent,
  },
  titleRow: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  backButton: { marginLeft: -spacing.md, marginRight: -spacing.sm },
  titles: { flex: 1 },
  // The children stay mounted, because the keyboard may belong to a sheet that they opened.
  collapsed: { height: 0, overflow: 'hidden', marginTop: -spacing.sm },
});
