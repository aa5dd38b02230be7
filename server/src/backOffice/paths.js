export const BASE_PATH = '/back-office';

/** Returns the URL path of a back-office page. Empty query parameters are left out. */
export function createPath(path, query = {}) {
  const entries = Object.entries(query).filter(([, value]) => (value ?? '') !== '');
  const queryString = new URLSearchParams(entries).toString();
  return `${BASE_PATH}${path}${queryString && `?${queryString}`}`;
}

/** Returns the path of the current page with some query parameters changed. */
export function changeQuery(page, changes) {
  return createPath(page.path, { ...page.query, ...changes });
}
