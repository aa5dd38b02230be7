import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { summarizeTotals } from '../../src/services/caseStatistics.js';

const totalArbitrary = fc
  .oneof(fc.nat(5), fc.integer({ min: 1000, max: 3000 }), fc.nat(3_000_000))
  .map((thousands) => thousands * 1000);
const sortedTotalsArbitrary = fc
  .array(totalArbitrary, { minLength: 3, maxLength: 400, size: 'max' })
  .map((totals) => totals.sort((first, second) => first - second));

function summarize(sortedTotals, rankedTotal) {
  const totalCounts = [...new Set(sortedTotals)].map((total) => ({
    total,
    count: sortedTotals.filter((other) => other === total).length,
  }));
  return summarizeTotals(totalCounts, rankedTotal);
}

function assertForAllTotals(assertion) {
  fc.assert(fc.property(sortedTotalsArbitrary, totalArbitrary, assertion), {
    numRuns: 300,
    examples: [[[1000, 1000, 9000], 1000]],
  });
}

function getQuantile(sortedTotals, quarterCount) {
  const quarters = (sortedTotals.length - 1) * quarterCount;
  const [index, remainder] = [Math.floor(quarters / 4), quarters % 4];
  return (sortedTotals[index] * (4 - remainder) + (sortedTotals[index + 1] ?? 0) * remainder) / 4;
}

test('the statistics equal those of the sorted samples', () => {
  assertForAllTotals((totals, rankedTotal) => {
    const { min, lowerQuartile, median, upperQuartile, max, rank } = summarize(totals, rankedTotal);
    expect([min, lowerQuartile, median, upperQuartile, max]).toEqual(
      [0, 1, 2, 3, 4].map((quarterCount) => getQuantile(totals, quarterCount)),
    );
    expect(rank).toEqual({
      lowerCount: totals.filter((total) => total < rankedTotal).length,
      equalCount: totals.filter((total) => total === rankedTotal).length,
    });
  });
});

describe('the histogram', () => {
  test('covers the range with at most 13 contiguous bins', () => {
    assertForAllTotals((totals) => {
      const { histogram } = summarize(totals);
      const expectedStarts = [totals[0], ...histogram.slice(0, -1).map(({ to }) => to + 1)];
      expect(histogram.map(({ from }) => from)).toEqual(expectedStarts);
      expect(histogram.at(-1).to).toBe(totals.at(-1));
      expect(histogram.length).toBeLessThanOrEqual(13);
    });
  });

  test("counts each bin's samples", () => {
    assertForAllTotals((totals) => {
      for (const { from, to, count } of summarize(totals).histogram) {
        expect(count).toBe(totals.filter((total) => total >= from && total <= to).length);
      }
    });
  });

  test('has equally wide inner bins', () => {
    assertForAllTotals((totals) => {
      const innerBins = summarize(totals).histogram.slice(1, -1);
      expect(new Set(innerBins.map(({ from, to }) => to - from)).size).toBeLessThanOrEqual(1);
    });
  });

  test('has one bin when all totals are equal', () => {
    expect(summarize([5000, 5000, 5000]).histogram).toEqual([{ from: 5000, to: 5000, count: 3 }]);
  });

  test('keeps its shape beside one extreme outlier', () => {
    const totals = Array.from({ length: 100 }, (_, index) => 1_000_000 + index * 10_000);
    const counts = summarize([...totals, 900_000_000]).histogram.map(({ count }) => count);
    expect(Math.max(...counts)).toBeLessThan(15);
    expect(counts.at(-1)).toBe(1);
  });
});
