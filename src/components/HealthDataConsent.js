import { useTranslation } from 'react-i18next';
import { Checkbox } from './Checkbox';

export function HealthDataConsent(props) {
  const { t } = useTranslation();
  return (
    <Checkbox
      label={t('signIn.healthConsent')}
      description={t('signIn.healthConsentDetail')}
      {...props}
    />
  );
}
