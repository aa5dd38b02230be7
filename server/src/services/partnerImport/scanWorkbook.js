// read-excel-file has no row limit, and returns a cell with a formula error as an empty one.
// A pass over the workbook's XML, which keeps no values, makes up for both.
import path from 'node:path/posix';
import { Parser } from 'saxen';
import { Open } from 'unzipper-esm';

const CELL_REFERENCE_PATTERN = /^([A-Z]+)(\d+)$/;
const LETTER_COUNT = 26;

function parseCellReference(reference) {
  const [, letters, rowNumber] = CELL_REFERENCE_PATTERN.exec(reference);
  const columnNumber = [...letters].reduce(
    (number, letter) => number * LETTER_COUNT + letter.charCodeAt(0) - 'A'.charCodeAt(0) + 1,
    0,
  );
  return { rowIndex: rowNumber - 1, columnIndex: columnNumber - 1 };
}

/** Calls `onTag(name, getAttributes)` for each opening tag, without its namespace prefix. */
function createTagParser(onTag) {
  return new Parser().on('openTag', (name, getAttributes) =>
    onTag(name.slice(name.indexOf(':') + 1), getAttributes),
  );
}

async function listTagAttributes(file, tagName) {
  const attributes = [];
  const parser = createTagParser((name, getAttributes) => {
    if (name === tagName) attributes.push(getAttributes());
  });
  parser.parse(String(await file.buffer()));
  return attributes;
}

/** Lists the archive's sheet files in the order of the workbook's tabs. */
async function listSheetFiles(bytes) {
  const { files } = await Open.buffer(bytes);
  const findFile = (target) =>
    files.find((file) => path.resolve('/', file.path) === path.resolve('/xl', target));
  const sheets = await listTagAttributes(findFile('workbook.xml'), 'sheet');
  const relations = await listTagAttributes(findFile('_rels/workbook.xml.rels'), 'Relationship');
  return sheets
    .map((sheet) => relations.find(({ Id }) => Id === sheet['r:id']))
    .filter(({ Type }) => Type.endsWith('/worksheet'))
    .map(({ Target }) => findFile(Target));
}

async function scanSheet(sheetFile, maxRowCount) {
  const sheet = { rowCount: 0, errorCells: [] };
  let isRowCounted = false;
  const parser = createTagParser((name, getAttributes) => {
    if (name === 'row') isRowCounted = false;
    if (name === 'c' && getAttributes().t === 'e') {
      sheet.errorCells.push(parseCellReference(getAttributes().r));
    }
    // A value or an inline string. A row that is only formatted has neither.
    if ((name === 'v' || name === 'is') && !isRowCounted) {
      isRowCounted = true;
      sheet.rowCount += 1;
    }
  });
  for await (const chunk of sheetFile.stream().setEncoding('utf8')) {
    parser.write(chunk);
    if (sheet.rowCount > maxRowCount) break;
  }
  return sheet;
}

/**
 * Returns `{ rowCount, errorCells: { rowIndex, columnIndex }[] }` for each sheet, in tab order.
 * `rowCount` leaves out empty rows, and a sheet's scan stops soon after `maxRowCount`.
 */
export async function scanWorkbook(bytes, maxRowCount) {
  const sheetFiles = await listSheetFiles(bytes);
  return Promise.all(sheetFiles.map((sheetFile) => scanSheet(sheetFile, maxRowCount)));
}
