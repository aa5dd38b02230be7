import {
  DETAILS_SCHEMAS,
  isOptionalField,
  listCareTypes,
  listShareableFields,
  REQUEST_TYPES,
} from '../../domain/sharedFields';
import { buildRequest } from '../../server/test/support/factories';

const COMMON_FIELDS = ['name', 'phone', 'accidentDate'];
const VEHICLE_FIELDS = ['vehicleModel', 'plateNumber', 'pickupArea'];

function parseDetails(type, details) {
  return DETAILS_SCHEMAS[type].safeParse(buildRequest({ type, details }).details);
}

test.each([
  ['hospitalBooking', ['careType', 'preferredDate', 'timeSlot']],
  ['repair', VEHICLE_FIELDS],
  ['rental', VEHICLE_FIELDS],
  ['adjuster', ['contactTime']],
])('%s requires the common fields and %j', (type, expectedFields) => {
  const requiredFields = listShareableFields(type).filter((field) => !isOptionalField(type, field));

  expect(requiredFields).toEqual([...COMMON_FIELDS, ...expectedFields]);
});

test.each([
  ['hospitalBooking', ['injuryGrade']],
  ['repair', ['damageNotes']],
  ['rental', ['damageNotes']],
  ['adjuster', ['injuryGrade', 'note', 'region']],
])('%s may also share %j', (type, expectedFields) => {
  const optionalFields = listShareableFields(type).filter((field) => isOptionalField(type, field));

  expect(optionalFields).toEqual(expectedFields);
});

test.each(REQUEST_TYPES)('%s refuses a field that is not listed', (type) => {
  const { error } = parseDetails(type, { monthlyIncome: 3_000_000 });

  expect(error.issues).toMatchObject([{ code: 'unrecognized_keys', keys: ['monthlyIncome'] }]);
});

test.each(['12가3456', '123가 4567', '서울12바3456', '서울 강남 가 1234', '외교 001-001'])(
  'the plate %s is accepted as typed',
  (plateNumber) => {
    expect(parseDetails('repair', { plateNumber }).data.plateNumber).toBe(plateNumber);
  },
);

test('the phone is normalized to E.164', () => {
  expect(parseDetails('repair', { phone: '010.1234.5678' }).data.phone).toBe('+821012345678');
});

test.each([
  ['repair', { vehicleModel: '  ' }, 'REQUIRED'],
  ['repair', { damageNotes: '' }, 'REQUIRED'],
  ['repair', { damageNotes: '가'.repeat(501) }, 'TOO_LONG'],
  ['hospitalBooking', { injuryGrade: 15 }, 'OUT_OF_RANGE'],
  ['hospitalBooking', { timeSlot: '25:00' }, 'INVALID'],
  ['adjuster', { region: '99999' }, 'UNKNOWN_REGION'],
])('%s refuses an invalid value (case %#)', (type, details, expectedCode) => {
  const { error } = parseDetails(type, details);

  expect(error.issues).toMatchObject([{ path: Object.keys(details), message: expectedCode }]);
});

test('listCareTypes returns only the care that a hospital offers', () => {
  expect(listCareTypes({ inpatient: false, outpatient: true })).toEqual(['outpatient']);
});
