import { getShortProvinceName } from '@jemok/domain/regionLookup.js';
import { PROVINCES } from '@jemok/domain/regions.js';

// Former and colloquial names by province code. 광주시 is absent: it is also a city in Gyeonggi.
const OTHER_PROVINCE_NAMES = {
  12: ['광주광역시', '광주', '전라남도', '전남'],
  50: ['제주도'],
  51: ['강원도'],
  52: ['전라북도'],
};

// Districts that moved to another province, keyed by former province code and district name.
const MOVED_DISTRICT_CODES = new Map([['47 군위군', '27720']]);

const POSTAL_CODE_OR_COUNTRY_PATTERN = /^(?:[([]?\d{3}-?\d{2,3}[)\]]?|대한민국)$/;

function listProvinceNames(province) {
  const shortName = getShortProvinceName(province, 'ko');
  const cityNames = province.nameKo.endsWith('시') ? [`${shortName}시`] : [];
  return [province.nameKo, shortName, ...cityNames, ...(OTHER_PROVINCE_NAMES[province.code] ?? [])];
}

const PROVINCES_BY_NAME = new Map(
  PROVINCES.flatMap((province) => listProvinceNames(province).map((name) => [name, province])),
);

/**
 * Returns the region code of an address that starts with its province, or null.
 * An unknown district, such as one that no longer exists, gives the province's code.
 */
export function findRegionCodeByAddress(address) {
  const [provinceName, districtName = ''] = address
    .split(/[\s,]+/)
    .filter((word) => !POSTAL_CODE_OR_COUNTRY_PATTERN.test(word));
  const province = PROVINCES_BY_NAME.get(provinceName);
  if (!province) return null;

  // Sejong is its own only district, which its addresses do not name.
  if (province.districts.length === 1) return province.districts[0].code;

  // A prefix match also covers a city written together with its ward, as in 성남시분당구.
  const district = province.districts.find(({ nameKo }) => districtName.startsWith(nameKo));
  return (
    district?.code ?? MOVED_DISTRICT_CODES.get(`${province.code} ${districtName}`) ?? province.code
  );
}
