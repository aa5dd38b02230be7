import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { deleteExpiredRecords } from '../../src/services/cleanup.js';
import { BATCH_SIZE, MAX_FILE_BYTES } from '../../src/services/partnerImport/fileRules.js';
import {
  createCsv,
  createHiraRow,
  createSheetData,
  createTemplateRow,
  createWorkbook,
  encodeCp949,
} from '../support/partnerFiles.js';
import { signInStaff } from '../support/staffClient.js';
import { useServer } from '../support/useServer.js';

const server = useServer();
let operator;

beforeEach(async () => {
  operator = await signInStaff(server);
});

async function previewRows(rows, options) {
  const { location } = await operator.upload(createCsv(rows), options);
  return { ...(await operator.get(location)), path: location };
}

async function importFile(content, options) {
  const { location } = await operator.upload(content, options);
  await operator.post(location);
  return operator.get(location);
}

function importRows(rows, options) {
  return importFile(createCsv(rows), options);
}

async function listPartners() {
  return (await server.repositories.partnerDirectory.search({})).items;
}

describe('a dry run', () => {
  test('changes no partner', async () => {
    expect((await previewRows([createTemplateRow()])).text).toContain('Import 1 row');
    expect(await listPartners()).toEqual([]);
  });

  test('shows the old and new value of a change', async () => {
    await importRows([createTemplateRow()]);
    const { text } = await previewRows([createTemplateRow({ phone: '02-000-0002' })]);
    expect(text).toContain('Row 2 · 가온정형외과의원 Phone: 02-000-0001 → 02-000-0002');
  });

  test.each([
    [{ lat: 126.923, lng: 37.556 }, 'Latitude and longitude are swapped'],
    [{ lat: 35.68, lng: 139.69 }, 'outside Korea'],
    [{ lng: '' }, 'Give both latitude and longitude'],
    [{ address: '가온로 1' }, 'an address that starts with the province'],
    [{ region: '서울 강남구' }, 'but the address is in Seoul · Mapo-gu'],
    [{ inpatient: 'may\0be' }, 'a character that can’t be saved'],
  ])('names the row and the reason for %j', async (overrides, reason) => {
    const { text } = await previewRows([createTemplateRow(overrides)]);
    expect(text).toMatch(new RegExp(`Row 2 .*${reason}`));
  });

  test('refuses only some weekdays for a partner whose hours are unknown', async () => {
    await server.seedPartners([{ externalId: 'h-1', weeklyHours: null }]);
    const { text } = await previewRows([{ externalId: 'h-1', sat: '09:00-13:00' }]);
    expect(text).toMatch(/Row 2 .*Add columns for mon, tue, wed, thu, fri, sun/);
  });

  test('names a template column that it does not know', async () => {
    const { text } = await previewRows([createTemplateRow({ phnoe: '02-000-0002' })]);
    expect(text).toContain('ignored: phnoe');
  });

  test('is removed after a day', async () => {
    await previewRows([createTemplateRow()]);
    await deleteExpiredRecords(server.repositories, new Date(Date.now() + 25 * 60 * 60 * 1000));
    expect(await server.runSql('select from partner_import_rows')).toEqual([]);
  });
});

describe('a commit', () => {
  test('skips refused rows and writes the rest', async () => {
    await importRows([createTemplateRow({ externalId: 'bad', name: '' }), createTemplateRow()]);
    expect(await listPartners()).toMatchObject([{ externalId: 'h-1', region: '11440' }]);
  });

  test('writes every row of a file of several batches', async () => {
    const length = 2 * BATCH_SIZE + 1;
    await importRows(Array.from({ length }, (_, externalId) => createTemplateRow({ externalId })));
    expect(await server.runSql('select from partners')).toHaveLength(length);
  });

  test('writes nothing when a late batch fails', async () => {
    const rows = Array.from({ length: BATCH_SIZE + 1 }, (_, externalId) =>
      createTemplateRow({ externalId }),
    );
    const { path } = await previewRows(rows);
    await server.runSql(
      `alter table partners add constraint fault check (external_id <> '${BATCH_SIZE}')`,
    );
    onTestFinished(() => server.runSql('alter table partners drop constraint fault'));
    expect((await operator.post(path)).status).toBe(500);
    expect(await listPartners()).toEqual([]);
  });

  test('of the same file again adds and changes nothing', async () => {
    await importRows([createTemplateRow()]);
    const { text } = await importRows([createTemplateRow()]);
    expect(text).toContain('New 0 Changed 0 Unchanged 1 Refused 0');
  });

  test('submitted twice is applied and audited once', async () => {
    const { path } = await previewRows([createTemplateRow()]);
    await Promise.all([operator.post(path), operator.post(path)]);
    expect(await server.runSql('select action from audit_events')).toEqual([
      { action: 'partnersImported' },
    ]);
  });

  test('keeps the stored value of each column that the file lacks', async () => {
    await importRows([createTemplateRow()]);
    const [storedPartner] = await listPartners();
    await importRows([{ externalId: 'h-1', phone: '02-000-0002', sat: '' }]);
    expect(await listPartners()).toEqual([
      {
        ...storedPartner,
        phone: '02-000-0002',
        weeklyHours: { ...storedPartner.weeklyHours, sat: null },
      },
    ]);
  });

  test('keeps an edit made after the dry run to a column that the file lacks', async () => {
    const [{ id }] = await server.seedPartners([{ externalId: 'h-1' }]);
    const { path } = await previewRows([{ externalId: 'h-1', phone: '02-000-0002' }]);
    await server.repositories.partnerDirectory.update(id, { name: '새이름의원' });
    await operator.post(path);
    expect(await listPartners()).toMatchObject([{ name: '새이름의원', phone: '02-000-0002' }]);
  });

  test('leaves a deactivated partner deactivated', async () => {
    await server.seedPartners([{ externalId: 'h-1', isActive: false }]);
    await importRows([createTemplateRow({ name: '새이름의원' })]);
    expect(await listPartners()).toMatchObject([{ name: '새이름의원', isActive: false }]);
  });
});

