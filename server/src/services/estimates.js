import { randomUUID } from 'node:crypto';
import { calculateEstimate } from '@jemok/domain/estimate.js';
import { areEstimatesEqual } from '@jemok/domain/estimateComparison.js';
import { toKoreaDateTime } from '@jemok/domain/koreaTime.js';
import { MAX_SAMPLES_PER_ACCOUNT } from '@jemok/domain/limits.js';
import { AppError } from '../errors.js';
import { runAccidentTransaction } from './userTransaction.js';

async function getRateTable(rateTables, version) {
  const rateTable = await (version ? rateTables.findByVersion(version) : rateTables.findCurrent());
  if (!rateTable) throw new AppError('UNKNOWN_RATE_TABLE', 'rateTableVersion does not exist');
  return rateTable;
}

/** An accident contributes one sample, from its first estimate that has any treatment. */
async function contributeSample(transaction, accident, estimate) {
  const { grade, hospitalDays, outpatientVisits } = accident.injury;
  if (hospitalDays === 0 && outpatientVisits === 0) return;
  if (!(await transaction.accidents.markSampled(accident.id))) return;
  if (!(await transaction.users.reserveSample(accident.userId, MAX_SAMPLES_PER_ACCOUNT))) return;

  const createdMonth = toKoreaDateTime(estimate.computedAt).toFormat('yyyy-MM');
  await transaction.caseSamples.insertMany([
    { grade, hospitalDays, outpatientVisits, total: estimate.total, createdMonth },
  ]);
}

/** Calculates from the stored records. When nothing has changed, returns the latest estimate. */
export function saveEstimate(repositories, accidentKey, rateTableVersion) {
  return runAccidentTransaction(repositories, accidentKey, async (transaction, accident) => {
    if (!accident.injury?.grade) throw new AppError('GRADE_REQUIRED', 'injury.grade is not set');

    const { accidentId, ...injury } = accident.injury;
    const inputs = { injury, faultPct: accident.faultPct };
    const rateTable = await getRateTable(transaction.rateTables, rateTableVersion);
    const { latestEstimate } = accident;
    if (areEstimatesEqual(latestEstimate, { inputs, rateTableVersion: rateTable.version })) {
      return { estimate: latestEstimate, isCreated: false };
    }

    const estimate = await transaction.estimates.insert({
      id: randomUUID(),
      accidentId,
      ...calculateEstimate({ ...inputs, rateTable }),
      inputs,
      rateTableVersion: rateTable.version,
      computedAt: new Date(),
    });
    await contributeSample(transaction, accident, estimate);
    return { estimate, isCreated: true };
  });
}
