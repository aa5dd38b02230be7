import { isAscii, isUtf8 } from 'node:buffer';
import { TextDecoder } from '@exodus/bytes/encoding.js';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { detectFormat } from './fileFormats.js';
import { ENCODINGS, ImportFileError, MAX_ROW_COUNT } from './fileRules.js';
import { scanWorkbook } from './scanWorkbook.js';

const DELIMITERS = [',', ';', '\t', '|'];
/** The header must be among the first non-empty rows; whatever precedes it is a title. */
const MAX_TITLE_ROW_COUNT = 30;
const MAX_SHEET_ROW_COUNT = MAX_TITLE_ROW_COUNT + 1 + MAX_ROW_COUNT;
const HEADER_SEARCH_LENGTH = 64 * 1024;
// The Encoding Standard's label for CP949. Node's own decoder lacks its extended syllables.
const DECODER_LABELS = { 'utf-8': 'utf-8', cp949: 'windows-949' };

/** Returns null for an empty row. */
function createRow(values, rowNumber) {
  const cells = values.map((value) => String(value ?? '').trim());
  return cells.some(Boolean) ? { rowNumber, cells } : null;
}

function createRows(grid) {
  return grid.map((values, index) => createRow(values, index + 1)).filter(Boolean);
}

function findHeaderIndex(rows) {
  return rows.slice(0, MAX_TITLE_ROW_COUNT + 1).findIndex(({ cells }) => detectFormat(cells));
}

function decodeText(bytes, encoding) {
  const otherEncoding = ENCODINGS.find((candidate) => candidate !== encoding);
  const error = new ImportFileError({ code: 'WRONG_ENCODING', encoding, otherEncoding });
  // Some Korean UTF-8 is also valid CP949, and would silently decode to other characters.
  if (encoding === 'cp949' && isUtf8(bytes) && !isAscii(bytes)) throw error;
  try {
    return new TextDecoder(DECODER_LABELS[encoding], { fatal: true }).decode(bytes);
  } catch {
    throw error;
  }
}

// A title row misleads papaparse's own detection, so the delimiter is the one that gives a header.
function findDelimiter(text) {
  const start = text.slice(0, HEADER_SEARCH_LENGTH);
  return DELIMITERS.find(
    (delimiter) => findHeaderIndex(createRows(Papa.parse(start, { delimiter }).data)) !== -1,
  );
}

function readCsvRows(bytes, encoding) {
  const text = decodeText(bytes, encoding).replace(/\r\n?/g, '\n');
  const delimiter = findDelimiter(text);
  if (!delimiter) return [];

  const rows = [];
  let rowNumber = 0;
  Papa.parse(text, {
    delimiter,
    newline: '\n',
    // Fast mode splits the whole text before the first step, which delays the row limit.
    fastMode: false,
    step({ data, errors }, parser) {
      rowNumber += 1;
      if (errors.length > 0) throw new ImportFileError({ code: 'BROKEN_QUOTES', rowNumber });
      const row = createRow(data, rowNumber);
      if (row) rows.push(row);
      if (rows.length > MAX_SHEET_ROW_COUNT) parser.abort();
    },
  });
  return rows;
}

function refuseUnreadableFile() {
  throw new ImportFileError({ code: 'UNREADABLE_FILE' });
}

/** Writes the error text that a CSV file would hold, so that the cell does not read as empty. */
function markErrorCells(grid, { errorCells }) {
  for (const { rowIndex, columnIndex } of errorCells) {
    grid[rowIndex] ??= [];
    grid[rowIndex][columnIndex] = '#N/A';
  }
  return grid;
}

async function readWorkbookRows(bytes) {
  const scans = await scanWorkbook(bytes, MAX_SHEET_ROW_COUNT).catch(refuseUnreadableFile);
  if (scans.some(({ rowCount }) => rowCount > MAX_SHEET_ROW_COUNT)) {
    throw new ImportFileError({ code: 'TOO_MANY_ROWS' });
  }

  const sheets = await readExcelFile(bytes).catch(refuseUnreadableFile);
  const tables = sheets
    // A chart's tab has no data, and no scan.
    .filter(({ data }) => data)
    .map(({ data }, index) => createRows(markErrorCells(data, scans[index])))
    .filter((rows) => findHeaderIndex(rows) !== -1);
  if (tables.length > 1) throw new ImportFileError({ code: 'SEVERAL_SHEETS' });
  return tables[0] ?? [];
}

/**
 * Reads a CSV file or a workbook as trimmed text cells, without its title and empty rows.
 * @returns {Promise<{ headerCells: string[], rows: { rowNumber: number, cells: string[] }[] }>}
 * `rowNumber` is the one that a spreadsheet shows.
 */
export async function readTable(bytes, { fileName, encoding }) {
  const isWorkbook = /\.xlsx?$/i.test(fileName);
  const allRows = isWorkbook ? await readWorkbookRows(bytes) : readCsvRows(bytes, encoding);
  const headerIndex = findHeaderIndex(allRows);
  if (headerIndex === -1) throw new ImportFileError({ code: 'HEADER_NOT_FOUND' });

  const rows = allRows.slice(headerIndex + 1);
  if (rows.length === 0) throw new ImportFileError({ code: 'NO_ROWS' });
  if (rows.length > MAX_ROW_COUNT) throw new ImportFileError({ code: 'TOO_MANY_ROWS' });
  return { headerCells: allRows[headerIndex].cells, rows };
}
