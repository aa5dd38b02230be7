import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

/** Replaces a cell with a failed formula as Excel saves it, which write-excel-file cannot write. */
export function setErrorCell(workbook, sheetNumber, reference) {
  const files = unzipSync(workbook);
  const sheetPath = `xl/worksheets/sheet${sheetNumber}.xml`;
  const xml = strFromU8(files[sheetPath]).replace(
    new RegExp(`<c r="${reference}".*?</c>`),
    `<c r="${reference}" t="e"><f>1/0</f><v>#DIV/0!</v></c>`,
  );
  return Buffer.from(zipSync({ ...files, [sheetPath]: strToU8(xml) }));
}
