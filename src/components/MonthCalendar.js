import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronsLeft from 'lucide-react-native/icons/chevrons-left';
import ChevronsRight from 'lucide-react-native/icons/chevrons-right';
import { createContext, useContext, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Calendar } from 'react-native-calendars';
import { addToDate, getKoreaDate } from '../../domain/koreaTime';
import { useFormat } from '../hooks/useFormat';
import { colors, MAX_BAR_FONT_SCALE, radii, sizes, spacing } from '../styles/theme';
import { AppText, Heading, SecondaryText } from './AppText';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

const SAMPLE_SUNDAY = '2023-01-01';
const WEEK_DATES = [0, 1, 2, 3, 4, 5, 6].map((days) => addToDate(SAMPLE_SUNDAY, { days }));

const CALENDAR_THEME = { calendarBackground: colors.transparent, weekVerticalMargin: 0 };

// Calendar memoizes its days by their own props, so the selection reaches them through a context.
const SelectionContext = createContext(null);

function getFirstOfMonth(date) {
  return `${date.slice(0, 'YYYY-MM'.length)}-01`;
}

function WeekdayRow() {
  const { formatDate } = useFormat();
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEK_DATES.map((date) => (
        <SecondaryText
          key={date}
          variant="caption"
          isCentered
          maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
          style={styles.fill}
        >
          {formatDate(date, 'weekday')}
        </SecondaryText>
      ))}
    </View>
  );
}

function Day({ date: { dateString, day } }) {
  const { value, onChange, isSelectable } = useContext(SelectionContext);
  const { formatDate } = useFormat();
  const isSelected = dateString === value;
  const isEnabled = isSelectable(dateString);
  const enabledColor = isSelected ? colors.textOnDark : colors.text;
  return (
    <Touchable
      aria-label={formatDate(dateString, 'weekdayDate')}
      aria-selected={isSelected}
      isDisabled={!isEnabled}
      onPress={() => onChange(dateString)}
      style={[
        styles.day,
        dateString === getKoreaDate() && styles.today,
        isSelected && styles.selectedDay,
      ]}
    >
      <AppText
        variant={isEnabled ? 'bodyStrong' : 'body'}
        color={isEnabled ? enabledColor : colors.textSecondary}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {day}
      </AppText>
    </Touchable>
  );
}

/** Picks a YYYY-MM-DD date from `minDate` to `maxDate` that `isDateEnabled` accepts. */
export function MonthCalendar({
  value,
  onChange,
  minDate,
  maxDate,
  isDateEnabled = () => true,
  hasYearButtons,
}) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [month, setMonth] = useState(getFirstOfMonth(value || getKoreaDate()));
  const isSelectable = (date) => date >= minDate && date <= maxDate && isDateEnabled(date);

  function renderMonthButton(icon, labelKey, months) {
    const targetMonth = addToDate(month, { months });
    return (
      <IconButton
        icon={icon}
        label={t(labelKey)}
        isDisabled={targetMonth < getFirstOfMonth(minDate) || targetMonth > maxDate}
        onPress={() => setMonth(targetMonth)}
      />
    );
  }

  return (
    <SelectionContext value={{ value, onChange, isSelectable }}>
      <View>
        <View style={styles.header}>
          {hasYearButtons && renderMonthButton(ChevronsLeft, 'common.previousYear', -12)}
          {renderMonthButton(ChevronLeft, 'common.previousMonth', -1)}
          <Heading isCentered maxFontSizeMultiplier={MAX_BAR_FONT_SCALE} style={styles.fill}>
            {formatDate(month, 'yearMonth')}
          </Heading>
          {renderMonthButton(ChevronRight, 'common.nextMonth', 1)}
          {hasYearButtons && renderMonthButton(ChevronsRight, 'common.nextYear', 12)}
        </View>
        <Calendar
          key={month}
          initialDate={month}
          hideExtraDays
          customHeader={WeekdayRow}
          dayComponent={Day}
          theme={CALENDAR_THEME}
          style={styles.calendar}
        />
      </View>
    </SelectionContext>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { flexDirection: 'row', alignItems: 'center', marginHorizontal: -spacing.sm },
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: 'row', paddingVertical: spacing.sm },
  day: {
    width: '100%',
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.tile,
  },
  today: { borderWidth: sizes.borderStrong, borderColor: colors.accent },
  selectedDay: { borderWidth: 0, backgroundColor: colors.primary },
});
