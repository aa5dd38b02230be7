import { getNextClaimStep } from '../../domain/claimProgress';

test.each([
  ['no injury', { injury: null }, 'treatment'],
  ['an injury without a grade', { injury: { grade: null }, hasEstimate: true }, 'treatment'],
  ['a graded injury', { injury: { grade: 12 }, hasEstimate: false }, 'estimate'],
  ['a saved estimate', { injury: { grade: 12 }, hasEstimate: true, sharedAt: null }, 'send'],
  [
    'a shared link',
    { injury: { grade: 12 }, hasEstimate: true, sharedAt: '2027-01-11T00:00:00Z' },
    null,
  ],
])('with %s, getNextClaimStep(%j) is %s', (_name, claim, expectedStep) => {
  expect(getNextClaimStep(claim)).toBe(expectedStep);
});
