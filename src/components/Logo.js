import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import { colors, MAX_BAR_FONT_SCALE, sizes, spacing } from '../styles/theme';
import { AppText } from './AppText';

/** The mark and the app's name, for a navy background. */
export function Logo({ isLarge }) {
  const { t } = useTranslation();
  const size = isLarge ? sizes.iconHero : sizes.iconLarge;
  return (
    <View style={styles.row}>
      <Svg width={size} height={size} viewBox="0 0 48 48">
        <Path d="M21 27V7a20 20 0 1 0 20 20z" fill={colors.surface} />
        <Path d="M26 22V2a20 20 0 0 1 20 20z" fill={colors.accent} />
      </Svg>
      <AppText
        variant={isLarge ? 'title' : 'bodyStrong'}
        color={isLarge ? colors.textOnDark : colors.accentOnDark}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {t('common.appName')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
});
