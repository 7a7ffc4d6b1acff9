import { escapeIdentifier, type Pool } from 'pg';

/** Searches every column of every table for `text`, also in the hex form that bytea is shown in. */
export async function findTablesContaining(pool: Pool, text: string): Promise<string[]> {
  const { rows: tables } = await pool.query<{ name: string }>(
    "SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY name",
  );
  const tableNames: string[] = [];
  for (const { name } of tables) {
    const { rowCount } = await pool.query(
      `SELECT 1 FROM ${escapeIdentifier(name)} AS whole_row
       WHERE strpos(whole_row::text, $1) > 0 OR strpos(whole_row::text, $2) > 0`,
      [text, Buffer.from(text).toString('hex')],
    );
    if (rowCount) tableNames.push(name);
  }
  return tableNames;
}
