import { getTableColumns, sql, type SQL } from 'drizzle-orm';
import type { Statement } from 'better-sqlite3';
import type { SQLiteTable, SQLiteUpdateSetSource } from 'drizzle-orm/sqlite-core';
import { memoisePerDatabase, type Database } from './database.js';

/**
 * Updates a row by `id`, with one prepared statement for each set of changed columns. Preparing an
 * update compiles all of the table's triggers, which takes ten times as long as running it.
 */
export function createPreparedUpdate<Table extends SQLiteTable>(
  table: Table,
): (db: Database, id: string, changes: Partial<Table['$inferInsert']>) => void {
  const allColumns = Object.entries(getTableColumns(table));
  const getStatements = memoisePerDatabase(() => ({}) as Record<string, Statement<unknown[]>>);

  function prepareUpdate(db: Database, columnNames: string[]): Statement<unknown[]> {
    const parameters: Record<string, SQL> = Object.fromEntries(
      columnNames.map(name => [name, sql`?`]),
    );
    const query = db
      .update(table)
      .set(parameters as SQLiteUpdateSetSource<Table>)
      .where(sql`id = ?`);
    return db.$client.prepare(query.toSQL().sql);
  }

  return (db, id, changes: Record<string, unknown>) => {
    const columns = allColumns.filter(([name]) => changes[name] !== undefined);
    const columnNames = columns.map(([name]) => name);
    const values = columns.map(([name, column]) =>
      changes[name] === null ? null : column.mapToDriverValue(changes[name]),
    );
    const statement = (getStatements(db)[columnNames.join()] ??= prepareUpdate(db, columnNames));
    statement.run(values, id);
  };
}
