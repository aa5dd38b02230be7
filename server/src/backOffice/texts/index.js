import { formatRegion } from '@jemok/domain/regionLookup.js';
import { formatPartnerFieldValue } from '../../services/partnerFields.js';
import { en } from './en.js';
import { ko } from './ko.js';

export const TEXTS = { ko, en };

/** @param {import('../../services/parseFields.js').Problem} problem */
export function describeProblem(texts, problem) {
  const describe = texts.errors[problem.code] ?? texts.errors.INVALID;
  return describe(problem);
}

/** Describes a problem in an imported row, with its field and the refused value. */
export function describeRowProblem(texts, problem) {
  const description = describeProblem(texts, problem);
  if (!problem.field) return description;
  const quotedValue = problem.value ? ` “${problem.value}”` : '';
  return `${texts.partnerFields[problem.field]}${quotedValue}: ${description}`;
}

/** Describes one field that an import changes, with its old and new value. */
export function describeChange(language, { field, before, after }) {
  const texts = TEXTS[language];
  const formatValue = (value) =>
    field === 'region'
      ? formatRegion(value, language)
      : formatPartnerFieldValue(value) || texts.common.none;
  return `${texts.partnerFields[field]}: ${formatValue(before)} → ${formatValue(after)}`;
}

/** Lists what an operator should know about an import besides its row counts. */
export function listImportWarnings(texts, { summary, ignoredColumns }) {
  const { imports } = texts;
  return [
    ignoredColumns.length > 0 && imports.ignoredColumns(ignoredColumns.join(', ')),
    summary.withoutCoordinates > 0 && imports.withoutCoordinates(summary.withoutCoordinates),
    summary.hiddenHospitals > 0 && imports.hiddenHospitals(summary.hiddenHospitals),
  ].filter(Boolean);
}
