import { DIAGNOSES } from './injuryGrades.js';
import { matchesSearchQuery } from './text.js';

const GRADE_QUERY_PATTERN = /^(?:grade\s*)?(\d{1,2})\s*급?$/i;

function getSearchText({ ko, en, keywords }) {
  const synonyms = /broken/i.test(en) ? 'fracture 부러짐' : '';
  return [ko, en, keywords, synonyms].join(' ');
}

function containsWholeWord(diagnosis, word) {
  return getSearchText(diagnosis)
    .toLowerCase()
    .split(/[\s()·,]+/)
    .includes(word.toLowerCase());
}

/**
 * Finds diagnoses by Korean or English words, or by grade number. Whole-word matches come first, so
 * that "목" (neck) ranks above "손목" (wrist); ties keep the lighter, more common injury first.
 */
export function searchDiagnoses(query) {
  const trimmedQuery = query.normalize('NFKC').trim();
  const gradeMatch = GRADE_QUERY_PATTERN.exec(trimmedQuery);
  if (gradeMatch) return DIAGNOSES.filter(({ grade }) => grade === Number(gradeMatch[1]));

  const matches = DIAGNOSES.filter((diagnosis) =>
    matchesSearchQuery(getSearchText(diagnosis), trimmedQuery),
  );
  const wholeWordMatches = matches.filter((diagnosis) =>
    containsWholeWord(diagnosis, trimmedQuery),
  );
  return [...new Set([...wholeWordMatches, ...matches])];
}
