import fc from 'fast-check';
import { DEDUCTION_TYPES } from '../../domain/accident';
import { calculateEstimate } from '../../domain/estimate';
import { calculateOfferCheck, getOfferPosition } from '../../domain/offerCheck';
import {
  buildBareInjury,
  estimateInputsArbitrary,
  INITIAL_RATE_TABLE,
  PROPERTY_OPTIONS,
} from '../support/domainData';

function checkOffer(injuryOverrides, options) {
  const injury = buildBareInjury(injuryOverrides);
  return calculateOfferCheck({ injury, faultPct: 0, rateTable: INITIAL_RATE_TABLE, ...options });
}

describe('published cases', () => {
  test('paid treatment takes a 184,000 estimate to zero and no lower', () => {
    expect(
      checkOffer({ outpatientVisits: 10 }, { faultPct: 20, paidTreatmentAmount: 1_000_000 }),
    ).toEqual({
      deductions: [{ type: 'paidTreatmentOffset', amount: 184_000 }],
      lowerBoundTotal: 0,
    });
  });

  test('an employee on 3,000,000 with 30 hospital days gets 2,700,000', () => {
    const { lowerBoundTotal } = checkOffer({
      monthlyIncome: 3_000_000,
      hospitalDays: 30,
      daysOff: 30,
    });
    expect(lowerBoundTotal).toBe(2_700_000);
  });

  test('1,000,000 before 20% fault, with 1,000,000 paid, gives 600,000', () => {
    const options = { faultPct: 20, paidTreatmentAmount: 1_000_000 };
    expect(checkOffer({ grade: 10, outpatientVisits: 100 }, options).lowerBoundTotal).toBe(600_000);
  });
});

describe('grounds', () => {
  test.each([
    ['employed', 1_850_000],
    ['self', 2_941_000],
    ['none', 150_000],
  ])('with employment %s, an income below the floor gives %i', (employment, expectedTotal) => {
    const injury = { employment, monthlyIncome: 2_000_000, hospitalDays: 30, daysOff: 30 };
    expect(checkOffer(injury).lowerBoundTotal).toBe(expectedTotal);
  });

  test('days off are limited to hospital days', () => {
    expect(checkOffer({ monthlyIncome: 6_000_000, daysOff: 10 }).deductions).toEqual([
      { type: 'daysOffBeyondHospital', amount: 1_700_000 },
    ]);
  });

  test('the daily allowance is removed', () => {
    expect(checkOffer({ hospitalDays: 100 }).deductions).toEqual([
      { type: 'dailyAllowance', amount: 1_209_000 },
    ]);
  });

  test.each([
    [11, 100_000],
    [12, 500_000],
  ])('at grade %i with 20% fault, future treatment of 500,000 drops by %i', (grade, amount) => {
    const { deductions } = checkOffer(
      { grade, futureVisits: 10, futureCostPerVisit: 50_000 },
      { faultPct: 20 },
    );
    expect(deductions).toEqual([{ type: 'futureTreatment', amount }]);
  });

  test('an excluded ground leaves its amount to the later grounds', () => {
    const { deductions } = checkOffer(
      { employment: 'none', daysOff: 30 },
      { excludedDeductions: ['minMonthlyIncome'] },
    );
    expect(deductions).toEqual([{ type: 'daysOffBeyondHospital', amount: 2_791_000 }]);
  });

  test('the amounts add up to the estimate minus the low figure', () => {
    const property = fc.property(
      estimateInputsArbitrary,
      fc.nat(100_000_000),
      fc.subarray(DEDUCTION_TYPES),
      (inputs, paidTreatmentAmount, excludedDeductions) => {
        const { deductions, lowerBoundTotal } = calculateOfferCheck({
          ...inputs,
          paidTreatmentAmount,
          excludedDeductions,
        });
        const deductedAmount = deductions.reduce((sum, { amount }) => sum + amount, 0);
        expect(lowerBoundTotal + deductedAmount).toBe(calculateEstimate(inputs).total);
      },
    );
    fc.assert(property, { ...PROPERTY_OPTIONS, numRuns: 500 });
  });
});

test.each([
  [999, 'below'],
  [1000, 'inside'],
  [2000, 'inside'],
  [2001, 'above'],
])('an offer of %i is %s the range 1,000 to 2,000', (offerAmount, expectedPosition) => {
  expect(getOfferPosition({ offerAmount, lowerBoundTotal: 1000, estimateTotal: 2000 })).toBe(
    expectedPosition,
  );
});
