import { useNavigation } from '@react-navigation/native';
import CarFront from 'lucide-react-native/icons/car-front';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccidents } from '../../hooks/useAccidents';
import { useAccidentText } from '../../hooks/useAccidentText';
import { useFormat } from '../../hooks/useFormat';
import { BottomSheet } from '../BottomSheet';
import { Button } from '../Button';
import { DividedList } from '../Divider';
import { Field } from '../form/Field';
import { SelectButton } from '../form/SelectButton';
import { useFormField } from '../form/useFormField';
import { RadioRow } from '../RadioRow';

function AccidentPickerSheet({ accidents, selectedId, onSelect, onClose }) {
  const { t } = useTranslation();
  const { formatTitle, formatSummary } = useAccidentText();
  return (
    <BottomSheet title={t('requests.accident.choose')} onClose={onClose}>
      <DividedList>
        {accidents.map((accident) => (
          <RadioRow
            key={accident.id}
            isSelected={accident.id === selectedId}
            icon={CarFront}
            title={formatTitle(accident)}
            subtitle={formatSummary(accident)}
            onPress={() => onSelect(accident.id)}
          />
        ))}
      </DividedList>
    </BottomSheet>
  );
}

/** Picks the `accidentId` of a useRequestFlow form. With no accident, it leads to adding one. */
export function AccidentField({ control }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatDate } = useFormat();
  const accidents = useAccidents();
  const { value, onChange, errorCode, fieldProps } = useFormField({ control, name: 'accidentId' });
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  const label = t('requests.accident.label');
  const selectedAccident = accidents.find(({ id }) => id === value);
  const hasError = Boolean(errorCode) && !selectedAccident;

  if (accidents.length === 0) {
    return (
      <Field
        {...fieldProps}
        label={label}
        hint={t('requests.accident.noneHint')}
        errorText={hasError && t('requests.accident.addFirst')}
      >
        <Button
          label={t('requests.accident.add')}
          icon={Plus}
          variant="secondary"
          onPress={() => navigation.navigate('AccidentForm', { shouldReturn: true })}
        />
      </Field>
    );
  }

  function selectAccident(id) {
    onChange(id);
    setIsPickerOpen(false);
  }

  return (
    <Field {...fieldProps} label={label} errorText={hasError && t('validation.CHOICE_REQUIRED')}>
      <SelectButton
        label={label}
        icon={CarFront}
        valueText={selectedAccident && formatDate(selectedAccident.date)}
        placeholder={t('requests.accident.choose')}
        hasError={hasError}
        onPress={() => setIsPickerOpen(true)}
      />
      {isPickerOpen && (
        <AccidentPickerSheet
          accidents={accidents}
          selectedId={value}
          onSelect={selectAccident}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}
