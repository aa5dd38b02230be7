import { summarizeTotals } from '../../server/src/services/caseStatistics';
import {
  classifyBins,
  classifyRank,
} from '../../src/screens/AccidentDetail/SimilarCases/caseSummary';

/** Classifies the server's own histogram of `totals`, which are distinct, sorted, in 1,000 won. */
function classifyTotals(totals, userTotal) {
  const totalCounts = totals.map((total) => ({ total: total * 1000, count: 1 }));
  return classifyBins(summarizeTotals(totalCounts), userTotal * 1000);
}

const listFlaggedIndexes = (bins, flag) => bins.flatMap((bin, index) => (bin[flag] ? [index] : []));

describe('classifyBins', () => {
  test('flags no outlier among evenly spread totals', () => {
    expect(listFlaggedIndexes(classifyTotals([1000, 2000, 3000]), 'isOutlier')).toEqual([]);
  });

  test('flags the bin of one extremely high total', () => {
    const bins = classifyTotals([1000, 1100, 1200, 1300, 90_000]);
    expect(listFlaggedIndexes(bins, 'isOutlier')).toEqual([bins.length - 1]);
  });

  test('flags the bin of one extremely low total', () => {
    const bins = classifyTotals([10, 9000, 9100, 9200, 9300]);
    expect(listFlaggedIndexes(bins, 'isOutlier')).toEqual([0]);
  });

  test('flags an outlier beside a single bin of equal totals', () => {
    const summary = summarizeTotals([
      { total: 1_000_000, count: 9 },
      { total: 50_000_000, count: 1 },
    ]);
    expect(listFlaggedIndexes(classifyBins(summary), 'isOutlier')).toEqual([1]);
  });

  test('puts only the middle one of three totals in the middle half', () => {
    const bins = classifyTotals([1240, 1980, 3150]).filter(({ count }) => count > 0);
    expect(listFlaggedIndexes(bins, 'isInMiddleHalf')).toEqual([1]);
  });

  test('keeps an outlier bin out of the middle half, even when a quartile falls in it', () => {
    expect(classifyTotals([1000, 2000, 3000, 40_000]).at(-1)).toMatchObject({
      isOutlier: true,
      isInMiddleHalf: false,
    });
  });

  test.each([
    [1000, [0]],
    [2000, [2]],
    [3000, [4]],
    [999, []],
    [3001, []],
  ])('places a user total of %i thousand in the bins %j', (userTotal, expectedIndexes) => {
    const bins = classifyTotals([1000, 2000, 3000], userTotal);
    expect(listFlaggedIndexes(bins, 'hasUserTotal')).toEqual(expectedIndexes);
  });
});

describe('classifyRank', () => {
  test.each([
    [0, 3, 3, { type: 'equalToAll' }],
    [3, 0, 3, { type: 'aboveAll' }],
    [0, 0, 3, { type: 'belowAll' }],
    [0, 1, 3, { type: 'equalToLowest' }],
    [2, 0, 3, { type: 'aboveCount', lowerCount: 2, sampleCount: 3 }],
    [1, 0, 500, { type: 'aboveCount', lowerCount: 1, sampleCount: 500 }],
    [499, 0, 500, { type: 'abovePercent', percent: 99 }],
  ])('%i lower and %i equal of %i is %j', (lowerCount, equalCount, sampleCount, expectedRank) => {
    expect(classifyRank({ lowerCount, equalCount }, sampleCount)).toEqual(expectedRank);
  });
});
