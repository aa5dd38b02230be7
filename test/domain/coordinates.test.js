import { formatDistance, isInKorea, roundCoordinates } from '../../domain/coordinates';
import { PROVINCES } from '../../domain/regions';

describe('isInKorea', () => {
  test('accepts the point of every district', () => {
    const districts = PROVINCES.flatMap((province) => province.districts);
    expect(districts.filter((district) => !isInKorea(district))).toEqual([]);
  });

  test.each([
    ['Baengnyeongdo', 37.96, 124.63],
    ['Marado', 33.117, 126.267],
    ['Dokdo', 37.241, 131.867],
    ['Haeundae', 35.158, 129.16],
  ])('accepts %s', (_, lat, lng) => {
    expect(isInKorea({ lat, lng })).toBe(true);
  });

  test.each([
    ['Tsushima', 34.4, 129.3],
    ['Fukuoka', 33.59, 130.4],
    ['Tokyo', 35.681, 139.767],
    ['Qingdao', 36.07, 120.38],
    ['the origin, which a failed fix can report', 0, 0],
  ])('rejects %s', (_, lat, lng) => {
    expect(isInKorea({ lat, lng })).toBe(false);
  });
});

describe('roundCoordinates', () => {
  test('rounds to three decimals', () => {
    expect(roundCoordinates({ lat: 37.554912, lng: 126.923449 })).toEqual({
      lat: 37.555,
      lng: 126.923,
    });
  });

  test('drops every other field of a fix', () => {
    expect(roundCoordinates({ lat: 37.5, lng: 127, altitude: 38 })).toEqual({
      lat: 37.5,
      lng: 127,
    });
  });
});

test.each([
  [0, '50 m'],
  [337, '350 m'],
  [974, '950 m'],
  [975, '1.0 km'],
  [1249, '1.2 km'],
  [9960, '10 km'],
  [325_400, '325 km'],
])('formatDistance shows %d metres as %s', (distanceMeters, expected) => {
  expect(formatDistance(distanceMeters)).toBe(expected);
});
