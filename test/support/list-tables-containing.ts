import type { TestServer } from './test-server';

/** Searches every column of every table in the catalog for any of `texts`. */
export async function listTablesContaining({ database }: TestServer, texts: string[]) {
  const { rows: tables } = await database.$client.query(`
    SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables
    WHERE schemaname NOT IN ('pg_catalog', 'information_schema') ORDER BY tablename`);
  const tableNames = [];
  for (const { name } of tables) {
    const { rowCount } = await database.$client.query(
      `SELECT FROM ${name} AS stored, unnest($1::text[]) AS search_text
      WHERE strpos(stored::text, search_text) > 0`,
      [texts],
    );
    if (rowCount > 0) {
      tableNames.push(name);
    }
  }
  return tableNames;
}
