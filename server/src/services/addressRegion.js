import { listProvinceNames } from '@jemok/domain/regionLookup.js';
import { PROVINCES } from '@jemok/domain/regions.js';

// The region table merges these wards into their city. Keyed by the city's code.
// This list and the former districts below are model-written, not taken from an official table.
const WARD_NAMES = {
  41110: ['장안구', '권선구', '팔달구', '영통구'],
  41130: ['수정구', '중원구', '분당구'],
  41170: ['만안구', '동안구'],
  41190: ['원미구', '소사구', '오정구'],
  41270: ['상록구', '단원구'],
  41280: ['덕양구', '일산동구', '일산서구'],
  41460: ['처인구', '기흥구', '수지구'],
  41590: ['만세구', '효행구', '병점구', '동탄구'],
  43110: ['상당구', '서원구', '흥덕구', '청원구'],
  44130: ['동남구', '서북구'],
  47110: ['남구', '북구'],
  48120: ['의창구', '성산구', '마산합포구', '마산회원구', '진해구'],
  52110: ['완산구', '덕진구'],
};

// Keyed by the former province's code. `code` is the province, unless the district moved whole.
const FORMER_DISTRICTS = {
  28: ['중구', '동구', '서구', '남구'].map((name) => ({ name, code: '28' })),
  41: [{ name: '여주군', code: '41' }],
  43: [{ name: '청원군', code: '43' }],
  44: [{ name: '당진군', code: '44' }],
  47: [{ name: '군위군', code: '27720' }],
  48: ['마산시', '진해시'].map((name) => ({ name, code: '48' })),
};

const POSTAL_CODE_OR_COUNTRY_PATTERN = /^(?:[([]?\d{3}-?\d{2,3}[)\]]?|대한민국)$/;

const PROVINCES_BY_NAME = new Map(
  PROVINCES.flatMap((province) => listProvinceNames(province).map((name) => [name, province])),
);

function listNamedDistricts({ code: provinceCode, districts }) {
  return [
    ...districts.flatMap(({ code, nameKo }) =>
      [nameKo, ...(WARD_NAMES[code] ?? [])].map((name) => ({ name, code })),
    ),
    ...(FORMER_DISTRICTS[provinceCode] ?? []),
  ];
}

function findDistrictCode(province, word) {
  // Sejong is its own only district, which its addresses do not name.
  if (province.districts.length === 1) return province.districts[0].code;

  // The prefix covers 성남시분당구, and the second test a name without its 시, 군 or 구.
  return listNamedDistricts(province).find(
    ({ name }) => word.startsWith(name) || word === name.slice(0, -1),
  )?.code;
}

function splitRegionNames(text) {
  const [provinceName, districtName = ''] = text
    .split(/[\s,]+/)
    .filter((word) => !POSTAL_CODE_OR_COUNTRY_PATTERN.test(word));
  return { province: PROVINCES_BY_NAME.get(provinceName), districtName };
}

/**
 * Returns the region code of an address that starts with its province, or null.
 * An address that names no known district gives the province's code.
 */
export function findRegionCodeByAddress(address) {
  const { province, districtName } = splitRegionNames(address);
  if (!province) return null;
  return findDistrictCode(province, districtName) ?? province.code;
}

/** Returns the code of "province" or "province district", or undefined when either is unknown. */
export function findRegionCodeByName(name) {
  const { province, districtName } = splitRegionNames(name);
  if (!province) return undefined;
  return findDistrictCode(province, districtName) ?? (districtName ? undefined : province.code);
}
