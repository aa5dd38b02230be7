import { z } from 'zod';
import { PROVINCES } from './regions.js';
import { matchesSearchQuery, normalizeSearchText } from './text.js';

const PROVINCE_CODE_LENGTH = 2;

// The two-syllable names that people use, where the official name does not start with them.
const SHORT_PROVINCE_NAMES = { 12: '전남광주', 43: '충북', 44: '충남', 47: '경북', 48: '경남' };
const SHORT_ENGLISH_PROVINCE_NAMES = {
  41: 'Gyeonggi',
  43: 'Chungbuk',
  44: 'Chungnam',
  47: 'Gyeongbuk',
  48: 'Gyeongnam',
};
// 광주시 is absent: it is also a city in Gyeonggi.
const FORMER_PROVINCE_NAMES = {
  12: ['광주광역시', '광주', '전라남도', '전남'],
  50: ['제주도'],
  51: ['강원도'],
  52: ['전라북도'],
};

// The capital area, the other metropolitan cities, then the provinces from north to south.
const PROVINCE_DISPLAY_ORDER = [11, 41, 28, 26, 27, 30, 31, 36, 51, 43, 44, 52, 12, 47, 48, 50];

/** Every province and district; `district` is null for a whole province. */
const REGIONS = PROVINCES.flatMap((province) => [
  { code: province.code, lat: province.lat, lng: province.lng, province, district: null },
  ...province.districts.map((district) => ({
    code: district.code,
    lat: district.lat,
    lng: district.lng,
    province,
    district,
  })),
]);

const REGIONS_BY_CODE = new Map(REGIONS.map((region) => [region.code, region]));

export const regionCodeSchema = z
  .string('REQUIRED')
  .refine((code) => REGIONS_BY_CODE.has(code), 'UNKNOWN_REGION');

/** @returns {{ code, lat, lng, province, district } | undefined} */
export function findRegion(code) {
  return REGIONS_BY_CODE.get(code);
}

/** A district's code starts with its province's. */
export function getProvinceCode(code) {
  return code.slice(0, PROVINCE_CODE_LENGTH);
}

export function getShortProvinceName(province, language) {
  if (language !== 'ko') return SHORT_ENGLISH_PROVINCE_NAMES[province.code] ?? province.nameEn;
  return SHORT_PROVINCE_NAMES[province.code] ?? province.nameKo.slice(0, 2);
}

/** Lists the official, short and former Korean names of `province`. */
export function listProvinceNames(province) {
  const shortName = getShortProvinceName(province, 'ko');
  const cityNames = province.nameKo.endsWith('시') ? [`${shortName}시`] : [];
  return [
    province.nameKo,
    shortName,
    ...cityNames,
    ...(FORMER_PROVINCE_NAMES[province.code] ?? []),
  ];
}

/** The name of a province or a district on its own. */
export function getRegionName({ nameKo, nameEn }, language) {
  return language === 'ko' ? nameKo : nameEn;
}

export function listProvinces() {
  return PROVINCE_DISPLAY_ORDER.map((code) => findRegion(String(code)).province);
}

/** Lists the districts of `province` in the alphabetical order of `language`. */
export function listDistricts(province, language) {
  return [...province.districts].sort((first, second) =>
    getRegionName(first, language) < getRegionName(second, language) ? -1 : 1,
  );
}

/** District names repeat across provinces, so the result always names the province. */
export function formatRegion(code, language) {
  const { province, district } = findRegion(code);
  if (!district) return getRegionName(province, language);
  const provinceName = getShortProvinceName(province, language);
  return language === 'ko'
    ? `${provinceName} ${district.nameKo}`
    : `${provinceName} · ${district.nameEn}`;
}

function getSearchText({ province, district }) {
  return [
    ...listProvinceNames(province),
    province.nameEn,
    getShortProvinceName(province, 'en'),
    district?.nameKo,
    district?.nameEn,
  ].join(' ');
}

function hasNamePrefix({ province, district }, prefix) {
  const { nameKo, nameEn } = district ?? province;
  return [nameKo, nameEn].some((name) => normalizeSearchText(name).startsWith(prefix));
}

/** Finds provinces and districts in either language. Names that start with `query` come first. */
export function searchRegions(query) {
  const prefix = normalizeSearchText(query);
  const matches = REGIONS.filter((region) => matchesSearchQuery(getSearchText(region), query));
  return [
    ...matches.filter((region) => hasNamePrefix(region, prefix)),
    ...matches.filter((region) => !hasNamePrefix(region, prefix)),
  ];
}
