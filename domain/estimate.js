import BigNumber from 'bignumber.js';
import { INJURY_FIELDS } from './accident.js';

export const DAYS_PER_MONTH = 30;
export const ROUNDING_UNIT = 1000;

// Amounts are held in 1/30 won until the end. The daily wage is the formula's only non-terminating
// quotient, so every intermediate value is exact and each result needs one integer division.
function scaleWon(amount) {
  return new BigNumber(amount).times(DAYS_PER_MONTH);
}

function floorToWon(scaledAmount) {
  return scaledAmount.dividedToIntegerBy(DAYS_PER_MONTH).toNumber();
}

function calculateFaultShare(scaledAmount, faultPct) {
  return scaledAmount.times(faultPct).shiftedBy(-2);
}

/** Returns the monthly income that lost income is based on. */
export function getEffectiveMonthlyIncome(injury, rateTable) {
  return Math.max(injury.monthlyIncome, rateTable.minMonthlyIncome);
}

/**
 * Calculates the settlement estimate in whole won. Each line is floored, the total is the exact sum
 * rounded down to ROUNDING_UNIT, and `roundingDeduction` makes the lines add up to it.
 *
 * `faultSharedCost` is a further amount whose fault share comes off the total. The victim's
 * estimate has none; the offer check passes one.
 */
export function calculateEstimate({ injury, faultPct, rateTable, faultSharedCost = 0 }) {
  const consolation = scaleWon(rateTable.consolationByGrade[injury.grade - 1]);
  const lostIncome = new BigNumber(getEffectiveMonthlyIncome(injury, rateTable))
    .times(injury.daysOff)
    .times(rateTable.lostIncomeRate);
  const otherDamages = scaleWon(
    injury.hospitalDays * rateTable.dailyAllowance +
      injury.outpatientVisits * rateTable.perVisitAllowance,
  );
  const futureTreatment = scaleWon(injury.futureVisits * injury.futureCostPerVisit);
  const faultDeduction = calculateFaultShare(
    BigNumber.sum(lostIncome, otherDamages, scaleWon(faultSharedCost)),
    faultPct,
  );
  const consolationDeduction = calculateFaultShare(consolation, faultPct);

  const exactTotal = BigNumber.sum(consolation, lostIncome, otherDamages, futureTreatment)
    .minus(faultDeduction)
    .minus(consolationDeduction);
  const total = Math.floor(floorToWon(exactTotal) / ROUNDING_UNIT) * ROUNDING_UNIT;

  const lines = {
    consolation: floorToWon(consolation),
    lostIncome: floorToWon(lostIncome),
    otherDamages: floorToWon(otherDamages),
    futureTreatment: floorToWon(futureTreatment),
    faultDeduction: floorToWon(faultDeduction),
    consolationDeduction: floorToWon(consolationDeduction),
  };
  const additions =
    lines.consolation + lines.lostIncome + lines.otherDamages + lines.futureTreatment;
  const deductions = lines.faultDeduction + lines.consolationDeduction;
  return { ...lines, roundingDeduction: additions - deductions - total, total };
}

/** Compares two `{ injury, faultPct }` values; a missing injury equals nothing. */
export function areEstimateInputsEqual(first, second) {
  if (!first.injury || !second.injury) return false;
  return (
    first.faultPct === second.faultPct &&
    INJURY_FIELDS.every((field) => first.injury[field] === second.injury[field])
  );
}
