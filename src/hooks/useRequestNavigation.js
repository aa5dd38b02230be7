import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccidents } from './useAccidents';
import { useServices } from './useServices';
import { useToast } from './useToast';

/** Opens the request forms. Values are passed through the drafts that useRequestFlow restores. */
export function useRequestNavigation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { userValues } = useServices();
  const [newestAccident] = useAccidents();
  const showToast = useToast();

  function openHospitals(accidentId) {
    const draft = userValues.getValue('bookingDraft');
    const selectedAccidentId = draft?.accidentId ?? newestAccident?.id;
    if (accidentId && accidentId !== selectedAccidentId) {
      userValues.setValue('bookingDraft', { ...draft, accidentId });
    }
    navigation.popTo('Main', { screen: 'Hospitals' });
  }

  /** Starts a new request with the form values of a declined one. */
  function requestElsewhere({ type, accidentId, details }) {
    // These fields come from the profile, the accident or the region picker, not from the form.
    const { name, phone, accidentDate, injuryGrade, region, ...formValues } = details;
    const draft = { accidentId, ...formValues };

    if (type === 'hospitalBooking') {
      userValues.setValue('bookingDraft', draft);
      openHospitals();
      showToast(t('requests.detail.draftKept'));
    } else if (type === 'adjuster') {
      userValues.setValue('adjusterDraft', draft);
      navigation.push('Adjuster');
    } else {
      userValues.setValue('vehicleDraft', { ...draft, service: type });
      navigation.push('RepairRental');
    }
  }

  return { openHospitals, requestElsewhere };
}
