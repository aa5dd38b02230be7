-- Folds a partner's name and departments as normalizeSearchText in domain/text.js folds a query.
CREATE FUNCTION to_search_text(name text, departments text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
  lower(normalize(array_to_string(name || departments, '|'), NFKC)), '[\s·-]', '', 'g'
);
