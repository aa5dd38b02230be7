import Trash2 from 'lucide-react-native/icons/trash-2';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BulletList } from '../../components/BulletList';
import { Checkbox } from '../../components/Checkbox';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Footnote } from '../../components/Footnote';
import { useDeleteAccountMutation } from '../../hooks/useSession';
import { useToast } from '../../hooks/useToast';

export function DeleteAccountSheet({ onClose }) {
  const { t } = useTranslation();
  const showToast = useToast();
  const deletion = useDeleteAccountMutation({
    onDeleted: () => showToast(t('settings.accountDeleted')),
  });
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  return (
    <ConfirmSheet
      icon={Trash2}
      title={t('settings.deleteTitle')}
      subtitle={t('settings.deleteText')}
      confirmLabel={t('settings.deleteConfirm')}
      isDisabled={!isAcknowledged}
      mutation={deletion}
      onConfirm={deletion.mutate}
      onClose={onClose}
    >
      <BulletList items={t('settings.deletedItems', { returnObjects: true })} />
      <Footnote>{t('settings.deleteNote')}</Footnote>
      <Checkbox
        label={t('settings.deleteAcknowledge')}
        isChecked={isAcknowledged}
        onChange={setIsAcknowledged}
      />
    </ConfirmSheet>
  );
}
