import { getTableColumns } from 'drizzle-orm';

export async function getFirstRow(query) {
  const [row] = await query;
  return row ?? null;
}

/** Selects all of a table's columns except its internal ones. */
export function omitColumns(table, columnNames) {
  return Object.fromEntries(
    Object.entries(getTableColumns(table)).filter(([name]) => !columnNames.includes(name)),
  );
}
