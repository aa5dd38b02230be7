import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import { Chip, ChipRow } from '../Chip';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** One of a few `{ value, label }` options, as chips. */
export function ChoiceField({ control, name, label, hint, options }) {
  const { value, onChange, fieldProps } = useFormField({
    control,
    name,
    errorCodes: { REQUIRED: 'CHOICE_REQUIRED' },
  });
  return (
    <Field label={label} hint={hint} {...fieldProps}>
      <ChipRow role="radiogroup" aria-label={label}>
        {options.map((option) => (
          <Chip
            key={option.value}
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
            style={styles.chip}
          />
        ))}
      </ChipRow>
    </Field>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.md },
});
