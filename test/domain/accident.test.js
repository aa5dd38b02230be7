import { accidentSchema, injurySchema } from '../../domain/accident';

const { date, description } = accidentSchema.shape;

afterEach(() => jest.useRealTimers());

test.each([
  ['2027-01-11', true],
  ['2027-01-12', false],
])('at 00:30 on 11 January in Korea, the date %s is valid: %s', (value, isValid) => {
  jest.useFakeTimers({ now: new Date('2027-01-10T15:30:00Z') });
  expect(date.safeParse(value).success).toBe(isValid);
});

test('a date that does not exist is invalid', () => {
  expect(date.safeParse('2026-02-30').success).toBe(false);
});

test.each([
  [1000, true],
  [1001, false],
])('a description of %i emoji is valid: %s', (count, isValid) => {
  expect(description.safeParse('🚗'.repeat(count)).success).toBe(isValid);
});

test('decomposed Hangul is stored composed', () => {
  expect(description.parse('사고'.normalize('NFD'))).toBe('사고');
});

test.each(['a\0b', 'a\uD800b'])('the unstorable text %j is invalid', (text) => {
  expect(description.safeParse(text).error.issues[0].message).toBe('INVALID_CHARACTER');
});

test.each([
  ['hospitalDays', 365],
  ['daysOff', 365],
  ['outpatientVisits', 300],
  ['futureVisits', 300],
  ['futureCostPerVisit', 10_000_000],
  ['monthlyIncome', 50_000_000],
])('%s ranges from 0 to %i', (field, max) => {
  const results = [-1, 0, max, max + 1].map(
    (value) => injurySchema.shape[field].safeParse(value).success,
  );
  expect(results).toEqual([false, true, true, false]);
});
