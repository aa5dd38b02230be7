export const PAGE_SIZE = 30;

/**
 * Runs an ordered query for one page. The next page continues after `nextCursor`, which costs the
 * same at any depth and needs no count.
 * @returns {Promise<{ items: object[], nextCursor: unknown }>} `nextCursor` is null on the last page.
 */
export async function getPage(query, cursorField) {
  const rows = await query.limit(PAGE_SIZE + 1);
  const items = rows.slice(0, PAGE_SIZE);
  return { items, nextCursor: rows.length > PAGE_SIZE ? items.at(-1)[cursorField] : null };
}
