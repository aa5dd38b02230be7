import { expect, test } from 'vitest';
import { scanWorkbook } from '../../src/services/partnerImport/scanWorkbook.js';
import { setErrorCell } from '../support/errorCells.js';
import { createWorkbook } from '../support/partnerFiles.js';

const createSheet = (rowCount) => Array(rowCount).fill(['가온', 1]);

test('counts the rows of each sheet', async () => {
  const workbook = await createWorkbook(createSheet(3), createSheet(5000));
  expect(await scanWorkbook(workbook, Infinity)).toMatchObject([
    { rowCount: 3 },
    { rowCount: 5000 },
  ]);
});

test('does not count rows that are only formatted', async () => {
  const workbook = await createWorkbook([['가온'], [{ backgroundColor: '#ffff00' }], [1]]);
  expect(await scanWorkbook(workbook, Infinity)).toMatchObject([{ rowCount: 2 }]);
});

test('stops soon after maxRowCount', async () => {
  const [{ rowCount }] = await scanWorkbook(await createWorkbook(createSheet(5000)), 10);
  expect(rowCount).toBeLessThan(5000);
});

test('locates an error cell in its own sheet', async () => {
  const wideSheet = Array(3).fill(Array(30).fill(1));
  const workbook = setErrorCell(await createWorkbook(wideSheet, wideSheet), 2, 'AC3');
  expect(await scanWorkbook(workbook, Infinity)).toMatchObject([
    { errorCells: [] },
    { errorCells: [{ rowIndex: 2, columnIndex: 28 }] },
  ]);
});
