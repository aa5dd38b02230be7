import { Open } from 'unzipper-esm';

const SHEET_PATH_PATTERN = /^xl\/worksheets\/[^/]+\.xml$/;
// A value or an inline text. A row that is only formatted has neither.
const CELL_CONTENT_PATTERN = /[^>]<\/[vt]>/;
const MAX_PARTIAL_ROW_LENGTH = 4096;

async function countSheetRows(sheetFile, maxCount) {
  let rowCount = 0;
  let partialRow = '';
  for await (const chunk of sheetFile.stream()) {
    const rows = (partialRow + chunk.toString('latin1')).split('</row>');
    partialRow = rows.pop().slice(-MAX_PARTIAL_ROW_LENGTH);
    rowCount += rows.filter((row) => CELL_CONTENT_PATTERN.test(row)).length;
    if (rowCount > maxCount) break;
  }
  return rowCount;
}

/**
 * Counts the non-empty rows of a workbook's longest sheet, and stops soon after `maxCount`. It scans
 * the XML without parsing it, so it takes little time and memory, and may count too few.
 */
export async function countWorkbookRows(bytes, maxCount) {
  const { files } = await Open.buffer(bytes);
  let rowCount = 0;
  for (const file of files.filter(({ path }) => SHEET_PATH_PATTERN.test(path))) {
    rowCount = Math.max(rowCount, await countSheetRows(file, maxCount));
  }
  return rowCount;
}
