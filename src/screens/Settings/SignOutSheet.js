import LogOut from 'lucide-react-native/icons/log-out';
import { useTranslation } from 'react-i18next';
import { ConfirmSheet } from '../../components/ConfirmSheet';
import { Notice } from '../../components/Notice';
import { useHasUnsyncedWork } from '../../hooks/useAccidents';
import { useSignOutMutation } from '../../hooks/useSession';

export function SignOutSheet({ onClose }) {
  const { t } = useTranslation();
  const signOut = useSignOutMutation();
  const hasUnsyncedWork = useHasUnsyncedWork();

  return (
    <ConfirmSheet
      icon={LogOut}
      tone="neutral"
      title={t('settings.signOutTitle')}
      subtitle={t('settings.signOutText')}
      confirmLabel={t(hasUnsyncedWork ? 'settings.signOutAnyway' : 'settings.signOut')}
      mutation={signOut}
      onConfirm={signOut.mutate}
      onClose={onClose}
    >
      {hasUnsyncedWork && (
        <Notice
          tone="warning"
          title={t('settings.unsyncedTitle')}
          text={t('settings.unsyncedText')}
        />
      )}
    </ConfirmSheet>
  );
}
