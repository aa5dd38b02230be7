import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { GRADES } from '../../../../domain/limits';
import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing, tones } from '../../../styles/theme';

export function GradeGrid({ grade: selectedGrade, onSelect }) {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('injury.grade')} style={styles.grid}>
      {GRADES.map((grade) => (
        <View key={grade} style={styles.cell}>
          <Touchable
            role="radio"
            aria-label={t('common.grade', { grade })}
            aria-checked={grade === selectedGrade}
            onPress={() => onSelect(grade)}
            style={[styles.option, grade === selectedGrade && styles.selectedOption]}
          >
            <AppText
              variant="bodyStrong"
              color={grade === selectedGrade ? colors.textOnDark : colors.primary}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            >
              {grade}
            </AppText>
          </Touchable>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap' },
  // Seven to a row, or fewer where that would make them smaller than a touch target.
  cell: { width: '14.28%', minWidth: sizes.touchTarget + spacing.xs, padding: spacing.xxs },
  option: {
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
    backgroundColor: tones.info.fill,
  },
  selectedOption: { backgroundColor: colors.primary },
});
