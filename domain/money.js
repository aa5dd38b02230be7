import BigNumber from 'bignumber.js';

const MAN = 10_000;
const EOK = 100_000_000;
const WON_TEXT_PATTERN = /^(?:(\d+(?:\.\d+)?)억)?(?:(\d+(?:\.\d+)?)만)?(\d+(?:\.\d+)?)?$/;

export function formatNumber(value) {
  return new BigNumber(value).toFormat();
}

export function formatWon(amount, language) {
  return language === 'ko' ? `${formatNumber(amount)}원` : `₩${formatNumber(amount)}`;
}

/** Formats an amount as it is read aloud in Korean: 3,250,000 is "325만 원". */
export function formatWonInKoreanUnits(amount) {
  const eokCount = Math.floor(amount / EOK);
  const manCount = Math.floor((amount % EOK) / MAN);
  const remainder = amount % MAN;
  const units = [
    eokCount > 0 && `${formatNumber(eokCount)}억`,
    manCount > 0 && `${formatNumber(manCount)}만`,
  ].filter(Boolean);
  const hasRemainder = remainder > 0 || amount === 0;
  return [...units, hasRemainder ? `${formatNumber(remainder)}원` : '원'].join(' ');
}

/** Parses "3,000,000", "3000000원", "300만 원" or full-width digits; other text gives NaN. */
export function parseWon(text) {
  const compactText = text.normalize('NFKC').replace(/[\s,₩]|원\s*$/g, '');
  const match = WON_TEXT_PATTERN.exec(compactText);
  if (compactText === '' || !match) return NaN;
  const [, eokCount = 0, manCount = 0, remainder = 0] = match;
  return BigNumber.sum(
    new BigNumber(eokCount).times(EOK),
    new BigNumber(manCount).times(MAN),
    remainder,
  ).toNumber();
}

/** Koreans quote sums in units of 10,000 won, so "300" often means 3,000,000. */
export function convertManToWon(manCount) {
  return manCount * MAN;
}
