import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { Chip, ChipRow } from '../../components/Chip';
import { ListRow } from '../../components/ListRow';
import { useLanguage } from '../../hooks/useLanguage';
import { LANGUAGE_NAMES } from '../../i18n/resources';

export function LanguageSetting() {
  const { t } = useTranslation();
  const [language, setLanguage] = useLanguage();
  const [isOpen, setIsOpen] = useState(false);

  function selectLanguage(selectedLanguage) {
    setLanguage(selectedLanguage);
    setIsOpen(false);
  }

  return (
    <>
      <ListRow
        icon={Languages}
        title={t('settings.language')}
        subtitle={LANGUAGE_NAMES[language]}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <BottomSheet title={t('settings.language')} onClose={() => setIsOpen(false)}>
          <ChipRow role="radiogroup" aria-label={t('settings.language')}>
            {Object.entries(LANGUAGE_NAMES).map(([code, name]) => (
              <Chip
                key={code}
                label={name}
                isSelected={code === language}
                onPress={() => selectLanguage(code)}
              />
            ))}
          </ChipRow>
        </BottomSheet>
      )}
    </>
  );
}
