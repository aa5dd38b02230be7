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
