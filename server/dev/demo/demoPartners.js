import { findRegion } from '@jemok/domain/regionLookup.js';
import { PROVINCES } from '@jemok/domain/regions.js';
import { buildPartner } from '../factories.js';
import { NAME_PREFIXES, TEMPLATES_BY_TYPE } from './partnerTemplates.js';
import { createRandom } from './random.js';

export const DEMO_DISTRICT_CODE = '11440';

const SEOUL_CODE = '11';
const MAX_OFFSET_DEGREES = 0.012;

/** Lists one district code for each partner. Most districts outside Seoul stay empty. */
function listDistrictCodes(type) {
  const isHospital = type === 'hospital';
  const codes = PROVINCES.flatMap(({ code, districts }) => {
    const countInProvince = isHospital ? 5 : 2;
    const countInSeoul = isHospital ? 2 * districts.length : 6;
    const length = code === SEOUL_CODE ? countInSeoul : countInProvince;
    return Array.from({ length }, (_, index) => districts[index % districts.length].code);
  });
  return [...Array(isHospital ? 7 : 2).fill(DEMO_DISTRICT_CODE), ...codes];
}

function buildLocation(districtCode, random) {
  const { province, district, lat, lng } = findRegion(districtCode);
  const shift = (degrees) =>
    Number((degrees + (random.nextFraction() * 2 - 1) * MAX_OFFSET_DEGREES).toFixed(5));
  const street = `${random.pickItem(NAME_PREFIXES)}로 ${random.nextInteger(3, 180)}`;
  return {
    region: districtCode,
    address: `${province.nameKo} ${district.nameKo} ${street}`,
    lat: shift(lat),
    lng: shift(lng),
  };
}

/** Invented partners of every type in every province. No exchange starts with 0, so none rings. */
export function buildDemoPartners() {
  const random = createRandom(1440);
  return Object.entries(TEMPLATES_BY_TYPE).flatMap(([type, templates]) =>
    listDistrictCodes(type).map((districtCode, index) => {
      const { nameSuffix, ...template } = templates[index % templates.length];
      return buildPartner({
        ...template,
        ...buildLocation(districtCode, random),
        externalId: `demo-${type}-${index + 1}`,
        type,
        name: NAME_PREFIXES[index % NAME_PREFIXES.length] + nameSuffix,
        phone: `02-000-${String(random.nextInteger(1, 9999)).padStart(4, '0')}`,
      });
    }),
  );
}
