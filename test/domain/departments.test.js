import { formatDepartments, translateDepartmentQuery } from '../../domain/departments';

test.each([
  ['ko', '정형외과 · 사상체질과'],
  ['en', 'Orthopedics · 사상체질과'],
])('formatDepartments uses the names that exist in %s', (language, expected) => {
  expect(formatDepartments(['정형외과', '사상체질과'], language)).toBe(expected);
});

test.each([
  ['Orthopedics', '정형외과'],
  ['ortho', '정형외과'],
  ['pain med', '마취통증의학과'],
])('translateDepartmentQuery translates "%s"', (query, expected) => {
  expect(translateDepartmentQuery(query)).toBe(expected);
});

test.each(['', 'or', '정형', 'Samsung'])('translateDepartmentQuery keeps "%s"', (query) => {
  expect(translateDepartmentQuery(query)).toBe(query);
});
