import { useTranslation } from 'react-i18next';
import * as limits from '../../../domain/limits';
import { FormCard } from '../../components/form/FormCard';
import { TextField } from '../../components/form/TextField';

export function VehicleFields({ form }) {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({
    control: form.control,
    name,
    label: t(`requests.fields.${name}`),
    placeholder: t(`vehicle.placeholders.${name}`),
  });
  const getNextKeyProps = (nextName) => ({
    enterKeyHint: 'next',
    submitBehavior: 'submit',
    onSubmitEditing: () => form.setFocus(nextName),
  });

  return (
    <FormCard title={t('vehicle.vehicleTitle')}>
      <TextField
        {...getFieldProps('vehicleModel')}
        {...getNextKeyProps('plateNumber')}
        maxLength={limits.MAX_VEHICLE_MODEL_LENGTH}
        autoCorrect={false}
      />
      <TextField
        {...getFieldProps('plateNumber')}
        {...getNextKeyProps('pickupArea')}
        maxLength={limits.MAX_PLATE_NUMBER_LENGTH}
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        {...getFieldProps('pickupArea')}
        {...getNextKeyProps('damageNotes')}
        hint={t('vehicle.pickupHint')}
        maxLength={limits.MAX_PICKUP_AREA_LENGTH}
      />
      <TextField
        {...getFieldProps('damageNotes')}
        isOptional
        multiline
        maxLength={limits.MAX_NOTE_LENGTH}
      />
    </FormCard>
  );
}
