import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import MessageSquareText from 'lucide-react-native/icons/message-square-text';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, SecondaryText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { hasAppointment } from '../../components/requests/RequestActions';
import { RequestProgress } from '../../components/requests/RequestProgress';
import { RequestSummary } from '../../components/requests/RequestSummary';
import { useFormat } from '../../hooks/useFormat';
import { radii, sizes, spacing, tones } from '../../styles/theme';

function ConfirmedTime({ scheduledAt }) {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { color } = tones.success;
  return (
    <View accessible style={styles.confirmedTime}>
      <View style={styles.labelRow}>
        <CalendarCheck size={sizes.iconSmall} color={color} />
        <AppText variant="secondaryStrong" color={color} style={styles.label}>
          {t('requests.detail.confirmedTime')}
        </AppText>
      </View>
      <AppText variant="subtitle" color={color}>
        {formatDate(scheduledAt, 'weekdayDateTime')}
      </AppText>
    </View>
  );
}

export function StatusCard({ request }) {
  const { t } = useTranslation();
  const { type, status, scheduledAt, partnerNote } = request;
  const statusTextKey =
    status === 'pending' ? `requests.nextSteps.${type}` : `requests.detail.statusTexts.${status}`;
  // ConfirmedTime shows the appointment, so the summary gives the date of sending instead.
  const summarizedRequest = hasAppointment(request) ? { ...request, scheduledAt: null } : request;

  return (
    <Card style={styles.card}>
      <RequestSummary request={summarizedRequest} />
      <RequestProgress status={status} />
      {hasAppointment(request) && <ConfirmedTime scheduledAt={scheduledAt} />}
      {Boolean(partnerNote) && (
        <Notice
          icon={MessageSquareText}
          title={t('requests.detail.partnerNote')}
          text={partnerNote}
        />
      )}
      <SecondaryText>{t(statusTextKey)}</SecondaryText>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  confirmedTime: {
    gap: spacing.xs,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: tones.success.fill,
  },
  labelRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
