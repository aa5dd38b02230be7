import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { createBookingSchema } from '../../../domain/booking';
import { findFirstBookableDate, listTimeSlots } from '../../../domain/openingHours';
import { listCareTypes } from '../../../domain/sharedFields';
import { FormCard } from '../../components/form/FormCard';
import { HospitalGuard } from '../../components/hospitals/HospitalGuard';
import { Notice } from '../../components/Notice';
import { AccidentField } from '../../components/requests/AccidentField';
import { ContactFields } from '../../components/requests/ContactFields';
import { RequestFormScreen } from '../../components/requests/RequestFormScreen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useNow } from '../../hooks/useNow';
import { useRequestFlow } from '../../hooks/useRequestFlow';
import { CareTypeField } from './CareTypeField';
import { PreferredDateField } from './PreferredDateField';
import { TimeSlotField } from './TimeSlotField';

function getDefaultValues(hospital) {
  return {
    careType: listCareTypes(hospital)[0] ?? '',
    preferredDate: findFirstBookableDate(hospital.weeklyHours) ?? '',
    timeSlot: '',
  };
}

/** True when `hospital` offers every choice that was made; the time slot may still be empty. */
function offersChoices(hospital, { careType, preferredDate, timeSlot }) {
  const slots = listTimeSlots(hospital.weeklyHours, preferredDate);
  const isTimeOffered = timeSlot === '' ? slots.length > 0 : slots.includes(timeSlot);
  return listCareTypes(hospital).includes(careType) && isTimeOffered;
}

/** The draft is shared by all hospitals, so that it follows the user to the next one. */
function RestoredDraftNotice({ draft, hospital }) {
  const { t } = useTranslation();
  const [isOffered] = useState(() => offersChoices(hospital, draft.form.getValues()));
  if (!draft.isDraftRestored) return null;
  return (
    <Notice
      tone={isOffered ? 'info' : 'warning'}
      icon={History}
      text={t(isOffered ? 'booking.draftKept' : 'booking.draftPartlyKept')}
      actionLabel={t('booking.startOver')}
      onAction={draft.discardDraft}
    />
  );
}

function BookingForm({ hospital }) {
  const { t } = useTranslation();
  const now = useNow();
  const [defaultValues] = useState(() => getDefaultValues(hospital));
  const flow = useRequestFlow({
    draftKey: 'bookingDraft',
    schema: createBookingSchema(hospital),
    defaultValues,
    buildRequest: ({ careType, preferredDate, timeSlot }) => ({
      types: ['hospitalBooking'],
      partner: hospital,
      details: { careType, preferredDate, timeSlot },
    }),
  });
  const { control } = flow.form;

  return (
    <RequestFormScreen
      flow={flow}
      header={<ScreenHeader title={t('hospitals.book')} subtitle={hospital.name} />}
    >
      <RestoredDraftNotice draft={flow.draft} hospital={hospital} />
      <FormCard>
        <CareTypeField control={control} hospital={hospital} />
      </FormCard>
      <FormCard>
        <PreferredDateField control={control} hospital={hospital} now={now} />
      </FormCard>
      <FormCard>
        <TimeSlotField control={control} hospital={hospital} now={now} />
      </FormCard>
      <Notice icon={CalendarClock} text={t('booking.notConfirmed')} />
      <FormCard>
        <AccidentField control={control} />
        <ContactFields control={control} />
      </FormCard>
    </RequestFormScreen>
  );
}

export function BookingScreen({ route }) {
  const { t } = useTranslation();
  return (
    <HospitalGuard partnerId={route.params.partnerId} title={t('hospitals.book')}>
      {(hospital) => <BookingForm hospital={hospital} />}
    </HospitalGuard>
  );
}
