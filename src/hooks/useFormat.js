import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { formatDate } from '../../domain/dateText';
import { formatWon } from '../../domain/money';

/** Returns the current language with the domain's formatters bound to it. */
export function useFormat() {
  const { language } = useTranslation().i18n;
  return useMemo(
    () => ({
      language,
      formatWon: (amount) => formatWon(amount, language),
      formatDate: (value, style) => formatDate(value, language, style),
    }),
    [language],
  );
}
