import { pathToFileURL } from 'node:url';

import Database from 'libsql';

/** The build validated every row, so callers state `Row` without parsing it again. */
export type QueryRows = <Row>(sql: string, ...parameters: (string | number)[]) => Row[];

export function openDatabase(databasePath: string): QueryRows {
  // libsql ignores its `readonly` and `fileMustExist` options, but SQLite reads the URI's.
  const database = new Database(`file:${pathToFileURL(databasePath).pathname}?mode=ro&immutable=1`);
  const statements = new Map<string, Database.Statement>();

  return <Row>(sql: string, ...parameters: (string | number)[]): Row[] => {
    const statement = statements.get(sql) ?? database.prepare(sql);
    statements.set(sql, statement);
    return statement.all(parameters) as Row[];
  };
}
