export function buildPartner(overrides) {
  return {
    externalId: null,
    type: 'hospital',
    name: '가온정형외과의원',
    address: '서울특별시 마포구 가온로 12',
    region: '11440',
    lat: 37.556,
    lng: 126.923,
    phone: '02-000-0001',
    departments: ['정형외과', '재활의학과'],
    acceptsAutoInsurance: true,
    inpatient: true,
    outpatient: true,
    hours: '',
    weeklyHours: null,
    isActive: true,
    ...overrides,
  };
}

export function buildSample(overrides) {
  return {
    grade: 12,
    hospitalDays: 5,
    outpatientVisits: 10,
    total: 1_000_000,
    createdMonth: '2026-12',
    ...overrides,
  };
}
