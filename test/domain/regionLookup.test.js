import {
  findRegion,
  formatRegion,
  getProvinceCode,
  getShortProvinceName,
  listDistricts,
  listProvinces,
  regionCodeSchema,
  searchRegions,
} from '../../domain/regionLookup';
import { PROVINCES } from '../../domain/regions';

const searchCodes = (query) => searchRegions(query).map(({ code }) => code);

describe('the region table', () => {
  test('has 16 provinces and 230 distinct districts', () => {
    const districtCodes = PROVINCES.flatMap(({ districts }) => districts.map(({ code }) => code));
    expect([PROVINCES.length, new Set(districtCodes).size]).toEqual([16, 230]);
  });

  test('derives each district’s province from its code', () => {
    const mismatches = PROVINCES.flatMap((province) =>
      province.districts.filter(({ code }) => getProvinceCode(code) !== province.code),
    );
    expect(mismatches).toEqual([]);
  });

  test('gives each province its own short Korean name', () => {
    const shortNames = PROVINCES.map((province) => getShortProvinceName(province, 'ko'));
    expect(new Set(shortNames).size).toBe(PROVINCES.length);
  });
});

test('listProvinces lists every province of the table once', () => {
  const codes = listProvinces().map(({ code }) => code);
  expect(codes.sort()).toEqual(PROVINCES.map(({ code }) => code).sort());
});

test('findRegion gives a whole province no district', () => {
  expect(findRegion('11')).toMatchObject({ province: { nameEn: 'Seoul' }, district: null });
});

test('regionCodeSchema refuses a code that is not in the table', () => {
  expect(regionCodeSchema.safeParse('99999').error.issues[0].message).toBe('UNKNOWN_REGION');
});

test.each([
  ['11440', 'ko', '서울 마포구'],
  ['11440', 'en', 'Seoul · Mapo-gu'],
  ['48820', 'ko', '경남 고성군'],
  ['48820', 'en', 'Gyeongnam · Goseong-gun'],
  ['51820', 'ko', '강원 고성군'],
  ['11', 'ko', '서울특별시'],
  ['11', 'en', 'Seoul'],
])('formatRegion names %s in %s as %s', (code, language, expected) => {
  expect(formatRegion(code, language)).toBe(expected);
});

test.each([
  ['ko', ['강남구', '강동구', '강북구']],
  ['en', ['도봉구', '동대문구', '동작구']],
])('listDistricts sorts by the name in %s', (language, expectedNames) => {
  const districts = listDistricts(findRegion('11').province, language);
  expect(districts.slice(0, 3).map(({ nameKo }) => nameKo)).toEqual(expectedNames);
});

describe('searchRegions', () => {
  test.each([
    '마포',
    '서울 마포구',
    '서울시 마포구',
    'mapo',
    'MAPO GU',
    'seoul mapo-gu',
    'ｍａｐｏ',
  ])('finds Mapo-gu by "%s"', (query) => {
    expect(searchCodes(query)).toEqual(['11440']);
  });

  test('finds every district of a repeated name', () => {
    expect(searchCodes('고성군')).toEqual(['48820', '51820']);
  });

  test('lists a province before its districts', () => {
    expect(searchCodes('부산')[0]).toBe('26');
  });

  test('lists names that start with the query before names that contain it', () => {
    const names = searchRegions('동구').map(({ district }) => district.nameKo);
    expect(names.lastIndexOf('동구')).toBeLessThan(names.indexOf('성동구'));
  });

  test.each([
    ['전라북도', '52'],
    ['강원도', '51'],
    ['제주도', '50'],
    ['광주광역시', '12'],
  ])('finds a province by its former name %s', (query, code) => {
    expect(searchCodes(query)[0]).toBe(code);
  });

  test('finds nothing for an unknown name', () => {
    expect(searchCodes('Atlantis')).toEqual([]);
  });
});
