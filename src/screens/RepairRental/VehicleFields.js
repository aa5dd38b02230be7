import { useTranslation } from 'react-i18next';
import * as limits from '../../../domain/limits';
import { FormCard } from '../../components/form/FormCard';
import { TextField } from '../../components/form/TextField';

export function VehicleFields({ control }) {
  const { t } = useTranslation();
  const getFieldProps = (name) => ({
    control,
    name,
    label: t(`requests.fields.${name}`),
    placeholder: t(`vehicle.placeholders.${name}`),
  });
  return (
    <FormCard title={t('vehicle.vehicleTitle')}>
      <TextField
        {...getFieldProps('vehicleModel')}
        maxLength={limits.MAX_VEHICLE_MODEL_LENGTH}
        autoCorrect={false}
      />
      <TextField
        {...getFieldProps('plateNumber')}
        maxLength={limits.MAX_PLATE_NUMBER_LENGTH}
        autoCorrect={false}
        autoComplete="off"
      />
      <TextField
        {...getFieldProps('pickupArea')}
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
