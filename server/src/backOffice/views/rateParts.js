import { formatWon } from '@jemok/domain/money.js';
import { CONSOLATION_FIELDS, getRateFieldValue } from '../../services/rateTableFields.js';

export function getRateLabel({ texts }, field) {
  const gradeIndex = CONSOLATION_FIELDS.indexOf(field);
  return gradeIndex === -1 ? texts.rateFields[field] : texts.rateTables.grade(gradeIndex + 1);
}

export function formatRate({ language }, rateTable, field) {
  const value = getRateFieldValue(rateTable, field);
  return field === 'lostIncomeRate' ? String(value) : formatWon(value, language);
}
