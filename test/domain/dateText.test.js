import { formatDate } from '../../domain/dateText';

test.each([
  ['en', 'Wed 13 Jan, 00:30'],
  ['ko', '1월 13일 (수) 00:30'],
])('an instant is shown in Korean time in %s', (language, expectedText) => {
  expect(formatDate('2027-01-12T15:30:00Z', language, 'weekdayDateTime')).toBe(expectedText);
});

test.each([
  ['en', '21 Dec 2026'],
  ['ko', '2026년 12월 21일'],
])('a date keeps its day in %s', (language, expectedText) => {
  expect(formatDate('2026-12-21', language)).toBe(expectedText);
});
