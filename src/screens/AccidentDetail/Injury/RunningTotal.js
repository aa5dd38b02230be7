import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SecondaryText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Footer } from '../../../components/Footer';
import { useEstimate } from '../../../hooks/useEstimate';
import { useFormat } from '../../../hooks/useFormat';
import { MAX_BAR_FONT_SCALE, spacing } from '../../../styles/theme';
import { injuryFormSchema } from './useInjuryForm';

function getMissingInputKey(injury) {
  if (!injury) return 'injury.checkValues';
  return injury.grade ? 'estimate.noRates' : 'injury.needsGrade';
}

/** The total for the values being typed, beside the button that saves it. */
export function RunningTotal({ control, faultPct, onEstimate }) {
  const { t } = useTranslation();
  const { formatWon } = useFormat();
  const { data: injury } = injuryFormSchema.safeParse(useWatch({ control }));
  const estimate = useEstimate({ injury, faultPct });

  return (
    <Footer style={styles.footer}>
      <View accessible style={styles.total}>
        <SecondaryText variant="caption" maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}>
          {t('injury.runningTotal')}
        </SecondaryText>
        <AppText variant={estimate ? 'subtitle' : 'secondaryStrong'} maxFontSizeMultiplier={1}>
          {estimate ? formatWon(estimate.total) : t(getMissingInputKey(injury))}
        </AppText>
      </View>
      <Button
        label={t('injury.estimate')}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={onEstimate}
        style={styles.button}
      />
    </Footer>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row', alignItems: 'center' },
  total: { flex: 1 },
  button: { minWidth: '38%', paddingHorizontal: spacing.lg },
});
