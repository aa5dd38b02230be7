import fc from 'fast-check';
import { areEstimateInputsEqual, calculateEstimate } from '../../domain/estimate';
import {
  buildBareInjury,
  estimateInputsArbitrary,
  PROPERTY_OPTIONS,
  TEST_RATE_TABLE,
} from '../support/domainData';
import estimateCases from '../support/estimateCases.json';

/** The formula over the common denominator 30 × 100 (rate) × 100 (fault). */
function calculateTotalWithBigInt({ injury, faultPct, rateTable }) {
  const ratePct = BigInt(rateTable.lostIncomeRate.replace('0.', ''));
  const income = BigInt(Math.max(injury.monthlyIncome, rateTable.minMonthlyIncome));
  const wholeWonParts =
    BigInt(rateTable.consolationByGrade[injury.grade - 1]) +
    BigInt(injury.hospitalDays) * BigInt(rateTable.dailyAllowance) +
    BigInt(injury.outpatientVisits) * BigInt(rateTable.perVisitAllowance);
  const beforeFault = wholeWonParts * 3000n + income * BigInt(injury.daysOff) * ratePct;
  const futureTreatment = BigInt(injury.futureVisits) * BigInt(injury.futureCostPerVisit);
  const numerator = beforeFault * BigInt(100 - faultPct) + futureTreatment * 300_000n;
  return Number((numerator / 300_000n / 1000n) * 1000n);
}

describe('calculateEstimate', () => {
  test.each(estimateCases.cases)('$name', ({ injury, faultPct, expected }) => {
    expect(calculateEstimate({ injury, faultPct, rateTable: TEST_RATE_TABLE })).toEqual(expected);
  });

  test('the total equals BigInt arithmetic', () => {
    const property = fc.property(estimateInputsArbitrary, (inputs) => {
      expect(calculateEstimate(inputs).total).toBe(calculateTotalWithBigInt(inputs));
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });

  test('the rounding line is between 0 and 1,001 won', () => {
    const property = fc.property(estimateInputsArbitrary, (inputs) => {
      const { roundingDeduction } = calculateEstimate(inputs);
      expect(roundingDeduction).toBeGreaterThanOrEqual(0);
      expect(roundingDeduction).toBeLessThanOrEqual(1001);
    });
    fc.assert(property, PROPERTY_OPTIONS);
  });
});

describe('areEstimateInputsEqual', () => {
  const inputs = { injury: buildBareInjury(), faultPct: 20 };

  test('accepts a copy', () => {
    expect(areEstimateInputsEqual(inputs, { injury: buildBareInjury(), faultPct: 20 })).toBe(true);
  });

  test.each([
    ['another fault share', { faultPct: 30 }],
    ['another injury value', { injury: buildBareInjury({ daysOff: 1 }) }],
    ['a missing injury', { injury: null }],
  ])('rejects %s', (_name, changes) => {
    expect(areEstimateInputsEqual(inputs, { ...inputs, ...changes })).toBe(false);
  });
});
