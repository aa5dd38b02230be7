import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useUnsyncedCount } from '../../hooks/useAccidents';
import { useSignOutMutation } from '../../hooks/useSession';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const unsyncedCount = useUnsyncedCount();

  return (
    <ConfirmSheet
      icon={LogOut}
      tone="neutral"
      title={t('settings.signOutTitle')}
      subtitle={t('settings.signOutText')}
      confirmLabel={t(unsyncedCount > 0 ? 'settings.signOutAnyway' : 'settings.signOut')}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {unsyncedCount > 0 && (
        <Notice
          tone="warning"
          title={t('settings.unsyncedTitle', { count: unsyncedCount })}
          text={t('settings.unsyncedText')}
        />
      )}
    </ConfirmSheet>
  );
}
