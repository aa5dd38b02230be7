import Copy from 'lucide-react-native/icons/copy';
import MapPin from 'lucide-react-native/icons/map-pin';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/contact';
import { Card } from '../../components/Card';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { sizes } from '../../styles/theme';

export function PartnerCard({ partner: { address, phone } }) {
  const { t } = useTranslation();
  const { copyText } = useDeviceActions();
  if (!address) return null;

  return (
    <Card isList>
      <ListRow
        icon={MapPin}
        tone="neutral"
        title={address}
        subtitle={phone && formatPhone(phone)}
        trailing={
          <IconButton
            icon={Copy}
            size={sizes.icon}
            label={t('requests.detail.copyAddress')}
            onPress={() => copyText(address)}
          />
        }
      />
    </Card>
  );
}
