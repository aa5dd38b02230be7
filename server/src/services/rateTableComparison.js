import { calculateEstimate } from '@jemok/domain/estimate.js';

const NO_FUTURE_TREATMENT = { futureVisits: 0, futureCostPerVisit: 0 };

// The concussion's income is below the income floor, so that a change of the floor shows.
const TYPICAL_INJURIES = {
  whiplash: { grade: 12, hospitalDays: 0, outpatientVisits: 10, daysOff: 3, monthlyIncome: 3.6e6 },
  concussion: { grade: 11, hospitalDays: 5, outpatientVisits: 10, daysOff: 10, monthlyIncome: 2e6 },
  ribs: { grade: 8, hospitalDays: 14, outpatientVisits: 15, daysOff: 30, monthlyIncome: 4e6 },
  leg: { grade: 3, hospitalDays: 45, outpatientVisits: 30, daysOff: 90, monthlyIncome: 5e6 },
};

/** Returns the no-fault estimate totals of a few typical injuries under two rate tables. */
export function compareTypicalEstimates(currentTable, newTable) {
  return Object.entries(TYPICAL_INJURIES).map(([name, injury]) => {
    const [before, after] = [currentTable, newTable].map((rateTable) => {
      const inputs = { injury: { ...injury, ...NO_FUTURE_TREATMENT }, faultPct: 0, rateTable };
      return calculateEstimate(inputs).total;
    });
    return { name, injury, before, after };
  });
}
