import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  convertManToWon,
  formatNumber,
  formatWonInKoreanUnits,
  parseWon,
} from '../../../domain/money';
import { useFormat } from '../../hooks/useFormat';
import { colors, typography } from '../../styles/theme';
import { AppText, SecondaryText } from '../AppText';
import { Button } from '../Button';
import { Input } from '../Input';
import { Field } from './Field';
import { useFormField } from './useFormField';

// Other text stays as typed: a leading zero or comma remains while the first digit is being
// replaced, and past 15 digits a number loses precision.
const PLAIN_DIGITS_PATTERN = /^[1-9](,*\d){0,14},*$/;

function groupDigits(text) {
  return PLAIN_DIGITS_PATTERN.test(text.normalize('NFKC')) ? formatNumber(parseWon(text)) : text;
}

/** An amount in won, echoed in Korean units. Its schema is createAmountTextSchema. */
export function MoneyField({ control, name, label, max, hint, isOptional, placeholder = '0' }) {
  const { t } = useTranslation();
  const { language, formatWon } = useFormat();
  const { value, onChange, errorCode, fieldProps, inputProps } = useFormField({
    control,
    name,
    max,
  });
  const amount = parseWon(value);
  const suggestedAmount = convertManToWon(amount);

  const echo = Number.isInteger(amount) && amount > 0 && amount <= max && (
    <AppText variant="secondaryStrong" color={colors.success}>
      {formatWonInKoreanUnits(amount)}
    </AppText>
  );
  const suggestion = errorCode === 'AMOUNT_TOO_SMALL' && suggestedAmount <= max && (
    <Button
      label={t('common.useSuggestedAmount', {
        amount:
          language === 'ko' ? formatWonInKoreanUnits(suggestedAmount) : formatWon(suggestedAmount),
      })}
      variant="secondary"
      isCompact
      onPress={() => onChange(formatNumber(suggestedAmount))}
    />
  );

  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      aside={echo}
      footer={suggestion}
      {...fieldProps}
    >
      <Input
        aria-label={label}
        inputMode="numeric"
        enterKeyHint="done"
        placeholder={placeholder}
        trailing={<SecondaryText>{t('common.units.won')}</SecondaryText>}
        style={styles.input}
        {...inputProps}
        onChangeText={(text) => onChange(groupDigits(text))}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    textAlign: 'right',
    fontFamily: typography.heading.fontFamily,
    fontSize: typography.heading.fontSize,
  },
});
