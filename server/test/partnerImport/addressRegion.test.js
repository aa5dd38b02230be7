import { formatRegion } from '@jemok/domain/regionLookup.js';
import { PROVINCES } from '@jemok/domain/regions.js';
import { expect, test } from 'vitest';
import { findRegionCodeByAddress, findRegionCodeByName } from '../../src/services/addressRegion.js';

test('every current district is found by its official address', () => {
  for (const province of PROVINCES) {
    for (const district of province.districts) {
      const address = `${province.nameKo} ${district.nameKo} 중앙로 1`;
      expect(findRegionCodeByAddress(address), address).toBe(district.code);
    }
  }
});

test.each([
  ['서울 마포구 양화로 1', '서울 마포구'],
  ['서울 마포 월드컵로 1', '서울 마포구'],
  ['서울 마포대로 1', '서울특별시'],
  ['경기 분당구 판교로 1', '경기 성남시'],
  ['서울시 중구 세종대로 1', '서울 중구'],
  ['(04524) 서울특별시 중구 세종대로 1', '서울 중구'],
  ['경기도 성남시분당구 판교로 1', '경기 성남시'],
  ['경기도 광주시 중앙로 1', '경기 광주시'],
  ['세종특별자치시 한누리대로 161', '세종 세종시'],
  ['강원도 고성군 간성읍 1', '강원 고성군'],
  ['전라북도 전주시 완산구 1', '전북 전주시'],
  ['전라남도 목포시 영산로 1', '전남광주 목포시'],
  ['광주광역시 서구 상무대로 1', '전남광주 서구'],
  ['경상북도 군위군 군위읍 1', '대구 군위군'],
])('%s is in %s', (address, expectedRegion) => {
  expect(formatRegion(findRegionCodeByAddress(address), 'ko')).toBe(expectedRegion);
});

test.each(['중구', '동구', '서구'])(
  'the former 인천 %s is filed under its province',
  (district) => {
    expect(findRegionCodeByAddress(`인천광역시 ${district} 중앙로 1`)).toBe('28');
  },
);

test.each(['', '중구 세종대로 1', '광주시 중앙로 1'])('"%s" names no province', (address) => {
  expect(findRegionCodeByAddress(address)).toBeNull();
});

test.each([
  ['서울', '서울특별시'],
  ['서울 마포', '서울 마포구'],
  ['경기 성남', '경기 성남시'],
  ['경기 분당구', '경기 성남시'],
  ['인천 서구', '인천광역시'],
])('the region name %s means %s', (name, expectedRegion) => {
  expect(formatRegion(findRegionCodeByName(name), 'ko')).toBe(expectedRegion);
});

test.each(['서울 마표구', '서울 분당구', '마포구'])('%s is not a region name', (name) => {
  expect(findRegionCodeByName(name)).toBeUndefined();
});
