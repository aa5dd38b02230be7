/** Returns every row of every table, as `{ [tableName]: rows }`, leaving out empty tables. */
export async function dumpDatabase({ runSql }) {
  const tables = await runSql("select tablename from pg_tables where schemaname = 'public'");
  const dump = {};
  for (const { tablename } of tables) {
    const rows = await runSql(`select * from ${tablename}`);
    if (rows.length > 0) dump[tablename] = rows;
  }
  return dump;
}
