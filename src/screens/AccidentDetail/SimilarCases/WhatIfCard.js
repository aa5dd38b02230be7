import ChevronUp from 'lucide-react-native/icons/chevron-up';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MAX_DAYS, MAX_GRADE, MIN_GRADE } from '../../../../domain/limits';
import { AppText, SecondaryText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DividedList } from '../../../components/Divider';
import { Stepper } from '../../../components/form/CountField';
import { parseCount } from '../../../components/form/numberText';
import { Input } from '../../../components/Input';
import { Touchable } from '../../../components/Touchable';
import { useColumnWidth } from '../../../hooks/useColumnWidth';
import { colors, sizes, spacing, typography } from '../../../styles/theme';
import { useCaseText } from './useCaseText';

const MIN_STEPPER_WIDTH = sizes.control * 3 + spacing.xxxl;

function StepperRow({ label, ...props }) {
  const flexBasis = useColumnWidth(sizes.illustration);
  return (
    <View style={styles.stepperRow}>
      <AppText variant="secondaryStrong" style={[styles.stepperLabel, { flexBasis }]}>
        {label}
      </AppText>
      <View style={styles.stepper}>
        <Stepper label={label} {...props} />
      </View>
    </View>
  );
}

function WhatIfControls({ criteria: { grade, days }, onChange }) {
  const { t } = useTranslation();

  function changeDaysText(text) {
    const count = parseCount(text);
    if (Number.isInteger(count)) onChange({ grade, days: Math.min(count, MAX_DAYS) });
  }

  return (
    <View style={styles.controls}>
      <StepperRow
        label={t('cases.grade')}
        count={grade}
        min={MIN_GRADE}
        max={MAX_GRADE}
        onChange={(count) => onChange({ grade: count, days })}
      >
        <AppText variant="heading" isCentered>
          {grade}
        </AppText>
      </StepperRow>
      <StepperRow
        label={t('cases.hospitalDays')}
        count={days}
        max={MAX_DAYS}
        onChange={(count) => onChange({ grade, days: count })}
      >
        <Input
          aria-label={t('cases.hospitalDays')}
          inputMode="numeric"
          enterKeyHint="done"
          selectTextOnFocus
          value={String(days)}
          onChangeText={changeDaysText}
          style={styles.input}
        />
      </StepperRow>
      <SecondaryText variant="caption">{t('cases.whatIfHint')}</SecondaryText>
    </View>
  );
}

/** Names the cases being compared, and expands to try another grade or number of hospital days. */
export function WhatIfCard({ criteria, isWhatIf, isExpanded, onToggle, onChange, onReset }) {
  const { t } = useTranslation();
  const { formatDayBand } = useCaseText();
  const Icon = isExpanded ? ChevronUp : SlidersHorizontal;
  return (
    <Card isList>
      <DividedList>
        <Touchable aria-expanded={isExpanded} onPress={onToggle} style={styles.header}>
          <View style={styles.criteria}>
            <AppText variant="secondaryStrong">
              {t('common.grade', { grade: criteria.grade })}
            </AppText>
            <SecondaryText style={styles.dayBand}>{formatDayBand(criteria.days)}</SecondaryText>
          </View>
          <AppText variant="secondaryStrong" color={colors.primary}>
            {t('cases.whatIf')}
          </AppText>
          <Icon size={sizes.iconSmall} color={colors.primary} />
        </Touchable>
        {isExpanded && <WhatIfControls criteria={criteria} onChange={onChange} />}
        {isWhatIf && (
          <Button
            label={t('cases.reset')}
            icon={RotateCcw}
            variant="text"
            isCompact
            onPress={onReset}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
  },
  criteria: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: spacing.sm,
    paddingVertical: spacing.xs,
  },
  dayBand: { flexShrink: 1 },
  controls: { gap: spacing.sm, paddingVertical: spacing.md },
  stepperRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
  stepperLabel: { flexGrow: 1 },
  stepper: { flexGrow: 1, flexBasis: MIN_STEPPER_WIDTH },
  input: {
    textAlign: 'center',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
