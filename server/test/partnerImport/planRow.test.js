import { describe, expect, test } from 'vitest';
import { buildPartner } from '../../dev/factories.js';
import { parseHeader } from '../../src/services/partnerImport/fileFormats.js';
import { createRowMapper } from '../../src/services/partnerImport/mapRows.js';
import { planRow } from '../../src/services/partnerImport/planRow.js';
import { createHiraRow } from '../support/partnerFiles.js';

describe('a HIRA row for a stored hospital', () => {
  const storedPartner = buildPartner({ address: '인천광역시 서구 누리로 1', region: '28290' });

  function planHiraRow(overrides) {
    const row = createHiraRow({ 주소: storedPartner.address, ...overrides });
    const mapRow = createRowMapper(parseHeader(Object.keys(row)), {});
    return planRow(mapRow({ rowNumber: 2, cells: Object.values(row).map(String) }), storedPartner);
  }

  test('keeps the stored values of its empty cells', () => {
    const { address, phone, lat, lng } = storedPartner;
    const { partner } = planHiraRow({ 주소: '', 전화번호: '', '좌표(X)': '', '좌표(Y)': '' });
    expect(partner).toMatchObject({ address, phone, lat, lng });
  });

  test('keeps a corrected region while the address is unchanged', () => {
    expect(planHiraRow().partner.region).toBe('28290');
  });

  test('takes the region of a new address', () => {
    expect(planHiraRow({ 주소: '부산광역시 서구 누리로 26' }).partner.region).toBe('26140');
  });

  test('is refused with only one coordinate', () => {
    expect(planHiraRow({ '좌표(X)': '' }).problems).toMatchObject([{ code: 'COORDINATE_MISSING' }]);
  });
});
