// What each type of partner request may share. A key that is not listed here is refused.
import { z } from 'zod';
import { accidentDateSchema, gradeSchema } from './accident.js';
import { phoneSchema } from './contact.js';
import {
  clockTimeSchema,
  createEnumSchema,
  createRequiredTextSchema,
  dateSchema,
} from './fieldSchemas.js';
import * as limits from './limits.js';
import { regionCodeSchema } from './regionLookup.js';
import { nameSchema } from './user.js';

export const PARTNER_TYPE_BY_REQUEST_TYPE = {
  hospitalBooking: 'hospital',
  repair: 'repair',
  rental: 'rental',
  adjuster: 'adjuster',
};
export const REQUEST_TYPES = Object.keys(PARTNER_TYPE_BY_REQUEST_TYPE);
export const PARTNER_TYPES = Object.values(PARTNER_TYPE_BY_REQUEST_TYPE);

export const CARE_TYPES = ['outpatient', 'inpatient'];
export const CONTACT_TIMES = ['anytime', 'morning', 'afternoon', 'evening'];

const commonFields = { name: nameSchema, phone: phoneSchema, accidentDate: accidentDateSchema };
const noteSchema = createRequiredTextSchema(limits.MAX_NOTE_LENGTH);

const vehicleDetailsSchema = z.strictObject({
  ...commonFields,
  vehicleModel: createRequiredTextSchema(limits.MAX_VEHICLE_MODEL_LENGTH),
  plateNumber: createRequiredTextSchema(limits.MAX_PLATE_NUMBER_LENGTH),
  pickupArea: createRequiredTextSchema(limits.MAX_PICKUP_AREA_LENGTH),
  damageNotes: noteSchema.optional(),
});

export const DETAILS_SCHEMAS = {
  hospitalBooking: z.strictObject({
    ...commonFields,
    careType: createEnumSchema(CARE_TYPES),
    preferredDate: dateSchema,
    timeSlot: clockTimeSchema,
    injuryGrade: gradeSchema.optional(),
  }),
  repair: vehicleDetailsSchema,
  rental: vehicleDetailsSchema,
  adjuster: z.strictObject({
    ...commonFields,
    contactTime: createEnumSchema(CONTACT_TIMES),
    injuryGrade: gradeSchema.optional(),
    note: noteSchema.optional(),
    region: regionCodeSchema.optional(),
  }),
};

/** Lists every field that `requestType` may share, in display order. */
export function listShareableFields(requestType) {
  return Object.keys(DETAILS_SCHEMAS[requestType].shape);
}

export function isOptionalField(requestType, field) {
  return DETAILS_SCHEMAS[requestType].shape[field].safeParse(undefined).success;
}

/** Lists the care types that `hospital` offers. */
export function listCareTypes(hospital) {
  return CARE_TYPES.filter((careType) => hospital[careType]);
}
