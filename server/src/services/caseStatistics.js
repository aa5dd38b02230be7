// `totalCounts` is a non-empty list of `{ total, count }`, sorted by total.
import { ROUNDING_UNIT } from '@jemok/domain/estimate.js';

const MIN_BIN_COUNT = 5;
const MAX_BIN_COUNT = 13;
// Tukey's fences: a total further than this many interquartile ranges from the middle half.
const OUTLIER_IQR_FACTOR = 1.5;

export function countSamples(totalCounts, isCounted = () => true) {
  return totalCounts.reduce((sum, { total, count }) => (isCounted(total) ? sum + count : sum), 0);
}

function getTotalAt(totalCounts, index) {
  let cumulativeCount = 0;
  return totalCounts.find(({ count }) => (cumulativeCount += count) > index).total;
}

/** Interpolates between neighbouring samples, as PostgreSQL's percentile_cont does. */
function calculateQuantile(totalCounts, sampleCount, fraction) {
  const position = (sampleCount - 1) * fraction;
  const lowerTotal = getTotalAt(totalCounts, Math.floor(position));
  const upperTotal = getTotalAt(totalCounts, Math.ceil(position));
  return Math.round(lowerTotal + (upperTotal - lowerTotal) * (position % 1));
}

/** Bins are equally wide between the fences; the outliers on each side share one further bin. */
function listBinStarts(totalCounts, sampleCount, { min, max, lowerQuartile, upperQuartile }) {
  const fenceDistance = OUTLIER_IQR_FACTOR * (upperQuartile - lowerQuartile);
  const bodyMin = totalCounts.find(({ total }) => total >= lowerQuartile - fenceDistance).total;
  const bodyMax = totalCounts.findLast(({ total }) => total <= upperQuartile + fenceDistance).total;

  const riceRuleBinCount = Math.ceil(2 * Math.cbrt(sampleCount));
  const binCount = Math.min(Math.max(riceRuleBinCount, MIN_BIN_COUNT), MAX_BIN_COUNT);
  const bodyBinCount = binCount - Number(min < bodyMin) - Number(max > bodyMax);
  const width = Math.ceil((bodyMax - bodyMin + 1) / bodyBinCount / ROUNDING_UNIT) * ROUNDING_UNIT;

  const starts = min < bodyMin ? [min] : [];
  for (let start = bodyMin; start <= max; start += width) {
    starts.push(start);
    if (start > bodyMax) break;
  }
  return starts;
}

function calculateHistogram(totalCounts, starts, max) {
  const bins = starts.map((from, index) => ({
    from,
    to: index + 1 < starts.length ? starts[index + 1] - 1 : max,
    count: 0,
  }));
  for (const { total, count } of totalCounts) bins.find(({ to }) => total <= to).count += count;
  return bins;
}

function calculateRank(totalCounts, rankedTotal) {
  return {
    lowerCount: countSamples(totalCounts, (total) => total < rankedTotal),
    equalCount: countSamples(totalCounts, (total) => total === rankedTotal),
  };
}

/** `rank` is null when `rankedTotal` is undefined. */
export function summarizeTotals(totalCounts, rankedTotal) {
  const sampleCount = countSamples(totalCounts);
  const statistics = {
    median: calculateQuantile(totalCounts, sampleCount, 0.5),
    min: totalCounts[0].total,
    max: totalCounts.at(-1).total,
    lowerQuartile: calculateQuantile(totalCounts, sampleCount, 0.25),
    upperQuartile: calculateQuantile(totalCounts, sampleCount, 0.75),
  };
  const binStarts = listBinStarts(totalCounts, sampleCount, statistics);
  return {
    ...statistics,
    histogram: calculateHistogram(totalCounts, binStarts, statistics.max),
    rank: rankedTotal === undefined ? null : calculateRank(totalCounts, rankedTotal),
  };
}
