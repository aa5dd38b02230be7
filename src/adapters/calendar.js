import * as Calendar from 'expo-calendar/legacy';
import { DateTime } from 'luxon';
import { Platform } from 'react-native';

// From this version on, and on Android, the system's event dialog needs no permission.
const FIRST_IOS_VERSION_WITHOUT_PERMISSION = 17;

function isPermissionRequired() {
  return (
    Platform.OS === 'ios' && parseInt(Platform.Version, 10) < FIRST_IOS_VERSION_WITHOUT_PERMISSION
  );
}

// The native parsers accept only the format of Date#toISOString, so both values are Dates.
function getEventDates({ startAt, endAt, isAllDay }) {
  if (!isAllDay) return { startDate: new Date(startAt), endDate: new Date(endAt) };
  // Local noon is on the same date whether the calendar reads it in local time or in UTC.
  const noon = DateTime.fromISO(startAt).set({ hour: 12 }).toJSDate();
  return { startDate: noon, endDate: noon };
}

export const calendar = {
  /** Opens the system's event dialog. Android does not report whether the user saved the event. */
  async addEvent(event) {
    if (isPermissionRequired()) {
      const { granted } = await Calendar.requestCalendarPermissionsAsync();
      if (!granted) throw new Error('The calendar permission was denied');
    }
    await Calendar.createEventInCalendarAsync({
      title: event.title,
      allDay: Boolean(event.isAllDay),
      ...getEventDates(event),
      // The iOS module declares these as non-optional strings.
      location: event.location ?? '',
      notes: event.notes ?? '',
    });
  },
};
