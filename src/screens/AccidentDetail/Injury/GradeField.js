import Stethoscope from 'lucide-react-native/icons/stethoscope';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Field } from '../../../components/form/Field';
import { SelectButton } from '../../../components/form/SelectButton';
import { useFormField } from '../../../components/form/useFormField';
import { GradePickerSheet } from './GradePickerSheet';

export function GradeField({ control, onSelected }) {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);
  const {
    value: grade,
    onChange,
    errorCode,
    fieldProps,
  } = useFormField({ control, name: 'grade' });

  function selectGrade(selectedGrade) {
    onChange(selectedGrade);
    onSelected();
    setIsOpen(false);
  }

  return (
    <Field label={t('injury.grade')} hint={t('injury.gradeHint')} {...fieldProps}>
      <SelectButton
        label={t('injury.grade')}
        icon={Stethoscope}
        valueText={grade && t('common.grade', { grade })}
        placeholder={t('injury.gradePlaceholder')}
        hasError={Boolean(errorCode)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <GradePickerSheet grade={grade} onSelect={selectGrade} onClose={() => setIsOpen(false)} />
      )}
    </Field>
  );
}
