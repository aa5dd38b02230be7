import { addToDate, getKoreaDate, toKoreaDateTime } from '@jemok/domain/koreaTime.js';
import { listTimeSlots } from '@jemok/domain/openingHours.js';
import { createAccident, saveInjury } from '../../src/services/accidents.js';
import { signIn, updateProfile } from '../../src/services/accounts.js';
import { saveEstimate } from '../../src/services/estimates.js';
import { changeRequestStatus } from '../../src/services/requestStatus.js';
import { createRequest } from '../../src/services/serviceRequests.js';
import { DEMO_DISTRICT_CODE } from './demoPartners.js';

export const DEMO_EMAIL = 'demo@example.com';

const PROFILE = { name: '김하늘', contactPhone: '+821000000000' };

const INJURY = {
  grade: 12,
  hospitalDays: 5,
  outpatientVisits: 10,
  futureVisits: 10,
  futureCostPerVisit: 50_000,
  daysOff: 20,
  monthlyIncome: 3_600_000,
  employment: 'employed',
};

async function seedAccident(repositories, userId) {
  const { accident } = await createAccident(repositories, userId, {
    date: addToDate(getKoreaDate(), { days: -21 }),
    role: 'driver',
    faultPct: 20,
    insurerName: '한빛손해보험',
    description: '교차로에서 직진하던 중 우회전하던 차와 부딪혔어요.',
  });
  const accidentKey = { userId, accidentId: accident.id };
  await saveInjury(repositories, accidentKey, INJURY);
  await saveEstimate(repositories, accidentKey);
  return accident;
}

async function seedRequest(repositories, accident, { type, partnerId, ...typeDetails }) {
  const details = {
    name: PROFILE.name,
    phone: PROFILE.contactPhone,
    accidentDate: accident.date,
    ...typeDetails,
  };
  const { request } = await createRequest({ repositories, notifyPartner() {} }, accident.userId, {
    accidentId: accident.id,
    partnerId,
    type,
    details,
    sharedFields: Object.keys(details),
    consentAt: new Date(),
  });
  return request;
}

async function seedScheduledBooking(repositories, accident) {
  const [hospital] = await repositories.partners.listByRegion(
    DEMO_DISTRICT_CODE,
    { type: 'hospital', outpatient: true },
    { limit: 1, offset: 0 },
  );
  if (!hospital) return;
  const [preferredDate, timeSlot] = [2, 3, 4, 5, 6, 7, 8]
    .map((days) => addToDate(getKoreaDate(), { days }))
    .map((date) => [date, listTimeSlots(hospital.weeklyHours, date)[1]])
    .find(([, slot]) => slot);

  const { id } = await seedRequest(repositories, accident, {
    type: 'hospitalBooking',
    partnerId: hospital.id,
    careType: 'outpatient',
    preferredDate,
    timeSlot,
    injuryGrade: INJURY.grade,
  });
  await changeRequestStatus(repositories, id, { status: 'accepted' });
  await changeRequestStatus(repositories, id, {
    status: 'scheduled',
    scheduledAt: toKoreaDateTime(`${preferredDate}T${timeSlot}`).toJSDate(),
    partnerNote: '신분증과 대인 접수번호를 준비해 주세요.',
  });
}

/** Creates the test login with its records, unless it exists. */
export async function seedDemoAccount(repositories) {
  if (await repositories.users.lockByAuthId(DEMO_EMAIL)) return;

  const contact = { email: DEMO_EMAIL };
  const { user } = await signIn(repositories, { contact, healthDataConsent: true });
  await updateProfile(repositories, user.id, PROFILE);
  const accident = await seedAccident(repositories, user.id);
  await seedRequest(repositories, accident, {
    type: 'repair',
    vehicleModel: '아반떼',
    plateNumber: '12가3456',
    pickupArea: '서울 마포구 합정동',
    damageNotes: '조수석 문과 앞 펜더가 찌그러졌어요.',
  });
  await seedScheduledBooking(repositories, accident);
}
