import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOnline, useRefreshMutation } from '../hooks/useConnection';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { MAX_BAR_FONT_SCALE, sizes, spacing, tones } from '../styles/theme';
import { AppText } from './AppText';
import { Button } from './Button';

export function OfflineBanner() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const refresh = useRefreshMutation();
  useVoiceOverAnnouncement(isOnline ? null : t('common.offline'));
  if (isOnline) return null;

  return (
    <View aria-live="polite" style={styles.banner}>
      <WifiOff size={sizes.icon} color={tones.warning.color} />
      <AppText
        variant="secondaryStrong"
        color={tones.warning.color}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        style={styles.text}
      >
        {t('common.offline')}
      </AppText>
      <Button
        label={t('common.reconnect')}
        variant="text"
        isCompact
        isBusy={refresh.isPending}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={refresh.mutate}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    paddingLeft: spacing.xl,
    paddingRight: spacing.sm,
    backgroundColor: tones.warning.fill,
  },
  text: { flex: 1 },
});
