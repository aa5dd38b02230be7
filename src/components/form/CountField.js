import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { radii, sizes, spacing, tones, typography } from '../../styles/theme';
import { SecondaryText } from '../AppText';
import { IconButton } from '../IconButton';
import { Input } from '../Input';
import { Field } from './Field';
import { parseCount } from './numberText';
import { useFormField } from './useFormField';

/** Minus and plus buttons on either side of `children`. */
export function Stepper({ label, count, min = 0, max, step = 1, onChange, children }) {
  const { t } = useTranslation();
  const changeCount = (difference) => onChange(Math.min(Math.max(count + difference, min), max));
  return (
    <View style={styles.stepper}>
      <IconButton
        icon={Minus}
        size={sizes.icon}
        label={t('common.decrease', { label })}
        isDisabled={count <= min}
        onPress={() => changeCount(-step)}
        style={styles.stepButton}
      />
      <View style={styles.value}>{children}</View>
      <IconButton
        icon={Plus}
        size={sizes.icon}
        label={t('common.increase', { label })}
        isDisabled={count >= max}
        onPress={() => changeCount(step)}
        style={styles.stepButton}
      />
    </View>
  );
}

/** A small whole number that can be stepped or typed. Its schema is createCountTextSchema. */
export function CountField({ control, name, label, unit, max, step, hint, footer }) {
  const { value, onChange, fieldProps, inputProps } = useFormField({ control, name, max });
  return (
    <Field label={label} hint={hint} footer={footer} {...fieldProps}>
      <Stepper
        label={label}
        count={parseCount(value) || 0}
        max={max}
        step={step}
        onChange={(count) => onChange(String(count))}
      >
        <Input
          aria-label={label}
          inputMode="numeric"
          enterKeyHint="done"
          placeholder="0"
          trailing={<SecondaryText>{unit}</SecondaryText>}
          style={styles.input}
          {...inputProps}
        />
      </Stepper>
    </Field>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  value: { flex: 1 },
  stepButton: {
    width: sizes.control,
    height: sizes.control,
    borderRadius: radii.control,
    backgroundColor: tones.info.fill,
  },
  input: {
    textAlign: 'right',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
