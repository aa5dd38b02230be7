import ExternalLink from 'lucide-react-native/icons/external-link';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import LocateOff from 'lucide-react-native/icons/locate-off';
import { useTranslation } from 'react-i18next';
import { DividedList } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { SwitchRow } from '../../components/SwitchRow';
import { useErrorText } from '../../hooks/useErrorText';
import {
  useDisableLocation,
  useEnableLocationMutation,
  useLocationConsent,
} from '../../hooks/useLocationConsent';
import { useAdapters } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { colors, sizes } from '../../styles/theme';

/** The location rows of a list Card: the app's consent, and the system's permission if it lacks. */
export function LocationSetting() {
  const { t } = useTranslation();
  const { linking } = useAdapters();
  const showToast = useToast();
  const { hasConsent, permission } = useLocationConsent();
  const enableLocation = useEnableLocationMutation();
  const disableLocation = useDisableLocation();
  const errorText = useErrorText(enableLocation.error);
  const canPrompt = ['undetermined', 'denied'].includes(permission) && !enableLocation.isPending;

  function openSettings() {
    linking.openSettings().catch(() => showToast(t('location.settingsFailed')));
  }

  return (
    <DividedList>
      <SwitchRow
        icon={LocateFixed}
        title={t('location.useLocation')}
        subtitle={errorText ?? t(hasConsent ? 'location.settingOn' : 'location.settingOff')}
        isOn={hasConsent}
        isDisabled={enableLocation.isPending}
        onChange={(isOn) => (isOn ? enableLocation.mutate() : disableLocation())}
      />
      {permission === 'blocked' && (
        <ListRow
          icon={LocateOff}
          tone="warning"
          title={t('location.openSettings')}
          subtitle={t('location.blockedInSettings')}
          trailing={<ExternalLink size={sizes.icon} color={colors.textSecondary} />}
          onPress={openSettings}
        />
      )}
      {hasConsent && canPrompt && (
        <ListRow
          icon={LocateOff}
          tone="warning"
          title={t('location.allowOnPhone')}
          subtitle={t('location.notAllowedOnPhone')}
          onPress={() => enableLocation.mutate()}
        />
      )}
    </DividedList>
  );
}
