import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_FAULT_PCT } from '../../../domain/limits';
import { AppText, SecondaryText } from '../../components/AppText';
import { CountField } from '../../components/form/CountField';
import { parseCount } from '../../components/form/numberText';
import { colors, radii, spacing } from '../../styles/theme';

const FAULT_STEP_PCT = 10;

function FaultSplit({ faultPct }) {
  const { t } = useTranslation();
  return (
    <>
      <View aria-hidden style={styles.bar}>
        <View style={[styles.ownShare, { width: `${faultPct}%` }]} />
      </View>
      <AppText variant="secondaryStrong">
        {t('accident.faultSplit', { own: faultPct, other: MAX_FAULT_PCT - faultPct })}
      </AppText>
      <SecondaryText variant="caption">{t('accident.faultHint')}</SecondaryText>
    </>
  );
}

export function FaultField({ control }) {
  const { t } = useTranslation();
  const faultPct = parseCount(useWatch({ control, name: 'faultPct' }));
  return (
    <CountField
      control={control}
      name="faultPct"
      label={t('accident.fault')}
      unit={t('common.units.percent')}
      max={MAX_FAULT_PCT}
      step={FAULT_STEP_PCT}
      footer={faultPct <= MAX_FAULT_PCT && <FaultSplit faultPct={faultPct} />}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    height: spacing.sm,
    marginTop: spacing.xs,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.primary,
  },
  ownShare: { height: '100%', backgroundColor: colors.accent },
});
