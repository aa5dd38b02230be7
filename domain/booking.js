import { z } from 'zod';
import { findFirstBookableDate, listTimeSlots } from './openingHours.js';
import { listCareTypes } from './sharedFields.js';

/** False when the directory lists no care type for `hospital`, or no day with a whole slot. */
export function isBookable(hospital, now = new Date()) {
  return (
    listCareTypes(hospital).length > 0 && findFirstBookableDate(hospital.weeklyHours, now) !== null
  );
}

/** Accepts the choices that `hospital` offers at the time of parsing. */
export function createBookingSchema(hospital) {
  const listSlots = (date) => listTimeSlots(hospital.weeklyHours, date);
  return z
    .object({
      careType: z.string().refine((type) => listCareTypes(hospital).includes(type), 'REQUIRED'),
      preferredDate: z.string().refine((date) => listSlots(date).length > 0, 'REQUIRED'),
      timeSlot: z.string(),
    })
    .refine(({ preferredDate, timeSlot }) => listSlots(preferredDate).includes(timeSlot), {
      path: ['timeSlot'],
      error: 'REQUIRED',
    });
}
