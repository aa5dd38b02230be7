import { MAX_LISTED_CASE_COUNT, MIN_SIMILAR_CASE_COUNT } from '@jemok/domain/limits.js';
import { countSamples, summarizeTotals } from './caseStatistics.js';

export async function findSimilarCases({ caseSamples }, { grade, days, visits = 0, total }) {
  const band = { grade, days };
  const [totalCounts, samples] = await Promise.all([
    caseSamples.countTotals(band),
    caseSamples.listClosest(band, { visits, limit: MAX_LISTED_CASE_COUNT }),
  ]);
  const sampleCount = countSamples(totalCounts);
  // One or two totals could be traced to a person.
  if (sampleCount < MIN_SIMILAR_CASE_COUNT) return { sampleCount, summary: null, samples: [] };
  return { sampleCount, summary: summarizeTotals(totalCounts, total), samples };
}
