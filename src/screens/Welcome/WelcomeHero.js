import EyeOff from 'lucide-react-native/icons/eye-off';
import Languages from 'lucide-react-native/icons/languages';
import ListChecks from 'lucide-react-native/icons/list-checks';
import MapPinOff from 'lucide-react-native/icons/map-pin-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconTile } from '../../components/IconTile';
import { Logo } from '../../components/Logo';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/resources';
import { colors, MAX_BAR_FONT_SCALE, spacing } from '../../styles/theme';

const PROMISE_ICONS = { records: EyeOff, consent: ListChecks, location: MapPinOff };

export function WelcomeHero() {
  const { t } = useTranslation();
  const [language, setLanguage] = useLanguage();
  const isNarrow = useIsNarrowScreen();
  const headlineVariant = isNarrow ? 'title' : 'hero';
  const otherLanguage = language === 'ko' ? 'en' : 'ko';

  return (
    <View style={[styles.hero, isNarrow && styles.narrowHero]}>
      <View style={styles.topRow}>
        <Logo isLarge />
        <Button
          label={LANGUAGE_NAMES[otherLanguage]}
          icon={Languages}
          variant="textOnDark"
          isCompact
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          onPress={() => setLanguage(otherLanguage)}
          style={styles.languageButton}
        />
      </View>
      <AppText
        role="heading"
        variant={headlineVariant}
        color={colors.textOnDark}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('signIn.headline')}
        {'\n'}
        <AppText
          variant={headlineVariant}
          color={colors.accentOnDark}
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        >
          {t('signIn.headlineAccent')}
        </AppText>
      </AppText>
      <View style={styles.promises}>
        {Object.entries(PROMISE_ICONS).map(([promise, icon]) => (
          <View key={promise} accessible style={styles.promise}>
            <IconTile icon={icon} tone="onDark" />
            <View style={styles.promiseTexts}>
              <AppText variant="bodyStrong" color={colors.textOnDark}>
                {t(`signIn.promises.${promise}.title`)}
              </AppText>
              <AppText variant="secondary" color={colors.textSecondaryOnDark}>
                {t(`signIn.promises.${promise}.text`)}
              </AppText>
            </View>
          </View>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  hero: { gap: spacing.xxl, padding: spacing.xxl },
  narrowHero: { gap: spacing.lg, paddingHorizontal: spacing.xl, paddingTop: spacing.sm },
  topRow: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
  languageButton: { marginRight: -spacing.md },
  promises: { gap: spacing.lg },
  promise: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  promiseTexts: { flex: 1 },
});
