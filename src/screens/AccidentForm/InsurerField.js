import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { MAX_INSURER_NAME_LENGTH } from '../../../domain/limits';
import { Chip, ChipRow } from '../../components/Chip';
import { TextField } from '../../components/form/TextField';

export function InsurerField({ control }) {
  const { t } = useTranslation();
  const { field } = useController({ control, name: 'insurerName' });

  const suggestions = (
    <ChipRow role="radiogroup" aria-label={t('accident.commonInsurersLabel')}>
      {t('accident.commonInsurers', { returnObjects: true }).map((name) => (
        <Chip
          key={name}
          label={name}
          isSelected={field.value === name}
          onPress={() => field.onChange(name)}
        />
      ))}
    </ChipRow>
  );
  return (
    <TextField
      control={control}
      name="insurerName"
      label={t('accident.insurer')}
      placeholder={t('accident.insurerPlaceholder')}
      maxLength={MAX_INSURER_NAME_LENGTH}
      autoCorrect={false}
      footer={suggestions}
    />
  );
}
