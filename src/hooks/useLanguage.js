import { useTranslation } from 'react-i18next';
import { useServices } from './useServices';

/** Returns `[language, setLanguage]`. The choice belongs to the phone and survives sign-out. */
export function useLanguage() {
  const { deviceValues } = useServices();
  const { i18n } = useTranslation();

  function setLanguage(language) {
    deviceValues.setValue('language', language);
    i18n.changeLanguage(language);
  }

  return [i18n.language, setLanguage];
}
