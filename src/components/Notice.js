import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { StyleSheet, View } from 'react-native';
import { useErrorText } from '../hooks/useErrorText';
import { useVoiceOverAnnouncement } from '../hooks/useVoiceOverAnnouncement';
import { radii, sizes, spacing, tones } from '../styles/theme';
import { AppText } from './AppText';
import { Touchable } from './Touchable';

const DEFAULT_ICONS = {
  info: Info,
  neutral: Info,
  success: CircleCheck,
  warning: TriangleAlert,
  danger: CircleAlert,
};

/** A tinted message, with an optional link-style action. */
export function Notice({ tone = 'info', icon, title, text, actionLabel, onAction }) {
  const { color, fill } = tones[tone];
  const Icon = icon ?? DEFAULT_ICONS[tone];
  return (
    <View style={[styles.notice, { backgroundColor: fill }]}>
      <Icon size={sizes.icon} color={color} />
      <View style={styles.content}>
        <View
          accessible
          role={tone === 'danger' ? 'alert' : undefined}
          aria-live="polite"
          style={styles.texts}
        >
          {title && (
            <AppText variant="bodyStrong" color={color}>
              {title}
            </AppText>
          )}
          {text && (
            <AppText variant="secondary" color={color}>
              {text}
            </AppText>
          )}
        </View>
        {actionLabel && (
          <Touchable onPress={() => onAction()} style={styles.action}>
            <AppText variant="secondaryStrong" color={color} style={styles.actionLabel}>
              {actionLabel}
            </AppText>
          </Touchable>
        )}
      </View>
    </View>
  );
}

/** Shows a failed call in the user's words. Renders nothing when `error` is null. */
export function ErrorNotice({ error, ...props }) {
  const text = useErrorText(error);
  useVoiceOverAnnouncement(text);
  return text && <Notice tone="danger" text={text} {...props} />;
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', gap: spacing.md, padding: spacing.lg, borderRadius: radii.card },
  content: { flex: 1 },
  texts: { gap: spacing.xxs },
  action: {
    minHeight: sizes.touchTarget,
    alignSelf: 'flex-start',
    justifyContent: 'center',
    marginBottom: -spacing.md,
    paddingVertical: spacing.md,
  },
  actionLabel: { textDecorationLine: 'underline' },
});
