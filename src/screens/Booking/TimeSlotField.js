import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { listTimeSlots } from '../../../domain/openingHours';
import { formatTimeSlot } from '../../../domain/sharedFieldText';
import { AppText, SecondaryText } from '../../components/AppText';
import { Footnote } from '../../components/Footnote';
import { Field } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { OptionGrid, OptionTile } from '../../components/OptionGrid';
import { useFormat } from '../../hooks/useFormat';
import { colors, sizes, spacing } from '../../styles/theme';

const DAY_PERIODS = [
  { name: 'morning', start: '00:00', end: '12:00' },
  { name: 'afternoon', start: '12:00', end: '18:00' },
  { name: 'evening', start: '18:00', end: '24:00' },
];
const MIN_SLOT_WIDTH = sizes.column / 2;

function PeriodSlots({ period, slots, selectedSlot, onSelect }) {
  const { t } = useTranslation();
  const periodSlots = slots.filter((slot) => slot >= period.start && slot < period.end);
  if (periodSlots.length === 0) return null;
  return (
    <View style={styles.period}>
      <SecondaryText>{t(`booking.periods.${period.name}`)}</SecondaryText>
      <OptionGrid minColumnWidth={MIN_SLOT_WIDTH}>
        {periodSlots.map((slot) => (
          <OptionTile
            key={slot}
            role="radio"
            label={slot}
            aria-label={formatTimeSlot(slot)}
            aria-checked={slot === selectedSlot}
            isSelected={slot === selectedSlot}
            onPress={() => onSelect(slot)}
          />
        ))}
      </OptionGrid>
    </View>
  );
}

export function TimeSlotField({ control, hospital: { weeklyHours, hours }, now }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { value, onChange, errorCode, fieldProps } = useFormField({ control, name: 'timeSlot' });
  const date = useWatch({ control, name: 'preferredDate' });
  const slots = listTimeSlots(weeklyHours, date, now);
  const isChosen = slots.includes(value);
  const label = t('requests.fields.timeSlot');

  if (slots.length === 0) {
    return (
      <Field {...fieldProps} label={label} hint={t('booking.chooseDateFirst')} errorText={null} />
    );
  }

  return (
    <Field
      {...fieldProps}
      label={label}
      aside={
        <AppText variant="secondaryStrong" color={colors.primary}>
          {isChosen
            ? formatDate(`${date}T${value}`, 'weekdayDateTime')
            : formatDate(date, 'weekdayDate')}
        </AppText>
      }
      hint={t(weeklyHours ? 'booking.slotHint' : 'booking.slotHintWithoutHours')}
      errorText={errorCode && !isChosen && t('booking.chooseTime')}
      footer={hours !== '' && <Footnote>{hours}</Footnote>}
    >
      <View role="radiogroup" aria-label={label} style={styles.periods}>
        {DAY_PERIODS.map((period) => (
          <PeriodSlots
            key={period.name}
            period={period}
            slots={slots}
            selectedSlot={value}
            onSelect={onChange}
          />
        ))}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  periods: { gap: spacing.md, marginBottom: spacing.xs },
  period: { gap: spacing.sm },
});
