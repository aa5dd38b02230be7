import { formatWon, formatWonInKoreanUnits, parseWon } from '../../domain/money';

test.each([
  '3000000',
  '3,000,000',
  '3000000원',
  '₩3,000,000',
  '３，０００，０００',
  '300만',
  '300만 원',
  '3,000,000.00',
])('%j is 3,000,000 won', (text) => {
  expect(parseWon(text)).toBe(3_000_000);
});

test.each([
  ['1억 2,500만', 125_000_000],
  ['1.1만', 11_000],
  ['325만 500원', 3_250_500],
])('%j is %i won', (text, expectedAmount) => {
  expect(parseWon(text)).toBe(expectedAmount);
});

test.each(['', '원', '-5', '3.000.000', '1e6', 'three'])('%j is not an amount', (text) => {
  expect(parseWon(text)).toBeNaN();
});

test.each([
  ['ko', '2,364,000원'],
  ['en', '₩2,364,000'],
])('won is written in %s as %s', (language, expectedText) => {
  expect(formatWon(2_364_000, language)).toBe(expectedText);
});

test.each([
  [0, '0원'],
  [8000, '8,000원'],
  [3_000_000, '300만 원'],
  [3_284_525, '328만 4,525원'],
  [100_000_000, '1억 원'],
])('%i is read as %s', (amount, expectedText) => {
  expect(formatWonInKoreanUnits(amount)).toBe(expectedText);
});
