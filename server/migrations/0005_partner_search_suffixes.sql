DROP INDEX "partners_search_index";--> statement-breakpoint
ALTER TABLE "partners" DROP COLUMN "search_text";--> statement-breakpoint
ALTER TABLE "partners" DROP COLUMN "search_characters";--> statement-breakpoint
DROP FUNCTION to_search_text;--> statement-breakpoint
-- Every suffix of a partner's name and departments, folded as normalizeSearchText in domain/text.js
-- folds a query. A word occurs in a text when it is a prefix of one of them. 50 is the longest query.
CREATE FUNCTION to_search_suffixes(name text, departments text[]) RETURNS tsvector
LANGUAGE sql IMMUTABLE PARALLEL SAFE
RETURN array_to_tsvector(array(
  SELECT substr(folded, start, 50)
  FROM unnest(name || departments) AS part,
    regexp_replace(lower(normalize(part, NFKC)), '[\s·-]', '', 'g') AS folded,
    generate_series(1, length(folded)) AS start
));--> statement-breakpoint
ALTER TABLE "partners" ADD COLUMN "search_suffixes" "tsvector" GENERATED ALWAYS AS (to_search_suffixes(name, departments)) STORED;--> statement-breakpoint
CREATE INDEX "partners_search_index" ON "partners" USING gin ("search_suffixes");