import { formatNumber } from '../../../domain/money';
import { countCharacters } from '../../../domain/text';
import { SecondaryText } from '../AppText';
import { Input } from '../Input';
import { Field } from './Field';
import { useFormField } from './useFormField';

/** Other props go to the TextInput. Text beyond `maxLength` gets an error and is never cut off. */
export function TextField({ control, name, label, hint, isOptional, maxLength, footer, ...props }) {
  const { value, fieldProps, inputProps } = useFormField({ control, name, max: maxLength });
  const counter = props.multiline && (
    <SecondaryText variant="caption" isNumeric>
      {`${formatNumber(countCharacters(value))} / ${formatNumber(maxLength)}`}
    </SecondaryText>
  );
  return (
    <Field
      label={label}
      hint={hint}
      isOptional={isOptional}
      aside={counter}
      footer={footer}
      {...fieldProps}
    >
      <Input
        aria-label={label}
        enterKeyHint={props.multiline ? 'enter' : 'done'}
        {...inputProps}
        {...props}
      />
    </Field>
  );
}
