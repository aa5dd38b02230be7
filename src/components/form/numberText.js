// Number fields hold what the user typed. These schemas turn that text into numbers.
import { z } from 'zod';
import { formatNumber, parseWon } from '../../../domain/money';

/** Parses digits of either width. Empty text is 0, and any other text is NaN. */
export function parseCount(text) {
  const digits = text.normalize('NFKC').trim();
  return /^\d*$/.test(digits) ? Number(digits) : NaN;
}

/** Returns the text that a number field starts with. Zero starts empty, ready for typing. */
export function formatFieldNumber(value) {
  return value ? formatNumber(value) : '';
}

export function createCountTextSchema(countSchema) {
  return z
    .string()
    .refine((text) => Number.isInteger(parseCount(text)), 'NOT_A_WHOLE_NUMBER')
    .transform(parseCount)
    .pipe(countSchema);
}

/** An amount above 0 and below `minAmount` is refused, because it was typed in units of 10,000. */
export function createAmountTextSchema(amountSchema, { emptyAmount = 0, minAmount }) {
  const parseAmount = (text) => (text.trim() === '' ? emptyAmount : parseWon(text));
  return z
    .string()
    .refine((text) => Number.isInteger(parseAmount(text) ?? 0), 'NOT_A_WHOLE_NUMBER')
    .transform(parseAmount)
    .refine((amount) => !amount || amount >= minAmount, 'AMOUNT_TOO_SMALL')
    .pipe(amountSchema);
}
