import { calculateEstimate } from '@jemok/domain/estimate.js';
import { GRADES, MAX_DAYS, MAX_MONTHLY_INCOME, MAX_VISITS } from '@jemok/domain/limits.js';
import { buildSample } from '../factories.js';
import { createRandom } from './random.js';

// Repeats set the weights: most claims are sprains and bruises.
const WEIGHTED_GRADES = [
  ...GRADES,
  ...Array(24).fill(12),
  ...Array(8).fill(14),
  ...Array(3).fill(11),
  ...Array(2).fill(9),
];
const FAULT_PCTS = [0, 0, 0, 0, 10, 10, 20, 20, 30, 40];

function buildInjury(random) {
  const grade = random.pickItem(WEIGHTED_GRADES);
  const meanHospitalDays = grade >= 12 ? 4 : 4 * (13 - grade);
  const hospitalDays = random.nextSkewedInteger(meanHospitalDays, MAX_DAYS);
  return {
    grade,
    hospitalDays,
    outpatientVisits: 1 + random.nextSkewedInteger(12, MAX_VISITS - 1),
    futureVisits: random.nextInteger(0, 20),
    futureCostPerVisit: random.nextInteger(3, 7) * 10_000,
    daysOff: Math.min(hospitalDays + random.nextSkewedInteger(6, 60), MAX_DAYS),
    monthlyIncome: Math.min(
      (200 + random.nextSkewedInteger(170, Infinity)) * 10_000,
      MAX_MONTHLY_INCOME,
    ),
  };
}

/** Invented injuries, with totals from the real formula. */
export function buildDemoSamples(sampleCount, rateTable, random = createRandom(2026)) {
  return Array.from({ length: sampleCount }, () => {
    const injury = buildInjury(random);
    const faultPct = random.pickItem(FAULT_PCTS);
    const { grade, hospitalDays, outpatientVisits } = injury;
    const { total } = calculateEstimate({ injury, faultPct, rateTable });
    return buildSample({ grade, hospitalDays, outpatientVisits, total });
  });
}
