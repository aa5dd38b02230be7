import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { CallButton } from '../../components/CallButton';
import { Footer } from '../../components/Footer';
import { CancelRequestSheet } from '../../components/requests/CancelRequestSheet';
import {
  CalendarButton,
  hasAppointment,
  RequestElsewhereButton,
} from '../../components/requests/RequestActions';

export function RequestFooter({ request }) {
  const { t } = useTranslation();
  const [isCancelSheetOpen, setIsCancelSheetOpen] = useState(false);
  const { status, partner } = request;

  const buttons = [
    status === 'pending' && (
      <Button
        key="cancel"
        label={t('requests.cancel.action')}
        variant="dangerText"
        onPress={() => setIsCancelSheetOpen(true)}
      />
    ),
    partner?.phone && <CallButton key="call" partner={partner} />,
    hasAppointment(request) && <CalendarButton key="calendar" request={request} />,
    status === 'declined' && <RequestElsewhereButton key="elsewhere" request={request} />,
  ].filter(Boolean);

  return (
    <>
      {buttons.length > 0 && (
        <Footer>
          <ButtonRow>{buttons}</ButtonRow>
        </Footer>
      )}
      {isCancelSheetOpen && (
        <CancelRequestSheet request={request} onClose={() => setIsCancelSheetOpen(false)} />
      )}
    </>
  );
}
