import Phone from 'lucide-react-native/icons/phone';
import { useTranslation } from 'react-i18next';
import { useDeviceActions } from '../hooks/useDeviceActions';
import { Button } from './Button';

export function CallButton({ partner, ...props }) {
  const { t } = useTranslation();
  const { dialPhone } = useDeviceActions();
  return (
    <Button
      label={t('common.call')}
      icon={Phone}
      variant="secondary"
      onPress={() => dialPhone(partner.phone)}
      {...props}
    />
  );
}
