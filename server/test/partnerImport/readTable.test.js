import { describe, expect, test } from 'vitest';
import { TEXTS } from '../../src/backOffice/texts/index.js';
import { parseHeader } from '../../src/services/partnerImport/fileFormats.js';
import { MAX_ROW_COUNT } from '../../src/services/partnerImport/fileRules.js';
import { createRowMapper } from '../../src/services/partnerImport/mapRows.js';
import { readTable } from '../../src/services/partnerImport/readTable.js';
import { setErrorCell } from '../support/errorCells.js';
import {
  createCsv,
  createHiraRow,
  createSheetData,
  createTemplateRow,
  createWorkbook,
  encodeCp949,
} from '../support/partnerFiles.js';

const ROWS = [createTemplateRow(), createTemplateRow({ externalId: 'h-2', name: '똠방의원' })];
const CLEAN_CSV = createCsv(ROWS);

async function readRows(content, options) {
  const { headerCells, rows } = await readTable(Buffer.from(content), {
    fileName: 'partners.csv',
    encoding: 'utf-8',
    ...options,
  });
  return rows.map(createRowMapper(parseHeader(headerCells), {}));
}

async function readValues(content, options) {
  return (await readRows(content, options)).map(({ values }) => values);
}

function getFileProblem(content, options) {
  return readRows(content, options).catch((error) => error.problem);
}

test('a template row gives typed values', async () => {
  const [values] = await readValues(CLEAN_CSV);
  expect(values).toMatchObject({
    lat: 37.556,
    departments: ['정형외과', '재활의학과'],
    inpatient: false,
    outpatient: true,
    sat: { open: '09:00', close: '13:00' },
    sun: null,
  });
});

describe('a file as people save it reads like a clean one', () => {
  const withBooleans = (yes, no) =>
    createCsv(ROWS.map((row) => ({ ...row, acceptsAutoInsurance: yes, inpatient: no })));

  test.each([
    ['a byte order mark', `\uFEFF${CLEAN_CSV}`],
    ['CRLF', createCsv(ROWS, { newline: '\r\n' })],
    ['mixed line endings', CLEAN_CSV.replace('\n', '\r\n')],
    ['semicolons', createCsv(ROWS, { delimiter: ';' })],
    ['tabs', createCsv(ROWS, { delimiter: '\t' })],
    ['header case and spaces', CLEAN_CSV.replace('externalId,type', ' External ID , TYPE')],
    ['a title', `제휴처 목록, 2027년 1월\n\n${createCsv(ROWS, { delimiter: ';' })}`],
    ['empty rows', `${CLEAN_CSV.replaceAll('\n', '\n\n,,,\n')}\n\n`],
    ['TRUE and FALSE', withBooleans('TRUE', 'FALSE')],
    ['O and X', withBooleans('O', 'x')],
    ['decimal commas', createCsv(ROWS.map((row) => ({ ...row, lat: '37,556' })))],
    ['hours with a tilde', CLEAN_CSV.replaceAll('09:00-18:00', '9:00 ~ 18:00')],
    ['no-break spaces', CLEAN_CSV.replaceAll(' ', '\u00A0')],
    ['a coordinate with an exponent', CLEAN_CSV.replaceAll('37.556', '3.7556E+01')],
    ['decomposed Hangul', CLEAN_CSV.normalize('NFD')],
  ])('%s', async (_, content) => {
    expect(await readValues(content)).toEqual(await readValues(CLEAN_CSV));
  });

  test('CP949, with its extended syllables', async () => {
    const values = await readValues(encodeCp949(CLEAN_CSV), { encoding: 'cp949' });
    expect(values).toEqual(await readValues(CLEAN_CSV));
  });

  test('a workbook whose first sheet holds notes', async () => {
    const workbook = await createWorkbook([['안내']], createSheetData(ROWS));
    const values = await readValues(workbook, { fileName: 'partners.XLSX' });
    expect(values).toEqual(await readValues(CLEAN_CSV));
  });
});

test.each(['26140', '26,140', '26140.0', '부산 서구'])('the region %j is 26140', async (region) => {
  expect(await readValues(createCsv([createTemplateRow({ region })]))).toMatchObject([
    { region: '26140' },
  ]);
});

test.each([
  ['09:00-00:00', { open: '09:00', close: '24:00' }],
  ['24시간', { open: '00:00', close: '24:00' }],
])('the hours %s are %j', async (mon, expectedHours) => {
  expect(await readValues(createCsv([createTemplateRow({ mon })]))).toMatchObject([
    { mon: expectedHours },
  ]);
});

test.each(Object.values(TEXTS).flatMap(({ partnerTypes }) => Object.entries(partnerTypes)))(
  "the type %s can be written as the back office's label %s",
  async (type, label) => {
    expect(await readValues(createCsv([createTemplateRow({ type: label })]))).toMatchObject([
      { type },
    ]);
  },
);

test('row numbers count title and empty rows, as a spreadsheet does', async () => {
  const rows = await readRows('Title\n\nexternalId,name\na,"two\nlines"\n\nb,Second');
  expect(rows.map(({ rowNumber }) => rowNumber)).toEqual([4, 6]);
});

