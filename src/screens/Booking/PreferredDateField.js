import { useTranslation } from 'react-i18next';
import { MAX_BOOKING_DAYS_AHEAD } from '../../../domain/limits';
import { getBookingWindow, listTimeSlots } from '../../../domain/openingHours';
import { Field } from '../../components/form/Field';
import { useFormField } from '../../components/form/useFormField';
import { MonthCalendar } from '../../components/MonthCalendar';
import { useFieldScroll } from '../../components/ScrollArea';

export function PreferredDateField({ control, hospital: { weeklyHours }, now }) {
  const { t } = useTranslation();
  const { value, onChange, errorCode, fieldProps } = useFormField({
    control,
    name: 'preferredDate',
  });
  const fieldScroll = useFieldScroll();
  const hasSlots = (date) => listTimeSlots(weeklyHours, date, now).length > 0;

  function selectDate(date) {
    onChange(date);
    // With the calendar at the top, that date's time slots come into view beneath it.
    fieldScroll.scrollToField(fieldProps.ref);
  }

  return (
    <Field
      {...fieldProps}
      label={t('requests.fields.preferredDate')}
      hint={t(weeklyHours ? 'booking.dateHint' : 'booking.dateHintWithoutHours', {
        dayCount: MAX_BOOKING_DAYS_AHEAD,
      })}
      errorText={errorCode && t('booking.chooseDate')}
    >
      <MonthCalendar
        // A draft can hold a date that has passed, or that another hospital offered.
        value={hasSlots(value) ? value : null}
        onChange={selectDate}
        isDateEnabled={hasSlots}
        {...getBookingWindow(now)}
      />
    </Field>
  );
}
