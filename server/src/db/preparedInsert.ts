import { getTableColumns, sql } from 'drizzle-orm';
import type { SQLiteInsertValue, SQLiteTable } from 'drizzle-orm/sqlite-core';
import { memoisePerDatabase, type Database } from './database.js';

/** A prepared insert for a hot path. `row` must give every column that is not generated. */
export function createPreparedInsert<Table extends SQLiteTable>(
  table: Table,
): (db: Database, row: Required<Table['$inferInsert']>) => void {
  const placeholders = Object.fromEntries(
    Object.entries(getTableColumns(table))
      .filter(([, column]) => !column.generated)
      .map(([name]) => [name, sql.placeholder(name)]),
  ) as SQLiteInsertValue<Table>;
  const getStatement = memoisePerDatabase(db => db.insert(table).values(placeholders).prepare());
  return (db, row) => {
    getStatement(db).run(row);
  };
}
