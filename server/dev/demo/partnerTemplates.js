import { WEEKDAYS } from '@jemok/domain/openingHours.js';

function buildWeeklyHours({ weekday, saturday, sunday }) {
  const ranges = [...Array(5).fill(weekday), saturday, sunday];
  return Object.fromEntries(
    WEEKDAYS.map((day, index) => {
      const [open, close] = ranges[index]?.split('-') ?? [];
      return [day, open ? { open, close } : null];
    }),
  );
}

const CLINIC = {
  inpatient: false,
  outpatient: true,
  hours: '점심시간 13:00~14:00, 공휴일 휴진',
  weeklyHours: buildWeeklyHours({ weekday: '09:00-19:00', saturday: '09:00-13:00' }),
};

const HOSPITAL = {
  inpatient: true,
  outpatient: true,
  hours: '입원 상담은 평일 17:00까지',
  weeklyHours: buildWeeklyHours({ weekday: '08:30-17:30', saturday: '08:30-12:30' }),
};

const OFFICE = {
  inpatient: false,
  outpatient: false,
  departments: [],
  hours: '공휴일 휴무',
  weeklyHours: buildWeeklyHours({ weekday: '09:00-18:00' }),
};

export const NAME_PREFIXES =
  '가온 한울 마루 소담 다온 누리 새봄 늘푸른 아람 온새미 해든 라온 미리내 도담 이음 한결 슬기'.split(
    ' ',
  );

export const TEMPLATES_BY_TYPE = {
  hospital: [
    { ...CLINIC, nameSuffix: '정형외과의원', departments: ['정형외과', '재활의학과'] },
    { ...HOSPITAL, nameSuffix: '병원', departments: ['정형외과', '신경외과', '영상의학과'] },
    {
      ...CLINIC,
      nameSuffix: '한의원',
      departments: ['침구과', '한방재활의학과'],
      hours: '평일 야간 진료',
      weeklyHours: buildWeeklyHours({ weekday: '14:00-21:00', saturday: '10:00-16:00' }),
    },
    {
      ...HOSPITAL,
      nameSuffix: '한방병원',
      departments: ['한방재활의학과', '침구과', '한방내과'],
      hours: '365일 진료, 점심시간 13:00~14:00',
      weeklyHours: buildWeeklyHours({
        weekday: '09:00-20:00',
        saturday: '09:00-17:00',
        sunday: '09:00-15:00',
      }),
    },
    { ...CLINIC, nameSuffix: '통증의학과의원', departments: ['마취통증의학과'] },
    { ...HOSPITAL, nameSuffix: '재활병원', departments: ['재활의학과'], outpatient: false },
    {
      ...CLINIC,
      nameSuffix: '신경외과의원',
      departments: ['신경외과'],
      hours: '',
      weeklyHours: null,
    },
  ],
  adjuster: [
    { ...OFFICE, nameSuffix: '손해사정사무소' },
    { ...OFFICE, nameSuffix: '손해사정법인' },
  ],
  repair: [
    { ...OFFICE, nameSuffix: '자동차공업사' },
    { ...OFFICE, nameSuffix: '모터스' },
  ],
  rental: [{ ...OFFICE, nameSuffix: '렌터카' }],
};
