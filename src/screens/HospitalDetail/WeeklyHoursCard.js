import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { getWeekday, isOpenAllDay, WEEKDAYS } from '../../../domain/openingHours';
import { AppText, Heading, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Footnote } from '../../components/Footnote';
import { useNow } from '../../hooks/useNow';
import { colors, radii, spacing, tones } from '../../styles/theme';

function DayRow({ weekday, dayHours, isToday }) {
  const { t } = useTranslation();
  const variant = isToday ? 'bodyStrong' : 'body';
  const weekdayName = t(`hospitals.weekdays.${weekday}`);

  function formatHours() {
    if (!dayHours) return t('hospitals.closedDay');
    if (isOpenAllDay(dayHours)) return t('hospitals.opening.openAllDay');
    return `${dayHours.open}–${dayHours.close}`;
  }

  return (
    <View accessible style={[styles.day, isToday && styles.today]}>
      <AppText variant={variant} color={isToday ? colors.primary : colors.textSecondary}>
        {isToday ? t('hospitals.todayWeekday', { weekday: weekdayName }) : weekdayName}
      </AppText>
      <AppText variant={variant} color={dayHours ? colors.text : colors.danger} isNumeric>
        {formatHours()}
      </AppText>
    </View>
  );
}

export function WeeklyHoursCard({ hospital: { weeklyHours, hours } }) {
  const { t } = useTranslation();
  const todayWeekday = getWeekday(useNow());
  return (
    <Card>
      <Heading>{t('hospitals.hours')}</Heading>
      {weeklyHours && (
        <View style={styles.week}>
          {WEEKDAYS.map((weekday) => (
            <DayRow
              key={weekday}
              weekday={weekday}
              dayHours={weeklyHours[weekday]}
              isToday={weekday === todayWeekday}
            />
          ))}
        </View>
      )}
      {!weeklyHours && <SecondaryText>{t('hospitals.unknownHours')}</SecondaryText>}
      {hours !== '' && <Footnote>{hours}</Footnote>}
    </Card>
  );
}

const styles = StyleSheet.create({
  week: { marginHorizontal: -spacing.sm, marginTop: -spacing.xs },
  day: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: spacing.md,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.checkbox,
  },
  today: { backgroundColor: tones.info.fill },
});
