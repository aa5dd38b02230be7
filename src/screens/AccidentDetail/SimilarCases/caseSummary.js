// Interprets the `summary` of GET /cases relative to the user's own total.
import { ROUNDING_UNIT } from '../../../../domain/estimate';

// A percentage of fewer samples suggests a precision that it does not have.
const MIN_PERCENT_SAMPLE_COUNT = 20;
const MIN_OUTLIER_WIDTH_RATIO = 2;

const getBinWidth = ({ from, to }) => to - from + 1;
const isInRange = (amount, { from, to }) => from <= amount && amount <= to;

/**
 * Adds the chart's flags to each bin. The API gathers outliers in a wider first or last bin, so an
 * inner bin has the regular width. Without an inner bin, the regular width is the smallest one.
 */
export function classifyBins({ histogram, median, lowerQuartile, upperQuartile }, userTotal) {
  const regularWidth = histogram.length > 2 ? getBinWidth(histogram[1]) : ROUNDING_UNIT;
  const middleHalf = { from: lowerQuartile, to: upperQuartile };
  return histogram.map((bin) => {
    const isOutlier = getBinWidth(bin) > regularWidth * MIN_OUTLIER_WIDTH_RATIO;
    const isCenteredInMiddleHalf = isInRange((bin.from + bin.to) / 2, middleHalf);
    return {
      ...bin,
      isOutlier,
      isInMiddleHalf: !isOutlier && (isCenteredInMiddleHalf || isInRange(median, bin)),
      hasUserTotal: isInRange(userTotal, bin),
    };
  });
}

/** Returns a key of the `cases.rank` texts, with the values that the text names. */
export function classifyRank({ lowerCount, equalCount }, sampleCount) {
  if (equalCount === sampleCount) return { type: 'equalToAll' };
  if (lowerCount === sampleCount) return { type: 'aboveAll' };
  if (lowerCount === 0) return { type: equalCount > 0 ? 'equalToLowest' : 'belowAll' };

  const percent = Math.floor((lowerCount * 100) / sampleCount);
  return sampleCount < MIN_PERCENT_SAMPLE_COUNT || percent === 0
    ? { type: 'aboveCount', lowerCount, sampleCount }
    : { type: 'abovePercent', percent };
}
