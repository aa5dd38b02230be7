import { useTranslation } from 'react-i18next';
import { useAdapters } from './useServices';
import { useToast } from './useToast';

/** Hand-offs to other apps. Each one reports its own outcome in a toast. */
export function useDeviceActions() {
  const { t } = useTranslation();
  const { calendar, clipboard, linking } = useAdapters();
  const showToast = useToast();
  return {
    dialPhone: (phone) => linking.dialPhone(phone).catch(() => showToast(t('common.callFailed'))),
    addCalendarEvent: (event) =>
      calendar.addEvent(event).catch(() => showToast(t('common.calendarFailed'))),
    async copyText(text) {
      await clipboard.copyText(text);
      showToast(t('common.copied'));
    },
  };
}
