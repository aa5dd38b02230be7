// Hermes has no Intl.PluralRules, which i18next needs.
import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { resources } from './resources';

export function createI18n(languageCode) {
  const i18n = createInstance();
  i18n.init({
    resources,
    lng: languageCode in resources ? languageCode : 'en',
    fallbackLng: 'en',
    initAsync: false,
    // React renders strings as text, so HTML escaping would show as entities.
    interpolation: { escapeValue: false },
  });
  return i18n;
}
