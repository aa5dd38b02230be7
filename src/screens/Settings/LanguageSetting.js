import Languages from 'lucide-react-native/icons/languages';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BottomSheet } from '../../components/BottomSheet';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { RadioRow } from '../../components/RadioRow';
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
          <DividedList>
            {Object.entries(LANGUAGE_NAMES).map(([code, name]) => (
              <RadioRow
                key={code}
                title={name}
                isSelected={code === language}
                onPress={() => selectLanguage(code)}
              />
            ))}
          </DividedList>
        </BottomSheet>
      )}
    </>
  );
}
