import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';
import { colors, sizes, spacing } from '../../styles/theme';
import { AppText, SecondaryText } from '../AppText';

export function FieldError({ text }) {
  useVoiceOverAnnouncement(text);
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.errorIcon}>
        <CircleAlert size={sizes.iconSmall} color={colors.danger} />
      </View>
      <AppText variant="secondary" color={colors.danger} style={styles.errorText}>
        {text}
      </AppText>
    </View>
  );
}

/** A label above a control, and its error or hint beneath. `aside` sits at the end of the label. */
export function Field({ ref, label, isOptional, aside, hint, errorText, footer, children }) {
  const { t } = useTranslation();
  return (
    <View ref={ref} collapsable={false} style={styles.field}>
      <View style={styles.labelRow}>
        <AppText variant="bodyStrong" style={styles.label}>
          {label}
          {isOptional && <SecondaryText>{` (${t('common.optional')})`}</SecondaryText>}
        </AppText>
        {aside}
      </View>
      {children}
      {errorText && <FieldError text={errorText} />}
      {!errorText && hint && <SecondaryText variant="caption">{hint}</SecondaryText>}
      {footer}
    </View>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.sm },
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
  label: { flexShrink: 1 },
  error: { flexDirection: 'row', gap: spacing.xs },
  errorIcon: { paddingTop: spacing.xxs },
  errorText: { flex: 1 },
});
