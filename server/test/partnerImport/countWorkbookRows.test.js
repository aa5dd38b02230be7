import { expect, test } from 'vitest';
import { countWorkbookRows } from '../../src/services/partnerImport/countWorkbookRows.js';
import { createWorkbook } from '../support/partnerFiles.js';

const createSheet = (rowCount) => Array(rowCount).fill(['가온', 1]);

test('counts the longest sheet', async () => {
  const workbook = await createWorkbook(createSheet(3), createSheet(5000));
  expect(await countWorkbookRows(workbook, Infinity)).toBe(5000);
});

test('skips rows that are only formatted', async () => {
  const workbook = await createWorkbook([['가온'], [{ backgroundColor: '#ffff00' }], [1]]);
  expect(await countWorkbookRows(workbook, Infinity)).toBe(2);
});

test('stops soon after maxCount', async () => {
  const workbook = await createWorkbook(createSheet(5000));
  expect(await countWorkbookRows(workbook, 10)).toBeLessThan(5000);
});
