import type Database from 'libsql';

/** `target` is a table name, with an optional column list. */
export function insertRows(
  database: Database.Database,
  target: string,
  rows: (string | number | null)[][],
): void {
  const [firstRow] = rows;
  if (!firstRow) return;
  const placeholders = firstRow.map(() => '?').join();
  const statement = database.prepare(`INSERT INTO ${target} VALUES (${placeholders})`);
  for (const row of rows) statement.run(row);
}
