import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useTranslation } from 'react-i18next';
import { formatPhone } from '../../../domain/contact';
import { toKoreaDateTime } from '../../../domain/koreaTime';
import { useDeviceActions } from '../../hooks/useDeviceActions';
import { useRequestNavigation } from '../../hooks/useRequestNavigation';
import { Button } from '../Button';

// A partner confirms only the start time.
const ASSUMED_APPOINTMENT_DURATION = { hours: 1 };

export function hasAppointment({ status, scheduledAt }) {
  return status === 'scheduled' && Boolean(scheduledAt);
}

export function CalendarButton({ request, ...props }) {
  const { t } = useTranslation();
  const { addCalendarEvent } = useDeviceActions();
  const { type, partner, scheduledAt } = request;

  function addAppointment() {
    const typeName = t(`requests.types.${type}`);
    addCalendarEvent({
      title: partner
        ? t('requests.detail.calendarTitle', { type: typeName, name: partner.name })
        : typeName,
      startAt: scheduledAt,
      endAt: toKoreaDateTime(scheduledAt).plus(ASSUMED_APPOINTMENT_DURATION).toUTC().toISO(),
      location: partner?.address,
      notes: partner?.phone && formatPhone(partner.phone),
    });
  }

  return (
    <Button
      label={t('common.addToCalendar')}
      icon={CalendarPlus}
      onPress={addAppointment}
      {...props}
    />
  );
}

export function RequestElsewhereButton({ request, ...props }) {
  const { t } = useTranslation();
  const { requestElsewhere } = useRequestNavigation();
  const isBooking = request.type === 'hospitalBooking';
  return (
    <Button
      label={t(isBooking ? 'requests.detail.bookElsewhere' : 'requests.detail.askElsewhere')}
      onPress={() => requestElsewhere(request)}
      {...props}
    />
  );
}
