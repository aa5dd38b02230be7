/** Counts code points, as PostgreSQL's char_length does. */
export function countCharacters(text) {
  return [...text].length;
}

/** Folds width, case and spacing, because Korean terms are spaced inconsistently. */
export function normalizeSearchText(text) {
  return text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\s·-]/g, '');
}

/** True when every word of `query` occurs in `text`. */
export function matchesSearchQuery(text, query) {
  const normalizedText = normalizeSearchText(text);
  return query.split(/\s+/).every((word) => normalizedText.includes(normalizeSearchText(word)));
}

/**
 * Returns `search(query)`. A Korean keyboard reports its last syllable while it is incomplete
 * ("경ㅊ", "염조"), so a query that finds nothing is tried again without that syllable.
 */
export function searchWhileComposing(search, query) {
  const results = search(query);
  return results.length === 0 && /[ㄱ-ㅣ가-힣]$/.test(query) ? search(query.slice(0, -1)) : results;
}
