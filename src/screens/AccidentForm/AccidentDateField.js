import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { addToDate, getKoreaDate } from '../../../domain/koreaTime';
import { MIN_ACCIDENT_DATE } from '../../../domain/limits';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip, ChipRow } from '../../components/Chip';
import { Field } from '../../components/form/Field';
import { SelectButton } from '../../components/form/SelectButton';
import { useFormField } from '../../components/form/useFormField';
import { MonthCalendar } from '../../components/MonthCalendar';
import { useFormat } from '../../hooks/useFormat';

export function AccidentDateField({ control }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const [isOpen, setIsOpen] = useState(false);
  const { value, onChange, errorCode, fieldProps } = useFormField({
    control,
    name: 'date',
    errorCodes: { REQUIRED: 'DATE_REQUIRED' },
  });
  const today = getKoreaDate();
  const recentDates = { today, yesterday: addToDate(today, { days: -1 }) };

  function selectDate(date) {
    onChange(date);
    setIsOpen(false);
  }

  return (
    <Field label={t('accident.date')} {...fieldProps}>
      <SelectButton
        label={t('accident.date')}
        icon={CalendarDays}
        valueText={value && formatDate(value)}
        placeholder={t('accident.datePlaceholder')}
        hasError={Boolean(errorCode)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('accident.date')} onClose={() => setIsOpen(false)}>
          <ChipRow>
            {Object.entries(recentDates).map(([name, date]) => (
              <Chip
                key={name}
                label={t(`accident.${name}`)}
                isSelected={value === date}
                onPress={() => selectDate(date)}
              />
            ))}
          </ChipRow>
          <MonthCalendar
            value={value}
            onChange={selectDate}
            minDate={MIN_ACCIDENT_DATE}
            maxDate={today}
            hasYearButtons
          />
        </BottomSheet>
      )}
    </Field>
  );
}
