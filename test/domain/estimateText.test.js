import fc from 'fast-check';
import { calculateEstimate } from '../../domain/estimate';
import { describeEstimateLines } from '../../domain/estimateText';
import {
  buildBareInjury,
  estimateInputsArbitrary,
  PROPERTY_OPTIONS,
  TEST_RATE_TABLE,
} from '../support/domainData';

function describeLines({ injury, faultPct = 0, rateTable = TEST_RATE_TABLE, language = 'en' }) {
  const estimate = {
    ...calculateEstimate({ injury, faultPct, rateTable }),
    inputs: { injury, faultPct },
  };
  return describeEstimateLines({ estimate, rateTable, language });
}

function describeLostIncome(overrides, language) {
  return describeLines({ injury: buildBareInjury(overrides), language }).find(
    ({ type }) => type === 'lostIncome',
  );
}

test('the listed lines add up to the total', () => {
  const property = fc.property(estimateInputsArbitrary, (inputs) => {
    const sum = describeLines(inputs).reduce(
      (total, { amount, isDeduction }) => total + (isDeduction ? -amount : amount),
      0,
    );
    expect(sum).toBe(calculateEstimate(inputs).total);
  });
  fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
});

test.each([
  ['en', '3,600,000 ÷ 30 × 20 days × 85%'],
  ['ko', '3,600,000 ÷ 30 × 20일 × 85%'],
])('lost income shows its arithmetic in %s', (language, expectedBasis) => {
  expect(describeLostIncome({ monthlyIncome: 3_600_000, daysOff: 20 }, language).basis).toBe(
    expectedBasis,
  );
});

test('an income below the floor is replaced by the floor, with a note', () => {
  expect(describeLostIncome({ monthlyIncome: 1_999_999, daysOff: 1 })).toMatchObject({
    basis: '2,000,000 ÷ 30 × 1 day × 85%',
    note: expect.stringContaining('daily-labourer wage'),
  });
});

test('an income at the floor has no note', () => {
  expect(describeLostIncome({ monthlyIncome: 2_000_000, daysOff: 1 }).note).toBeNull();
});

test('deductions of zero are omitted', () => {
  expect(describeLines({ injury: buildBareInjury() }).filter((line) => line.isDeduction)).toEqual(
    [],
  );
});
