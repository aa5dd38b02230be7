// Invented partner files, in the template's form and in HIRA's.
import { createMultibyteEncoder } from '@exodus/bytes/multi-byte.js';
import Papa from 'papaparse';
import writeExcelFile from 'write-excel-file/node';

export function createTemplateRow(overrides = {}) {
  return {
    externalId: 'h-1',
    type: 'hospital',
    name: '가온정형외과의원',
    address: '서울특별시 마포구 가온로 1, 2층',
    region: '',
    lat: 37.556,
    lng: 126.923,
    phone: '02-000-0001',
    departments: '정형외과, 재활의학과',
    acceptsAutoInsurance: 'Y',
    inpatient: 'N',
    outpatient: 'Y',
    hours: '점심 13:00-14:00',
    mon: '09:00-18:00',
    tue: '09:00-18:00',
    wed: '',
    thu: '',
    fri: '',
    sat: '09:00-13:00',
    sun: '',
    ...overrides,
  };
}

const HIRA_HEADCOUNT_COLUMNS = ['의과', '치과', '한방'].flatMap((field) =>
  ['일반의', '인턴', '레지던트', '전문의'].map((role) => `${field}${role} 인원수`),
);

export function createHiraRow(overrides = {}) {
  return {
    암호화요양기호: 'JDQ4-1',
    요양기관명: '똠방병원',
    종별코드: 21,
    종별코드명: '병원',
    시도코드: 210000,
    시도코드명: '부산',
    시군구코드: 210006,
    시군구코드명: '부산서구',
    읍면동: '누리동',
    우편번호: 49201,
    주소: '부산광역시 서구 누리로 26, 3층 (누리동)',
    전화번호: '1661-0000',
    병원홈페이지: 'https://example.com',
    개설일자: '1990-03-03',
    총의사수: 12,
    ...Object.fromEntries(HIRA_HEADCOUNT_COLUMNS.map((column) => [column, 1])),
    '조산사 인원수': 0,
    '좌표(X)': 129.017425,
    '좌표(Y)': 35.12019,
    ...overrides,
  };
}

export function createCsv(rows, options = {}) {
  return Papa.unparse(rows, { newline: '\n', ...options });
}

export const encodeCp949 = createMultibyteEncoder('euc-kr');

/** Returns the rows of a sheet: the header, then the values, with empty cells as null. */
export function createSheetData(rows) {
  const values = rows.map((row) =>
    Object.values(row).map((value) => (value === '' ? null : value)),
  );
  return [Object.keys(rows[0]), ...values];
}

export function createWorkbook(...sheets) {
  return writeExcelFile(sheets.map((data) => ({ data }))).toBuffer();
}
