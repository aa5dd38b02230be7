import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useRequestText } from '../../hooks/useRequestText';
import { spacing } from '../../styles/theme';
import { Button } from '../Button';
import { ButtonRow } from '../ButtonRow';
import { CallButton } from '../CallButton';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { Touchable } from '../Touchable';
import { CancelRequestSheet } from './CancelRequestSheet';
import { CalendarButton, hasAppointment } from './RequestActions';
import { RequestProgress } from './RequestProgress';
import { RequestSummary } from './RequestSummary';

/** Opens the request's detail view, and offers the actions of its status. */
export function RequestCard({ request, caption }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatTitle, formatSubtitle, formatStatus } = useRequestText();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);

  const { id, status, partner } = request;
  const isUnderway = status === 'accepted' || status === 'scheduled';
  const canCall = isUnderway && Boolean(partner?.phone);
  const labelParts = [
    formatTitle(request),
    formatSubtitle(request),
    caption,
    formatStatus(request),
  ];

  return (
    <Card>
      <Touchable
        aria-label={labelParts.filter(Boolean).join(', ')}
        onPress={() => navigation.push('RequestDetail', { requestId: id })}
        style={styles.link}
      >
        <RequestSummary request={request} caption={caption} />
        {isUnderway && <RequestProgress status={status} />}
      </Touchable>
      {(canCall || hasAppointment(request)) && (
        <ButtonRow>
          {canCall && <CallButton partner={partner} isCompact />}
          {hasAppointment(request) && (
            <CalendarButton request={request} variant="secondary" isCompact />
          )}
        </ButtonRow>
      )}
      {status === 'pending' && (
        <View style={styles.cancelRow}>
          <Divider />
          <Button
            label={t('requests.cancel.action')}
            variant="dangerText"
            isCompact
            onPress={() => setIsCancelSheetOpen(true)}
          />
        </View>
      )}
      {isCancelSheetOpen && (
        <CancelRequestSheet request={request} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  link: { gap: spacing.lg },
  cancelRow: { gap: spacing.xs, marginBottom: -spacing.md },
});
