import { findNextDeadline, isDeadlineNear, listDeadlines } from '../../domain/deadlines';

function buildAccident({ id = 'accident', date = '2026-12-21', grade = 12 } = {}) {
  return { id, date, injury: { grade } };
}

function listTypes(accident) {
  return listDeadlines(accident, '2027-01-11').map(({ type }) => type);
}

test('deadlines fall 4 weeks, 7 weeks and 3 years after the accident', () => {
  expect(listDeadlines(buildAccident(), '2027-01-11')).toMatchObject([
    { type: 'medicalCertificate', dueDate: '2027-01-18', daysLeft: 7 },
    { type: 'treatmentRecords', dueDate: '2027-02-08', daysLeft: 28 },
    { type: 'claimExpiry', dueDate: '2029-12-21' },
  ]);
});

test.each([
  ['grade 11', buildAccident({ grade: 11 })],
  ['an unknown grade', buildAccident({ grade: null })],
  ['no injury', { ...buildAccident(), injury: null }],
])('%s has only the 3-year deadline', (_name, accident) => {
  expect(listTypes(accident)).toEqual(['claimExpiry']);
});

test.each([
  ['2026-09-09', false],
  ['2026-09-10', true],
])('for an accident on %s, the 7-week deadline applies: %s', (date, isApplicable) => {
  expect(listTypes(buildAccident({ date })).includes('treatmentRecords')).toBe(isApplicable);
});

test('a claim from 29 February lapses on 28 February', () => {
  expect(listDeadlines(buildAccident({ date: '2024-02-29', grade: 1 }))[0].dueDate).toBe(
    '2027-02-28',
  );
});

test.each([
  ['2027-01-18', 'medicalCertificate'],
  ['2027-01-19', 'treatmentRecords'],
  ['2027-02-08', 'treatmentRecords'],
  ['2027-02-09', 'claimExpiry'],
  ['2029-12-21', 'claimExpiry'],
  ['2029-12-22', undefined],
])('on %s the next deadline is %s', (today, expectedType) => {
  expect(findNextDeadline([buildAccident()], today)?.type).toBe(expectedType);
});

test('the next deadline is the earliest of all accidents', () => {
  const accidents = [
    buildAccident({ id: 'later' }),
    buildAccident({ id: 'earlier', date: '2026-12-15' }),
  ];
  expect(findNextDeadline(accidents, '2027-01-11').accidentId).toBe('earlier');
});

test.each([
  [15, false],
  [14, true],
  [0, true],
  [-1, false],
])('with %i days left, a deadline is near: %s', (daysLeft, isNear) => {
  expect(isDeadlineNear({ daysLeft })).toBe(isNear);
});