test.each([
  ['좌표(X)', '좌표(Y)'],
  ['x좌표', 'y좌표'],
])("HIRA's %s is the longitude and %s the latitude", async (xColumn, yColumn) => {
  const csv = createCsv([createHiraRow()]).replace('좌표(X),좌표(Y)', `${xColumn},${yColumn}`);
  expect(await readValues(csv)).toMatchObject([{ lng: 129.017425, lat: 35.12019 }]);
});

describe('a file is refused whole', () => {
  test('when CP949 is read as UTF-8, naming CP949', async () => {
    const problem = await getFileProblem(encodeCp949(CLEAN_CSV));
    expect(problem).toMatchObject({ code: 'WRONG_ENCODING', otherEncoding: 'cp949' });
  });

  test('when UTF-8 that is also valid CP949 is read as CP949, naming UTF-8', async () => {
    const problem = await getFileProblem('externalId,name\na,병원', { encoding: 'cp949' });
    expect(problem).toMatchObject({ code: 'WRONG_ENCODING', otherEncoding: 'utf-8' });
  });

  test.each([
    ['HEADER_NOT_FOUND', ''],
    ['HEADER_NOT_FOUND', 'id,name\n1,a'],
    ['NO_ROWS', 'externalId,name\n\n'],
    ['DUPLICATE_COLUMN', 'externalId,name,Name\n1,a,b'],
    ['BROKEN_QUOTES', 'externalId,name\n1,"a\n2,b'],
  ])('with %s for %j', async (code, content) => {
    expect(await getFileProblem(content)).toMatchObject({ code });
  });

  test('above the row limit', async () => {
    const problem = await getFileProblem(`externalId\n${'a\n'.repeat(MAX_ROW_COUNT + 1)}`);
    expect(problem).toEqual({ code: 'TOO_MANY_ROWS' });
  });

  test('when a workbook is above the row limit, before its header is looked for', async () => {
    const workbook = await createWorkbook(Array(MAX_ROW_COUNT + 100).fill([1]));
    const problem = await getFileProblem(workbook, { fileName: 'partners.xlsx' });
    expect(problem).toEqual({ code: 'TOO_MANY_ROWS' });
  });

  test('when a workbook is damaged', async () => {
    const problem = await getFileProblem(CLEAN_CSV, { fileName: 'partners.xlsx' });
    expect(problem).toEqual({ code: 'UNREADABLE_FILE' });
  });

  test('when several sheets hold partners', async () => {
    const workbook = await createWorkbook(createSheetData(ROWS), createSheetData(ROWS));
    const problem = await getFileProblem(workbook, { fileName: 'partners.xlsx' });
    expect(problem).toEqual({ code: 'SEVERAL_SHEETS' });
  });
});

describe('a row is refused', () => {
  test.each([
    ['externalId', '', 'REQUIRED'],
    ['externalId', '1.23457E+11', 'SPREADSHEET_NUMBER'],
    ['type', 'pharmacy', 'INVALID_TYPE'],
    ['name', 'a\0b', 'INVALID_CHARACTER'],
    ['region', '99999', 'UNKNOWN_REGION'],
    ['region', '서울 마표구', 'UNKNOWN_REGION'],
    ['address', '#REF!', 'SPREADSHEET_ERROR'],
    ['lat', '37°33′', 'INVALID_COORDINATE'],
    ['phone', '1012345678', 'SPREADSHEET_NUMBER'],
    ['phone', 'ask the desk', 'INVALID_PHONE'],
    ['inpatient', 'maybe', 'INVALID_BOOLEAN'],
    ['mon', '18:00-09:00', 'INVALID_HOURS'],
    ['mon', '00:00-00:00', 'INVALID_HOURS'],
    ['mon', '09:00-25:00', 'INVALID_HOURS'],
  ])('when %s is %j', async (field, value, code) => {
    const [{ problems }] = await readRows(createCsv([createTemplateRow({ [field]: value })]));
    expect(problems).toMatchObject([{ field, code }]);
  });

  test("when a workbook's cell holds a formula error", async () => {
    const sheet = createSheetData([{ externalId: 'h-1', phone: '02-000-0001' }]);
    const workbook = setErrorCell(await createWorkbook([['안내']], sheet), 2, 'B2');
    const [{ problems }] = await readRows(workbook, { fileName: 'partners.xlsx' });
    expect(problems).toEqual([{ field: 'phone', code: 'SPREADSHEET_ERROR' }]);
  });

  test('when an earlier row has its externalId', async () => {
    const rows = await readRows(createCsv([createTemplateRow(), createTemplateRow()]));
    expect(rows[1].problems).toMatchObject([{ code: 'DUPLICATE_ROW', firstRowNumber: 2 }]);
  });

  test('when an unquoted comma shifts its cells', async () => {
    const [{ problems }] = await readRows('externalId,name\n1,가온, 본점');
    expect(problems).toEqual([{ code: 'EXTRA_CELLS' }]);
  });
});
