import { DEDUCTION_TYPES, isMinorInjury } from './accident.js';
import { calculateEstimate } from './estimate.js';

// Each ground rewrites the inputs of calculateEstimate, so the arithmetic exists once.
const INPUT_ADJUSTMENTS = {
  minMonthlyIncome({ injury, rateTable }) {
    if (injury.employment === 'self') return {};
    if (injury.employment === 'none') return { injury: { ...injury, daysOff: 0 } };
    return { rateTable: { ...rateTable, minMonthlyIncome: 0 } };
  },
  daysOffBeyondHospital({ injury }) {
    return { injury: { ...injury, daysOff: Math.min(injury.daysOff, injury.hospitalDays) } };
  },
  dailyAllowance({ rateTable }) {
    return { rateTable: { ...rateTable, dailyAllowance: 0 } };
  },
  futureTreatment({ injury, faultSharedCost }) {
    if (isMinorInjury(injury.grade)) return { injury: { ...injury, futureVisits: 0 } };
    return { faultSharedCost: faultSharedCost + injury.futureVisits * injury.futureCostPerVisit };
  },
  paidTreatmentOffset({ faultSharedCost, paidTreatmentAmount }) {
    return { faultSharedCost: faultSharedCost + (paidTreatmentAmount ?? 0) };
  },
};

/**
 * Applies the insurer's grounds in order, each to the result of the one before. `deductions` holds
 * those that lowered the total, and their amounts add up to the estimate minus `lowerBoundTotal`.
 */
export function calculateOfferCheck({
  injury,
  faultPct,
  rateTable,
  paidTreatmentAmount,
  excludedDeductions = [],
}) {
  let inputs = { injury, faultPct, rateTable, paidTreatmentAmount, faultSharedCost: 0 };
  let lowerBoundTotal = calculateEstimate(inputs).total;
  const deductions = [];

  for (const type of DEDUCTION_TYPES) {
    if (excludedDeductions.includes(type)) continue;
    inputs = { ...inputs, ...INPUT_ADJUSTMENTS[type](inputs) };
    const total = Math.max(calculateEstimate(inputs).total, 0);
    if (total < lowerBoundTotal) deductions.push({ type, amount: lowerBoundTotal - total });
    lowerBoundTotal = total;
  }
  return { deductions, lowerBoundTotal };
}

/** @returns {'below' | 'inside' | 'above'} Both ends of the range count as inside. */
export function getOfferPosition({ offerAmount, lowerBoundTotal, estimateTotal }) {
  if (offerAmount < lowerBoundTotal) return 'below';
  return offerAmount > estimateTotal ? 'above' : 'inside';
}
