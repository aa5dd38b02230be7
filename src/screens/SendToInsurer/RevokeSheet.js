import LinkOff from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { useRevokeShareMutation } from '../../hooks/useShares';

export function RevokeSheet({ share, onClose }) {
  const { t } = useTranslation();
  const revokeShare = useRevokeShareMutation(share);
  return (
    <ConfirmSheet
      icon={LinkOff}
      title={t('share.revokeTitle')}
      subtitle={t('share.revokeText')}
      confirmLabel={t('share.confirmRevoke')}
      cancelLabel={t('share.keepLink')}
      mutation={revokeShare}
      onConfirm={() => revokeShare.mutate()}
      onClose={onClose}
    />
  );
}