describe('a HIRA file', () => {
  const statement = { acceptsAutoInsurance: 'Y' };

  test('in CP949 adds hospitals under the region of their address', async () => {
    await importFile(encodeCp949(createCsv([createHiraRow()])), {
      ...statement,
      encoding: 'cp949',
    });
    expect(await listPartners()).toMatchObject([
      {
        type: 'hospital',
        name: '똠방병원',
        region: '26140',
        acceptsAutoInsurance: true,
        outpatient: true,
      },
    ]);
  });

  test('as a workbook matches its CSV form', async () => {
    await importRows([createHiraRow()]);
    const workbook = await createWorkbook(createSheetData([createHiraRow()]));
    expect((await importFile(workbook, { fileName: 'hira.xlsx' })).text).toContain('Unchanged 1');
  });

  test('gives inpatient care by institution type', async () => {
    const types = [
      '상급종합',
      '종합병원',
      '병원',
      '요양병원',
      '정신병원',
      '한방병원',
      '의원',
      '치과병원',
    ];
    await importRows(
      types.map((type) =>
        createHiraRow({ 암호화요양기호: type, 요양기관명: type, 종별코드명: type }),
      ),
    );
    const outpatientOnly = (await listPartners()).filter(({ inpatient }) => !inpatient);
    expect(outpatientOnly.map(({ name }) => name)).toEqual(['의원', '치과병원']);
  });

  test('leaves the insurance and inpatient flags of stored hospitals alone', async () => {
    const flags = { acceptsAutoInsurance: false, inpatient: false };
    await server.seedPartners([{ externalId: 'JDQ4-1', ...flags }]);
    await importRows([createHiraRow()], statement);
    expect(await listPartners()).toMatchObject([{ name: '똠방병원', region: '26140', ...flags }]);
  });

  test("without the operator's statement warns that its hospitals stay hidden", async () => {
    expect((await previewRows([createHiraRow()])).text).toContain('The app does not list them');
  });

  test('adds a hospital whose phone number is a fragment, without the number', async () => {
    await importRows([createHiraRow({ 전화번호: '---02-' })]);
    expect(await listPartners()).toMatchObject([{ name: '똠방병원', phone: null }]);
  });

  test('lists a hospital without coordinates by region', async () => {
    await importRows([createHiraRow({ '좌표(X)': '', '좌표(Y)': '' })], statement);
    const { body } = await (await server.signIn()).get('/partners?type=hospital&region=26');
    expect(body.partners).toMatchObject([{ name: '똠방병원', lat: null }]);
  });
});

describe('the upload form', () => {
  test('names the other encoding after a wrong pick, and keeps the statement', async () => {
    const page = await operator.upload(encodeCp949(createCsv([createHiraRow()])), {
      acceptsAutoInsurance: 'Y',
    });
    expect(page.text).toContain('Choose CP949');
    expect(page.html).toMatch(/value="Y"\s+checked/);
  });

  test('refuses a file above the size limit', async () => {
    const page = await operator.upload(Buffer.alloc(MAX_FILE_BYTES + 1));
    expect(page.text).toContain('larger than 50 MB');
  });

  test('offers a template that imports once it is filled in', async () => {
    const { html: template } = await operator.get('/imports/template.csv');
    await importFile(template + createCsv([createTemplateRow()], { header: false }));
    expect(await listPartners()).toMatchObject([{ hours: '점심 13:00-14:00', lat: 37.556 }]);
  });
});
