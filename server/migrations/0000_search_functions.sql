-- Folds a partner's name and departments as normalizeSearchText in domain/text.js folds a query.
CREATE FUNCTION to_search_text(name text, departments text[]) RETURNS text
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN regexp_replace(
  lower(normalize(array_to_string(name || departments, '|'), NFKC)), '[\s·-]', '', 'g'
);
--> statement-breakpoint
-- Many Korean search words have two syllables, which is too short for a pg_trgm index.
CREATE FUNCTION to_bigrams(value text) RETURNS text[]
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN ARRAY(SELECT substr(value, start, 2) FROM generate_series(1, length(value) - 1) AS start);
