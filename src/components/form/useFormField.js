import { useEffect, useRef } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { formatNumber } from '../../../domain/money';
import { useFieldScroll } from '../ScrollArea';

/**
 * Connects one field to its form. When a submit fails, the first invalid field scrolls into view.
 * `max` is the limit that the error text names, and `errorCodes` replaces a schema's code by another.
 */
export function useFormField({ control, name, max = 0, errorCodes = {} }) {
  const { t } = useTranslation();
  const { field, fieldState } = useController({ control, name });
  const fieldScroll = useFieldScroll();
  const containerRef = useRef(null);
  const inputRef = useRef(null);

  useEffect(() => {
    field.ref({
      focus() {
        inputRef.current?.focus();
        fieldScroll?.scrollToField(containerRef);
      },
    });
  });

  const errorCode = errorCodes[fieldState.error?.message] ?? fieldState.error?.message;
  const errorText = errorCode
    ? t([`validation.${errorCode}`, 'validation.INVALID'], { max: formatNumber(max) })
    : null;

  return {
    value: field.value,
    onChange: field.onChange,
    errorCode,
    fieldProps: { ref: containerRef, errorText },
    inputProps: {
      ref: inputRef,
      value: field.value,
      onChangeText: field.onChange,
      hasError: errorText !== null,
      onFocus: () => fieldScroll?.setFocusedField(containerRef),
      onBlur: () => {
        fieldScroll?.setFocusedField(null);
        field.onBlur();
      },
    },
  };
}
