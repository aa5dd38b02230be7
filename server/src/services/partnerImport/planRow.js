import { EMPTY_PARTNER, listPartnerChanges, mergePartner } from '../mergePartner.js';

/** In the order in which they need the operator's attention. */
export const ROW_OUTCOMES = ['refused', 'changed', 'added', 'unchanged'];

/** A null region is derived from the address. An unchanged address keeps a corrected region. */
function getValues({ values, isRegionFromAddress }, basePartner) {
  const hasNewAddress = 'address' in values && values.address !== basePartner.address;
  return isRegionFromAddress && hasNewAddress ? { ...values, region: null } : values;
}

/**
 * Decides what importing a mapped row would do, given the partner stored under its externalId.
 * @returns The row with `outcome`, `name`, `changes` and, unless refused, the resulting `partner`.
 */
export function planRow(row, storedPartner) {
  const name = row.values.name ?? storedPartner?.name ?? '';
  const plan = { ...row, name, changes: [] };
  if (row.problems.length > 0) return { ...plan, outcome: 'refused' };

  const basePartner = storedPartner ?? { ...EMPTY_PARTNER, ...row.defaults };
  const { partner, problems } = mergePartner(basePartner, getValues(row, basePartner));
  if (problems.length > 0) return { ...plan, outcome: 'refused', problems };
  if (!storedPartner) return { ...plan, outcome: 'added', partner };

  const changes = listPartnerChanges(storedPartner, partner);
  return { ...plan, outcome: changes.length > 0 ? 'changed' : 'unchanged', partner, changes };
}
